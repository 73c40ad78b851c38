import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { createStoredValue } from '../storage/createStoredValue';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { StorageKey } from '../storage/storageKeys';

/** Each log keeps this many rows, oldest first, and drops the oldest beyond it. */
const MAX_ROW_COUNT = 500;

const configChangeSchema = z.object({
  id: z.string(),
  accessoryId: z.string(),
  attribute: z.string(),
  oldValue: z.number().nullable(),
  newValue: z.number().nullable(),
  status: z.enum(['pending', 'applied', 'failed']),
  /** The error code, then the Matter status if there is one: `refused:0x87`. */
  error: z.string().nullable(),
  at: z.iso.datetime(),
});

/** The clock as it was read before Apply. */
const timeSyncRecordSchema = z.object({
  accessoryId: z.string(),
  deviceTime: z.iso.datetime().nullable(),
  phoneTime: z.iso.datetime(),
  driftSec: z.number().nullable(),
  timeSource: z.string().nullable(),
  /** Null if the accessory did not accept the time. */
  appliedAt: z.iso.datetime().nullable(),
});

export type ConfigChange = z.infer<typeof configChangeSchema>;
type TimeSyncRecord = z.infer<typeof timeSyncRecordSchema>;

/** Memoized, because a stored value serializes only the updates that go through one instance. */
const getLogs = memoize((storage: KeyValueStorage) => ({
  configChanges: createStoredValue(storage, StorageKey.configChanges, configChangeSchema.array()),
  timeSyncs: createStoredValue(storage, StorageKey.timeSyncRecords, timeSyncRecordSchema.array()),
}));

/** Appends `changes`, replacing the rows that have their IDs. */
export async function saveConfigChanges(
  storage: KeyValueStorage,
  changes: ConfigChange[],
): Promise<void> {
  const ids = changes.map(({ id }) => id);
  await getLogs(storage).configChanges.update((rows) =>
    [...(rows ?? []).filter(({ id }) => !ids.includes(id)), ...changes].slice(-MAX_ROW_COUNT),
  );
}

export async function saveTimeSyncRecord(
  storage: KeyValueStorage,
  record: TimeSyncRecord,
): Promise<void> {
  await getLogs(storage).timeSyncs.update((rows) =>
    [...(rows ?? []), record].slice(-MAX_ROW_COUNT),
  );
}
