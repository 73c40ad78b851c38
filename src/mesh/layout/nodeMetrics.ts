import { isLeader, isRouter } from '../devices';
import type { DeviceSnapshot } from '../model';
import { type Box, createSquare, expandBox, FULL_TURN, type Point } from './geometry';
import type { LayoutNode } from './GraphLayout';

// Lengths in points, at a node scale of 1.
const ROUTER_RADIUS = 17;
const BORDER_ROUTER_RADIUS = 19;
const CHILD_RADIUS = 5.5;
const CHILD_BORDER_ROUTER_RADIUS = 12;
const CHILDLESS_CLUSTER_RADIUS = 30;
export const FIRST_RING_RADIUS = 44;
export const RING_SPACING = 15;
export const CHILD_SPACING = 18;

export const MAX_NODE_SCALE = 1.25;

/** The share of a ring that links and labels leave for children. */
const RING_FILL_FRACTION = 0.7;

const WEAK_POINT_RING_GAP = 2;
const GROUP_TITLE_HEIGHT = 22;
const GROUP_PADDING = 3;

export function isRouterOrBorderRouter(device: DeviceSnapshot): boolean {
  return isRouter(device) || device.isBorderRouter;
}

export function getFullRadius(device: DeviceSnapshot): number {
  if (isRouter(device)) return device.isBorderRouter ? BORDER_ROUTER_RADIUS : ROUTER_RADIUS;
  return device.isBorderRouter ? CHILD_BORDER_ROUTER_RADIUS : CHILD_RADIUS;
}

/** Estimates the radius of a router together with the rings of its children. */
export function getClusterRadius(childCount: number): number {
  if (childCount === 0) return CHILDLESS_CLUSTER_RADIUS;
  let ringRadius = FIRST_RING_RADIUS - RING_SPACING;
  let capacity = 0;
  while (capacity < childCount) {
    ringRadius += RING_SPACING;
    capacity += (RING_FILL_FRACTION * FULL_TURN * ringRadius) / CHILD_SPACING;
  }
  return ringRadius + CHILD_RADIUS;
}

/** The radius including the ring of a weak point. */
export function getOuterRadius({ radius, isWeakPoint }: LayoutNode): number {
  return isWeakPoint ? radius * 1.25 + Math.min(WEAK_POINT_RING_GAP, radius) : radius;
}

/** The leader's crown sits on the top right corner of its node. */
export function getCrownBadge({ x, y, radius }: LayoutNode): Point & { radius: number } {
  return { x: x + radius * 0.92, y: y - radius * 0.92, radius: Math.min(10.5, radius * 0.8) };
}

export function listNodeBoxes(node: LayoutNode): Box[] {
  const box = createSquare(node, getOuterRadius(node));
  if (!isLeader(node.device)) return [box];
  const badge = getCrownBadge(node);
  return [box, createSquare(badge, badge.radius)];
}

/** The part of a group's box that is inside its outline and under its title. */
export function getGroupContentBox(box: Box): Box {
  return { ...expandBox(box, -GROUP_PADDING), minY: box.minY + GROUP_TITLE_HEIGHT };
}
