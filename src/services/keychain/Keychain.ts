/** The app's one item in the system keychain. */
export interface Keychain {
  readItem: () => Promise<string | null>;
  writeItem: (value: string) => Promise<void>;
  deleteItem: () => Promise<void>;
}
