import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Scan, Snapshot } from '../mesh/model';
import type { Services } from '../services/Services';
import { ScanRepository, type ScanUpdate } from '../services/storage/ScanRepository';

/** Compare needs two scans besides the latest. */
const MAX_OPENED_SCAN_COUNT = 2;

export interface SnapshotState {
  isLoaded: boolean;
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

export function createSnapshotStore(
  { storage }: Services,
  showMessage: (message: string) => void,
): StoreApi<SnapshotState> {
  const repository = new ScanRepository(storage);
  let openedSnapshots: Snapshot[] = [];

  return createStore((set, get) => {
    const refreshScans = (): void => set({ scans: repository.listScans() });
    const closeSnapshot = (scanId: string): void => {
      openedSnapshots = openedSnapshots.filter(({ scan }) => scan.id !== scanId);
    };

    return {
      isLoaded: false,
      latest: null,
      scans: [],

      loadScans: async () => {
        try {
          const { latest, unreadableCount, recoveredCount } = await repository.load();
          set({ latest });
          if (recoveredCount > 0) showMessage('The list of saved scans was repaired.');
          if (unreadableCount > 0) showMessage('A saved scan is damaged and was skipped.');
        } catch {
          showMessage('Saved scans could not be opened. Restart Meshglass to try again.');
        }
        set({ isLoaded: true, scans: repository.listScans() });
      },

      saveSnapshot: async (snapshot) => {
        set({ latest: snapshot });
        try {
          await repository.saveSnapshot(snapshot);
        } catch {
          showMessage('Saving this scan failed. Free up space on your phone, then scan again.');
        }
        refreshScans();
      },

      openSnapshot: async (scanId) => {
        const { latest } = get();
        if (latest?.scan.id === scanId) return latest;
        const snapshot =
          openedSnapshots.find(({ scan }) => scan.id === scanId) ??
          (await repository.readSnapshot(scanId));
        closeSnapshot(scanId);
        openedSnapshots = [snapshot, ...openedSnapshots].slice(0, MAX_OPENED_SCAN_COUNT);
        return snapshot;
      },

      updateScan: async (scanId, update) => {
        await repository.updateScan(scanId, update).finally(refreshScans);
        closeSnapshot(scanId);
        const { latest } = get();
        if (latest?.scan.id !== scanId) return;
        set({ latest: { ...latest, scan: { ...latest.scan, ...update } } });
      },

      deleteScan: async (scanId) => {
        closeSnapshot(scanId);
        await repository.deleteScan(scanId).finally(refreshScans);
      },
    };
  });
}
