import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStartScan } from '../../hooks/useStartScan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyHistory(): ReactElement {
  const navigation = useRootNavigation();
  const hasLatestScan = useAppStore('snapshots', ({ latest }) => latest !== null);
  const addLatestScan = useAppStore('history', (state) => state.addLatestScan);
  const startScan = useStartScan();
  return (
    <EmptyState
      icon="history"
      title="No saved scans"
      message="Every new scan is saved here. Scan before and after you move or add a device, then compare the two."
    >
      <Button
        label="Scan now"
        icon="radar"
        onPress={() => {
          navigation.popTo('Home');
          startScan();
        }}
      />
      {hasLatestScan && (
        <Button label="Add latest scan" variant="text" onPress={() => void addLatestScan()} />
      )}
    </EmptyState>
  );
}
