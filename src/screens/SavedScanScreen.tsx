import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function SavedScanScreen(): ReactElement {
  return <ListSkeleton />;
}
