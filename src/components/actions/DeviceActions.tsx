import type { ReactElement } from 'react';
import type { DeviceSnapshot } from '../../mesh/model';
import { AccessoryActions } from './AccessoryActions';
import type { ActionTileProps } from './ActionTile';
import { ActionTiles } from './ActionTiles';
import { getDisabledReasons } from './getDisabledReasons';

const NON_ACCESSORY_NOTE = 'Only paired accessories can be identified or configured.';
const READ_ONLY_NOTE = 'To identify or configure it, open it from the latest scan.';

interface DeviceActionsProps {
  device: DeviceSnapshot;
  /** A scan opened from History offers no write. */
  isReadOnly: boolean;
  onPressNickname: () => void;
}

/** Nickname is always offered, because it is stored on the phone and applies to every scan. */
export function DeviceActions(props: DeviceActionsProps): ReactElement {
  const { device, isReadOnly, onPressNickname } = props;
  const { accessoryId } = device;
  const nicknameTile: ActionTileProps = {
    label: 'Nickname',
    icon: 'pencil-outline',
    disabledReason: getDisabledReasons(device).nickname,
    onPress: onPressNickname,
  };
  if (accessoryId === null) return <ActionTiles tiles={[nicknameTile]} note={NON_ACCESSORY_NOTE} />;
  if (isReadOnly) return <ActionTiles tiles={[nicknameTile]} note={READ_ONLY_NOTE} />;
  return (
    <AccessoryActions
      key={accessoryId}
      device={device}
      accessoryId={accessoryId}
      nicknameTile={nicknameTile}
    />
  );
}
