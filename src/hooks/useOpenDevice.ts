import { useCallback } from 'react';
import { useRootNavigation } from './useRootNavigation';

/** Returns a stable function that opens a device of the scan with `scanId`, or of the latest. */
export function useOpenDevice(scanId?: string): (deviceKey: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (deviceKey) => {
      // `push` lets one device open another. The focus check drops the second tap of a double tap.
      if (navigation.isFocused()) navigation.push('Device', { deviceKey, scanId });
    },
    [navigation, scanId],
  );
}
