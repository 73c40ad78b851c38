import { union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDeviceIcon } from '../../constants/icons';
import { formatCount } from '../../format/formatCount';
import { formatRole } from '../../format/formatRole';
import { joinDetails } from '../../format/joinText';
import { getDisplayName, isLeader } from '../../mesh/devices';
import type { NetworkNotice } from '../../mesh/diagnosis/findNetworkNotices';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { describeNetworkNotice } from './describeNetworkNotice';

interface NetworkDetailsProps {
  notice: NetworkNotice;
  onOpenDevice: (deviceKey: string) => void;
}

/** Explains a split or separate networks, and names the hubs and the leader on each side. */
export function NetworkDetails({ notice, onOpenDevice }: NetworkDetailsProps): ReactElement {
  return (
    <View>
      <Callout tone="warning" {...describeNetworkNotice(notice)} />
      {notice.segments.map(({ networkName, borderRouters, leaders, deviceCount }, index) => (
        <View key={index}>
          <SectionHeading
            title={joinDetails([
              notice.kind === 'split' ? `Part ${index + 1}` : (networkName ?? 'Unnamed network'),
              formatCount(deviceCount, 'device'),
            ])}
          />
          <Card isInset>
            {borderRouters.length === 0 && (
              <ListRow
                icon="router-wireless-off"
                iconTone="neutral"
                title="No border router found"
              />
            )}
            {union(borderRouters, leaders).map((device) => (
              <ListRow
                key={device.deviceKey}
                icon={isLeader(device) ? 'crown' : getDeviceIcon(device)}
                iconTone={isLeader(device) ? 'leader' : 'primary'}
                title={getDisplayName(device)}
                subtitle={formatRole(device)}
                onPress={() => onOpenDevice(device.deviceKey)}
              />
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
