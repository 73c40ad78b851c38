import { formatCount } from '../../format/formatCount';
import { formatDeviceNames } from '../../format/formatDeviceNames';
import { formatPlacement } from '../../format/formatPlacement';
import { joinDetails } from '../../format/joinText';
import { getDisplayName } from '../../mesh/devices';
import type { WeakPointFinding } from '../../mesh/diagnosis/Findings';

interface WeakPointDescription {
  subject: string;
  evidence: string;
  /** Null where another router is not the likely remedy. */
  placementHint: string | null;
}

export function describeWeakPoint(finding: WeakPointFinding): WeakPointDescription {
  const { weakPoint, device, peer, dependentCount } = finding;
  const dependents = formatCount(dependentCount, 'device has', 'devices have');
  return {
    subject: peer
      ? formatDeviceNames([device, peer])
      : joinDetails([getDisplayName(device), device.room]),
    evidence:
      dependentCount > 0
        ? `${weakPoint.detail} ${dependents} no other known path.`
        : weakPoint.detail,
    placementHint:
      weakPoint.reason === 'highErrorRate' ? null : `Add a router ${formatPlacement(device, peer)}`,
  };
}
