import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { createLabelText, getLabelRank, LABEL_GAP } from './findLabelPlacement';
import { type Box, getBoxSize } from './geometry';
import type { LayoutNode } from './GraphLayout';
import { getOuterRadius } from './nodeMetrics';

export const UNPOSITIONED_ROW_HEIGHT = 57;
const ROW_PADDING = 9;
const NODE_GAP = 9;
const MAX_NODE_RADIUS = 11;
const MAX_LABEL_WIDTH = 84;

/** Lines up the devices without a known position, labelling as many as the width allows. */
export function layoutUnpositionedRow(nodes: LayoutNode[], row: Box): void {
  const availableWidth = getBoxSize(row).width - 2 * ROW_PADDING + NODE_GAP;
  for (const node of nodes) node.radius = Math.min(node.radius, MAX_NODE_RADIUS);
  // A ring is at most 2.25 times as wide as its node.
  const neededWidth = sumBy(nodes, (node) => (node.isWeakPoint ? 4.5 : 2) * node.radius + NODE_GAP);
  const scale = Math.min(availableWidth / neededWidth, 1);

  let spareWidth = availableWidth - neededWidth;
  let x = row.minX + ROW_PADDING;
  for (const node of sortBy(nodes, [getLabelRank, ({ device }) => device.reachable])) {
    node.radius *= scale;
    node.x = x + getOuterRadius(node);
    node.y = (row.minY + row.maxY) / 2;
    x = node.x + getOuterRadius(node) + NODE_GAP * scale;

    const text = createLabelText(node, MAX_LABEL_WIDTH);
    spareWidth -= LABEL_GAP + text.width;
    if (spareWidth < 0) continue;
    node.reservedLabel = { text, direction: { x: 1, y: 0 } };
    x += LABEL_GAP + text.width;
  }
}
