import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessoryCount } from '../../format/formatCount';
import { formatDateTime } from '../../format/formatDate';
import { formatWeakPointCount } from '../../format/formatWeakPointCount';
import { joinDetails } from '../../format/joinText';
import { useTheme } from '../../hooks/useTheme';
import type { Scan } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface HistoryRowProps {
  scan: Scan;
  isHomeNameVisible: boolean;
  isSelected: boolean;
  onToggleSelection: () => void;
  onPress: () => void;
  onLongPress: () => void;
  /** Called for the screen reader's Delete action. */
  onDelete: () => void;
}

/** The checkbox selects the scan for Compare, and the rest of the row opens it. */
export function HistoryRow(props: HistoryRowProps): ReactElement {
  const { scan, isHomeNameVisible, isSelected } = props;
  const { onToggleSelection, onPress, onLongPress, onDelete } = props;
  const { colors } = useTheme();
  const title = formatDateTime(scan.startedAt);
  const details = joinDetails([
    isHomeNameVisible && scan.homeName,
    formatAccessoryCount(scan.deviceCount),
    scan.unansweredCount > 0 && `${scan.unansweredCount} did not answer`,
  ]);
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}>
      <Touchable
        role="checkbox"
        aria-label={`Select ${title}`}
        aria-checked={isSelected}
        onPress={onToggleSelection}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isSelected ? colors.primary : colors.outline}
          size={24}
        />
      </Touchable>
      <Touchable
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) onDelete();
        }}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.button}
      >
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong">{title}</AppText>
            <StatusPill
              label={formatWeakPointCount(scan.weakPointCount)}
              tone={scan.weakPointCount > 0 ? 'warning' : 'neutral'}
            />
          </View>
          <AppText variant="secondary">{details}</AppText>
        </View>
        <Icon name="chevron-right" color={colors.outline} size={22} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    paddingVertical: 12,
    paddingRight: 8,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
});
