import type { ReactElement } from 'react';
import { ListSkeleton } from '../components/ui/ListSkeleton';

export function SettingsScreen(): ReactElement {
  return <ListSkeleton />;
}
