import type { DeviceSnapshot, Link, Partition } from '../model';
import type { Box, Point, Segment, Size } from './geometry';

// All lengths are screen points.

export interface LabelText extends Size {
  lines: string[];
  fontSize: number;
}

export interface LabelPlacement {
  text: LabelText;
  /** The side of the node that the label is on. Each coordinate is -1, 0 or 1. */
  direction: Point;
}

/** `x` and `y` are the center. */
export interface LayoutNode extends Point {
  device: DeviceSnapshot;
  radius: number;
  isWeakPoint: boolean;
  /** A placement for which the layout kept space. */
  reservedLabel?: LabelPlacement;
}

export interface LayoutEdge extends Segment<LayoutNode> {
  link: Link;
  /** Whether it is a router link on a likely path. */
  isEmphasized: boolean;
  isRedundantWeakPoint: boolean;
}

export interface LayoutGroup {
  /** Null for the row of devices without a known position. */
  partition: Partition | null;
  box: Box;
}

export interface GraphLayout {
  nodes: LayoutNode[];
  edges: LayoutEdge[];
  groups: LayoutGroup[];
  /** The size of mesh nodes relative to their full size. */
  nodeScale: number;
}

/** `x` and `y` are the top left corner. */
export interface LayoutLabel extends Point, LabelText {
  node: LayoutNode;
}
