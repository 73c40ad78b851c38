import { useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { BillingProblem } from '../../stores/createProStore';
import { BILLING_NOTICES, type BillingNotice } from './billingNotices';

interface BillingActions {
  startPurchase: () => void;
  startRestore: () => void;
  /** Why the last action of this screen did not unlock Pro. */
  problemNotice: BillingNotice | null;
}

/** A problem is returned for inline display, or goes to the snackbar once the screen has closed. */
export function useBillingActions(): BillingActions {
  const navigation = useRootNavigation();
  const buyPro = useAppStore('pro', (state) => state.buyPro);
  const restorePurchase = useAppStore('pro', (state) => state.restorePurchase);
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const [problemNotice, setProblemNotice] = useState<BillingNotice | null>(null);

  async function runAction(action: () => Promise<BillingProblem | null>): Promise<void> {
    setProblemNotice(null);
    const problem = await action();
    if (!problem) return;
    const notice = BILLING_NOTICES[problem];
    if (navigation.isFocused()) setProblemNotice(notice);
    else showMessage(`${notice.title}. ${notice.message}`);
  }

  return {
    startPurchase: () => void runAction(buyPro),
    startRestore: () => void runAction(restorePurchase),
    problemNotice,
  };
}
