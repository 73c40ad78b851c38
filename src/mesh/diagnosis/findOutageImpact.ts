import type { MeshGraph } from '../MeshGraph';
import type { DeviceSnapshot, Link } from '../model';
import { hasUnmatchedBorderRouter, listMatchedBorderRouterKeys } from './findLikelyPath';
import { isUsableLink } from './findUplinks';

interface OutageImpact {
  /** The router's children, which would need a new parent. */
  children: DeviceSnapshot[];
  /** Other devices left with no known path, or null if the paths are not known well enough. */
  disconnectedDevices: DeviceSnapshot[] | null;
}

/** Lists the devices near `device` that have a path to a border router only over failed links. */
export function findDisconnectedDevices(
  graph: MeshGraph,
  device: DeviceSnapshot,
  isFailedLink: (link: Link) => boolean,
): DeviceSnapshot[] | null {
  const rootKeys = listMatchedBorderRouterKeys(graph);
  const keysBefore = graph.findConnectedKeys(rootKeys, isUsableLink);
  if (!keysBefore.has(device.deviceKey) || hasUnmatchedBorderRouter(graph.devices, device)) {
    return null;
  }
  const keysAfter = graph.findConnectedKeys(
    rootKeys,
    (link) => isUsableLink(link) && !isFailedLink(link),
  );
  return graph.devices.filter(
    ({ deviceKey }) => keysBefore.has(deviceKey) && !keysAfter.has(deviceKey),
  );
}

export function findOutageImpact(graph: MeshGraph, router: DeviceSnapshot): OutageImpact {
  const routerKey = router.deviceKey;
  const disconnectedDevices = findDisconnectedDevices(
    graph,
    router,
    ({ fromKey, toKey }) => fromKey === routerKey || toKey === routerKey,
  );
  return {
    children: graph.listChildren(routerKey),
    disconnectedDevices:
      disconnectedDevices?.filter(
        ({ deviceKey, parentKey }) => deviceKey !== routerKey && parentKey !== routerKey,
      ) ?? null,
  };
}
