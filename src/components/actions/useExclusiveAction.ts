import { useRef, useState } from 'react';

interface ExclusiveAction {
  /** Does nothing while an earlier call is running. */
  runAction: () => void;
  isRunning: boolean;
}

/** Guards `action`, which must not reject, against repeated taps. */
export function useExclusiveAction(action: () => Promise<void>): ExclusiveAction {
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
    void action().finally(() => updateRunning(false));
  }

  return { runAction, isRunning };
}
