import type { ReactElement } from 'react';
import { describeActionFailure } from '../../format/describeActionFailure';
import type { IdentifyIndicator } from '../../matter/findIdentifyTarget';
import type { CalloutProps } from '../ui/Callout';
import { ResultCallout } from '../ui/ResultCallout';
import type { IdentifyState } from './useIdentify';

const CALLOUTS_BY_INDICATOR: Record<IdentifyIndicator, CalloutProps> = {
  light: { tone: 'primary', icon: 'eye-outline', message: 'Look for a blinking light.' },
  statusLight: { tone: 'primary', icon: 'eye-outline', message: 'Look for its blinking LED.' },
  display: { tone: 'primary', icon: 'eye-outline', message: 'Look for a signal on its display.' },
  actuator: { tone: 'primary', icon: 'eye-outline', message: 'Watch for it to move or click.' },
  sound: { tone: 'primary', icon: 'volume-high', message: 'Listen for its beep.' },
  unknown: {
    tone: 'primary',
    icon: 'eye-outline',
    message: 'Watch and listen. It may blink or beep only briefly.',
  },
  none: {
    tone: 'warning',
    title: 'You may not see anything',
    message: 'It accepted the request, but reports no light or sound to signal with.',
  },
};

export function IdentifyCallout({ state }: { state: IdentifyState }): ReactElement | null {
  if (state.status === 'idle') return null;
  if (state.status === 'active')
    return <ResultCallout {...CALLOUTS_BY_INDICATOR[state.indicator]} />;
  const message = describeActionFailure(state.failure);
  return <ResultCallout tone="error" title="Could not identify it" message={message} />;
}
