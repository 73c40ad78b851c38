import type { ReactElement } from 'react';
import { DeviceList } from '../components/devices/DeviceList';
import { HomeTab } from '../components/home/HomeTab';
import { formatAccessoryCount } from '../format/formatCount';
import { joinDetails } from '../format/joinText';
import type { ScanAnalysis } from '../mesh/diagnosis/analyzeSnapshot';

function formatSubtitle({ snapshot }: ScanAnalysis): string {
  const { deviceCount, unansweredCount } = snapshot.scan;
  return joinDetails([
    formatAccessoryCount(deviceCount),
    unansweredCount > 0 && `${unansweredCount} not responding`,
  ]);
}

export function DevicesScreen(): ReactElement {
  return (
    <HomeTab
      title="Devices"
      getSubtitle={formatSubtitle}
      introduction="Scan to list every accessory with its room, its role in the mesh and its signal."
    >
      {(analysis) => <DeviceList analysis={analysis} />}
    </HomeTab>
  );
}
