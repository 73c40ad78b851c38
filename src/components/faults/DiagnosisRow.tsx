import type { ReactElement } from 'react';
import { getDeviceIcon } from '../../constants/icons';
import { describeDiagnosis } from '../../format/describeDiagnosis';
import { formatDeviceNames } from '../../format/formatDeviceNames';
import { joinDetails } from '../../format/joinText';
import { getDisplayName } from '../../mesh/devices';
import type { DiagnosisFinding } from '../../mesh/diagnosis/Findings';
import { ListRow } from '../ui/ListRow';

interface DiagnosisRowProps {
  finding: DiagnosisFinding;
  onPress: () => void;
}

function formatCause({ device, diagnosis }: DiagnosisFinding): string {
  // The notice above the list explains a network that is down.
  if (diagnosis.cause === 'networkDown') return 'No response';
  if (diagnosis.cause === 'weakHop') return `Weak link to ${getDisplayName(diagnosis.hop.target)}`;
  return describeDiagnosis(diagnosis, device).title;
}

export function DiagnosisRow({ finding, onPress }: DiagnosisRowProps): ReactElement {
  const { device, diagnosis, affectedDevices } = finding;
  const hasAffectedDevices = affectedDevices.length > 0;
  return (
    <ListRow
      icon={getDeviceIcon(device)}
      iconTone={describeDiagnosis(diagnosis, device).tone}
      title={getDisplayName(device)}
      subtitle={joinDetails([device.room, formatCause(finding)])}
      note={
        hasAffectedDevices ? `Likely also affects ${formatDeviceNames(affectedDevices)}.` : null
      }
      onPress={onPress}
    />
  );
}
