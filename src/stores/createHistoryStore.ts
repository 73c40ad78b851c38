import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Scan, Snapshot } from '../mesh/model';
import { applyScanUpdate } from '../services/storage/applyScanUpdate';
import type { SnapshotState } from './createSnapshotStore';

export const MAX_HISTORY_SCAN_COUNT = 200;

/** Each action reports its own failure. */
export interface HistoryState {
  /** History is full, and the user has yet to decide whether the latest scan replaces the oldest. */
  isLimitPromptVisible: boolean;
  /** Makes a Pro user's new scan the latest, and adds it to History if there is room. */
  saveToHistory: (snapshot: Snapshot) => Promise<void>;
  /** Adds the latest scan to History, by way of the limit prompt if History is full. */
  addLatestScan: () => Promise<void>;
  /** Accepts the limit prompt. */
  replaceOldestScan: () => Promise<void>;
  dismissLimitPrompt: () => void;
  /** The latest scan only leaves History; it stays the latest until the next scan. */
  deleteFromHistory: (scanId: string) => Promise<void>;
}

export function listHistoryScans(scans: Scan[]): Scan[] {
  return scans.filter(({ savedToHistory }) => savedToHistory);
}

export function createHistoryStore(
  snapshots: StoreApi<SnapshotState>,
  showMessage: (message: string) => void,
): StoreApi<HistoryState> {
  const { saveSnapshot, updateScan, deleteScan } = snapshots.getState();
  const getLatestScan = (): Scan | undefined => snapshots.getState().latest?.scan;
  const listScans = (): Scan[] => listHistoryScans(snapshots.getState().scans);
  const isHistoryFull = (): boolean => listScans().length >= MAX_HISTORY_SCAN_COUNT;

  /** Resolves to whether the scan was added. */
  async function addToHistory(scanId: string): Promise<boolean> {
    try {
      await updateScan(scanId, { savedToHistory: true });
      return true;
    } catch {
      showMessage('The scan could not be added to History. Free up space on your phone.');
      return false;
    }
  }

  async function deleteFromHistory(scanId: string): Promise<void> {
    try {
      if (scanId === getLatestScan()?.id) await updateScan(scanId, { savedToHistory: false });
      else await deleteScan(scanId);
    } catch {
      showMessage('The scan could not be deleted. Free up space on your phone, then try again.');
    }
  }

  return createStore((set, get) => ({
    isLimitPromptVisible: false,
    deleteFromHistory,
    saveToHistory: async (snapshot) => {
      const isFull = isHistoryFull();
      await saveSnapshot(applyScanUpdate(snapshot, { savedToHistory: !isFull }));
      set({ isLimitPromptVisible: isFull });
    },
    addLatestScan: async () => {
      const latestScan = getLatestScan();
      if (!latestScan || latestScan.savedToHistory) return;
      if (isHistoryFull()) set({ isLimitPromptVisible: true });
      else await addToHistory(latestScan.id);
    },
    replaceOldestScan: async () => {
      const latestScan = getLatestScan();
      const oldestScan = listScans().at(-1);
      if (!get().isLimitPromptVisible || !latestScan || !oldestScan) return;
      set({ isLimitPromptVisible: false });
      if (await addToHistory(latestScan.id)) await deleteFromHistory(oldestScan.id);
    },
    dismissLimitPrompt: () => set({ isLimitPromptVisible: false }),
  }));
}
