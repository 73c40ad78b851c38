import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { LayoutLabel } from '../../mesh/layout/GraphLayout';
import { isRouterOrBorderRouter } from '../../mesh/layout/nodeMetrics';
import { AppText } from '../ui/AppText';

/** The layout estimates text widths; this much extra space on each side prevents truncation. */
const WIDTH_TOLERANCE = 12;
const TEXT_PADDING = 2;

/** Lines are aligned toward the node that they belong to. */
function getFrame({ x, y, width, node }: LayoutLabel): ViewStyle {
  const frame = { top: y, width: width + 2 * WIDTH_TOLERANCE };
  if (x + 1 >= node.x) return { ...frame, left: x - TEXT_PADDING, alignItems: 'flex-start' };
  if (x + width - 1 <= node.x) {
    return { ...frame, left: x + TEXT_PADDING - 2 * WIDTH_TOLERANCE, alignItems: 'flex-end' };
  }
  return { ...frame, left: x - WIDTH_TOLERANCE, alignItems: 'center' };
}

export function NodeLabel({
  label,
  opacity,
}: {
  label: LayoutLabel;
  opacity: number;
}): ReactElement {
  const { colors } = useTheme();
  const { lines, fontSize, height, node } = label;
  const textStyle = {
    fontSize,
    lineHeight: height / lines.length,
    backgroundColor: colors.labelBackground,
  };
  return (
    <View aria-hidden style={[styles.frame, getFrame(label), { opacity }]}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          variant={isRouterOrBorderRouter(node.device) ? 'label' : 'secondary'}
          style={[styles.line, textStyle]}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  line: { paddingHorizontal: TEXT_PADDING, borderRadius: 4, overflow: 'hidden' },
});
