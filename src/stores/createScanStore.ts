import { createStore, type StoreApi } from 'zustand/vanilla';
import { runScan, type ScanFailure, type ScanProgress } from '../services/scan/runScan';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';

export type ScanProblem = ScanFailure | { reason: 'notOnWifi' | 'unexpected' };

export interface ScanState {
  isScanning: boolean;
  /** Null until the accessories have been listed. */
  progress: ScanProgress | null;
  /** Why the last attempt gave no scan. */
  problem: ScanProblem | null;
  /** Scans `homeId`, by default the home of the latest scan. Does nothing while a scan runs. */
  startScan: (homeId?: string) => Promise<void>;
  stopScan: () => void;
  dismissProblem: () => void;
}

export function createScanStore(
  services: Services,
  {
    snapshots,
    history,
    homes,
    pro,
    messages,
  }: Pick<Stores, 'snapshots' | 'history' | 'homes' | 'pro' | 'messages'>,
): StoreApi<ScanState> {
  const { homeGateway, phone, createId } = services;
  let controller: AbortController | null = null;

  return createStore((set, get) => {
    /** Starts the side effects of a running scan. Aborting the returned signal ends them. */
    function beginScan(): AbortSignal {
      controller = new AbortController();
      const releaseWakeLock = phone.keepScreenAwake();
      // The timers of a suspended app all expire on resume, and every open read would time out.
      const unsubscribe = phone.onAppState('background', () => {
        get().stopScan();
        messages.getState().showMessage('The scan stopped because you left Meshglass.');
      });
      controller.signal.addEventListener('abort', () => {
        releaseWakeLock();
        unsubscribe();
        set({ isScanning: false, progress: null });
      });
      set({ isScanning: true, problem: null });
      return controller.signal;
    }

    async function scanHome(
      homeId: string | undefined,
      signal: AbortSignal,
    ): Promise<ScanProblem | null> {
      if (!(await services.isOnLocalNetwork())) return { reason: 'notOnWifi' };
      const previous = snapshots.getState().latest;
      const outcome = await runScan({
        gateway: homeGateway,
        createId,
        homeId: homeId ?? previous?.scan.homeId,
        previous,
        signal,
        onProgress: (progress) => set({ progress }),
      });
      if (outcome.status === 'failed') return outcome.failure;
      if (outcome.status === 'stopped') return null;

      const { snapshot } = outcome;
      phone.playHaptic(snapshot.scan.status === 'complete' ? 'success' : 'warning');
      if (pro.getState().proUnlocked) await history.getState().saveToHistory(snapshot);
      else await snapshots.getState().saveSnapshot(snapshot);
      await homes.getState().saveHomes(outcome.homes);
      return null;
    }

    return {
      isScanning: false,
      progress: null,
      problem: null,
      startScan: async (homeId) => {
        if (get().isScanning) return;
        const signal = beginScan();
        const problem = await scanHome(homeId, signal).catch((): ScanProblem => ({
          reason: 'unexpected',
        }));
        if (signal.aborted) return;
        if (problem) phone.playHaptic('error');
        set({ problem });
        // A finished scan ends its side effects through the same abort as a stopped one.
        get().stopScan();
      },
      stopScan: () => controller?.abort(),
      dismissProblem: () => set({ problem: null }),
    };
  });
}
