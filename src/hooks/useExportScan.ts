import { useRef } from 'react';
import { createExportFile } from '../services/createExportFile';
import { useAppContext } from './AppContext';

/** Returns a function that shares a scan as a file. It resolves when the share sheet has closed. */
export function useExportScan(): (scanId: string) => Promise<void> {
  const { services, stores } = useAppContext();
  const isExporting = useRef(false);
  return async (scanId) => {
    if (isExporting.current) return;
    isExporting.current = true;
    try {
      const snapshot = await stores.snapshots.getState().openSnapshot(scanId);
      const { fileName, json } = createExportFile(snapshot, stores.nicknames.getState().nicknames);
      await services.shareJsonFile(fileName, json);
    } catch {
      const { showMessage } = stores.messages.getState();
      showMessage('The scan could not be exported. Free up space on your phone, then try again.');
    }
    isExporting.current = false;
  };
}
