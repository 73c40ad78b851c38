import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import type { Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { isAccessory, isRouter } from '../../mesh/devices';
import type { LayoutNode } from '../../mesh/layout/GraphLayout';
import { getOuterRadius } from '../../mesh/layout/nodeMetrics';
import type { DeviceSnapshot } from '../../mesh/model';

const SQUARE_CORNER_FRACTION = 0.45;

export function getNodeColor({ colors }: Theme, { reachable }: DeviceSnapshot): string {
  return reachable ? colors.primary : colors.outline;
}

/** A border router is a square, and any other node a circle. A weak point has a red ring. */
export function NodeShape({
  node,
  opacity = 1,
}: {
  node: LayoutNode;
  opacity?: number;
}): ReactElement {
  const theme = useTheme();
  const { device, x, y, radius } = node;
  const color = getNodeColor(theme, device);
  const isSolid = device.isBorderRouter || (!isRouter(device) && isAccessory(device));
  const strokeWidth = Math.min(2, 0.5 + radius / 5, radius);

  const getOutlineProps = (outerRadius: number): object => {
    const pathRadius = outerRadius - strokeWidth / 2;
    const cornerRadius = pathRadius * (device.isBorderRouter ? SQUARE_CORNER_FRACTION : 1);
    const size = 2 * pathRadius;
    return {
      x: x - pathRadius,
      y: y - pathRadius,
      width: size,
      height: size,
      rx: cornerRadius,
      strokeWidth,
      opacity,
    };
  };

  return (
    <>
      {/* Hides the links under a dimmed node. */}
      {opacity < 1 && (
        <Rect {...getOutlineProps(radius)} opacity={1} fill={theme.colors.background} />
      )}
      {node.isWeakPoint && (
        <Rect
          testID={`weak-point-ring:${device.deviceKey}`}
          {...getOutlineProps(getOuterRadius(node))}
          fill={theme.tones.error.container}
          stroke={theme.tones.error.stroke}
        />
      )}
      <Rect
        {...getOutlineProps(radius)}
        fill={isSolid ? color : theme.colors.surface}
        stroke={color}
      />
    </>
  );
}
