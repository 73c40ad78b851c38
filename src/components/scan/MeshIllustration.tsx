import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';

const SIZE = 200;
const CENTER = SIZE / 2;
const PULSE_DURATION_MS = 1800;
const RINGS = [
  { r: 45, opacity: 0.45 },
  { r: 70, opacity: 0.3 },
  { r: 96, opacity: 0.15 },
];
const NODES = [
  { cx: 42, cy: 60, r: 12 },
  { cx: 166, cy: 76, r: 12 },
  { cx: 126, cy: 165, r: 12 },
  { cx: 10, cy: 130, r: 5 },
];
const LINK_PATH = 'M10 130 L42 60 L100 100 L166 76 L126 165 L100 100';

/** A border router with a small mesh around it. It pulses while `isAnimated`. */
export function MeshIllustration({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const { colors } = useTheme();
  const pulse = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - pulse.get()),
    transform: [{ scale: 0.2 + 0.8 * pulse.get() }],
  }));
  useEffect(() => {
    pulse.set(isAnimated ? withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1) : 0);
  }, [isAnimated, pulse]);

  const fill = { backgroundColor: colors.primary };
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.pulse, fill, pulseStyle]} />
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RINGS.map((ring) => (
          <Circle
            key={ring.r}
            {...ring}
            cx={CENTER}
            cy={CENTER}
            stroke={colors.primary}
            fill="none"
          />
        ))}
        <Path d={LINK_PATH} stroke={colors.primary} strokeWidth={2} opacity={0.55} fill="none" />
        {NODES.map((node) => (
          <Circle
            key={node.cx}
            {...node}
            stroke={colors.primary}
            strokeWidth={2}
            fill={colors.surface}
          />
        ))}
      </Svg>
      <View style={[styles.hub, fill]}>
        <Icon name="router-wireless" color={colors.onPrimary} size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  pulse: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: CENTER },
  hub: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
