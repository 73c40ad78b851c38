import { useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';

interface ExclusiveAction {
  /** Does nothing while an earlier call is running. */
  runAction: () => void;
  isRunning: boolean;
}

/** Guards `action`, which must not reject, against repeated taps and the screen lock. */
export function useExclusiveAction(action: () => Promise<void>): ExclusiveAction {
  const { phone } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    updateRunning(true);
    // iOS suspends the app when the screen locks, and the open request would time out on resume.
    const releaseWakeLock = phone.keepScreenAwake();
    void action().finally(() => {
      releaseWakeLock();
      updateRunning(false);
    });
  }

  return { runAction, isRunning };
}
