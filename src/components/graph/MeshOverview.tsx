import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { isPossibleThreadAccessory } from '../../mesh/devices';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { findLikelyPath } from '../../mesh/diagnosis/findLikelyPath';
import { SummaryCard } from '../summary/SummaryCard';
import { DotGrid } from './DotGrid';
import { GraphCanvas } from './GraphCanvas';
import { createHighlight } from './Highlight';
import { NoMeshState } from './NoMeshState';
import { PathBar } from './PathBar';
import { useMeasuredSize } from './useMeasuredSize';

interface MeshOverviewProps {
  analysis: ScanAnalysis;
  /** Set for a scan opened from History, whose devices open read-only. */
  scanId?: string;
  /** The device whose likely path is highlighted. */
  highlightKey?: string;
  onClearHighlight: () => void;
  isDimmed?: boolean;
}

/** A scan's summary card above its graph. */
export function MeshOverview(props: MeshOverviewProps): ReactElement {
  const { analysis, scanId, highlightKey, onClearHighlight, isDimmed = false } = props;
  const { snapshot, graph, uplinks } = analysis;
  const [size, handleLayout] = useMeasuredSize();
  const openDevice = useOpenDevice(scanId);
  const selection = useMemo(() => {
    const device = graph.findDevice(highlightKey);
    if (!device) return undefined;
    const path = findLikelyPath(graph, uplinks, device);
    return { path, highlight: createHighlight(device.deviceKey, path.hops) };
  }, [graph, uplinks, highlightKey]);

  if (!graph.devices.some((device) => isPossibleThreadAccessory(device) && device.reachable)) {
    return <NoMeshState snapshot={snapshot} />;
  }
  return (
    <View style={styles.fill}>
      <SummaryCard analysis={analysis} scanId={scanId} />
      <View testID="graph-viewport" style={styles.fill} onLayout={handleLayout}>
        {size && <DotGrid size={size} />}
        {size && (
          <GraphCanvas
            // A new scan or path starts from the fitted view.
            key={`${snapshot.scan.id} ${highlightKey ?? ''}`}
            analysis={analysis}
            size={size}
            highlight={selection?.highlight}
            isDimmed={isDimmed}
            onOpenDevice={openDevice}
          />
        )}
        {selection && <PathBar path={selection.path} onClose={onClearHighlight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
