import { useAppStore } from './useAppStore';

/** Returns an event handler that scans the current home. */
export function useStartScan(): () => void {
  const startScan = useAppStore('scan', (state) => state.startScan);
  return () => void startScan();
}
