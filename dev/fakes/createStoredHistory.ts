import { subHours } from 'date-fns/subHours';
import type { Snapshot } from '../../src/mesh/model';
import { ScanRepository } from '../../src/services/storage/ScanRepository';
import type { Capture } from '../homes/Capture';
import { scanCapture } from '../replay/scanCapture';
import { createMemoryStorage } from './createMemoryStorage';

const SCAN_INTERVAL_HOURS = 29;

/** Returns the stored entries of a History with one scan of each capture, oldest first. */
export async function createStoredHistory(captures: Capture[]): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const repository = new ScanRepository(createMemoryStorage(entries));
  let snapshot: Snapshot | undefined;
  for (const [index, capture] of captures.entries()) {
    snapshot = await scanCapture(capture, snapshot);
    const ageHours = (captures.length - index) * SCAN_INTERVAL_HOURS;
    const startedAt = subHours(new Date(), ageHours).toISOString();
    const scan = { ...snapshot.scan, startedAt, finishedAt: startedAt, savedToHistory: true };
    await repository.saveSnapshot({ ...snapshot, scan });
  }
  return entries;
}
