/** A version 4 UUID from `Math.random`, which exists in Node, Jest and on an insecure origin. */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
