import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** A choice of one option. Segments wrap onto more lines when they do not fit. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, isDisabled = false } = props;
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: shadows.card };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'text'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CONTROL_RADIUS },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: '22%', padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: CONTROL_RADIUS - 3,
  },
  label: { fontSize: 14, textAlign: 'center' },
});
