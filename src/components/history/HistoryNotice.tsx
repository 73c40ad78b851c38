import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { MAX_HISTORY_SCAN_COUNT } from '../../stores/createHistoryStore';
import { Callout } from '../ui/Callout';

/** Says what the next scan would replace: the latest scan, or the oldest in a full History. */
export function HistoryNotice({ scanCount }: { scanCount: number }): ReactElement | null {
  const latestScan = useAppStore('snapshots', ({ latest }) => latest?.scan);
  const addLatestScan = useAppStore('history', (state) => state.addLatestScan);
  if (latestScan && !latestScan.savedToHistory) {
    return (
      <Callout
        tone="primary"
        message="Your latest scan is not in History, so the next scan will replace it."
        action={{ label: 'Add latest scan', onPress: () => void addLatestScan() }}
        style={styles.notice}
      />
    );
  }
  if (scanCount < MAX_HISTORY_SCAN_COUNT) return null;
  return (
    <Callout
      tone="warning"
      message="History is full. After your next scan, Meshglass will ask before deleting the oldest."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SCREEN_MARGIN },
});
