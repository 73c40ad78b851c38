import { lightFormat } from 'date-fns/lightFormat';
import { createExport } from '../mesh/createExport';
import type { Snapshot } from '../mesh/model';
import { applyNicknames, type Nicknames } from '../mesh/nicknames';

/** `fileName` holds only the scan's local start time, because user text could alter the path. */
export function createExportFile(
  snapshot: Snapshot,
  nicknames: Nicknames,
): { fileName: string; json: string } {
  return {
    fileName: `meshglass-scan-${lightFormat(snapshot.scan.startedAt, 'yyyy-MM-dd-HHmmss')}.json`,
    json: JSON.stringify(createExport(applyNicknames(snapshot, nicknames)), null, 2),
  };
}
