import { uniq } from 'es-toolkit/array';
import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import { getParentRloc16 } from '../../matter/rloc16';
import type { Partition } from '../model';
import type { ThreadReport } from './createThreadReports';
import { findMostFrequent } from './findMostFrequent';
import { groupNetworks, type Network } from './groupNetworks';
import { findObservations, type ObservationIndex } from './indexObservations';

/** A partition before its leader is known. */
export type PartitionScope = Omit<Partition, 'leaderRouterId' | 'leaderKey' | 'leaderVoteCount'>;

export interface PartitionAssignment {
  partitions: PartitionScope[];
  partitionsByReport: Map<ThreadReport, PartitionScope | undefined>;
}

function listKnownIds(sources: { partitionId: number | null }[]): number[] {
  return uniq(sources.map(({ partitionId }) => partitionId)).filter((id) => id !== null);
}

/** Lists the partition IDs of the routers that hear `extAddress`, most recent first. */
function listObserverIds(index: ObservationIndex, extAddress: string | null): number[] {
  return listKnownIds(findObservations(index, extAddress).map(({ observer }) => observer));
}

/**
 * Partitions come from routers, else from border router records, else from the children. A child's
 * disagreeing ID is stale, unless a border router that no router hears advertises the same one.
 */
function findPartitionIds(
  { reports, records }: Network,
  index: ObservationIndex,
): (number | null)[] {
  const children = reports.filter(({ claimsRouter }) => !claimsRouter);
  const routerIds = listKnownIds(reports.filter(({ claimsRouter }) => claimsRouter));
  if (routerIds.length > 0) {
    const childIds = listKnownIds(children);
    const unobservedRecords = records.filter(
      ({ extAddress }) => listObserverIds(index, extAddress).length === 0,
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

/**
 * Whether the RLOC16 of an accessory that no router lists is possible in `partition`. Its router ID
 * must be allocated there, but not to a router that answered. If the accessory is that router, no
 * table may list another address under the ID.
 */
function canContainRloc16(
  network: Network,
  partition: PartitionScope,
  { rloc16, extAddress }: ThreadReport,
): boolean {
  if (rloc16 === null) return false;
  const routerRloc16 = getParentRloc16(rloc16);
  const members = network.reports.filter((report) => report.partitionId === partition.partitionId);
  const entries = members
    .flatMap(({ routes }) => routes)
    .filter((entry) => entry.rloc16 === routerRloc16);
  const hasRouterAnswered = members.some(({ ownRouteRloc16 }) => ownRouteRloc16 === routerRloc16);
  const hasOtherAddress =
    rloc16 === routerRloc16 &&
    entries.some((entry) => entry.extAddress !== null && entry.extAddress !== extAddress);
  return entries.length > 0 && !hasRouterAnswered && !hasOtherAddress;
}

/** Lists the partition IDs that the evidence suggests for an accessory, most reliable first. */
function listCandidateIds(
  report: ThreadReport,
  { reports, records }: Network,
  index: ObservationIndex,
): number[] {
  const ownIds = [...listKnownIds([report]), ...listObserverIds(index, report.extAddress)];
  const neighborIds = report.neighbors.flatMap(({ extAddress, isChild }) => {
    if (extAddress === null || isChild) return [];
    const neighbors = [...reports, ...records].filter((other) => other.extAddress === extAddress);
    return [...listKnownIds(neighbors), ...listObserverIds(index, extAddress)];
  });
  // A child's own ID can be stale beside a current row for its parent.
  const listsOnlyParent = !report.claimsRouter && report.neighbors.length === 1;
  return listsOnlyParent ? [...neighborIds, ...ownIds] : [...ownIds, ...neighborIds];
}

function selectPartition(
  report: ThreadReport,
  network: Network,
  partitions: PartitionScope[],
  index: ObservationIndex,
): PartitionScope | undefined {
  if (partitions.length === 1 && report.partitionId !== null) return partitions[0];
  const [suggested] = listCandidateIds(report, network, index).flatMap((id) =>
    partitions.filter(({ partitionId }) => partitionId === id),
  );
  if (suggested) return suggested;
  // A second ID may belong to a partition in which no router answered.
  const isUnanimous = listKnownIds([...network.reports, ...network.records]).length <= 1;
  const possible = partitions.filter(
    (partition) => isUnanimous || canContainRloc16(network, partition, report),
  );
  return possible.length === 1 ? possible[0] : undefined;
}

export function assignPartitions(
  reports: ThreadReport[],
  records: BorderRouterRecord[],
  index: ObservationIndex,
): PartitionAssignment {
  const assignment: PartitionAssignment = { partitions: [], partitionsByReport: new Map() };
  for (const network of groupNetworks(reports, records, index)) {
    const partitions = findPartitionIds(network, index).map((partitionId) =>
      createPartition(network, partitionId),
    );
    assignment.partitions.push(...partitions);
    for (const report of network.reports) {
      const partition = selectPartition(report, network, partitions, index);
      assignment.partitionsByReport.set(report, partition);
    }
  }
  return assignment;
}
