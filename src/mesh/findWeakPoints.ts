import { sortBy } from 'es-toolkit/array';
import { isRouter } from './devices';
import { getLinkQuality, isGoodQuality, isRouterLink, isWeakLink, isWeakQuality } from './links';
import type { MeshGraph } from './MeshGraph';
import type { DeviceSnapshot, Link, WeakPoint } from './model';

const MIN_HUB_CHILD_COUNT = 3;
const MAX_HUB_GOOD_LINK_COUNT = 1;
const MAX_TX_ERROR_RATE = 0.05;

/** Below this, a short burst of lost frames after boot would exceed the rate. */
const MIN_ACK_REQUEST_COUNT = 500;

function createWeakPoint(
  { scanId, deviceKey, rloc16 }: DeviceSnapshot,
  reason: WeakPoint['reason'],
  detail: string,
): WeakPoint {
  return { scanId, reason, deviceKey, rloc16, peerKey: null, isRedundant: false, detail };
}

/** A router always lists itself, so two empty tables are missing data, not missing neighbors. */
function hasOwnTables({ neighbors, routeTable }: DeviceSnapshot): boolean {
  return (neighbors?.length ?? 0) + (routeTable?.length ?? 0) > 0;
}

function findSingleParentHub(router: DeviceSnapshot, graph: MeshGraph): WeakPoint[] {
  const childCount = graph.listChildren(router.deviceKey).length;
  const goodLinkCount = graph
    .listRouterLinks(router.deviceKey)
    .filter((link) => !isWeakLink(link)).length;
  if (childCount < MIN_HUB_CHILD_COUNT || goodLinkCount > MAX_HUB_GOOD_LINK_COUNT) return [];
  const linkText = goodLinkCount === 0 ? 'no good link' : 'only one good link';
  const detail = `${childCount} children depend on it, and it has ${linkText} to another router.`;
  return [createWeakPoint(router, 'singleParentHub', detail)];
}

function findIsolatedRouter(router: DeviceSnapshot, graph: MeshGraph): WeakPoint[] {
  if (graph.listRouterLinks(router.deviceKey).length > 0) return [];
  return [createWeakPoint(router, 'isolatedRouter', 'It has no link to another router.')];
}

function findHighErrorRate(device: DeviceSnapshot): WeakPoint[] {
  const txErrorRate = device.txErrorRate ?? 0;
  const requestCount = device.txAckRequestCount ?? 0;
  if (txErrorRate <= MAX_TX_ERROR_RATE || requestCount < MIN_ACK_REQUEST_COUNT) return [];
  const percent = (txErrorRate * 100).toFixed(1);
  const detail = `${percent}% of its messages were lost since it last restarted.`;
  return [createWeakPoint(device, 'highErrorRate', detail)];
}

function findLowQualityLinks(graph: MeshGraph): WeakPoint[] {
  const isGoodRouterLink = (link: Link): boolean =>
    isRouterLink(link) && isGoodQuality(getLinkQuality(link));
  const components: Set<string>[] = [];
  const getComponent = (deviceKey: string): Set<string> => {
    const knownComponent = components.find((component) => component.has(deviceKey));
    if (knownComponent) return knownComponent;
    const component = graph.findConnectedKeys([deviceKey], isGoodRouterLink);
    components.push(component);
    return component;
  };
  return graph.links
    .filter((link) => isRouterLink(link) && isWeakQuality(link.lqiIn) && isWeakQuality(link.lqiOut))
    .map(({ fromKey, toKey }) => ({
      ...createWeakPoint(
        graph.getDevice(fromKey),
        'lowLinkQuality',
        'Link quality is at most 1 of 3 each way.',
      ),
      peerKey: toKey,
      isRedundant: getComponent(fromKey).has(toKey),
    }));
}

/** Applies the four weak-point rules, never counting missing data as bad. Redundant ones are last. */
export function findWeakPoints(graph: MeshGraph): WeakPoint[] {
  // The rows of a router whose partition is unknown yield no links.
  const routers = graph.devices.filter(
    (device) => isRouter(device) && device.partitionKey !== null && hasOwnTables(device),
  );
  const weakPoints = [
    ...routers.flatMap((router) => findSingleParentHub(router, graph)),
    ...routers.flatMap((router) => findIsolatedRouter(router, graph)),
    ...findLowQualityLinks(graph),
    ...graph.devices.flatMap(findHighErrorRate),
  ];
  return sortBy(weakPoints, ['isRedundant']);
}
