import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTheme } from '../../hooks/useTheme';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { describeNetworkNotice } from './describeNetworkNotice';
import { LeaderSummaryRow } from './LeaderSummaryRow';
import { SummaryRow } from './SummaryRow';
import { SummaryStats } from './SummaryStats';

/** In a shorter window, the counts collapse to leave space for the graph. */
const MIN_EXPANDED_WINDOW_HEIGHT = 700;

export function SummaryCard({
  analysis,
  scanId,
}: {
  analysis: ScanAnalysis;
  scanId?: string;
}): ReactElement {
  const { snapshot, networkNotices } = analysis;
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const isCollapsible = useWindowDimensions().height < MIN_EXPANDED_WINDOW_HEIGHT;
  const [isExpanded, setIsExpanded] = useState(false);
  const openNetworks = (): void => navigation.navigate('Networks', { scanId });
  return (
    <View role="summary" style={styles.column}>
      <Card>
        {(!isCollapsible || isExpanded) && (
          <SummaryStats snapshot={snapshot} isLatest={scanId === undefined} />
        )}
        <View style={styles.row}>
          <View style={styles.fill}>
            <LeaderSummaryRow snapshot={snapshot} scanId={scanId} />
          </View>
          {isCollapsible && (
            <IconButton
              icon={isExpanded ? 'unfold-less-horizontal' : 'unfold-more-horizontal'}
              label={isExpanded ? 'Hide counts' : 'Show counts'}
              onPress={() => setIsExpanded(!isExpanded)}
              style={[styles.toggle, { borderColor: colors.divider }]}
            />
          )}
        </View>
        {networkNotices.map(describeNetworkNotice).map(({ icon, title }, index) => (
          <SummaryRow key={index} icon={icon} tone="warning" title={title} onPress={openNetworks} />
        ))}
        {snapshot.scan.discoveryError && (
          <SummaryRow
            icon="router-wireless-off"
            tone="warning"
            title="Border routers are unknown"
            onPress={openNetworks}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 6,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  toggle: { borderLeftWidth: 1 },
});
