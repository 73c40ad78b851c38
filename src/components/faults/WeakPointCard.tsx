import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CONTROL_RADIUS } from '../../constants/layout';
import { formatDeviceNames } from '../../format/formatDeviceNames';
import { formatWeakPointReason } from '../../format/formatWeakPointReason';
import { useTheme } from '../../hooks/useTheme';
import type { WeakPointFinding } from '../../mesh/diagnosis/Findings';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { describeWeakPoint } from './describeWeakPoint';

interface WeakPointCardProps {
  finding: WeakPointFinding;
  onPress?: () => void;
}

export function WeakPointCard({ finding, onPress }: WeakPointCardProps): ReactElement {
  const { colors } = useTheme();
  const { weakPoint, affectedDevices } = finding;
  const { subject, evidence, placementHint } = describeWeakPoint(finding);
  return (
    <>
      <ListRow
        icon="alert-outline"
        iconTone="error"
        title={formatWeakPointReason(weakPoint.reason)}
        subtitle={subject}
        onPress={onPress}
      />
      <Divider bold />
      <View style={styles.body}>
        <AppText style={styles.evidence}>{evidence}</AppText>
        {affectedDevices.length > 0 && (
          <AppText variant="secondary">
            Likely affects {formatDeviceNames(affectedDevices)}.
          </AppText>
        )}
        {placementHint !== null && (
          <View style={[styles.hint, { backgroundColor: colors.primaryContainer }]}>
            <Icon name="plus-circle-outline" color={colors.primary} />
            <AppText variant="label" color="primary" style={styles.hintText}>
              {placementHint}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  evidence: { fontSize: 14, lineHeight: 20 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
  },
  hintText: { flex: 1 },
});
