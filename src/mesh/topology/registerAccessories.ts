import type { LastKnownState } from '../model';
import type { AccessoryReading } from '../readings';
import type { PartitionAssignment } from './assignPartitions';
import type { ThreadReport } from './createThreadReports';
import { findObservations, type Observation, type ObservationIndex } from './indexObservations';
import { NodeRegistry } from './NodeRegistry';

/** Creates a node for each accessory that answered over Thread. */
export function registerAccessories(
  reports: ThreadReport[],
  { partitionsByReport }: PartitionAssignment,
): NodeRegistry {
  const registry = new NodeRegistry();
  for (const report of reports) {
    const { accessoryId, extAddress, claimsRouter } = report;
    const partition = partitionsByReport.get(report) ?? null;
    registry.addNode({ accessoryId, report, extAddress, partition, isRouter: claimsRouter });
  }
  return registry;
}

/**
 * An accessory whose address is missing, or unreliable and in no table, takes the address that
 * routers list under its RLOC16. It would otherwise be drawn twice.
 */
export function correctAddresses(
  registry: NodeRegistry,
  observations: Observation[],
  index: ObservationIndex,
): void {
  for (const node of registry.listReportingNodes()) {
    const { report, partition } = node;
    if (report.isAddressReliable || findObservations(index, node.extAddress).length > 0) continue;
    const rloc16 = report.rloc16 ?? report.ownRouteRloc16;
    if (rloc16 === null) continue;
    const extAddress = observations.find(
      ({ observer, entry }) =>
        entry.rloc16 === rloc16 &&
        registry.findByAccessoryId(observer.accessoryId)?.partition === partition,
    )?.entry.extAddress;
    if (extAddress && !registry.findByAddress(extAddress)) registry.setAddress(node, extAddress);
  }
}

/** The last known address of an accessory whose read failed names it in other nodes' tables. */
export function registerUnreadAccessories(
  registry: NodeRegistry,
  readings: AccessoryReading[],
  lastKnownStates: Map<string, LastKnownState>,
): void {
  for (const { accessory, readError } of readings) {
    if (readError === null || registry.findByAccessoryId(accessory.id)) continue;
    const extAddress = lastKnownStates.get(accessory.id)?.extAddress;
    if (extAddress && !registry.findByAddress(extAddress)) {
      registry.addNode({ accessoryId: accessory.id, extAddress });
    }
  }
}
