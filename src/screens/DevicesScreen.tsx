import type { ReactElement } from 'react';
import { HomeTab } from '../components/home/HomeTab';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function DevicesScreen(): ReactElement {
  return (
    <HomeTab title="Devices" getSubtitle={() => ''} introduction="">
      {() => <ListSkeleton />}
    </HomeTab>
  );
}
