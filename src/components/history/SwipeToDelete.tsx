import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SwipeToDeleteProps {
  /** Whether Delete is showing. The list owns this, so that only one row shows it. */
  isRevealed: boolean;
  onRevealChange: (isRevealed: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe only reveals the Delete button; it never deletes. */
export function SwipeToDelete(props: SwipeToDeleteProps): ReactElement {
  const { isRevealed, onRevealChange, onDelete, children } = props;
  const { colors, tones } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const isOpen = useRef(false);

  useEffect(() => {
    if (isRevealed === isOpen.current) return;
    if (isRevealed) swipeable.current?.openRight();
    else swipeable.current?.close();
  }, [isRevealed]);

  function reportPosition(willBeOpen: boolean): void {
    isOpen.current = willBeOpen;
    onRevealChange(willBeOpen);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // Leaves a drag to the right to the system's swipe-back gesture.
      dragOffsetFromLeftEdge={isRevealed ? undefined : Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => reportPosition(true)}
      onSwipeableWillOpen={() => reportPosition(true)}
      // Reported after the animation, so that the tap that closes the row does not also press it.
      onSwipeableClose={() => reportPosition(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Touchable
          aria-label="Delete"
          aria-hidden={!isRevealed}
          disabled={!isRevealed}
          onPress={onDelete}
          style={[styles.button, { backgroundColor: tones.error.text }]}
        >
          <Icon name="trash-can-outline" color={colors.surface} />
          <AppText variant="label" color="surface" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 88, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 12 },
});
