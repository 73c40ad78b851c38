import type { ProFeature } from '../navigation/routes';
import { useAppStore } from './useAppStore';
import { useRootNavigation } from './useRootNavigation';
import { useStartProFeature } from './useStartProFeature';

/** Returns a function that opens a Pro feature, by way of the Unlock sheet on the free tier. */
export function useOpenProFeature(): (feature: ProFeature) => void {
  const navigation = useRootNavigation();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  const startProFeature = useStartProFeature();
  return (feature) => {
    if (proUnlocked) void startProFeature(feature);
    else navigation.navigate('Unlock', { feature });
  };
}
