import type { ReactElement } from 'react';
import type { DeviceSnapshot } from '../../mesh/model';
import { Button } from '../ui/Button';

interface DeviceActionsProps {
  device: DeviceSnapshot;
  /** A scan opened from History offers no write. */
  isReadOnly: boolean;
  onPressNickname: () => void;
}

export function DeviceActions({ onPressNickname }: DeviceActionsProps): ReactElement {
  return <Button label="Nickname" variant="tonal" onPress={onPressNickname} />;
}
