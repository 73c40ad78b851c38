import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../ui/Button';
import { ResultCallout } from '../ui/ResultCallout';
import { BILLING_NOTICES } from './billingNotices';
import { useBillingActions } from './useBillingActions';
import { type ProPrice, useProPrice } from './useProPrice';

function formatBuyLabel(price: ProPrice): string {
  if (price.status === 'ready') return `Buy for ${price.displayPrice}`;
  return price.status === 'loading' ? 'Getting the price…' : 'Buy';
}

/** Buy and Restore, with the result of either above them. */
export function PurchaseControls(): ReactElement {
  const runningOperation = useAppStore('pro', (state) => state.runningOperation);
  const isPurchasePending = useAppStore('pro', (state) => state.isPurchasePending);
  const { price, reloadPrice } = useProPrice();
  const { startPurchase, startRestore, problemNotice } = useBillingActions();
  return (
    <>
      {isPurchasePending && <ResultCallout {...BILLING_NOTICES.pending} />}
      {price.status === 'unavailable' && (
        <ResultCallout
          {...BILLING_NOTICES.priceUnavailable}
          action={{ label: 'Try again', onPress: reloadPrice }}
        />
      )}
      {problemNotice && <ResultCallout {...problemNotice} />}
      <View style={styles.buttons}>
        {/* A declined approval sends no event, so a pending purchase leaves Buy enabled. */}
        <Button
          label={formatBuyLabel(price)}
          isDisabled={price.status !== 'ready' || runningOperation === 'restore'}
          isBusy={price.status === 'loading' || runningOperation === 'buy'}
          onPress={startPurchase}
        />
        <Button
          label="Restore purchase"
          variant="text"
          isDisabled={runningOperation === 'buy'}
          isBusy={runningOperation === 'restore'}
          onPress={startRestore}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4 },
});
