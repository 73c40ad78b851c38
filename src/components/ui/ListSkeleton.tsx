import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';

const TITLE_WIDTHS: DimensionValue[] = ['62%', '48%', '70%', '54%', '66%', '44%'];
const PULSE_DURATION_MS = 800;

/** The placeholder of a loading list. Reanimated skips the pulse under reduced motion. */
export function ListSkeleton({
  rowCount = TITLE_WIDTHS.length,
}: {
  rowCount?: number;
}): ReactElement {
  const fill = { backgroundColor: useTheme().colors.divider };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      <Card>
        {TITLE_WIDTHS.slice(0, rowCount).map((width, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.icon, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, styles.subtitle, fill]} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN_STYLE, padding: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, height: 60, paddingHorizontal: 14 },
  icon: { width: 38, height: 38, borderRadius: 19 },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: 6 },
  subtitle: { width: '34%', height: 10 },
});
