import { getParentRloc16, getRouterId, isRouterRloc16 } from '../../src/matter/rloc16';
import { getScriptedAddress, type MeshScript, type NodeScript } from './MeshScript';

interface Neighbor {
  node: NodeScript;
  qualityIn: number;
  qualityOut: number;
}

const NO_NEXT_HOP = 63;
const RSSI_BY_QUALITY = [-99, -91, -82, -58];

export function encodeUint64(hex: string): string {
  return BigInt(`0x${hex}`).toString();
}

function listNeighbors(node: NodeScript, { nodes, routerLinks = [] }: MeshScript): Neighbor[] {
  const findNeighbors = (rloc16: number, qualityIn: number, qualityOut: number): Neighbor[] =>
    nodes
      .filter((candidate) => candidate.rloc16 === rloc16)
      .map((match) => ({ node: match, qualityIn, qualityOut }));
  if (!isRouterRloc16(node.rloc16)) {
    const { parentQuality = 3 } = node;
    return findNeighbors(getParentRloc16(node.rloc16), parentQuality, parentQuality);
  }
  const children = nodes
    .filter((child) => child !== node && getParentRloc16(child.rloc16) === node.rloc16)
    .flatMap(({ rloc16, parentQuality = 3 }) =>
      findNeighbors(rloc16, parentQuality, parentQuality),
    );
  const routers = routerLinks.flatMap(([first, second, atFirst, atSecond = atFirst]) => {
    if (first === node.rloc16) return findNeighbors(second, atFirst, atSecond);
    return second === node.rloc16 ? findNeighbors(first, atSecond, atFirst) : [];
  });
  return [...children, ...routers];
}

function createNeighborRow(observer: NodeScript, { node, qualityIn }: Neighbor): object {
  const isRouter = isRouterRloc16(node.rloc16);
  const rssi = (RSSI_BY_QUALITY[qualityIn] ?? 0) - ((observer.rloc16 + node.rloc16) % 7);
  return {
    0: encodeUint64(getScriptedAddress(node)), // ExtAddress
    1: 4, // Age
    2: node.rloc16,
    5: qualityIn,
    6: rssi, // AverageRssi
    7: rssi, // LastRssi
    8: 0, // FrameErrorRate
    9: 0, // MessageErrorRate
    10: isRouter, // RxOnWhenIdle
    11: isRouter, // FullThreadDevice
    13: !isRouter, // IsChild
  };
}

function createRouteRow(observer: NodeScript, router: NodeScript, neighbors: Neighbor[]): object {
  const neighbor = neighbors.find(({ node }) => node === router);
  const relay = neighbors.find(({ node }) => node !== router && isRouterRloc16(node.rloc16));
  const isOwnRow = router === observer;
  return {
    0: neighbor || isOwnRow ? encodeUint64(getScriptedAddress(router)) : 0, // ExtAddress
    1: router.rloc16,
    2: getRouterId(router.rloc16),
    3: relay && !isOwnRow ? getRouterId(relay.node.rloc16) : NO_NEXT_HOP,
    4: relay && !isOwnRow ? 2 : 0, // PathCost
    5: neighbor?.qualityIn ?? 0,
    6: neighbor?.qualityOut ?? 0,
    7: isOwnRow ? 0 : 4, // Age
    8: true, // Allocated
    9: neighbor !== undefined, // LinkEstablished
  };
}

/** Generates the NeighborTable and RouteTable of a router or a sleepy child. */
export function createTables(
  node: NodeScript,
  script: MeshScript,
): { neighborTable: object[]; routeTable: object[] } {
  const neighbors = listNeighbors(node, script);
  const routers = isRouterRloc16(node.rloc16)
    ? script.nodes.filter(({ rloc16 }) => isRouterRloc16(rloc16))
    : neighbors.map((neighbor) => neighbor.node);
  return {
    neighborTable: neighbors.map((neighbor) => createNeighborRow(node, neighbor)),
    routeTable: routers.map((router) => createRouteRow(node, router, neighbors)),
  };
}
