import type { ReactElement } from 'react';
import { joinNames } from '../../format/joinText';
import { getDisplayName, isPossibleThreadAccessory } from '../../mesh/devices';
import type { Snapshot } from '../../mesh/model';
import { DiscoveryErrorCallout } from '../scan/DiscoveryErrorCallout';
import { EmptyState } from '../ui/EmptyState';

/** Explains a scan in which no Thread accessory answered, including a home that has none. */
export function NoMeshState({ snapshot: { scan, devices } }: { snapshot: Snapshot }): ReactElement {
  if (!devices.some(isPossibleThreadAccessory)) {
    return (
      <EmptyState
        icon="access-point-off"
        title="No Thread accessories"
        message="This home has no Matter accessory that uses Thread, so there is no mesh to draw. The Devices tab lists the others."
      />
    );
  }
  const hubNames = devices.filter(({ isBorderRouter }) => isBorderRouter).map(getDisplayName);
  const advice =
    hubNames.length > 0
      ? `Restart ${joinNames(hubNames)}, then scan again.`
      : 'Check that your hub is on and on the same network as this phone, then scan again.';
  return (
    <EmptyState
      icon="lan-disconnect"
      tone="error"
      title="No Thread accessory answered"
      message={`The hub or the network is the likely cause. ${advice}`}
    >
      {scan.discoveryError && <DiscoveryErrorCallout discoveryError={scan.discoveryError} />}
    </EmptyState>
  );
}
