import { sortBy, uniqBy } from 'es-toolkit/array';
import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import { getRouterId } from '../../matter/rloc16';
import { EMPTY_DEVICE } from '../emptyDevice';
import { indexLinks } from '../links';
import type { DeviceSnapshot, LastKnownState, Mesh, Partition } from '../model';
import type { AccessoryReading } from '../readings';
import { assignPartitions, type PartitionScope } from './assignPartitions';
import { buildLinks } from './buildLinks';
import { correctStaleRouterRoles } from './correctStaleRouterRoles';
import { createThreadReports } from './createThreadReports';
import { getAccessoryFields } from './getAccessoryFields';
import { getNodeFields } from './getNodeFields';
import { identifyLeader, listLeaderVoters } from './identifyLeader';
import { indexObservations, listObservations } from './indexObservations';
import { matchBorderRouters } from './matchBorderRouters';
import { getNodeKey, type MeshNode, type NodeRegistry } from './NodeRegistry';
import {
  correctAddresses,
  registerAccessories,
  registerUnreadAccessories,
} from './registerAccessories';
import { registerChildren } from './registerChildren';
import { registerRouters } from './registerRouters';

export interface MeshInput {
  scanId: string;
  readings: AccessoryReading[];
  borderRouters: BorderRouterRecord[];
  /** Keyed by accessory ID. */
  lastKnownStates: Map<string, LastKnownState>;
  createId: () => string;
}

function addLeaderFields(partition: PartitionScope, registry: NodeRegistry): Partition {
  const leader = registry.nodes.find((node) => node.isLeader && node.partition === partition);
  const leaderRloc16 = leader?.rloc16 ?? null;
  const leaderRouterId = leaderRloc16 === null ? null : getRouterId(leaderRloc16);
  const votes = listLeaderVoters(registry, partition).filter(
    ({ report }) => leaderRouterId !== null && report.leaderRouterId === leaderRouterId,
  );
  return {
    ...partition,
    leaderRouterId,
    leaderKey: leader ? getNodeKey(leader) : null,
    leaderVoteCount: votes.length,
  };
}

/** Derives devices, links and partitions, largest first. docs/mesh.md gives the rules. */
export function buildMesh(input: MeshInput): Mesh {
  const { scanId, lastKnownStates, createId } = input;
  // Ties go to the earlier input, so sorting makes the mesh independent of arrival order.
  const readings = sortBy(input.readings, [({ accessory }) => accessory.id]);
  const records = uniqBy(
    sortBy(input.borderRouters, ['name', ({ extAddress }) => extAddress ?? '']),
    ({ extAddress, name }) => extAddress ?? name,
  );

  const reports = correctStaleRouterRoles(createThreadReports(readings, lastKnownStates));
  const observations = listObservations(reports);
  const observationIndex = indexObservations(observations);
  const assignment = assignPartitions(reports, records, observationIndex);

  const registry = registerAccessories(reports, assignment);
  correctAddresses(registry, observations, observationIndex);
  registerUnreadAccessories(registry, readings, lastKnownStates);
  registerRouters(registry, observations, observationIndex);
  registerChildren(registry, observations, observationIndex);
  for (const partition of assignment.partitions) identifyLeader(registry, partition);
  matchBorderRouters(registry, records, assignment.partitions);

  const links = buildLinks(registry, scanId);
  const linksByKey = indexLinks(links);
  const createDevice = (node?: MeshNode, reading?: AccessoryReading): DeviceSnapshot => ({
    ...EMPTY_DEVICE,
    ...(node && getNodeFields(node, linksByKey.get(getNodeKey(node)) ?? [])),
    ...(reading && getAccessoryFields(reading, lastKnownStates.get(reading.accessory.id))),
    id: createId(),
    scanId,
  });
  const accessories = readings.map((reading) =>
    createDevice(registry.findByAccessoryId(reading.accessory.id), reading),
  );
  const otherDevices = registry.nodes
    .filter(({ accessoryId }) => accessoryId === null)
    .map((node) => createDevice(node));

  const countNodes = (partition: PartitionScope): number =>
    registry.nodes.filter((node) => node.partition === partition).length;
  const partitions = sortBy(assignment.partitions, [
    (partition) => -countNodes(partition),
    'partitionKey',
  ]).map((partition) => addLeaderFields(partition, registry));

  return { partitions, devices: [...accessories, ...otherDevices], links };
}
