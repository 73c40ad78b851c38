import { groupBy } from 'es-toolkit/array';
import { isLeader, isPossibleThreadAccessory, isRouter } from '../devices';
import type { ScanAnalysis } from '../diagnosis/analyzeSnapshot';
import { isRouterLink } from '../links';
import { findEmphasizedLinks } from './findEmphasizedLinks';
import type { Box, Size } from './geometry';
import type { GraphLayout, LayoutEdge, LayoutNode } from './GraphLayout';
import { GROUP_GAP, layoutPartitions, type PartitionGroup } from './layoutPartitions';
import { layoutUnpositionedRow, UNPOSITIONED_ROW_HEIGHT } from './layoutUnpositionedRow';
import { getFullRadius, getGroupContentBox } from './nodeMetrics';

const SIDE_MARGIN = 4;

/** Outlined groups line up with the card above the graph. */
const OUTLINE_SIDE_MARGIN = 16;
const MAX_FULLY_LABELLED_ROUTER_COUNT = 16;

function createNodes({ snapshot: { devices, weakPoints } }: ScanAnalysis): LayoutNode[] {
  const weakPointKeys = new Set(
    weakPoints
      .filter(({ isRedundant }) => !isRedundant)
      .flatMap(({ deviceKey, peerKey }) => [deviceKey, peerKey]),
  );
  return devices
    .filter(
      (device) =>
        isPossibleThreadAccessory(device) ||
        device.category === 'nonAccessory' ||
        device.partitionKey !== null,
    )
    .map((device) => ({
      device,
      x: 0,
      y: 0,
      radius: getFullRadius(device),
      isWeakPoint: weakPointKeys.has(device.deviceKey),
    }));
}

function createEdges(
  { snapshot, graph, uplinks }: ScanAnalysis,
  nodes: LayoutNode[],
): LayoutEdge[] {
  const nodesByKey = new Map(nodes.map((node) => [node.device.deviceKey, node]));
  const emphasizedLinks = findEmphasizedLinks(graph, uplinks);
  const redundantLinks = new Set(
    snapshot.weakPoints
      .filter(({ isRedundant }) => isRedundant)
      .map(({ deviceKey, peerKey }) => graph.findLink(deviceKey, peerKey)),
  );
  return graph.links.flatMap((link) => {
    const from = nodesByKey.get(link.fromKey);
    const to = nodesByKey.get(link.toKey);
    if (!from || !to) return [];
    return {
      link,
      from,
      to,
      isEmphasized: emphasizedLinks.has(link),
      isRedundantWeakPoint: redundantLinks.has(link),
    };
  });
}

function groupByPartition(
  { graph }: ScanAnalysis,
  nodes: LayoutNode[],
  edges: LayoutEdge[],
): PartitionGroup[] {
  const routers = nodes.filter(({ device }) => isRouter(device));
  const areAllLabelled = routers.length <= MAX_FULLY_LABELLED_ROUTER_COUNT;
  const childrenByParent = groupBy(nodes, ({ device }) => `parent:${device.parentKey ?? ''}`);
  const subtrees = routers.map((router) => {
    const { device, isWeakPoint } = router;
    return {
      router,
      children: childrenByParent[`parent:${device.deviceKey}`] ?? [],
      isLabelRequired: areAllLabelled || isLeader(device) || device.isBorderRouter || isWeakPoint,
    };
  });
  return graph.partitions
    .map((partition) => {
      const isMember = ({ device }: LayoutNode): boolean =>
        device.partitionKey === partition.partitionKey;
      return {
        partition,
        subtrees: subtrees.filter(({ router }) => isMember(router)),
        routerEdges: edges.filter(({ link, from }) => isRouterLink(link) && isMember(from)),
      };
    })
    .filter((group) => group.subtrees.length > 0);
}

/** Fits the Thread mesh into a view of `size`. The same scan and size give the same layout. */
export function layoutGraph(analysis: ScanAnalysis, size: Size): GraphLayout {
  const nodes = createNodes(analysis);
  const edges = createEdges(analysis, nodes);
  const partitionGroups = groupByPartition(analysis, nodes, edges);
  const positionedNodes = new Set(
    partitionGroups
      .flatMap(({ subtrees }) => subtrees)
      .flatMap(({ router, children }) => [router, ...children]),
  );
  const unpositionedNodes = nodes.filter((node) => !positionedNodes.has(node));

  const insetSides = (margin: number): Box => ({
    minX: margin,
    minY: 0,
    maxX: size.width - margin,
    maxY: size.height,
  });
  const view = insetSides(partitionGroups.length > 1 ? OUTLINE_SIDE_MARGIN : SIDE_MARGIN);
  if (unpositionedNodes.length === 0) {
    return { nodes, edges, ...layoutPartitions(partitionGroups, view, view) };
  }
  const row = { ...insetSides(OUTLINE_SIDE_MARGIN), minY: view.maxY - UNPOSITIONED_ROW_HEIGHT };
  const { groups, nodeScale } = layoutPartitions(
    partitionGroups,
    { ...view, maxY: row.minY - GROUP_GAP },
    view,
  );
  layoutUnpositionedRow(unpositionedNodes, getGroupContentBox(row));
  return { nodes, edges, groups: [...groups, { partition: null, box: row }], nodeScale };
}
