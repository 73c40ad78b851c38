import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VALUE_APPEARANCES = {
  text: { variant: 'bodyStrong', color: 'text' },
  /** For addresses and measurements. */
  mono: { variant: 'mono', color: 'text' },
  /** For "Not supported" and "No response". */
  missing: { variant: 'body', color: 'secondaryText' },
} as const;

interface ValueRowProps {
  label: string;
  value: string;
  appearance?: keyof typeof VALUE_APPEARANCES;
  tone?: Tone;
  /** Drawn before the value, such as signal bars. */
  indicator?: ReactNode;
  /** Always shown under the label. */
  note?: string;
  /** Shown under the label after a tap. */
  explanation?: string;
}

export function ValueRow(props: ValueRowProps): ReactElement {
  const { label, value, appearance = 'text', tone, indicator, note, explanation } = props;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const content = (
    <>
      <View style={styles.line}>
        <View style={styles.group}>
          <AppText style={styles.text}>{label}</AppText>
          {explanation ? (
            <Icon name="information-outline" color={colors.outline} size={16} />
          ) : null}
        </View>
        <View style={styles.group}>
          {indicator}
          <AppText {...VALUE_APPEARANCES[appearance]} tone={tone} style={styles.text}>
            {value}
          </AppText>
        </View>
      </View>
      {note ? <AppText variant="secondary">{note}</AppText> : null}
      {isExpanded && (
        <AppText variant="secondary" color="primary">
          {explanation}
        </AppText>
      )}
    </>
  );
  if (!explanation) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  group: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
