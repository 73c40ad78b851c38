import type { DeviceSnapshot } from '../mesh/model';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that opens a device of the scan with `scanId`, or without it of the latest. */
export function useOpenDevice(scanId?: string): (device: DeviceSnapshot) => void {
  const navigation = useRootNavigation();
  return ({ deviceKey }) => {
    // `push` lets one device open another. The focus check drops the second tap of a double tap.
    if (navigation.isFocused()) navigation.push('Device', { deviceKey, scanId });
  };
}
