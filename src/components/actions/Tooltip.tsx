import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const ARROW_SIZE = 10;
const BUBBLE_OFFSET = 6;

/** Floats above its parent, at the parent's width. Paper's tooltip opens only on a long press. */
export function Tooltip({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.bubble, { backgroundColor: colors.text }]}>
      <AppText variant="secondary" color="background">
        {text}
      </AppText>
    </View>
  );
}

/** Points from a `Tooltip` to the top center of its own parent. */
export function TooltipArrow(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.arrow, { backgroundColor: colors.text }]} />;
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -BUBBLE_OFFSET,
    left: 0,
    right: 0,
    transform: [{ translateY: '-100%' }],
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  arrow: {
    position: 'absolute',
    top: -BUBBLE_OFFSET - ARROW_SIZE / 2,
    alignSelf: 'center',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    transform: [{ rotate: '45deg' }],
  },
});
