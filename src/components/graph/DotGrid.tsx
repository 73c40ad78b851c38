import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Size } from '../../mesh/layout/geometry';

const DOT_SPACING = 22;

/** The dotted background of the graph. Each row is one line whose dashes are dots. */
export function DotGrid({ size: { width, height } }: { size: Size }): ReactElement {
  const { colors } = useTheme();
  const rows = range(DOT_SPACING / 2, height, DOT_SPACING).map(
    (y) => `M${DOT_SPACING / 2} ${y}H${width}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={rows.join('')}
        stroke={colors.divider}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray={[0.01, DOT_SPACING]}
      />
    </Svg>
  );
}
