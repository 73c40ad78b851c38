import type { ReactElement } from 'react';
import { getDeviceIcon } from '../../constants/icons';
import { formatFault } from '../../format/formatFault';
import { formatWeakPointReason } from '../../format/formatWeakPointReason';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName } from '../../mesh/devices';
import type { Finding } from '../../mesh/diagnosis/Findings';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { describeWeakPoint } from './describeWeakPoint';
import { DiagnosisRow } from './DiagnosisRow';
import { WeakPointCard } from './WeakPointCard';

export function FindingItem({ finding }: { finding: Finding }): ReactElement {
  const { device } = finding;
  const openDevice = useOpenDevice();
  const onPress = (): void => openDevice(device.deviceKey);

  if (finding.kind === 'diagnosis') return <DiagnosisRow finding={finding} onPress={onPress} />;
  if (finding.kind === 'fault') {
    return (
      <ListRow
        icon={getDeviceIcon(device)}
        title={getDisplayName(device)}
        subtitle={device.activeFaults.map(formatFault).join('\n')}
        trailing={<StatusPill label="Active" tone="error" />}
        onPress={onPress}
      />
    );
  }
  if (!finding.weakPoint.isRedundant) return <WeakPointCard finding={finding} onPress={onPress} />;
  return (
    <ListRow
      icon="call-split"
      iconTone="neutral"
      title={describeWeakPoint(finding).subject}
      subtitle={formatWeakPointReason(finding.weakPoint.reason)}
      onPress={onPress}
    />
  );
}
