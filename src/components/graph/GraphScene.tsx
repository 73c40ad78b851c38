import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { CARD_RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import {
  type Box,
  createBox,
  createSquare,
  getBoxSize,
  intersectsBox,
} from '../../mesh/layout/geometry';
import type { GraphLayout, LayoutLabel } from '../../mesh/layout/GraphLayout';
import { GraphEdges } from './GraphEdges';
import { GroupTitle } from './GroupTitle';
import { getNodeOpacity, type Highlight } from './Highlight';
import { NodeLabel } from './NodeLabel';
import { NodeOverlay } from './NodeOverlay';
import { NodeShape } from './NodeShape';

interface GraphSceneProps {
  layout: GraphLayout;
  labels: LayoutLabel[];
  /** The part of the layout to draw. A native SVG view is a bitmap, so it must stay small. */
  drawnBox: Box;
  highlight: Highlight | undefined;
  onOpenDevice: (deviceKey: string) => void;
}

/** Draws a layout, with the layout's origin at its own top left corner. */
export const GraphScene = memo(function GraphScene(props: GraphSceneProps): ReactElement {
  const { layout, labels, drawnBox, highlight, onOpenDevice } = props;
  const { colors } = useTheme();
  const { minX: left, minY: top } = drawnBox;
  const { width, height } = getBoxSize(drawnBox);
  const nodes = layout.nodes.filter((node) =>
    intersectsBox(drawnBox, createSquare(node, node.radius)),
  );
  const isSinglePartition =
    layout.groups.filter(({ partition }) => partition !== null).length === 1;
  const outlinedGroups = layout.groups.filter(({ partition }) => !partition || !isSinglePartition);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
        style={[styles.svg, { left, top }]}
      >
        {outlinedGroups.map(({ box }, index) => (
          <Rect
            key={index}
            transform={`translate(${box.minX} ${box.minY})`}
            {...getBoxSize(box)}
            rx={CARD_RADIUS}
            fill={colors.background}
            stroke={colors.outline}
            strokeOpacity={0.4}
          />
        ))}
        <GraphEdges edges={layout.edges} nodeScale={layout.nodeScale} highlight={highlight} />
        {nodes.map((node) => (
          <NodeShape
            key={node.device.deviceKey}
            node={node}
            opacity={getNodeOpacity(node, highlight)}
          />
        ))}
      </Svg>
      {layout.groups.map((group, index) => (
        <GroupTitle key={index} group={group} groups={layout.groups} />
      ))}
      {labels
        .filter((label) => intersectsBox(drawnBox, createBox(label, label)))
        .map((label) => (
          <NodeLabel
            key={label.node.device.deviceKey}
            label={label}
            opacity={getNodeOpacity(label.node, highlight)}
          />
        ))}
      {nodes.map((node) => (
        <NodeOverlay
          key={node.device.deviceKey}
          node={node}
          opacity={getNodeOpacity(node, highlight)}
          onActivate={onOpenDevice}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});
