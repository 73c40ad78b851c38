import type { ReactElement } from 'react';
import { HomeTab } from '../components/home/HomeTab';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function BatteriesScreen(): ReactElement {
  return (
    <HomeTab title="Batteries" getSubtitle={() => ''} introduction="">
      {() => <ListSkeleton />}
    </HomeTab>
  );
}
