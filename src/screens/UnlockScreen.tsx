import type { ReactElement } from 'react';
import { BILLING_NOTICES } from '../components/pro/billingNotices';
import { ProBenefits } from '../components/pro/ProBenefits';
import { PurchaseControls } from '../components/pro/PurchaseControls';
import { useContinueAfterUnlock } from '../components/pro/useContinueAfterUnlock';
import { Callout } from '../components/ui/Callout';
import { Sheet } from '../components/ui/Sheet';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';

export function UnlockScreen({ route }: RootScreenProps<'Unlock'>): ReactElement {
  const isProSold = useServices().isScanSupported();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  useContinueAfterUnlock(route.params.feature);

  function renderOffer(): ReactElement {
    if (proUnlocked) return <Callout {...BILLING_NOTICES.unlocked} />;
    return isProSold ? <PurchaseControls /> : <Callout {...BILLING_NOTICES.notSold} />;
  }

  return (
    <Sheet title="Meshglass Pro" subtitle={isProSold ? 'Pay once. No subscription.' : undefined}>
      <ProBenefits />
      {renderOffer()}
    </Sheet>
  );
}
