import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatTimePhrase } from '../../format/formatDate';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ResultCallout } from '../ui/ResultCallout';
import { BILLING_NOTICES } from './billingNotices';
import { useBillingActions } from './useBillingActions';

export function ProSettingsCard(): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const isProSold = useServices().isScanSupported();
  const pro = useAppStore('pro', (state) => state);
  const { startRestore, problemNotice } = useBillingActions();
  const isRestoring = pro.runningOperation === 'restore';

  if (pro.proUnlocked && pro.verifiedAt) {
    return (
      <Card>
        <ListRow
          icon="check-decagram"
          iconTone="success"
          title={BILLING_NOTICES.unlocked.title}
          subtitle={`Confirmed by the store ${formatTimePhrase(pro.verifiedAt)}`}
        />
      </Card>
    );
  }
  if (!isProSold) return <Callout {...BILLING_NOTICES.notSold} />;
  return (
    <View style={styles.section}>
      <Card>
        <ListRow
          icon="lock-open-outline"
          title="Unlock Pro"
          subtitle="History, AI diagnosis and export"
          onPress={() => navigation.navigate('Unlock', {})}
        />
        <ListRow
          icon="restore"
          title="Restore purchase"
          subtitle={isRestoring ? 'Asking the store…' : 'If you have bought Pro before'}
          trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
          onPress={startRestore}
        />
      </Card>
      {pro.isPurchasePending && <Callout {...BILLING_NOTICES.pending} />}
      {problemNotice && <ResultCallout {...problemNotice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
});
