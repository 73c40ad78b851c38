import { maxBy, sortBy } from 'es-toolkit/array';
import { getLabelRank } from './findLabelPlacement';
import { createSquare, FULL_TURN, getAngle, offsetPoint, type Point } from './geometry';
import type { LayoutEdge, LayoutNode } from './GraphLayout';
import { CHILD_SPACING, FIRST_RING_RADIUS, getOuterRadius, RING_SPACING } from './nodeMetrics';
import type { ObstacleIndex } from './ObstacleIndex';

const MAX_RING_COUNT = 24;
const CHILD_MARGIN = 1;

/** A few children sit this far apart, in radians, which leaves space for their labels. */
const MAX_ANGLE_STEP = 0.72;

/** The widest angular gap between the emphasized links of a router, in radians. */
interface Gap {
  centerAngle: number;
  width: number;
}

export function findWidestGap(router: LayoutNode, emphasizedEdges: LayoutEdge[]): Gap {
  const angles = emphasizedEdges
    .filter(({ from, to }) => from === router || to === router)
    .map(({ from, to }) => getAngle(router, from === router ? to : from))
    .sort((first, second) => first - second);
  const gaps = angles.map((angle, index) => {
    const width = (angles[index + 1] ?? (angles[0] ?? 0) + FULL_TURN) - angle;
    return { centerAngle: angle + width / 2, width };
  });
  return maxBy(gaps, ({ width }) => width) ?? { centerAngle: -Math.PI / 2, width: FULL_TURN };
}

/** Lists the positions on one ring, from the center of the gap outward to both sides. */
function listRingPositions(
  router: Point,
  gap: Gap,
  ringRadius: number,
  childCount: number,
  nodeScale: number,
): Point[] {
  const evenStep = Math.min(gap.width / (childCount + 1.5), MAX_ANGLE_STEP);
  const angleStep = Math.max(CHILD_SPACING / ringRadius, evenStep);
  const positions: Point[] = [];
  const firstOffset = childCount % 2 === 0 ? angleStep / 2 : 0;
  for (let offset = firstOffset; offset <= Math.PI; offset += angleStep) {
    for (const signedOffset of offset === 0 ? [0] : [-offset, offset]) {
      positions.push(offsetPoint(router, gap.centerAngle + signedOffset, ringRadius * nodeScale));
    }
  }
  return positions;
}

/** Arranges `children` around `router`, ring by ring. Returns false if some of them found no space. */
export function placeChildren(
  router: LayoutNode,
  children: LayoutNode[],
  gap: Gap,
  obstacles: ObstacleIndex,
  nodeScale: number,
): boolean {
  // The first position is the center of the gap, which has the most space for a label.
  const pending = sortBy(children, [getLabelRank]);
  for (let ringIndex = 0; ringIndex < MAX_RING_COUNT && pending.length > 0; ringIndex++) {
    const ringRadius = FIRST_RING_RADIUS + ringIndex * RING_SPACING;
    for (const position of listRingPositions(router, gap, ringRadius, children.length, nodeScale)) {
      const [child] = pending;
      if (!child) break;
      const box = createSquare(position, getOuterRadius(child) + CHILD_MARGIN * nodeScale);
      if (!obstacles.isFree(box) || obstacles.countCrossings(box) > 0) continue;
      obstacles.addNodes([Object.assign(child, position)]);
      pending.shift();
    }
  }
  return pending.length === 0;
}
