import { useAppStore } from '../../hooks/useAppStore';
import { useStartScan } from '../../hooks/useStartScan';
import type { CalloutProps } from '../ui/Callout';

/** A saved scan has no such action, because a new scan would not change what it shows. */
export function useRescanAction(scanId: string | undefined): CalloutProps['action'] {
  const isScanning = useAppStore('scan', (state) => state.isScanning);
  const startScan = useStartScan();
  if (scanId !== undefined) return undefined;
  return { label: isScanning ? 'Scanning…' : 'Scan again', onPress: startScan };
}
