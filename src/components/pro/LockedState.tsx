import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface LockedStateProps {
  title: string;
  message: string;
}

/** Replaces a Pro screen that is already open when the store reports a refund. */
export function LockedState({ title, message }: LockedStateProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyState icon="lock-outline" title={title} message={message}>
      <Button label="Unlock Pro" onPress={() => navigation.navigate('Unlock', {})} />
    </EmptyState>
  );
}
