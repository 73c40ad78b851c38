import { uniqBy } from 'es-toolkit/array';
import type { ThreadReport } from './createThreadReports';
import { findObservations, type ObservationIndex } from './indexObservations';

/** Whether the report says anything about where in a mesh the accessory is. */
export function hasPositionEvidence({ role, rloc16, neighbors }: ThreadReport): boolean {
  return role !== null || rloc16 !== null || neighbors.length > 0;
}

function inferExtPanId(
  report: ThreadReport,
  peers: ThreadReport[],
  observations: ObservationIndex,
): string | null {
  const { extAddress, meshLocalPrefix, partitionId } = report;
  const peer =
    findObservations(observations, extAddress).find(({ observer }) => observer.extPanId !== null)
      ?.observer ??
    peers.find((other) => meshLocalPrefix !== null && other.meshLocalPrefix === meshLocalPrefix) ??
    peers.find((other) => partitionId !== null && other.partitionId === partitionId);
  if (peer) return peer.extPanId;

  const networks = uniqBy(peers, (other) => other.extPanId);
  const hasOtherPrefix =
    meshLocalPrefix !== null && peers.some((other) => other.meshLocalPrefix !== null);
  const isOnOnlyNetwork = networks.length === 1 && hasPositionEvidence(report) && !hasOtherPrefix;
  return isOnOnlyNetwork ? (networks[0]?.extPanId ?? null) : null;
}

/** Returns each accessory's extended PAN ID, inferred from its peers where it reports none. */
export function inferNetworks(
  reports: ThreadReport[],
  observations: ObservationIndex,
): Map<ThreadReport, string | null> {
  const peers = reports.filter(({ extPanId }) => extPanId !== null);
  return new Map(
    reports.map((report) => [
      report,
      report.extPanId ?? inferExtPanId(report, peers, observations),
    ]),
  );
}
