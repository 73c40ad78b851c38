import { createLabelText, MAX_LABEL_WIDTH } from './findLabelPlacement';
import { scaleBox } from './geometry';
import type { GraphLayout, LabelPlacement, LayoutNode } from './GraphLayout';
import { getFullRadius, MAX_NODE_SCALE } from './nodeMetrics';

/** Nodes grow more slowly than the distances between them, which makes space for labels. */
const NODE_GROWTH_EXPONENT = 0.6;

/** At this zoom, a layout at full node size has space for the label of every child. */
const MAX_FULL_SIZE_ZOOM = 4.5;

export function getMaxZoom({ nodeScale }: GraphLayout): number {
  return MAX_FULL_SIZE_ZOOM / nodeScale;
}

/** A reserved label's space grows with the zoom, which restores text that was shortened at fit. */
function widenReservedLabel(node: LayoutNode, zoom: number): LabelPlacement | undefined {
  if (!node.reservedLabel) return undefined;
  const { text, direction } = node.reservedLabel;
  return { direction, text: createLabelText(node, Math.min(text.width * zoom, MAX_LABEL_WIDTH)) };
}

/** Magnifies a layout about its top left corner. */
export function zoomLayout(layout: GraphLayout, zoom: number): GraphLayout {
  if (zoom === 1) return layout;
  const growth = zoom ** NODE_GROWTH_EXPONENT;
  const zoomNode = (node: LayoutNode): LayoutNode => ({
    ...node,
    x: node.x * zoom,
    y: node.y * zoom,
    radius: Math.min(node.radius * growth, getFullRadius(node.device) * MAX_NODE_SCALE),
    reservedLabel: widenReservedLabel(node, zoom),
  });
  return {
    nodes: layout.nodes.map(zoomNode),
    edges: layout.edges.map((edge) => ({
      ...edge,
      from: zoomNode(edge.from),
      to: zoomNode(edge.to),
    })),
    groups: layout.groups.map((group) => ({ ...group, box: scaleBox(group.box, zoom) })),
    nodeScale: Math.min(layout.nodeScale * growth, MAX_NODE_SCALE),
  };
}
