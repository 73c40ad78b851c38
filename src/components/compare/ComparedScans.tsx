import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../format/formatDate';
import { formatWeakPointCount } from '../../format/formatWeakPointCount';
import { useTheme } from '../../hooks/useTheme';
import type { Scan } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

function ScanSummary({ scan }: { scan: Scan }): ReactElement {
  return (
    <View accessible style={styles.scan}>
      <AppText variant="bodyStrong" style={styles.text}>
        {formatDateTime(scan.startedAt)}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {formatWeakPointCount(scan.weakPointCount)}
      </AppText>
    </View>
  );
}

export function ComparedScans({ older, newer }: { older: Scan; newer: Scan }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Card>
        <View style={styles.scans}>
          <ScanSummary scan={older} />
          <Icon name="arrow-right" color={colors.secondaryText} />
          <ScanSummary scan={newer} />
        </View>
      </Card>
      {older.homeId !== newer.homeId && older.homeName !== null && newer.homeName !== null && (
        <Callout
          tone="warning"
          title="These scans are of different homes"
          message={`The devices of ${older.homeName} show as removed, and those of ${newer.homeName} as added.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginTop: 12 },
  scans: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 12 },
  scan: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
  text: { textAlign: 'center' },
});
