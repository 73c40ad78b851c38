import { analyzeSnapshot } from '../../src/mesh/diagnosis/analyzeSnapshot';
import type { Point, Size } from '../../src/mesh/layout/geometry';
import { layoutGraph } from '../../src/mesh/layout/layoutGraph';
import { placeLabels } from '../../src/mesh/layout/placeLabels';
import type { Snapshot } from '../../src/mesh/model';

/** The area that a 390 x 844 phone has for the graph. */
export const PHONE_GRAPH_SIZE: Size = { width: 390, height: 470 };

interface LayoutDescription {
  nodes: (Point & { deviceKey: string; radius: number })[];
  labels: (Point & Size & { deviceKey: string; fontSize: number })[];
}

/** What the graph shows at fit. A node's x and y are its center, a label's its top left corner. */
export function describeLayout(snapshot: Snapshot, size = PHONE_GRAPH_SIZE): LayoutDescription {
  const layout = layoutGraph(analyzeSnapshot(snapshot), size);
  return {
    nodes: layout.nodes.map(({ device: { deviceKey }, x, y, radius }) => ({
      deviceKey,
      x,
      y,
      radius,
    })),
    labels: placeLabels(layout).map(({ node, x, y, width, height, fontSize }) => ({
      deviceKey: node.device.deviceKey,
      x,
      y,
      width,
      height,
      fontSize,
    })),
  };
}
