import { sortBy } from 'es-toolkit/array';
import { arrangeRadially } from './arrangeRadially';
import { findLabelPlacement, getLabelBox, getLabelRank } from './findLabelPlacement';
import { findSpanningTree } from './findSpanningTree';
import { type Box, expandBox, getBoxSize } from './geometry';
import type { LayoutEdge, LayoutNode } from './GraphLayout';
import { getClusterRadius, getFullRadius, listNodeBoxes } from './nodeMetrics';
import { ObstacleIndex } from './ObstacleIndex';
import { findWidestGap, placeChildren } from './placeChildren';
import { relaxClusters } from './relaxClusters';

/** The radius that a router needs for a two-line label, whatever the node scale. */
const LABELLED_CLUSTER_RADIUS = 40;
const INITIAL_INSET_FRACTION = 0.14;

/** Above this count, router links cover the view and only the emphasized ones can be avoided. */
const MAX_SPARSE_EDGE_COUNT = 16;

export interface RouterSubtree {
  router: LayoutNode;
  children: LayoutNode[];
  isLabelRequired: boolean;
}

export interface PartitionContent {
  subtrees: RouterSubtree[];
  routerEdges: LayoutEdge[];
}

function placeRouters(
  { subtrees, routerEdges }: PartitionContent,
  region: Box,
  nodeScale: number,
): void {
  const routers = subtrees.map(({ router }) => router);
  const tree = findSpanningTree(routers, routerEdges);
  const clusters = subtrees.map(({ router, children, isLabelRequired }) => ({
    router,
    radius: Math.max(
      getClusterRadius(children.length) * nodeScale,
      isLabelRequired ? LABELLED_CLUSTER_RADIUS * Math.min(1, 2 * nodeScale) : 0,
    ),
  }));
  const { width, height } = getBoxSize(region);
  const inset = INITIAL_INSET_FRACTION * Math.min(width, height);
  arrangeRadially(routers, tree, routerEdges, expandBox(region, -inset));
  relaxClusters(clusters, tree, routerEdges, region);
}

/**
 * Positions the routers inside `region`, reserves space for the required labels, and arranges the
 * children around both. Returns false if a node does not fit at `nodeScale`.
 */
export function layoutPartition(
  content: PartitionContent,
  region: Box,
  nodeScale: number,
  maxLabelWidth: number,
): boolean {
  const subtrees = sortBy(content.subtrees, [({ router }) => getLabelRank(router)]);
  for (const node of subtrees.flatMap(({ router, children }) => [router, ...children])) {
    node.radius = getFullRadius(node.device) * nodeScale;
  }
  placeRouters(content, region, nodeScale);

  const emphasizedEdges = content.routerEdges.filter(({ isEmphasized }) => isEmphasized);
  const isSparse = content.routerEdges.length <= MAX_SPARSE_EDGE_COUNT;
  const obstacles = new ObstacleIndex(region, isSparse ? content.routerEdges : emphasizedEdges);
  for (const { router } of subtrees) {
    if (!listNodeBoxes(router).every((box) => obstacles.isFree(box))) return false;
    obstacles.addNodes([router]);
  }

  const subtreesWithGaps = subtrees.map((subtree) => ({
    ...subtree,
    gap: findWidestGap(subtree.router, emphasizedEdges),
  }));
  for (const { router, children, gap } of subtreesWithGaps.filter(
    ({ isLabelRequired }) => isLabelRequired,
  )) {
    const avoidedAngle = children.length > 0 ? gap.centerAngle : undefined;
    router.reservedLabel = findLabelPlacement(router, obstacles, {
      isRequired: true,
      avoidedAngle,
      maxWidth: maxLabelWidth,
    });
    if (router.reservedLabel) obstacles.addBox(getLabelBox(router, router.reservedLabel));
  }
  return sortBy(subtreesWithGaps, [({ children }) => children.length]).every(
    ({ router, children, gap }) => placeChildren(router, children, gap, obstacles, nodeScale),
  );
}
