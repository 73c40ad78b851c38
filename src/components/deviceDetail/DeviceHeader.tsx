import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getDeviceIcon } from '../../constants/icons';
import { FontFamily } from '../../constants/typography';
import { describeStatus } from '../../format/describeStatus';
import { formatTimePhrase } from '../../format/formatDate';
import { formatMilliseconds } from '../../format/formatMeasurement';
import { formatRoleOrConnection } from '../../format/formatRole';
import { joinDetails } from '../../format/joinText';
import { formatRloc16 } from '../../matter/rloc16';
import { getDisplayName } from '../../mesh/devices';
import type { DeviceSnapshot, Scan } from '../../mesh/model';
import { DeviceActions } from '../actions/DeviceActions';
import { AppText } from '../ui/AppText';
import { DetailHeading } from '../ui/DetailHeading';
import { StatusPill } from '../ui/StatusPill';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { NicknameDialog } from './NicknameDialog';

function formatReadTime(device: DeviceSnapshot, scan: Scan): string {
  const { readAt, readDurationMs, reachable, isMatterNode, lastKnownState } = device;
  if (readAt === null) return `Seen ${formatTimePhrase(scan.startedAt)}`;
  if (lastKnownState) return `Last read ${formatTimePhrase(lastKnownState.readAt)}`;
  if (!reachable) return `Tried ${formatTimePhrase(readAt)}`;
  if (!isMatterNode || readDurationMs === null) return `Checked ${formatTimePhrase(readAt)}`;
  return `Read ${formatTimePhrase(readAt)} in ${formatMilliseconds(readDurationMs)}`;
}

export function DeviceHeader({ device, analysis, scanId }: DeviceSectionProps): ReactElement {
  const { snapshot, graph, diagnoses } = analysis;
  const [isEditingNickname, setIsEditingNickname] = useState(false);
  return (
    <>
      <DetailHeading
        icon={getDeviceIcon(device)}
        tone={device.reachable ? 'primary' : 'neutral'}
        title={getDisplayName(device)}
        footer={
          <DeviceActions
            device={device}
            isReadOnly={scanId !== undefined}
            onPressNickname={() => setIsEditingNickname(true)}
          />
        }
      >
        {device.nickname !== null && (
          <AppText variant="secondary">Nickname for {device.name}</AppText>
        )}
        <AppText variant="secondary">
          {joinDetails([device.room, formatRoleOrConnection(device, graph)])}
          {device.rloc16 !== null && (
            <>
              {' · '}
              <Text style={styles.address}>{formatRloc16(device.rloc16)}</Text>
            </>
          )}
        </AppText>
        <View style={styles.status}>
          <StatusPill {...describeStatus(device, diagnoses.get(device.deviceKey))} />
          <AppText variant="secondary">{formatReadTime(device, snapshot.scan)}</AppText>
        </View>
      </DetailHeading>
      {isEditingNickname && (
        <NicknameDialog device={device} onClose={() => setIsEditingNickname(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  address: { fontFamily: FontFamily.mono },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    marginTop: 4,
  },
});
