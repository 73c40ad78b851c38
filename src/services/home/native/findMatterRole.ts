import { sortBy } from 'es-toolkit/array';
import type { Accessory } from '../../../mesh/readings';
import type { NativeAccessory } from './HomeGatewayModule';

function hasNodeId({ matterNodeId = '0' }: NativeAccessory): boolean {
  return matterNodeId !== '0';
}

/** Chooses, by the same rule in every scan, the one accessory that represents a node. */
function findNodeOwner(
  { homeId, matterNodeId }: NativeAccessory,
  accessories: NativeAccessory[],
): NativeAccessory | undefined {
  const candidates = accessories.filter(
    (other) => !other.isBridged && other.homeId === homeId && other.matterNodeId === matterNodeId,
  );
  return sortBy(candidates, [(other) => -other.bridgedAccessoryIds.length, 'id'])[0];
}

/**
 * An accessory behind a Matter bridge is Matter even if it reports no node ID. Where accessories
 * share a node, all but one count as bridged, so that a scan reads and draws that node once.
 */
export function findMatterRole(
  accessory: NativeAccessory,
  accessories: NativeAccessory[],
): Pick<Accessory, 'isMatter' | 'isBridged'> {
  if (hasNodeId(accessory)) {
    return { isMatter: true, isBridged: findNodeOwner(accessory, accessories) !== accessory };
  }
  const isBehindMatterBridge = accessories.some(
    (bridge) => hasNodeId(bridge) && bridge.bridgedAccessoryIds.includes(accessory.id),
  );
  return { isMatter: isBehindMatterBridge, isBridged: isBehindMatterBridge || accessory.isBridged };
}
