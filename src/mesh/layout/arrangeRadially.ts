import { hierarchy, type HierarchyNode, partition } from 'd3-hierarchy';
import { maxBy, minBy, without } from 'es-toolkit/array';
import { meanBy, sumBy } from 'es-toolkit/math';
import { isLeader } from '../devices';
import { getLinkQuality } from '../links';
import {
  type Box,
  FULL_TURN,
  getAngle,
  getBoundingBox,
  getBoxSize,
  getDistance,
  offsetPoint,
  type Segment,
} from './geometry';
import type { LayoutEdge, LayoutNode } from './GraphLayout';

/** Over a full turn, a chain would be one straight line, which hides the links that skip a router. */
const CHAIN_ARC = 0.7 * FULL_TURN;

interface TreeNode {
  router: LayoutNode;
  children: TreeNode[];
}

function listPeers(router: LayoutNode, segments: Segment<LayoutNode>[]): LayoutNode[] {
  return segments
    .filter(({ from, to }) => from === router || to === router)
    .map(({ from, to }) => (from === router ? to : from));
}

/** Puts each sibling next to the one that it hears best, which keeps the other links short. */
function orderSiblings(siblings: LayoutNode[], routerEdges: LayoutEdge[]): LayoutNode[] {
  if (siblings.length < 3) return siblings;
  const edges = routerEdges.filter(
    ({ from, to }) => siblings.includes(from) && siblings.includes(to),
  );
  const ordered: LayoutNode[] = [];
  let next = minBy(siblings, (sibling) => listPeers(sibling, edges).length);
  while (next) {
    const current = next;
    ordered.push(current);
    const remaining = without(siblings, ...ordered);
    const openEdges = edges.filter((edge) =>
      listPeers(current, [edge]).some((peer) => remaining.includes(peer)),
    );
    const bestEdge = maxBy(openEdges, ({ link }) => getLinkQuality(link) ?? 0);
    next = bestEdge ? listPeers(current, [bestEdge])[0] : remaining[0];
  }
  return ordered;
}

function createHierarchy(
  root: LayoutNode,
  tree: Segment<LayoutNode>[],
  routerEdges: LayoutEdge[],
): HierarchyNode<TreeNode> {
  const createTreeNode = (router: LayoutNode, parent?: LayoutNode): TreeNode => {
    const peers = listPeers(router, tree).filter((peer) => peer !== parent);
    return {
      router,
      children: orderSiblings(peers, routerEdges).map((peer) => createTreeNode(peer, router)),
    };
  };
  return hierarchy(createTreeNode(root)).sum(() => 1);
}

/** Returns the router to draw at the top, preferring border routers and then the leader. */
function findTopRouter(routers: LayoutNode[]): LayoutNode | undefined {
  const borderRouters = routers.filter(({ device }) => device.isBorderRouter);
  const candidates = borderRouters.length > 0 ? borderRouters : routers;
  return candidates.find(({ device }) => isLeader(device)) ?? candidates[0];
}

/** Rotates the routers so that their longest axis follows that of `region`, with `topRouter` first. */
function alignRoutersWithRegion(routers: LayoutNode[], topRouter: LayoutNode, region: Box): void {
  const center = { x: meanBy(routers, ({ x }) => x), y: meanBy(routers, ({ y }) => y) };
  const covariance = sumBy(routers, ({ x, y }) => (x - center.x) * (y - center.y));
  const varianceDifference = sumBy(
    routers,
    ({ x, y }) => (x - center.x) ** 2 - (y - center.y) ** 2,
  );
  const axisAngle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const isTopAhead = Math.cos(getAngle(center, topRouter) - axisAngle) > 0;
  const { width, height } = getBoxSize(region);
  const rotation = (height >= width ? Math.PI / 2 : 0) - axisAngle + (isTopAhead ? Math.PI : 0);
  for (const router of routers) {
    const angle = getAngle(center, router) + rotation;
    Object.assign(router, offsetPoint(center, angle, getDistance(center, router)));
  }
}

function scaleRoutersToRegion(routers: LayoutNode[], region: Box): void {
  const extent = getBoundingBox(routers);
  const getFraction = (value: number, min: number, max: number): number =>
    max - min > 1e-6 ? (value - min) / (max - min) : 0.5;
  const { width, height } = getBoxSize(region);
  for (const router of routers) {
    router.x = region.minX + width * getFraction(router.x, extent.minX, extent.maxX);
    router.y = region.minY + height * getFraction(router.y, extent.minY, extent.maxY);
  }
}

/** Spreads the routers over `region` as a radial tree around the router at the tree's centroid. */
export function arrangeRadially(
  routers: LayoutNode[],
  tree: Segment<LayoutNode>[],
  routerEdges: LayoutEdge[],
  region: Box,
): void {
  const topRouter = findTopRouter(routers);
  if (!topRouter) return;
  const majoritySubtrees = createHierarchy(topRouter, tree, [])
    .descendants()
    .filter(({ value = 0 }) => value > routers.length / 2);
  const centroid = maxBy(majoritySubtrees, ({ depth }) => depth)?.data.router ?? topRouter;

  const root = createHierarchy(centroid, tree, routerEdges).count();
  const arc = root.value === 2 ? CHAIN_ARC : FULL_TURN;
  const wedges = partition<TreeNode>().size([arc, 1])(root);
  for (const { data, depth, x0, x1 } of wedges.descendants()) {
    const angle = (x0 + x1) / 2;
    Object.assign(data.router, offsetPoint({ x: 0, y: 0 }, angle, depth));
  }
  alignRoutersWithRegion(routers, topRouter, region);
  scaleRoutersToRegion(routers, region);
}
