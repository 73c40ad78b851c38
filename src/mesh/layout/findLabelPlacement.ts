import { minBy, sortBy } from 'es-toolkit/array';
import { getDisplayName, isAccessory, isLeader, isRouter } from '../devices';
import { type Box, createBox, type Point } from './geometry';
import type { LabelPlacement, LabelText, LayoutNode } from './GraphLayout';
import {
  getCrownBadge,
  getFullRadius,
  getOuterRadius,
  isRouterOrBorderRouter,
} from './nodeMetrics';
import type { ObstacleIndex } from './ObstacleIndex';
import { wrapLabelText } from './wrapLabelText';

export const LABEL_GAP = 3;
const MIN_FONT_SIZE = 11;
const LARGE_FONT_SIZE = 12;
const MIN_LARGE_FONT_NODE_RADIUS = 16;

/** In order of preference: below, above, the sides, the corners. */
const DIRECTIONS: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
];

const COST_PER_DIRECTION = 0.03;

interface LabelFormat {
  maxWidth: number;
  /** The distance kept from other nodes and labels, so that it is clear whose label it is. */
  clearance: number;
  prefersTwoLines?: boolean;
}

export const MAX_LABEL_WIDTH = 98;
const OPTIONAL_FORMATS: LabelFormat[] = [
  { maxWidth: MAX_LABEL_WIDTH, clearance: 6 },
  { maxWidth: MAX_LABEL_WIDTH, clearance: 6, prefersTwoLines: true },
];

/** A label that must be shown gives up clearance, and then part of its text. */
const REQUIRED_FORMATS: LabelFormat[] = [
  { maxWidth: MAX_LABEL_WIDTH, clearance: 12 },
  { maxWidth: MAX_LABEL_WIDTH, clearance: 4 },
  { maxWidth: 76, clearance: 2 },
  { maxWidth: 56, clearance: 1 },
  { maxWidth: 40, clearance: 0 },
];

interface PlacementOptions {
  isRequired: boolean;
  /** The direction that the node's children will take, in radians. */
  avoidedAngle?: number;
  maxWidth?: number;
}

/** Lower numbers are labelled first. */
export function getLabelRank({ device, isWeakPoint }: LayoutNode): number {
  if (isLeader(device)) return 0;
  if (isWeakPoint) return 1;
  if (device.isBorderRouter) return 2;
  if (isRouter(device)) return 3;
  return isAccessory(device) ? 5 : 4;
}

export function createLabelText(
  node: LayoutNode,
  maxWidth: number,
  prefersTwoLines?: boolean,
): LabelText {
  const fontSize = node.radius >= MIN_LARGE_FONT_NODE_RADIUS ? LARGE_FONT_SIZE : MIN_FONT_SIZE;
  return wrapLabelText(getDisplayName(node.device), fontSize, maxWidth, prefersTwoLines);
}

/** How far `node` reaches in `direction`. A leader's crown protrudes above its right half. */
function getNodeExtent(node: LayoutNode, direction: Point): number {
  const isCrownSide = isLeader(node.device) && direction.x >= 0 && direction.y < 0;
  if (!isCrownSide) return getOuterRadius(node);
  const crown = getCrownBadge(node);
  return Math.max(node.y - crown.y + crown.radius, getOuterRadius(node));
}

export function getLabelBox(node: LayoutNode, { text, direction }: LabelPlacement): Box {
  const offset = getNodeExtent(node, direction) + LABEL_GAP;
  // A corner label starts just beside the node's center line, where it clears a vertical link.
  const offsetX = direction.y === 0 ? offset : 2 * LABEL_GAP;
  const x = node.x + direction.x * (offsetX + text.width / 2) - text.width / 2;
  const y = node.y + direction.y * (offset + text.height / 2) - text.height / 2;
  return createBox({ x, y }, text);
}

/** From 0 for the direction opposite `angle` to 1 for the same direction. */
function getAlignment(direction: Point, angle: number): number {
  return ((1 + Math.cos(Math.atan2(direction.y, direction.x) - angle)) / 2) ** 2;
}

function orderDirections(avoidedAngle: number): Point[] {
  const getCost = (direction: Point): number =>
    getAlignment(direction, avoidedAngle) + DIRECTIONS.indexOf(direction) * COST_PER_DIRECTION;
  return sortBy(DIRECTIONS, [getCost]);
}

/** Finds the free side of `node` that covers the fewest links. At fit, a child's covers none. */
export function findLabelPlacement(
  node: LayoutNode,
  obstacles: ObstacleIndex,
  { isRequired, avoidedAngle, maxWidth = MAX_LABEL_WIDTH }: PlacementOptions,
): LabelPlacement | undefined {
  const { device, radius, isWeakPoint } = node;
  const isEnlarged = radius > getFullRadius(device);
  const mayCoverLinks = isRequired || isRouterOrBorderRouter(device) || isWeakPoint || isEnlarged;
  const directions = avoidedAngle === undefined ? DIRECTIONS : orderDirections(avoidedAngle);

  for (const format of isRequired ? REQUIRED_FORMATS : OPTIONAL_FORMATS) {
    if (format.maxWidth > maxWidth) continue;
    const text = createLabelText(node, format.maxWidth, format.prefersTwoLines);
    const coveringPlacements: { placement: LabelPlacement; crossingCount: number }[] = [];
    for (const direction of directions) {
      const placement = { text, direction };
      const box = getLabelBox(node, placement);
      if (!obstacles.isFree(box) || !obstacles.hasClearance(box, format.clearance, node)) continue;
      const crossingCount = obstacles.countCrossings(box);
      if (crossingCount === 0) return placement;
      if (mayCoverLinks) coveringPlacements.push({ placement, crossingCount });
    }
    const best = minBy(coveringPlacements, ({ crossingCount }) => crossingCount);
    if (best) return best.placement;
  }
  return undefined;
}
