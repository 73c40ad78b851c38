import RBush from 'rbush';
import {
  type Box,
  containsBox,
  expandBox,
  getBoundingBox,
  isLineThroughBox,
  type Segment,
} from './geometry';
import type { LayoutNode } from './GraphLayout';
import { listNodeBoxes } from './nodeMetrics';

/** What has been placed so far: boxes that nothing may overlap, and links that are better avoided. */
export class ObstacleIndex {
  private readonly bounds: Box;
  private readonly boxes = new RBush<Box & { node?: LayoutNode }>();
  private readonly segments = new RBush<Box & { segment: Segment }>();

  constructor(bounds: Box, segments: Segment[]) {
    this.bounds = bounds;
    this.segments.load(
      segments.map((segment) => ({ ...getBoundingBox([segment.from, segment.to]), segment })),
    );
  }

  addBox(box: Box): void {
    this.boxes.insert(box);
  }

  addNodes(nodes: LayoutNode[]): void {
    this.boxes.load(nodes.flatMap((node) => listNodeBoxes(node).map((box) => ({ ...box, node }))));
  }

  isFree(box: Box): boolean {
    return containsBox(this.bounds, box) && !this.boxes.collides(box);
  }

  /** Whether everything except `owner` is at least `clearance` away from `box`. */
  hasClearance(box: Box, clearance: number, owner: LayoutNode): boolean {
    return this.boxes.search(expandBox(box, clearance)).every(({ node }) => node === owner);
  }

  countCrossings(box: Box): number {
    return this.segments.search(box).filter(({ segment }) => isLineThroughBox(segment, box)).length;
  }
}
