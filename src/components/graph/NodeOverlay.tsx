import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getDeviceIcon } from '../../constants/icons';
import { formatRole } from '../../format/formatRole';
import { useTheme } from '../../hooks/useTheme';
import { getDisplayName, isLeader } from '../../mesh/devices';
import type { Point } from '../../mesh/layout/geometry';
import type { LayoutNode } from '../../mesh/layout/GraphLayout';
import { getCrownBadge, isRouterOrBorderRouter } from '../../mesh/layout/nodeMetrics';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { getNodeColor } from './NodeShape';

const MIN_ICON_NODE_RADIUS = 7;

interface NodeOverlayProps {
  node: LayoutNode;
  opacity?: number;
  /** Makes the node a screen reader target. Touches go to the canvas, which finds the nearest node. */
  onActivate?: (deviceKey: string) => void;
}

function getFrame({ x, y, radius }: Point & { radius: number }): ViewStyle {
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

function formatNodeLabel({ device, isWeakPoint }: LayoutNode): string {
  return [
    getDisplayName(device),
    formatRole(device),
    !device.reachable && 'did not answer',
    isWeakPoint && 'possible weak point',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The parts of a node that are views: its icon, the leader's crown and its screen reader target. */
export function NodeOverlay({ node, opacity = 1, onActivate }: NodeOverlayProps): ReactElement {
  const theme = useTheme();
  const { device, radius } = node;
  const iconColor = device.isBorderRouter ? theme.colors.onPrimary : getNodeColor(theme, device);
  const badge = getCrownBadge(node);
  const targetProps = onActivate && {
    accessible: true,
    role: 'button' as const,
    'aria-label': formatNodeLabel(node),
    // VoiceOver's double tap sends only this event. TalkBack's sends the `activate` action.
    onAccessibilityTap: () => onActivate(device.deviceKey),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => onActivate(device.deviceKey),
  };
  return (
    <>
      <View {...targetProps} style={[styles.frame, getFrame(node), { opacity }]}>
        {isRouterOrBorderRouter(device) && radius >= MIN_ICON_NODE_RADIUS && (
          <Icon name={getDeviceIcon(device)} color={iconColor} size={Math.round(radius * 1.15)} />
        )}
      </View>
      {isLeader(device) && (
        <View testID="leader-badge" style={[styles.frame, getFrame(badge), { opacity }]}>
          <IconBadge icon="crown" tone="leader" size={2 * badge.radius} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
