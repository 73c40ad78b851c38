/** Makes one storage method reject for the keys that match. */
export function injectStorageFailure({ storage }, methodName, keyPattern = /^/) {
  const method = storage[methodName];
  jest
    .spyOn(storage, methodName)
    .mockImplementation((key, value) =>
      keyPattern.test(key)
        ? Promise.reject(new Error(`Scripted failure: key=${key}`))
        : method(key, value),
    );
}
