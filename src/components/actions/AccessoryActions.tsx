import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { DeviceSnapshot } from '../../mesh/model';
import type { ActionTileProps } from './ActionTile';
import { ActionTiles } from './ActionTiles';
import { Countdown } from './Countdown';
import { getDisabledReasons } from './getDisabledReasons';
import { IdentifyCallout } from './IdentifyCallout';
import { useIdentify } from './useIdentify';

interface AccessoryActionsProps {
  device: DeviceSnapshot;
  accessoryId: string;
  nicknameTile: ActionTileProps;
}

export function AccessoryActions(props: AccessoryActionsProps): ReactElement {
  const { device, accessoryId, nicknameTile } = props;
  const { deviceKey } = device;
  const navigation = useRootNavigation();
  const { state, isSending, sendIdentify } = useIdentify(accessoryId);
  const reasons = getDisabledReasons(device);
  const endsAtMs = state.status === 'active' ? state.endsAtMs : null;
  const tiles: ActionTileProps[] = [
    {
      label: 'Identify',
      icon: 'lightbulb-on-outline',
      disabledReason: reasons.identify,
      isBusy: isSending,
      activeLabel: endsAtMs === null ? null : <Countdown key={endsAtMs} endsAtMs={endsAtMs} />,
      onPress: sendIdentify,
    },
    {
      label: 'Time sync',
      icon: 'clock-outline',
      disabledReason: reasons.timeSync,
      onPress: () => navigation.navigate('TimeSync', { deviceKey }),
    },
    {
      label: 'Configure',
      icon: 'tune',
      disabledReason: reasons.configure,
      onPress: () => navigation.navigate('Configure', { deviceKey }),
    },
    nicknameTile,
  ];
  return (
    <View style={styles.actions}>
      <ActionTiles tiles={tiles} />
      {!isSending && <IdentifyCallout state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
