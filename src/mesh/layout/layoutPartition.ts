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

export interface RouterFamily {
  router: LayoutNode;
  children: LayoutNode[];
  isLabelRequired: boolean;
}

export interface PartitionContent {
  families: RouterFamily[];
  routerEdges: LayoutEdge[];
}

function placeRouters(
  { families, routerEdges }: PartitionContent,
  region: Box,
  nodeScale: number,
): void {
  const routers = families.map(({ router }) => router);
  const tree = findSpanningTree(routers, routerEdges);
  const clusters = families.map(({ router, children, isLabelRequired }) => ({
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
 * Positions the routers inside `region`, reserves room for the required labels, and fans out the
 * children around both. Returns false if a node does not fit at `nodeScale`.
 */
export function layoutPartition(
  content: PartitionContent,
  region: Box,
  nodeScale: number,
  maxLabelWidth: number,
): boolean {
  const families = sortBy(content.families, [({ router }) => getLabelRank(router)]);
  for (const node of families.flatMap(({ router, children }) => [router, ...children])) {
    node.radius = getFullRadius(node.device) * nodeScale;
  }
  placeRouters(content, region, nodeScale);

  const emphasizedEdges = content.routerEdges.filter(({ isEmphasized }) => isEmphasized);
  const obstacles = new ObstacleIndex(region, emphasizedEdges);
  for (const { router } of families) {
    if (!listNodeBoxes(router).every((box) => obstacles.isFree(box))) return false;
    obstacles.addNodes([router]);
  }

  const fans = families.map((family) => ({
    ...family,
    gap: findWidestGap(family.router, emphasizedEdges),
  }));
  for (const { router, children, gap } of fans.filter(({ isLabelRequired }) => isLabelRequired)) {
    const avoidedAngle = children.length > 0 ? gap.centerAngle : undefined;
    router.reservedLabel = findLabelPlacement(router, obstacles, {
      isRequired: true,
      avoidedAngle,
      maxWidth: maxLabelWidth,
    });
    if (router.reservedLabel) obstacles.addBox(getLabelBox(router, router.reservedLabel));
  }
  return sortBy(fans, [({ children }) => children.length]).every(({ router, children, gap }) =>
    placeChildren(router, children, gap, obstacles, nodeScale),
  );
}
