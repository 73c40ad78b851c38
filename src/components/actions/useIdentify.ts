import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { IdentifyIndicator } from '../../matter/findIdentifyTarget';
import { type ActionFailure, getActionFailure } from '../../services/actions/ActionFailure';
import { useExclusiveAction } from './useExclusiveAction';

const IDENTIFY_DURATION_SEC = 15;

export type IdentifyState =
  | { status: 'idle' }
  | { status: 'active'; indicator: IdentifyIndicator; endsAtMs: number }
  | { status: 'failed'; failure: ActionFailure };

interface Identify {
  state: IdentifyState;
  isSending: boolean;
  /** While Identify is active, this restarts it. */
  sendIdentify: () => void;
}

export function useIdentify(accessoryId: string): Identify {
  const { homeGateway, phone } = useServices();
  const [state, setState] = useState<IdentifyState>({ status: 'idle' });

  const { runAction, isRunning } = useExclusiveAction(async () => {
    try {
      const indicator = await homeGateway.identify(accessoryId, IDENTIFY_DURATION_SEC);
      const endsAtMs = Date.now() + IDENTIFY_DURATION_SEC * 1000;
      setState({ status: 'active', indicator, endsAtMs });
      phone.playHaptic(indicator === 'none' ? 'warning' : 'success');
    } catch (error) {
      setState({ status: 'failed', failure: getActionFailure(error) });
      phone.playHaptic('error');
    }
  });

  useEffect(() => {
    if (state.status !== 'active') return;
    const timer = setTimeout(() => setState({ status: 'idle' }), state.endsAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [state]);

  return { state, isSending: isRunning, sendIdentify: runAction };
}
