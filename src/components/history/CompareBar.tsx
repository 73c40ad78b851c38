import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Scan } from '../../mesh/model';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

interface CompareBarProps {
  scanCount: number;
  /** Newest first. */
  selectedScans: Scan[];
}

function formatInstruction(scanCount: number, selectedCount: number): string {
  if (scanCount === 1) return 'Scan again to compare';
  if (selectedCount === 0) return 'Select two scans';
  return selectedCount === 1 ? 'Select one more' : '2 scans selected';
}

export function CompareBar({ scanCount, selectedScans }: CompareBarProps): ReactElement {
  const navigation = useRootNavigation();
  const [newer, older] = selectedScans;

  function openComparison(): void {
    if (!older || !newer) return;
    navigation.navigate('Compare', { olderScanId: older.id, newerScanId: newer.id });
  }

  return (
    <BottomBar summary={{ title: formatInstruction(scanCount, selectedScans.length) }}>
      <Button label="Compare" isDisabled={!older} onPress={openComparison} />
    </BottomBar>
  );
}
