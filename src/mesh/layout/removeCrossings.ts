import { crossesSegment, type Point, type Segment } from './geometry';

function listCrossings(segments: Segment[]): [Segment, Segment][] {
  return segments.flatMap((first, index) =>
    segments
      .slice(index + 1)
      .filter((second) => crossesSegment(first, second))
      .map((second): [Segment, Segment] => [first, second]),
  );
}

function swapPositions(first: Point, second: Point): void {
  [first.x, second.x] = [second.x, first.x];
  [first.y, second.y] = [second.y, first.y];
}

/** Counts the crossings of the segments that end at `first` or `second`. */
function countAdjacentCrossings(segments: Segment[], first: Point, second: Point): number {
  return segments
    .filter(({ from, to }) => from === first || from === second || to === first || to === second)
    .flatMap((segment) => segments.filter((other) => crossesSegment(segment, other))).length;
}

/** Where two segments cross, swaps an end of each if that leaves fewer crossings. */
export function removeCrossings(segments: Segment[]): void {
  for (const [firstSegment, secondSegment] of listCrossings(segments)) {
    for (const first of [firstSegment.from, firstSegment.to]) {
      for (const second of [secondSegment.from, secondSegment.to]) {
        if (!crossesSegment(firstSegment, secondSegment)) continue;
        const crossingCount = countAdjacentCrossings(segments, first, second);
        swapPositions(first, second);
        if (countAdjacentCrossings(segments, first, second) >= crossingCount)
          swapPositions(first, second);
      }
    }
  }
}
