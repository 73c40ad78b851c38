import { orderBy, partition } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type Scan, scanSchema, type Snapshot, snapshotSchema } from '../../mesh/model';
import { CorruptEntryError, createStoredValue, type StoredValue } from './createStoredValue';
import type { KeyValueStorage } from './KeyValueStorage';
import { getAiResultsKey, getScanKey, SCAN_KEY_PREFIX, StorageKey } from './storageKeys';

const indexSchema = z.object({
  /** Newest first. */
  scans: z.array(scanSchema),
  /** Corrupt scans outside `scans`, recorded so that each is reported once. */
  skippedScanIds: z.array(z.string()),
});

type ScanIndex = z.infer<typeof indexSchema>;

export type ScanUpdate = Partial<Pick<Scan, 'savedToHistory' | 'aiResultId'>>;

interface LoadResult {
  latest: Snapshot | null;
  unreadableCount: number;
  /** How many scans were missing from the index and have been added back. */
  recoveredCount: number;
}

/**
 * Stores one key per scan and an index of them. A scan is written before the index, and `load`
 * reconciles the index with the keys, so an interrupted write loses no other scan.
 */
export class ScanRepository {
  private readonly storage: KeyValueStorage;
  private readonly storedIndex: StoredValue<ScanIndex>;
  private readonly enqueue = pLimit(1);
  private index: ScanIndex = { scans: [], skippedScanIds: [] };

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
    this.storedIndex = createStoredValue(storage, StorageKey.scanIndex, indexSchema);
  }

  listScans(): Scan[] {
    return this.index.scans;
  }

  /** Reads the index and the newest readable scan. */
  load(): Promise<LoadResult> {
    return this.enqueue(async () => {
      const result: LoadResult = { latest: null, ...(await this.reconcileIndex()) };
      for (const { id } of this.index.scans) {
        result.latest = await this.readSnapshot(id).catch(() => null);
        if (result.latest) break;
        result.unreadableCount += 1;
      }
      return result;
    });
  }

  async readSnapshot(scanId: string): Promise<Snapshot> {
    const snapshot = await this.getStoredSnapshot(scanId).read();
    if (!snapshot) throw new Error(`Scan is not stored: scanId=${scanId}`);
    return snapshot;
  }

  /** Stores `snapshot` as the newest scan and removes earlier scans that are not in History. */
  saveSnapshot(snapshot: Snapshot): Promise<void> {
    return this.enqueue(async () => {
      const [keptScans, replacedScans] = partition(this.index.scans, (scan) => scan.savedToHistory);
      await this.getStoredSnapshot(snapshot.scan.id).write(snapshot);
      await this.writeIndex([snapshot.scan, ...keptScans]);
      for (const { id } of replacedScans) await this.removeKeys(id);
    });
  }

  updateScan(scanId: string, update: ScanUpdate): Promise<void> {
    return this.enqueue(async () => {
      const snapshot = await this.readSnapshot(scanId);
      const scan = { ...snapshot.scan, ...update };
      await this.getStoredSnapshot(scanId).write({ ...snapshot, scan });
      await this.writeIndex(this.index.scans.map((entry) => (entry.id === scanId ? scan : entry)));
    });
  }

  deleteScan(scanId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.removeKeys(scanId);
      await this.writeIndex(this.index.scans.filter(({ id }) => id !== scanId));
    });
  }

  private getStoredSnapshot(scanId: string): StoredValue<Snapshot> {
    return createStoredValue(this.storage, getScanKey(scanId), snapshotSchema);
  }

  private async removeKeys(scanId: string): Promise<void> {
    await this.storage.removeItem(getAiResultsKey(scanId));
    await this.storage.removeItem(getScanKey(scanId));
  }

  private writeIndex(scans: Scan[]): Promise<void> {
    this.index = { ...this.index, scans };
    return this.storedIndex.write(this.index);
  }

  private async reconcileIndex(): Promise<Omit<LoadResult, 'latest'>> {
    const storedIds = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(SCAN_KEY_PREFIX))
      .map((key) => key.slice(SCAN_KEY_PREFIX.length));
    this.index = (await this.storedIndex.read().catch(() => null)) ?? this.index;
    const { skippedScanIds } = this.index;
    const scans = this.index.scans.filter(({ id }) => storedIds.includes(id));
    this.index = { scans, skippedScanIds };

    const knownIds = new Set([...scans.map(({ id }) => id), ...skippedScanIds]);
    const unlistedIds = storedIds.filter((id) => !knownIds.has(id));
    const recoveredScans: Scan[] = [];
    for (const scanId of unlistedIds) {
      try {
        recoveredScans.push((await this.readSnapshot(scanId)).scan);
      } catch (error) {
        if (error instanceof CorruptEntryError) skippedScanIds.push(scanId);
      }
    }
    if (unlistedIds.length > 0) {
      const sortedScans = orderBy([...recoveredScans, ...scans], ['startedAt'], ['desc']);
      // If this write fails, the index is still right in memory and the next launch repeats it.
      await this.writeIndex(sortedScans).catch(() => undefined);
    }
    return {
      recoveredCount: recoveredScans.length,
      unreadableCount: unlistedIds.length - recoveredScans.length,
    };
  }
}
