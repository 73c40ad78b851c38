import type { ReactElement } from 'react';
import { TimeSync } from '../components/actions/time/TimeSync';
import { MISSING_TARGET_MESSAGE, useActionTarget } from '../components/actions/useActionTarget';
import { Callout } from '../components/ui/Callout';
import { Sheet } from '../components/ui/Sheet';
import { getDisplayName } from '../mesh/devices';
import type { RootScreenProps } from '../navigation/routes';

export function TimeSyncScreen({ route }: RootScreenProps<'TimeSync'>): ReactElement {
  const target = useActionTarget(route.params.deviceKey);
  return (
    <Sheet title="Time sync" subtitle={target ? getDisplayName(target.device) : undefined}>
      {target ? (
        <TimeSync accessoryId={target.accessoryId} />
      ) : (
        <Callout tone="neutral" title="Accessory not found" message={MISSING_TARGET_MESSAGE} />
      )}
    </Sheet>
  );
}
