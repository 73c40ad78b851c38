import { sortBy } from 'es-toolkit/array';
import { isRouterLink } from '../links';
import { findLabelPlacement, getLabelBox, getLabelRank } from './findLabelPlacement';
import { containsBox, createSquare } from './geometry';
import type { GraphLayout, LayoutGroup, LayoutLabel, LayoutNode } from './GraphLayout';
import { getGroupContentBox } from './nodeMetrics';
import { ObstacleIndex } from './ObstacleIndex';

function placeGroupLabels(
  layout: GraphLayout,
  group: LayoutGroup,
  requiredKeys: Set<string>,
): LayoutLabel[] {
  const isMember = (node: LayoutNode): boolean => containsBox(group.box, createSquare(node, 0));
  const nodes = layout.nodes.filter(isMember);
  const prominentEdges = layout.edges.filter(
    ({ link, from, isEmphasized }) => (isEmphasized || !isRouterLink(link)) && isMember(from),
  );
  const obstacles = new ObstacleIndex(getGroupContentBox(group.box), prominentEdges);
  obstacles.addNodes(nodes);

  const isRequired = ({ reservedLabel, device }: LayoutNode): boolean =>
    reservedLabel !== undefined || device.nickname !== null || requiredKeys.has(device.deviceKey);
  const orderedNodes = sortBy(nodes, [
    (node) => !node.reservedLabel,
    (node) => !isRequired(node),
    getLabelRank,
  ]);
  return orderedNodes.flatMap((node) => {
    const { reservedLabel } = node;
    const placement =
      reservedLabel && obstacles.isFree(getLabelBox(node, reservedLabel))
        ? reservedLabel
        : findLabelPlacement(node, obstacles, { isRequired: isRequired(node) });
    if (!placement) return [];
    const box = getLabelBox(node, placement);
    obstacles.addBox(box);
    return { ...placement.text, x: box.minX, y: box.minY, node };
  });
}

/**
 * Labels as many nodes as fit without overlap: those with reserved space, then those with a
 * nickname or in `requiredKeys`, then the rest by rank.
 */
export function placeLabels(layout: GraphLayout, requiredKeys = new Set<string>()): LayoutLabel[] {
  return layout.groups.flatMap((group) => placeGroupLabels(layout, group, requiredKeys));
}
