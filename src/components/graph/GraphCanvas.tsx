import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { FLOATING_BAR_HEIGHT } from '../../constants/layout';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { findTappedNode } from '../../mesh/layout/findTappedNode';
import { createBox, expandBox, type Point, type Size } from '../../mesh/layout/geometry';
import { layoutGraph } from '../../mesh/layout/layoutGraph';
import { placeLabels } from '../../mesh/layout/placeLabels';
import { getMaxZoom, zoomLayout } from '../../mesh/layout/zoomLayout';
import { GraphControls } from './GraphControls';
import { GraphScene } from './GraphScene';
import type { Highlight } from './Highlight';
import { useGraphGestures } from './useGraphGestures';

/** How far beyond the view the graph is drawn, so that a pan does not start on blank space. */
const OVERSCAN = 140;
const MIN_LAYOUT_HEIGHT = 220;

interface GraphCanvasProps {
  analysis: ScanAnalysis;
  size: Size;
  highlight: Highlight | undefined;
  isDimmed: boolean;
  onOpenDevice: (deviceKey: string) => void;
}

/** The zoomable, pannable graph. At fit it leaves the floating controls uncovered. */
export function GraphCanvas({
  analysis,
  size,
  highlight,
  isDimmed,
  onOpenDevice,
}: GraphCanvasProps): ReactElement {
  const { width } = size;
  const height = Math.max(size.height - FLOATING_BAR_HEIGHT, MIN_LAYOUT_HEIGHT);
  const fittedLayout = useMemo(
    () => layoutGraph(analysis, { width, height }),
    [analysis, width, height],
  );
  const { viewport, liveStyle, gesture, getLiveViewport, fitView, zoomIn } = useGraphGestures(
    { width, height },
    getMaxZoom(fittedLayout),
  );
  const { x, y, zoom } = viewport;
  const layout = useMemo(() => zoomLayout(fittedLayout, zoom), [fittedLayout, zoom]);
  const labels = useMemo(() => placeLabels(layout, highlight?.deviceKeys), [layout, highlight]);
  // A native SVG view truncates its size, so a rounding error would shrink it by a point.
  const drawnBox = useMemo(
    () => expandBox(createBox({ x: Math.round(-x), y: Math.round(-y) }, size), OVERSCAN),
    [x, y, size],
  );

  function openTappedDevice(screenPoint: Point): void {
    const live = getLiveViewport();
    const node = findTappedNode(layout.nodes, labels, {
      x: ((screenPoint.x - live.x) * zoom) / live.zoom,
      y: ((screenPoint.y - live.y) * zoom) / live.zoom,
    });
    if (node) onOpenDevice(node.device.deviceKey);
  }
  const tap = Gesture.Tap().runOnJS(true).onStart(openTappedDevice);

  // The scene is already drawn at `zoom`, and the inner view undoes that part of the live scale.
  // Both change in one commit, so a redraw never shows a frame out of position.
  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View
          role="figure"
          aria-label="Mesh graph"
          collapsable={false}
          style={[styles.canvas, isDimmed && styles.dimmed]}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.layer, { transform: [{ scale: 1 / zoom }] }]}>
              <GraphScene
                layout={layout}
                labels={labels}
                drawnBox={drawnBox}
                highlight={highlight}
                onOpenDevice={onOpenDevice}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {!highlight && !isDimmed && <GraphControls onFit={fitView} onZoomIn={zoomIn} />}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  dimmed: { opacity: 0.35 },
  layer: { flex: 1, transformOrigin: 'left top' },
});
