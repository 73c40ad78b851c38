import { sortBy, uniq } from 'es-toolkit/array';
import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import type { ThreadReport } from './createThreadReports';
import { findObservations, type ObservationIndex } from './indexObservations';

/** The accessories and border routers of one Thread network. */
export interface Network {
  extPanId: string | null;
  reports: ThreadReport[];
  records: BorderRouterRecord[];
}

/** Whether the report says anything about where in a mesh the accessory is. */
function hasPositionEvidence({ role, rloc16, neighbors }: ThreadReport): boolean {
  return role !== null || rloc16 !== null || neighbors.length > 0;
}

function listPrefixes({ reports }: Network): string[] {
  return reports.map(({ meshLocalPrefix }) => meshLocalPrefix).filter((prefix) => prefix !== null);
}

/** Whether a router of `network` lists the accessory, or the two share a prefix or partition ID. */
function isProvenMember(report: ThreadReport, network: Network, index: ObservationIndex): boolean {
  const { extAddress, meshLocalPrefix, partitionId } = report;
  const { reports, records } = network;
  return (
    findObservations(index, extAddress).some(({ observer }) => reports.includes(observer)) ||
    (meshLocalPrefix !== null && listPrefixes(network).includes(meshLocalPrefix)) ||
    (partitionId !== null &&
      [...reports, ...records].some((member) => member.partitionId === partitionId))
  );
}

/** Lists the networks that an accessory without an extended PAN ID can be on. */
function listPossibleNetworks(
  report: ThreadReport,
  networks: Network[],
  index: ObservationIndex,
): Network[] {
  const provenNetwork = networks.find((network) => isProvenMember(report, network, index));
  if (provenNetwork) return [provenNetwork];
  return networks.filter(
    (network) => report.meshLocalPrefix === null || listPrefixes(network).length === 0,
  );
}

/**
 * Groups by extended PAN ID, with at most one network whose ID is unknown. An accessory that could
 * be on several networks is left out.
 */
export function groupNetworks(
  reports: ThreadReport[],
  records: BorderRouterRecord[],
  index: ObservationIndex,
): Network[] {
  const networks = uniq([...reports, ...records].map(({ extPanId }) => extPanId))
    .filter((extPanId) => extPanId !== null)
    .map((extPanId): Network => ({
      extPanId,
      reports: reports.filter((report) => report.extPanId === extPanId),
      records: records.filter((record) => record.extPanId === extPanId),
    }));

  // Those with a partition ID go first, because their tables and prefixes identify the others.
  const remainingReports = sortBy(
    reports.filter(({ extPanId }) => extPanId === null),
    [({ partitionId }) => partitionId === null],
  );
  for (const report of remainingReports) {
    const isObserved = findObservations(index, report.extAddress).length > 0;
    if (!isObserved && !hasPositionEvidence(report)) continue;
    const [network, ...otherNetworks] = listPossibleNetworks(report, networks, index);
    if (otherNetworks.length > 0) continue;
    if (network) {
      network.reports.push(report);
    } else if (networks.every(({ extPanId }) => extPanId !== null)) {
      networks.push({ extPanId: null, reports: [report], records: [] });
    }
  }
  return networks;
}
