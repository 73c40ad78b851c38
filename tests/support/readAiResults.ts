/** Returns the stored AiResult rows of every scan, newest first within a scan. */
export function readAiResults(storedEntries) {
  return [...storedEntries]
    .filter(([key]) => key.startsWith('aiResults:'))
    .flatMap(([, json]) => JSON.parse(json).value);
}
