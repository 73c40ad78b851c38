import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '../../mesh/layout/geometry';

/** A layout point `p` is on screen at `p * zoom + (x, y)`. */
interface Viewport extends Point {
  zoom: number;
}

interface GraphGestures {
  /** The viewport at the end of the last gesture, for which the graph is drawn. */
  viewport: Viewport;
  /** Tracks the gesture on the UI thread. */
  liveStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  gesture: ComposedGesture;
  getLiveViewport: () => Viewport;
  fitView: () => void;
  zoomIn: () => void;
}

const FIT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };
const ZOOM_STEP = 2;

/** How far the graph can be dragged past its edge. */
const PAN_MARGIN = 60;

function getPanRange(length: number, zoom: number): [number, number] {
  'worklet';
  return [length * (1 - zoom) - PAN_MARGIN, PAN_MARGIN];
}

function clampOffset(offset: number, length: number, zoom: number): number {
  'worklet';
  const range = getPanRange(length, zoom);
  return clamp(offset, range[0], range[1]);
}

/** Changes the zoom while the layout point under `focus` stays where it is. */
function zoomViewport(viewport: Viewport, focus: Point, zoom: number): Viewport {
  'worklet';
  const ratio = zoom / viewport.zoom;
  return {
    x: focus.x - (focus.x - viewport.x) * ratio,
    y: focus.y - (focus.y - viewport.y) * ratio,
    zoom,
  };
}

/** Pan and pinch for a layout of the given size. React renders only when a gesture has ended. */
export function useGraphGestures({ width, height }: Size, maxZoom: number): GraphGestures {
  const [viewport, setViewport] = useState(FIT_VIEWPORT);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(1);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const liveStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  const getLiveViewport = (): Viewport => {
    'worklet';
    return { x: x.get(), y: y.get(), zoom: zoom.get() };
  };
  const commitViewport = (isFinished?: boolean): void => {
    'worklet';
    if (isFinished) scheduleOnRN(setViewport, getLiveViewport());
  };
  const moveViewport = (target: Viewport): void => {
    'worklet';
    x.set(clampOffset(target.x, width, target.zoom));
    y.set(clampOffset(target.y, height, target.zoom));
    zoom.set(target.zoom);
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      moveViewport({ x: x.get() + changeX, y: y.get() + changeY, zoom: zoom.get() });
    })
    .onEnd(({ velocityX, velocityY }) => {
      commitViewport(true);
      const rangeX = getPanRange(width, zoom.get());
      const rangeY = getPanRange(height, zoom.get());
      x.set(withDecay({ velocity: velocityX, clamp: rangeX }, commitViewport));
      y.set(withDecay({ velocity: velocityY, clamp: rangeY }, commitViewport));
    });
  const pinch = Gesture.Pinch()
    // Touch positions are always relative to the view; the event's focal point is not.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      const nextZoom = clamp(zoom.get() * scaleChange, 1, maxZoom);
      moveViewport(zoomViewport(getLiveViewport(), focus.get(), nextZoom));
    })
    .onEnd(() => commitViewport(true));

  function animateViewport(target: Viewport): void {
    x.set(withTiming(target.x));
    y.set(withTiming(target.y));
    zoom.set(withTiming(target.zoom));
    setViewport(target);
  }

  return {
    viewport,
    liveStyle,
    gesture: Gesture.Simultaneous(pan, pinch),
    getLiveViewport,
    fitView: () => animateViewport(FIT_VIEWPORT),
    zoomIn: () => {
      const center = { x: width / 2, y: height / 2 };
      animateViewport(zoomViewport(viewport, center, Math.min(viewport.zoom * ZOOM_STEP, maxZoom)));
    },
  };
}
