import { type ReactElement, useState } from 'react';
import { NOT_RECORDED_MESSAGE } from '../../../format/describeActionFailure';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import type { ClockReading } from '../../../matter/time/decodeClock';
import { syncClock, type SyncResult } from '../../../services/actions/syncClock';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ResultCallout } from '../../ui/ResultCallout';
import { useExclusiveAction } from '../useExclusiveAction';
import { ClockDetails } from './ClockDetails';
import { describeSyncResult } from './describeSyncResult';
import { DriftSummary } from './DriftSummary';

interface TimeSyncFormProps {
  accessoryId: string;
  initialReading: ClockReading;
}

export function TimeSyncForm({ accessoryId, initialReading }: TimeSyncFormProps): ReactElement {
  const services = useServices();
  const navigation = useRootNavigation();
  const goBack = useGoBack();
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  // A reading is outdated when the clock was set after it and could not be read again.
  const [{ reading, isOutdated }, setClock] = useState({
    reading: initialReading,
    isOutdated: false,
  });
  const [result, setResult] = useState<SyncResult | null>(null);

  const { runAction, isRunning } = useExclusiveAction(async () => {
    setResult(null);
    const nextResult = await syncClock(services, accessoryId, reading);
    if (nextResult.reading) setClock({ reading: nextResult.reading, isOutdated: false });
    else if (!nextResult.failure) setClock({ reading, isOutdated: true });
    setResult(nextResult);
    const { tone, title } = describeSyncResult(nextResult);
    services.phone.playHaptic(tone);
    // The sheet can be closed during the write.
    if (!navigation.isFocused()) showMessage(`Time sync: ${title}.`);
  });

  const description = result && describeSyncResult(result);
  return (
    <>
      {!isOutdated && <DriftSummary driftSec={reading.driftSec} />}
      {!isOutdated && <ClockDetails reading={reading} />}
      {description && <ResultCallout {...description} />}
      {result?.isRecorded === false && (
        <AppText variant="secondary">{NOT_RECORDED_MESSAGE}</AppText>
      )}
      {reading.timeZone && !result && (
        <AppText variant="secondary">
          Apply also sends your phone’s time zone and daylight saving dates.
        </AppText>
      )}
      {description?.tone === 'success' ? (
        <Button label="Done" onPress={goBack} />
      ) : (
        <Button label="Apply" isBusy={isRunning} onPress={runAction} />
      )}
    </>
  );
}
