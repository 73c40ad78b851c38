import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { Sheet } from '../components/ui/Sheet';

export function NetworksScreen(): ReactElement {
  return (
    <Sheet title="Networks">
      <ListSkeleton />
    </Sheet>
  );
}
