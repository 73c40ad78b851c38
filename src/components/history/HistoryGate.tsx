import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Locks a screen of saved scans that is already open when the store reports a refund. */
export function HistoryGate({ children }: { children: ReactElement }): ReactElement {
  const navigation = useRootNavigation();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  if (proUnlocked) return children;
  return (
    <EmptyState
      icon="lock-outline"
      title="History is locked"
      message="Your saved scans are still on this phone. Unlock Pro or restore your purchase to see them."
    >
      <Button label="Unlock Pro" onPress={() => navigation.navigate('Unlock', {})} />
    </EmptyState>
  );
}
