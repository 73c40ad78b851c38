import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { LockedState } from '../pro/LockedState';

/** Renders a screen of saved scans only while Pro is unlocked. */
export function HistoryGate({ children }: { children: ReactElement }): ReactElement {
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  if (proUnlocked) return children;
  return (
    <LockedState
      title="History is locked"
      message="Your saved scans are still on this phone. Unlock Pro or restore your purchase to see them."
    />
  );
}
