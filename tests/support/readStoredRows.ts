/** Returns the list that `storage` holds under `key`. */
export async function readStoredRows(storage, key) {
  return JSON.parse(await storage.getItem(key))?.value ?? [];
}
