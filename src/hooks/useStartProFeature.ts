import type { ProFeature } from '../navigation/routes';
import { useAppStore } from './useAppStore';
import { useExportScan } from './useExportScan';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that starts a Pro feature. The caller has checked the entitlement. */
export function useStartProFeature(): (feature: ProFeature) => Promise<void> {
  const navigation = useRootNavigation();
  const latestScanId = useAppStore('snapshots', (state) => state.latest?.scan.id);
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const exportScan = useExportScan();
  return async (feature) => {
    if (feature.name === 'history') {
      navigation.navigate('History');
      return;
    }
    if (feature.name === 'aiDiagnose') {
      navigation.navigate('AiDiagnose', { scanId: feature.scanId });
      return;
    }
    const scanId = feature.scanId ?? latestScanId;
    if (scanId === undefined) showMessage('There is no scan to export yet. Tap Scan first.');
    else await exportScan(scanId);
  };
}
