import type { ReactElement } from 'react';
import { BatteryList } from '../components/batteries/BatteryList';
import { HomeTab } from '../components/home/HomeTab';
import { formatCount } from '../format/formatCount';
import { joinDetails } from '../format/joinText';
import type { ScanAnalysis } from '../mesh/diagnosis/analyzeSnapshot';
import { listBatteryDevices } from '../mesh/lists/listBatteryDevices';

function formatSubtitle({ snapshot }: ScanAnalysis): string {
  const devices = listBatteryDevices(snapshot.devices, 'all');
  if (devices.length === 0) return 'None found';
  const lowCount = listBatteryDevices(devices, 'low').length;
  return joinDetails([
    formatCount(devices.length, 'battery', 'batteries'),
    lowCount > 0 && `${lowCount} low`,
  ]);
}

export function BatteriesScreen(): ReactElement {
  return (
    <HomeTab
      title="Batteries"
      getSubtitle={formatSubtitle}
      introduction="Scan to see every battery in your home, with the emptiest first."
    >
      {({ snapshot }) => <BatteryList devices={snapshot.devices} />}
    </HomeTab>
  );
}
