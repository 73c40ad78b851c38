import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRole } from '../../format/formatRole';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getDisplayName } from '../../mesh/devices';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface MeshOverviewProps {
  analysis: ScanAnalysis;
  /** Set for a scan opened from History, whose devices open read-only. */
  scanId?: string;
  /** The device whose likely path is highlighted. */
  highlightKey?: string;
  onClearHighlight: () => void;
  isDimmed?: boolean;
}

export function MeshOverview({ analysis, scanId }: MeshOverviewProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {analysis.graph.devices.map((device) => (
        <Touchable
          key={device.deviceKey}
          aria-label={`${getDisplayName(device)}, ${formatRole(device)}`}
          onPress={() => navigation.navigate('Device', { deviceKey: device.deviceKey, scanId })}
        >
          <AppText variant="caption">{getDisplayName(device)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}
