import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Scan, Snapshot } from '../mesh/model';
import type { SnapshotState } from './createSnapshotStore';

export const MAX_HISTORY_SCAN_COUNT = 200;

export interface HistoryState {
  /** History is full, and the user has yet to decide whether the latest scan replaces the oldest. */
  isLimitPromptVisible: boolean;
  /** Makes a Pro user's new scan the latest, and adds it to History if there is room. */
  saveToHistory: (snapshot: Snapshot) => Promise<void>;
}

export function listHistoryScans(scans: Scan[]): Scan[] {
  return scans.filter(({ savedToHistory }) => savedToHistory);
}

export function createHistoryStore(snapshots: StoreApi<SnapshotState>): StoreApi<HistoryState> {
  return createStore((set) => ({
    isLimitPromptVisible: false,
    saveToHistory: async (snapshot) => {
      const { scans, saveSnapshot } = snapshots.getState();
      const hasRoom = listHistoryScans(scans).length < MAX_HISTORY_SCAN_COUNT;
      await saveSnapshot({ ...snapshot, scan: { ...snapshot.scan, savedToHistory: hasRoom } });
      set({ isLimitPromptVisible: !hasRoom });
    },
  }));
}
