import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { DeviceSnapshot } from '../../mesh/model';

/** Returns a function that highlights a device's likely path on the graph of its scan. */
export function useShowOnGraph(scanId?: string): (device: DeviceSnapshot) => void {
  const navigation = useRootNavigation();
  return ({ deviceKey: highlightKey }) => {
    if (scanId === undefined) {
      navigation.popTo('Home', { screen: 'Graph', params: { highlightKey } });
    } else {
      // A device opened from Compare has no saved scan below it, and `popTo` would replace it.
      navigation.navigate('SavedScan', { scanId, highlightKey }, { pop: true });
    }
  };
}
