import type { ReactElement } from 'react';
import { describeActionFailure } from '../../../format/describeActionFailure';
import { useServices } from '../../../hooks/useServices';
import { Button } from '../../ui/Button';
import { ResultCallout } from '../../ui/ResultCallout';
import { useAccessoryRead } from '../useAccessoryRead';
import { ClockSkeleton } from './ClockSkeleton';
import { TimeSyncForm } from './TimeSyncForm';

/** Reads an accessory's clock and offers to set it. */
export function TimeSync({ accessoryId }: { accessoryId: string }): ReactElement {
  const read = useAccessoryRead(useServices().homeGateway.readTime, accessoryId);
  if (read.status === 'loading') return <ClockSkeleton />;
  if (read.status === 'failed') {
    const message = describeActionFailure(read.failure);
    return (
      <>
        <ResultCallout tone="error" title="Could not read its clock" message={message} />
        <Button label="Try again" onPress={read.retryRead} />
      </>
    );
  }
  if (!read.value) {
    return (
      <ResultCallout
        tone="primary"
        icon="clock-remove-outline"
        title="No clock to set"
        message="This accessory has no clock that Matter can set. Most accessories do not need one."
      />
    );
  }
  return <TimeSyncForm accessoryId={accessoryId} initialReading={read.value} />;
}
