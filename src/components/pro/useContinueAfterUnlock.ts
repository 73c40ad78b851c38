import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useStartProFeature } from '../../hooks/useStartProFeature';
import type { ProFeature } from '../../navigation/routes';

/** Once Pro is unlocked, closes the current sheet and starts the feature that was asked for. */
export function useContinueAfterUnlock(feature: ProFeature | undefined): void {
  const goBack = useGoBack();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  const startProFeature = useStartProFeature();

  const continueToFeature = useEffectEvent(async () => {
    // iOS cannot present the share sheet during a dismissal, so it opens on top of this sheet.
    const isExport = feature?.name === 'export';
    if (isExport) await startProFeature(feature);
    goBack();
    if (feature && !isExport) await startProFeature(feature);
  });

  useEffect(() => {
    if (proUnlocked) void continueToFeature();
  }, [proUnlocked]);
}
