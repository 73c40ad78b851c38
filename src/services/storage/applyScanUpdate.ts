import type { Scan, Snapshot } from '../../mesh/model';

export type ScanUpdate = Partial<Pick<Scan, 'savedToHistory' | 'aiResultId'>>;

export function applyScanUpdate(snapshot: Snapshot, update: ScanUpdate): Snapshot {
  return { ...snapshot, scan: { ...snapshot.scan, ...update } };
}
