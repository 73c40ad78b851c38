export const StorageKey = {
  scanIndex: 'scanIndex',
  nicknames: 'nicknames',
  homes: 'homes',
  entitlement: 'entitlement',
  installId: 'installId',
  aiSettings: 'aiSettings',
  configChanges: 'configChanges',
  timeSyncRecords: 'timeSyncRecords',
} as const;

export const SCAN_KEY_PREFIX = 'scan:';

export function getScanKey(scanId: string): string {
  return SCAN_KEY_PREFIX + scanId;
}

/** Deleted together with its scan. */
export function getAiResultsKey(scanId: string): string {
  return `aiResults:${scanId}`;
}
