import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function ConfigureScreen(): ReactElement {
  return <ListSkeleton />;
}
