import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { Sheet } from '../components/ui/Sheet';

export function LegendScreen(): ReactElement {
  return (
    <Sheet title="Legend">
      <ListSkeleton />
    </Sheet>
  );
}
