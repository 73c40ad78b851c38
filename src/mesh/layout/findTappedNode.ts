import { minBy } from 'es-toolkit/array';
import { containsBox, createBox, createSquare, getDistance, type Point } from './geometry';
import type { LayoutLabel, LayoutNode } from './GraphLayout';

const MAX_TAP_DISTANCE = 22;

/** Returns the nearest node within `MAX_TAP_DISTANCE` of `point`, else the one whose label is there. */
export function findTappedNode(
  nodes: LayoutNode[],
  labels: LayoutLabel[],
  point: Point,
): LayoutNode | undefined {
  const nearbyNodes = nodes.filter((node) => getDistance(node, point) <= MAX_TAP_DISTANCE);
  return (
    minBy(nearbyNodes, (node) => getDistance(node, point) - node.radius) ??
    labels.find((label) => containsBox(createBox(label, label), createSquare(point, 0)))?.node
  );
}
