import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { Sheet } from '../components/ui/Sheet';

export function TimeSyncScreen(): ReactElement {
  return (
    <Sheet title="TimeSync">
      <ListSkeleton />
    </Sheet>
  );
}
