import type { ProFeature } from '../navigation/routes';
import { useAppStore } from './useAppStore';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that opens a Pro feature, by way of the Unlock sheet on the free tier. */
export function useOpenProFeature(): (feature: ProFeature) => void {
  const navigation = useRootNavigation();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  return (feature) => {
    if (!proUnlocked) navigation.navigate('Unlock', { feature });
    else if (feature.name === 'history') navigation.navigate('History');
    else if (feature.name === 'aiDiagnose')
      navigation.navigate('AiDiagnose', { scanId: feature.scanId });
  };
}
