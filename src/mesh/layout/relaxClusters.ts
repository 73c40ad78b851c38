import { clamp, sumBy } from 'es-toolkit/math';
import {
  type Box,
  findClosestPoint,
  getAngle,
  getBoxArea,
  getBoxSize,
  getDistance,
  type Point,
  type Segment,
} from './geometry';
import type { LayoutNode } from './GraphLayout';
import { removeCrossings } from './removeCrossings';

/** A router, and the radius that it needs for its children and its label. */
interface Cluster {
  router: LayoutNode;
  radius: number;
}

const TICK_COUNT = 48;

/** Clusters grow until they cover this share of the region, which spreads them evenly. */
const COVERED_FRACTION = 0.86;
const MAX_GROWTH_FACTOR = 1.45;
const BRANCH_STRENGTH = 0.06;
const LINK_CLEARANCE_FRACTION = 0.7;
const MAX_CLEARED_LINK_COUNT = 16;
const TICKS_PER_CLEARANCE_PASS = 3;
const TICKS_PER_CROSSING_PASS = 19;

function movePoint(point: Point, angle: number, distance: number): void {
  point.x += Math.cos(angle) * distance;
  point.y += Math.sin(angle) * distance;
}

function separateClusters(clusters: Cluster[], growthFactor: number): void {
  clusters.forEach((first, index) => {
    for (const second of clusters.slice(index + 1)) {
      const minDistance = (first.radius + second.radius) * growthFactor;
      const deltaX = second.router.x - first.router.x;
      const deltaY = second.router.y - first.router.y;
      const overlap = minDistance - Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      if (overlap <= 0) continue;
      const angle = Math.atan2(deltaY, deltaX);
      movePoint(first.router, angle, -overlap / 3);
      movePoint(second.router, angle, overlap / 3);
    }
  });
}

function shortenBranches(tree: Segment[], strength: number): void {
  for (const { from, to } of tree) {
    const shiftX = (to.x - from.x) * strength;
    const shiftY = (to.y - from.y) * strength;
    from.x += shiftX;
    from.y += shiftY;
    to.x -= shiftX;
    to.y -= shiftY;
  }
}

/** A router that lies on a link would seem to be one of its ends. */
function clearLinks(clusters: Cluster[], links: Segment[]): void {
  for (const { router, radius } of clusters) {
    for (const link of links) {
      const closest = findClosestPoint(link, router);
      if (closest === link.from || closest === link.to) continue;
      const overlap = radius * LINK_CLEARANCE_FRACTION - getDistance(router, closest);
      if (overlap <= 0) continue;
      const angle = getAngle(closest, router);
      movePoint(router, angle, overlap / 2);
      movePoint(link.from, angle, -overlap / 2);
      movePoint(link.to, angle, -overlap / 2);
    }
  }
}

function clampClusters(clusters: Cluster[], region: Box, marginFactor: number): void {
  const { width, height } = getBoxSize(region);
  for (const { router, radius } of clusters) {
    const marginX = Math.min(radius * marginFactor, width / 2);
    const marginY = Math.min(radius, height / 2);
    router.x = clamp(router.x, region.minX + marginX, region.maxX - marginX);
    router.y = clamp(router.y, region.minY + marginY, region.maxY - marginY);
  }
}

/** Evens out the spacing of routers inside `region` while keeping the branches of `tree` short. */
export function relaxClusters(
  clusters: Cluster[],
  tree: Segment[],
  links: Segment[],
  region: Box,
): void {
  const clusterArea = sumBy(clusters, ({ radius }) => Math.PI * radius ** 2);
  const growthFactor = Math.min(
    Math.sqrt((COVERED_FRACTION * getBoxArea(region)) / clusterArea),
    MAX_GROWTH_FACTOR,
  );
  // Spare space widens the side margins, where the labels of outer children go.
  const marginFactor = Math.max(Math.sqrt(growthFactor), 1);
  // In a dense mesh, no position is clear of every link.
  const clearedLinks = links.length <= MAX_CLEARED_LINK_COUNT ? links : tree;
  for (let tick = 1; tick <= TICK_COUNT; tick++) {
    if (tick % TICKS_PER_CROSSING_PASS === 0) removeCrossings(tree);
    shortenBranches(tree, BRANCH_STRENGTH * (1 - tick / TICK_COUNT));
    separateClusters(clusters, growthFactor);
    if (tick % TICKS_PER_CLEARANCE_PASS === 0) clearLinks(clusters, clearedLinks);
    clampClusters(clusters, region, marginFactor);
  }
}
