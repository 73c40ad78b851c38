export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Segment<End extends Point = Point> {
  from: End;
  to: End;
}

export const FULL_TURN = 2 * Math.PI;

export function createBox({ x, y }: Point, { width, height }: Size): Box {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

export function createSquare({ x, y }: Point, radius: number): Box {
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

export function getBoxSize({ minX, minY, maxX, maxY }: Box): Size {
  return { width: maxX - minX, height: maxY - minY };
}

export function getBoxArea(box: Box): number {
  const { width, height } = getBoxSize(box);
  return width * height;
}

export function getBoundingBox(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
}

export function expandBox({ minX, minY, maxX, maxY }: Box, margin: number): Box {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function scaleBox({ minX, minY, maxX, maxY }: Box, factor: number): Box {
  return { minX: minX * factor, minY: minY * factor, maxX: maxX * factor, maxY: maxY * factor };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.minY >= outer.minY &&
    inner.maxX <= outer.maxX &&
    inner.maxY <= outer.maxY
  );
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getAngle(origin: Point, target: Point): number {
  return Math.atan2(target.y - origin.y, target.x - origin.x);
}

export function offsetPoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function findClosestPoint({ from, to }: Segment, point: Point): Point {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const projection = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (projection <= 0) return from;
  if (projection >= squaredLength) return to;
  const fraction = projection / squaredLength;
  return { x: from.x + deltaX * fraction, y: from.y + deltaY * fraction };
}

/** The sign tells on which side of the segment's line the point lies. */
function getCrossProduct({ from, to }: Segment, { x, y }: Point): number {
  return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
}

/** Segments that only share an end do not cross. */
export function crossesSegment(first: Segment, second: Segment): boolean {
  return (
    getCrossProduct(first, second.from) * getCrossProduct(first, second.to) < 0 &&
    getCrossProduct(second, first.from) * getCrossProduct(second, first.to) < 0
  );
}

/** Whether the unbounded line through `segment` passes through `box`. */
export function isLineThroughBox(segment: Segment, box: Box): boolean {
  const { from, to } = segment;
  const { width, height } = getBoxSize(box);
  const center = { x: box.minX + width / 2, y: box.minY + height / 2 };
  const maxCrossProduct = (Math.abs(to.x - from.x) * height + Math.abs(to.y - from.y) * width) / 2;
  return Math.abs(getCrossProduct(segment, center)) < maxCrossProduct;
}
