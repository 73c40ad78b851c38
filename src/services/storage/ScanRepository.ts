import { orderBy, partition } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type Scan, scanSchema, type Snapshot } from '../../mesh/model';
import { applyScanUpdate, type ScanUpdate } from './applyScanUpdate';
import { CorruptEntryError, createStoredValue, type StoredValue } from './createStoredValue';
import type { KeyValueStorage } from './KeyValueStorage';
import { getAiResultsKey, getScanKey, SCAN_KEY_PREFIX, StorageKey } from './storageKeys';
import { storedSnapshotSchema } from './storedSnapshotSchema';

const indexSchema = z.object({
  /** Newest first. */
  scans: z.array(scanSchema),
  /** Corrupt scans outside `scans`, recorded so that each is reported once. */
  skippedScanIds: z.array(z.string()),
});

type ScanIndex = z.infer<typeof indexSchema>;

interface LoadResult {
  latest: Snapshot | null;
  unreadableCount: number;
  /** How many scans were missing from the index and have been added back. */
  recoveredCount: number;
}

/**
 * Stores one key per scan and an index of them. The scan keys are authoritative: a change rejects
 * only if its scan key was not changed, and `load` reconciles the index with the keys.
 */
export class ScanRepository {
  private readonly storage: KeyValueStorage;
  private readonly onIndexError: () => void;
  private readonly storedIndex: StoredValue<ScanIndex>;
  private readonly enqueue = pLimit(1);
  private index: ScanIndex = { scans: [], skippedScanIds: [] };

  /** `onIndexError` is called when a change succeeded but left the stored index out of date. */
  constructor(storage: KeyValueStorage, onIndexError: () => void = () => undefined) {
    this.storage = storage;
    this.onIndexError = onIndexError;
    this.storedIndex = createStoredValue(storage, StorageKey.scanIndex, indexSchema);
  }

  listScans(): Scan[] {
    return this.index.scans;
  }

  /** Reads the index and the newest readable scan. */
  load(): Promise<LoadResult> {
    return this.enqueue(async () => {
      const result: LoadResult = { latest: null, ...(await this.reconcileIndex()) };
      for (const { id, savedToHistory } of this.index.scans) {
        // The next save deletes a scan outside History, so a stale entry must not decide that.
        if (result.latest && savedToHistory) continue;
        const snapshot = await this.readSnapshot(id).catch(() => null);
        if (snapshot) this.replaceIndexEntry(snapshot.scan);
        else result.unreadableCount += 1;
        result.latest ??= snapshot;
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
      const earlierScans = this.index.scans.filter(({ id }) => id !== snapshot.scan.id);
      const [keptScans, replacedScans] = partition(earlierScans, (scan) => scan.savedToHistory);
      await this.getStoredSnapshot(snapshot.scan.id).write(snapshot);
      this.index.scans = [snapshot.scan, ...keptScans];
      await this.writeIndex();
      for (const { id } of replacedScans) await this.removeKeys(id).catch(this.onIndexError);
    });
  }

  updateScan(scanId: string, update: ScanUpdate): Promise<void> {
    return this.enqueue(async () => {
      const snapshot = applyScanUpdate(await this.readSnapshot(scanId), update);
      await this.getStoredSnapshot(scanId).write(snapshot);
      this.replaceIndexEntry(snapshot.scan);
      await this.writeIndex();
    });
  }

  deleteScan(scanId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.removeKeys(scanId);
      this.index.scans = this.index.scans.filter(({ id }) => id !== scanId);
      await this.writeIndex();
    });
  }

  private getStoredSnapshot(scanId: string): StoredValue<Snapshot> {
    return createStoredValue(this.storage, getScanKey(scanId), storedSnapshotSchema);
  }

  private async removeKeys(scanId: string): Promise<void> {
    await this.storage.removeItem(getAiResultsKey(scanId));
    await this.storage.removeItem(getScanKey(scanId));
  }

  private replaceIndexEntry(scan: Scan): void {
    this.index.scans = this.index.scans.map((entry) => (entry.id === scan.id ? scan : entry));
  }

  private writeIndex(): Promise<void> {
    return this.storedIndex.write(this.index).catch(this.onIndexError);
  }

  private async reconcileIndex(): Promise<Omit<LoadResult, 'latest'>> {
    const storedIds = new Set(
      (await this.storage.getAllKeys())
        .filter((key) => key.startsWith(SCAN_KEY_PREFIX))
        .map((key) => key.slice(SCAN_KEY_PREFIX.length)),
    );
    this.index = (await this.storedIndex.read().catch(() => null)) ?? this.index;
    this.index.scans = this.index.scans.filter(({ id }) => storedIds.has(id));
    const { scans, skippedScanIds } = this.index;

    const knownIds = new Set([...scans.map(({ id }) => id), ...skippedScanIds]);
    const unlistedIds = [...storedIds].filter((id) => !knownIds.has(id));
    const recoveredScans: Scan[] = [];
    for (const scanId of unlistedIds) {
      try {
        recoveredScans.push((await this.readSnapshot(scanId)).scan);
      } catch (error) {
        if (error instanceof CorruptEntryError) skippedScanIds.push(scanId);
      }
    }
    if (unlistedIds.length > 0) {
      this.index.scans = orderBy([...recoveredScans, ...scans], ['startedAt'], ['desc']);
      await this.writeIndex();
    }
    return {
      recoveredCount: recoveredScans.length,
      unreadableCount: unlistedIds.length - recoveredScans.length,
    };
  }
}
