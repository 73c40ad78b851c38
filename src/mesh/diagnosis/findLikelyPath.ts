import { minBy } from 'es-toolkit/array';
import { isUnmatchedBorderRouter } from '../devices';
import { getLinkQuality, getPeerKey } from '../links';
import type { MeshGraph } from '../MeshGraph';
import type { DeviceSnapshot, Link } from '../model';
import { findUplinks, type Uplinks } from './findUplinks';

export interface Hop {
  /** The end that is further from the border router. */
  source: DeviceSnapshot;
  target: DeviceSnapshot;
  link: Link;
  quality: number | null;
}

export interface LikelyPath {
  hops: Hop[];
  /** False if no path to a matched border router is known; `hops` is then at most the parent link. */
  reachesBorderRouter: boolean;
}

export function listMatchedBorderRouterKeys(graph: MeshGraph): string[] {
  return graph.devices
    .filter((device) => device.isBorderRouter && !isUnmatchedBorderRouter(device))
    .map(({ deviceKey }) => deviceKey);
}

/** While a border router's position is unknown, it may give the device a better path. */
export function hasUnmatchedBorderRouter(
  devices: DeviceSnapshot[],
  { partitionKey, extPanId }: DeviceSnapshot,
): boolean {
  return devices.some(
    (other) =>
      isUnmatchedBorderRouter(other) &&
      other.extPanId === extPanId &&
      (other.partitionKey === null || other.partitionKey === partitionKey),
  );
}

export function findBorderRouterUplinks(graph: MeshGraph): Uplinks {
  return findUplinks(graph, listMatchedBorderRouterKeys(graph));
}

function createHop(graph: MeshGraph, source: DeviceSnapshot, link: Link): Hop {
  const target = graph.getDevice(getPeerKey(link, source.deviceKey));
  return { source, target, link, quality: getLinkQuality(link) };
}

export function findLikelyPath(
  graph: MeshGraph,
  uplinks: Uplinks,
  device: DeviceSnapshot,
): LikelyPath {
  const hops: Hop[] = [];
  let source = device;
  for (let link = uplinks.get(source.deviceKey); link; link = uplinks.get(source.deviceKey)) {
    const hop = createHop(graph, source, link);
    hops.push(hop);
    source = hop.target;
  }
  if (hops.length > 0) return { hops, reachesBorderRouter: true };
  const parentLink = graph.findParentLink(device.deviceKey);
  return {
    hops: parentLink ? [createHop(graph, device, parentLink)] : [],
    reachesBorderRouter: false,
  };
}

/** Returns the hop of lowest known quality; among equals, the one nearest the device. */
export function findWeakestHop(hops: Hop[]): Hop | undefined {
  const measuredHops = hops.filter(({ quality }) => quality !== null);
  return minBy(measuredHops, ({ quality }) => quality ?? 0);
}
