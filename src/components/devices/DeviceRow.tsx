import type { ReactElement } from 'react';
import { getDeviceIcon } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { describeStatus } from '../../format/describeStatus';
import { formatLastKnown } from '../../format/formatLastKnown';
import { formatRoleOrConnection, ROLE_LABELS } from '../../format/formatRole';
import { joinDetails } from '../../format/joinText';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName, isLeader } from '../../mesh/devices';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { listDeviceWeakPoints } from '../../mesh/diagnosis/Findings';
import type { DeviceSnapshot } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { SignalReading } from '../ui/SignalReading';
import { StatusPill } from '../ui/StatusPill';

interface DeviceRowProps {
  device: DeviceSnapshot;
  analysis: ScanAnalysis;
}

function getIconTone(device: DeviceSnapshot, isWeakPoint: boolean): Tone | 'leader' {
  if (!device.reachable) return 'neutral';
  if (isWeakPoint) return 'error';
  return isLeader(device) ? 'leader' : 'primary';
}

function formatLastKnownRole({ role, lastKnownState }: DeviceSnapshot): string | null {
  if (role !== 'unknown' || !lastKnownState || lastKnownState.role === 'unknown') return null;
  return formatLastKnown(ROLE_LABELS[lastKnownState.role], lastKnownState);
}

export function DeviceRow({ device, analysis }: DeviceRowProps): ReactElement {
  const { graph, diagnoses, findings } = analysis;
  const openDevice = useOpenDevice();
  const status = describeStatus(device, diagnoses.get(device.deviceKey));
  const isWeakPoint = listDeviceWeakPoints(findings, device).length > 0;
  const trailingProps =
    device.reachable && device.lqi !== null
      ? {
          trailing: <SignalReading quality={device.lqi} rssi={device.rssi} />,
          subtitleTrailing: (
            <AppText variant="caption" tone={status.tone}>
              {status.label}
            </AppText>
          ),
        }
      : { trailing: <StatusPill {...status} /> };
  const lastKnownRole = formatLastKnownRole(device);
  // A dated role is too long to share a line with the status.
  const textProps = lastKnownRole
    ? { note: joinDetails([device.room, lastKnownRole]) }
    : {
        subtitle: joinDetails([device.room, formatRoleOrConnection(device, graph)]),
        note: isWeakPoint ? 'Possible weak point' : null,
      };
  return (
    <ListRow
      icon={isLeader(device) ? 'crown' : getDeviceIcon(device)}
      iconTone={getIconTone(device, isWeakPoint)}
      title={getDisplayName(device)}
      {...textProps}
      {...trailingProps}
      onPress={() => openDevice(device.deviceKey)}
    />
  );
}
