import type { ReactElement } from 'react';
import { GraphLegend } from '../components/graph/GraphLegend';
import { Sheet } from '../components/ui/Sheet';

export function LegendScreen(): ReactElement {
  return (
    <Sheet title="Reading the graph">
      <GraphLegend />
    </Sheet>
  );
}
