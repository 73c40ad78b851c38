import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Scan } from '../../mesh/model';
import { Callout } from '../ui/Callout';

interface DiscoveryErrorCalloutProps {
  discoveryError: NonNullable<Scan['discoveryError']>;
}

export function DiscoveryErrorCallout({
  discoveryError,
}: DiscoveryErrorCalloutProps): ReactElement {
  const { phone } = useServices();
  const isDenied = discoveryError === 'permissionDenied';
  return (
    <Callout
      tone="warning"
      title="Could not look for border routers"
      message={
        isDenied
          ? 'Meshglass may not use the local network. Turn on Local Network in Settings, then scan again.'
          : 'The search on your network failed. Check your Wi-Fi, then scan again.'
      }
      action={isDenied ? { label: 'Open Settings', onPress: phone.openSystemSettings } : undefined}
    />
  );
}
