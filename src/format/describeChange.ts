import type { Change } from '../mesh/comparison/Change';
import { getDisplayName } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';
import { describeLinkQuality } from './describeLinkQuality';
import { formatFault } from './formatFault';
import { formatPercent } from './formatMeasurement';
import { formatRole, ROLE_LABELS } from './formatRole';
import { formatWeakPointReason } from './formatWeakPointReason';
import { joinDetails, joinNames } from './joinText';

export type DeviceLookup = (deviceKey: string) => DeviceSnapshot;

function formatTransition(olderValue: string, newerValue: string): string {
  return `${olderValue} → ${newerValue}`;
}

/** Qualities 0 and 1 share a label, so a change between them also shows the numbers. */
function formatQualityChange(olderQuality: number, newerQuality: number): string {
  const olderLabel = describeLinkQuality(olderQuality).label;
  const newerLabel = describeLinkQuality(newerQuality).label;
  return olderLabel === newerLabel
    ? formatTransition(`${olderLabel} (${olderQuality})`, `${newerLabel} (${newerQuality})`)
    : formatTransition(olderLabel, newerLabel);
}

function formatDetail(change: Change, getDevice: DeviceLookup): string {
  const device = getDevice(change.deviceKey);
  const getName = (deviceKey: string): string => getDisplayName(getDevice(deviceKey));
  switch (change.kind) {
    case 'nodeAdded':
    case 'nodeRemoved':
      return joinDetails([device.room, device.connection === 'thread' && formatRole(device)]);
    case 'stoppedAnswering':
      return joinDetails([device.room, formatTransition('Online', 'No response')]);
    case 'startedAnswering':
      return joinDetails([device.room, formatTransition('No response', 'Online')]);
    case 'leaderChanged':
      return `Took over from ${getName(change.olderLeaderKey)}`;
    case 'roleChanged':
      return formatTransition(ROLE_LABELS[change.olderRole], ROLE_LABELS[change.newerRole]);
    case 'parentChanged':
      return formatTransition(getName(change.olderParentKey), getName(change.newerParentKey));
    case 'linkQualityChanged':
      return formatQualityChange(change.olderQuality, change.newerQuality);
    case 'batteryDropped':
      return formatTransition(
        formatPercent(change.olderPercent),
        formatPercent(change.newerPercent),
      );
    case 'faultAdded':
    case 'faultCleared':
      return formatFault(change.fault);
    case 'weakPointAdded':
    case 'weakPointCleared':
      return formatWeakPointReason(change.reason);
  }
}

/** `title` names the device, or both ends of a link. */
export function describeChange(
  change: Change,
  getDevice: DeviceLookup,
): { title: string; subtitle: string } {
  const peerKeys = 'peerKey' in change && change.peerKey !== null ? [change.peerKey] : [];
  const names = [change.deviceKey, ...peerKeys].map((key) => getDisplayName(getDevice(key)));
  return { title: joinNames(names), subtitle: formatDetail(change, getDevice) };
}
