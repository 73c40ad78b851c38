import type { ReactElement } from 'react';
import { getDeviceIcon } from '../../../constants/icons';
import { describeActionFailure } from '../../../format/describeActionFailure';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { getDisplayName } from '../../../mesh/devices';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DetailHeading } from '../../ui/DetailHeading';
import { EmptyState } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { useAccessoryRead } from '../useAccessoryRead';
import type { ActionTarget } from '../useActionTarget';
import { SettingsForm } from './SettingsForm';

/** Reads an accessory's current settings and offers to change them. */
export function AccessorySettings({ device, accessoryId }: ActionTarget): ReactElement {
  const goBack = useGoBack();
  const read = useAccessoryRead(useServices().homeGateway.readSettings, accessoryId);
  const name = getDisplayName(device);
  const heading = (
    <DetailHeading icon={getDeviceIcon(device)} title={name}>
      <AppText variant="secondary">
        {read.status === 'loading'
          ? 'Reading its settings…'
          : 'Nothing changes until you tap Apply.'}
      </AppText>
    </DetailHeading>
  );

  if (read.status === 'loading') {
    return (
      <>
        {heading}
        <ListSkeleton rowCount={4} />
      </>
    );
  }
  if (read.status === 'failed') {
    const message = describeActionFailure(read.failure);
    return (
      <EmptyState
        icon="access-point-off"
        tone="error"
        title={`Could not read ${name}`}
        message={message}
      >
        <Button label="Try again" onPress={read.retryRead} />
      </EmptyState>
    );
  }
  if (read.value.length === 0) {
    const message = `${name} has no settings that Meshglass can change. Its maker’s app may offer more.`;
    return (
      <EmptyState icon="tune" title="Nothing to configure" message={message}>
        <Button label="Back to device" variant="tonal" onPress={goBack} />
      </EmptyState>
    );
  }
  return <SettingsForm accessoryId={accessoryId} initialSettings={read.value} heading={heading} />;
}
