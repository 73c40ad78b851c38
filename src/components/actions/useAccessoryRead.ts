import { useEffect, useState } from 'react';
import { type ActionFailure, getActionFailure } from '../../services/actions/ActionFailure';

type AccessoryRead<Value> =
  | { status: 'loading' }
  | { status: 'failed'; failure: ActionFailure; retryRead: () => void }
  | { status: 'ready'; value: Value };

/** Calls `readValue`, a gateway function, on mount and on each retry. */
export function useAccessoryRead<Value>(
  readValue: (accessoryId: string) => Promise<Value>,
  accessoryId: string,
): AccessoryRead<Value> {
  const [read, setRead] = useState<AccessoryRead<Value>>({ status: 'loading' });
  const isLoading = read.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    const retryRead = (): void => setRead({ status: 'loading' });
    readValue(accessoryId).then(
      (value) => {
        if (isCurrent) setRead({ status: 'ready', value });
      },
      (error: unknown) => {
        if (isCurrent) setRead({ status: 'failed', failure: getActionFailure(error), retryRead });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [accessoryId, isLoading, readValue]);

  return read;
}
