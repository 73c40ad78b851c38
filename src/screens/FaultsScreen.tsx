import type { ReactElement } from 'react';
import { HomeTab } from '../components/home/HomeTab';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function FaultsScreen(): ReactElement {
  return (
    <HomeTab title="Faults" getSubtitle={() => ''} introduction="">
      {() => <ListSkeleton />}
    </HomeTab>
  );
}
