import { uniq } from 'es-toolkit/array';
import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import { getParentRloc16 } from '../../matter/rloc16';
import type { Partition } from '../model';
import type { ThreadReport } from './createThreadReports';
import { findMostFrequent } from './findMostFrequent';
import { findObservations, type ObservationIndex } from './indexObservations';
import { hasPositionEvidence, inferNetworks } from './inferNetworks';

/** A partition before its leader is known. */
export type PartitionScope = Omit<Partition, 'leaderRouterId' | 'leaderKey' | 'leaderVoteCount'>;

export interface PartitionAssignment {
  partitions: PartitionScope[];
  partitionsByReport: Map<ThreadReport, PartitionScope | undefined>;
}

interface Network {
  extPanId: string | null;
  reports: ThreadReport[];
  records: BorderRouterRecord[];
}

function listKnownIds(sources: { partitionId: number | null }[]): number[] {
  return uniq(sources.map(({ partitionId }) => partitionId)).filter((id) => id !== null);
}

/**
 * Partitions come from routers, else from border router records, else from the children. A child's
 * disagreeing ID is stale, unless a border router that no router hears advertises the same one.
 */
function findPartitionIds(
  { reports, records }: Network,
  observations: ObservationIndex,
): (number | null)[] {
  const children = reports.filter(({ claimsRouter }) => !claimsRouter);
  const routerIds = listKnownIds(reports.filter(({ claimsRouter }) => claimsRouter));
  if (routerIds.length > 0) {
    const childIds = listKnownIds(children);
    const unobservedRecords = records.filter(
      ({ extAddress }) => findObservations(observations, extAddress).length === 0,
    );
    const confirmedIds = listKnownIds(unobservedRecords).filter((id) => childIds.includes(id));
    return uniq([...routerIds, ...confirmedIds]);
  }
  const recordIds = listKnownIds(records);
  if (recordIds.length > 0) return recordIds;
  return [findMostFrequent(children.map(({ partitionId }) => partitionId))];
}

function createPartition(network: Network, partitionId: number | null): PartitionScope {
  const { extPanId, reports, records } = network;
  const namedSource = [...reports, ...records].find(({ networkName }) => networkName !== null);
  return {
    partitionKey: `${extPanId ?? 'unknown'}:${partitionId ?? 'unknown'}`,
    extPanId,
    networkName: namedSource?.networkName ?? null,
    channel: findMostFrequent(reports.map(({ channel }) => channel)),
    partitionId,
  };
}

/** The accessory's router ID must be allocated, to a router that did not answer without listing it. */
function canContainRloc16(network: Network, partition: PartitionScope, rloc16: number): boolean {
  const routerRloc16 = getParentRloc16(rloc16);
  const members = network.reports.filter((report) => report.partitionId === partition.partitionId);
  return (
    members.some(({ routes }) => routes.some((entry) => entry.rloc16 === routerRloc16)) &&
    !members.some(({ ownRouteRloc16 }) => ownRouteRloc16 === routerRloc16)
  );
}

/** Lists the partition IDs that the evidence suggests for an accessory, most reliable first. */
function listCandidateIds(
  report: ThreadReport,
  network: Network,
  observations: ObservationIndex,
): (number | null | undefined)[] {
  const findObserverId = (extAddress: string | null): number | null | undefined =>
    findObservations(observations, extAddress)[0]?.observer.partitionId;
  const ownIds = [report.partitionId, findObserverId(report.extAddress)];
  const neighborAddress = report.neighbors[0]?.extAddress;
  if (report.claimsRouter || !neighborAddress) return ownIds;

  // A child's own ID can be stale beside a current row for its parent.
  const isNeighbor = ({ extAddress }: { extAddress: string | null }): boolean =>
    extAddress === neighborAddress;
  const neighbor = network.reports.find(isNeighbor) ?? network.records.find(isNeighbor);
  const neighborIds = [neighbor?.partitionId, findObserverId(neighborAddress)];
  return report.neighbors.length === 1 ? [...neighborIds, ...ownIds] : [...ownIds, ...neighborIds];
}

function selectPartition(
  report: ThreadReport,
  network: Network,
  partitions: PartitionScope[],
  observations: ObservationIndex,
): PartitionScope | undefined {
  if (partitions.length === 1) return partitions[0];
  const [suggested] = listCandidateIds(report, network, observations).flatMap((id) =>
    partitions.filter(({ partitionId }) => partitionId === id),
  );
  const { rloc16 } = report;
  if (suggested || rloc16 === null) return suggested;
  const possible = partitions.filter((partition) => canContainRloc16(network, partition, rloc16));
  return possible.length === 1 ? possible[0] : undefined;
}

function groupNetworks(
  reports: ThreadReport[],
  records: BorderRouterRecord[],
  observations: ObservationIndex,
): Network[] {
  const extPanIdsByReport = inferNetworks(reports, observations);
  const getExtPanId = (report: ThreadReport): string | null =>
    extPanIdsByReport.get(report) ?? null;
  const members = reports.filter(
    (report) => getExtPanId(report) !== null || hasPositionEvidence(report),
  );
  const attachedRecords = records.filter(({ extPanId }) => extPanId !== null);
  const extPanIds = [
    ...members.map(getExtPanId),
    ...attachedRecords.map(({ extPanId }) => extPanId),
  ];
  return uniq(extPanIds).map((extPanId) => ({
    extPanId,
    reports: members.filter((report) => getExtPanId(report) === extPanId),
    records: attachedRecords.filter((record) => record.extPanId === extPanId),
  }));
}

export function assignPartitions(
  reports: ThreadReport[],
  records: BorderRouterRecord[],
  observations: ObservationIndex,
): PartitionAssignment {
  const assignment: PartitionAssignment = { partitions: [], partitionsByReport: new Map() };
  for (const network of groupNetworks(reports, records, observations)) {
    const partitions = findPartitionIds(network, observations).map((partitionId) =>
      createPartition(network, partitionId),
    );
    assignment.partitions.push(...partitions);
    for (const report of network.reports) {
      const partition = selectPartition(report, network, partitions, observations);
      assignment.partitionsByReport.set(report, partition);
    }
  }
  return assignment;
}
