import { memoize } from 'es-toolkit/function';
import { createStoredHistory } from '../../dev/fakes/createStoredHistory';
import { SCAN_KEY_PREFIX } from '../../src/services/storage/storageKeys';
import { createSmallHome } from './createSmallHome';

/** Newest first. */
export function listStoredScanIds(entries) {
  return [...entries.keys()]
    .filter((key) => key.startsWith(SCAN_KEY_PREFIX))
    .map((key) => key.slice(SCAN_KEY_PREFIX.length))
    .reverse();
}

const getStoredHistory = memoize((scanCount) =>
  createStoredHistory(Array(scanCount).fill(createSmallHome())),
);

/** Returns the stored entries of a History of `scanCount` scans, and their IDs, newest first. */
export async function createHistoryEntries(scanCount) {
  const entries = new Map(await getStoredHistory(scanCount));
  return { entries, scanIds: listStoredScanIds(entries) };
}
