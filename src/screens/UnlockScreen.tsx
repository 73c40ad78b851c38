import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { Sheet } from '../components/ui/Sheet';

export function UnlockScreen(): ReactElement {
  return (
    <Sheet title="Unlock">
      <ListSkeleton />
    </Sheet>
  );
}
