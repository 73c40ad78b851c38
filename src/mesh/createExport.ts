import type { Snapshot } from './model';

const EXPORT_FORMAT_VERSION = 1;

type ScanExport = { formatVersion: number } & Snapshot;

/** The document that users' scripts read; docs/export-format.md describes it. */
export function createExport(snapshot: Snapshot): ScanExport {
  const { scan, partitions, devices, links, weakPoints } = snapshot;
  return { formatVersion: EXPORT_FORMAT_VERSION, scan, partitions, devices, links, weakPoints };
}
