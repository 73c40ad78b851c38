import { chunk, maxBy, sortBy } from 'es-toolkit/array';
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
const LINE_COUNTS = [1, 2, 3, 4];

/** The width and height that a node takes up. A ring is at most 2.25 times as wide as its node. */
function getCellSize({ isWeakPoint, radius }: LayoutNode): number {
  return (isWeakPoint ? 4.5 : 2) * radius + NODE_GAP;
}

function getAvailableWidth(row: Box): number {
  return getBoxSize(row).width - 2 * ROW_PADDING + NODE_GAP;
}

function getFittingScale(lines: LayoutNode[][], row: Box): number {
  const requiredWidth = Math.max(...lines.map((line) => sumBy(line, getCellSize)));
  const requiredHeight = lines.length * Math.max(...lines.flat().map(getCellSize));
  return Math.min(
    getAvailableWidth(row) / requiredWidth,
    getBoxSize(row).height / requiredHeight,
    1,
  );
}

/** Positions `nodes` from left to right at height `y`, labelling as many as the width allows. */
function layoutLine(nodes: LayoutNode[], row: Box, y: number, scale: number): void {
  let remainingWidth = getAvailableWidth(row) - sumBy(nodes, getCellSize);
  let x = row.minX + ROW_PADDING;
  for (const node of nodes) {
    node.radius *= scale;
    node.x = x + getOuterRadius(node);
    node.y = y;
    x = node.x + getOuterRadius(node) + NODE_GAP * scale;

    const text = createLabelText(node, MAX_LABEL_WIDTH);
    remainingWidth -= LABEL_GAP + text.width;
    if (remainingWidth < 0) continue;
    node.reservedLabel = { text, direction: { x: 1, y: 0 } };
    x += LABEL_GAP + text.width;
  }
}

/** Lines up the devices without a known position, on as many lines as keeps them largest. */
export function layoutUnpositionedRow(nodes: LayoutNode[], row: Box): void {
  for (const node of nodes) node.radius = Math.min(node.radius, MAX_NODE_RADIUS);
  const orderedNodes = sortBy(nodes, [getLabelRank, ({ device }) => device.reachable]);
  const candidates = LINE_COUNTS.map((lineCount) =>
    chunk(orderedNodes, Math.ceil(nodes.length / lineCount)),
  );
  const lines = maxBy(candidates, (candidate) => getFittingScale(candidate, row)) ?? [];
  const scale = getFittingScale(lines, row);
  const lineHeight = getBoxSize(row).height / lines.length;
  lines.forEach((line, index) => {
    layoutLine(line, row, row.minY + (index + 0.5) * lineHeight, scale);
  });
}
