import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatCount } from '../format/formatCount';
import type { Scan, Snapshot } from '../mesh/model';
import type { Services } from '../services/Services';
import { applyScanUpdate, type ScanUpdate } from '../services/storage/applyScanUpdate';
import { ScanRepository } from '../services/storage/ScanRepository';

/** Compare needs two scans besides the latest. */
const MAX_CACHED_SCAN_COUNT = 2;

export interface SnapshotState {
  isLoaded: boolean;
  /** Storage could not be listed, so `scans` may lack some. Calling `loadScans` again retries. */
  hasLoadFailed: boolean;
  latest: Snapshot | null;
  /** Every stored scan, newest first. */
  scans: Scan[];
  loadScans: () => Promise<void>;
  /** Makes `snapshot` the latest scan, even if it cannot be stored. */
  saveSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** These three reject when storage fails. */
  openSnapshot: (scanId: string) => Promise<Snapshot>;
  updateScan: (scanId: string, update: ScanUpdate) => Promise<void>;
  deleteScan: (scanId: string) => Promise<void>;
}

function formatSkippedScans(count: number): string {
  return `${formatCount(count, 'saved scan')} could not be read. No other scan is affected.`;
}

export function createSnapshotStore(
  { storage }: Services,
  showMessage: (message: string) => void,
): StoreApi<SnapshotState> {
  const repository = new ScanRepository(storage, () =>
    showMessage(
      'The list of saved scans could not be updated. No scan was lost, but your phone may be out of space.',
    ),
  );
  let cachedSnapshots: Snapshot[] = [];

  return createStore((set, get) => {
    const refreshScans = (): void => set({ scans: repository.listScans() });
    const evictSnapshot = (scanId: string): void => {
      cachedSnapshots = cachedSnapshots.filter(({ scan }) => scan.id !== scanId);
    };
    const updateLatest = (scanId: string, update: ScanUpdate): void => {
      const { latest } = get();
      if (latest?.scan.id === scanId) set({ latest: applyScanUpdate(latest, update) });
    };

    return {
      isLoaded: false,
      hasLoadFailed: false,
      latest: null,
      scans: [],

      loadScans: async () => {
        try {
          const { latest, unreadableCount, recoveredCount } = await repository.load();
          set({ latest: get().latest ?? latest, hasLoadFailed: false });
          if (recoveredCount > 0) showMessage('The list of saved scans was repaired.');
          if (unreadableCount > 0) showMessage(formatSkippedScans(unreadableCount));
        } catch {
          set({ hasLoadFailed: true });
          showMessage('Saved scans could not be opened. Restart Meshglass to try again.');
        }
        set({ isLoaded: true, scans: repository.listScans() });
      },

      saveSnapshot: async (snapshot) => {
        set({ latest: snapshot });
        try {
          await repository.saveSnapshot(snapshot);
        } catch {
          updateLatest(snapshot.scan.id, { savedToHistory: false });
          showMessage('Saving this scan failed. Free up space on your phone, then scan again.');
        }
        refreshScans();
      },

      openSnapshot: async (scanId) => {
        const { latest } = get();
        if (latest?.scan.id === scanId) return latest;
        const snapshot =
          cachedSnapshots.find(({ scan }) => scan.id === scanId) ??
          (await repository.readSnapshot(scanId));
        evictSnapshot(scanId);
        cachedSnapshots = [snapshot, ...cachedSnapshots].slice(0, MAX_CACHED_SCAN_COUNT);
        return snapshot;
      },

      updateScan: async (scanId, update) => {
        const { latest, scans } = get();
        const isUnsaved = latest?.scan.id === scanId && !scans.some(({ id }) => id === scanId);
        if (isUnsaved) await repository.saveSnapshot(applyScanUpdate(latest, update));
        else await repository.updateScan(scanId, update);
        evictSnapshot(scanId);
        updateLatest(scanId, update);
        refreshScans();
      },

      deleteScan: async (scanId) => {
        await repository.deleteScan(scanId);
        evictSnapshot(scanId);
        refreshScans();
      },
    };
  });
}
