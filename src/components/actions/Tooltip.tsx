import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const ARROW_SIZE = 10;
const BUBBLE_OFFSET = 6;

interface TooltipProps {
  text: string;
  /** The edge that the bubble shares with its parent. It is twice as wide as the parent. */
  alignment: 'left' | 'right';
}

/** Floats above its parent while mounted. Paper's tooltip opens only on a long press. */
export function Tooltip({ text, alignment }: TooltipProps): ReactElement {
  const fill = { backgroundColor: useTheme().colors.text };
  return (
    <>
      <View style={[styles.arrow, fill]} />
      <View aria-live="polite" style={[styles.bubble, fill, { [alignment]: 0 }]}>
        <AppText variant="secondary" color="background">
          {text}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -BUBBLE_OFFSET,
    width: '200%',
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
