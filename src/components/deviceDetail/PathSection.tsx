import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { findLikelyPath, hasUnmatchedBorderRouter } from '../../mesh/diagnosis/findLikelyPath';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { PathStep } from './PathStep';
import { Section } from './Section';
import { useShowOnGraph } from './useShowOnGraph';

function formatCaveat(reachesBorderRouter: boolean, isPathUncertain: boolean): string | null {
  if (!reachesBorderRouter)
    return 'This scan does not show the rest of its path to a border router.';
  return isPathUncertain
    ? 'A border router’s position in the mesh is unknown, so a better path may exist.'
    : null;
}

export function PathSection({ device, analysis, scanId }: DeviceSectionProps): ReactElement | null {
  const { graph, uplinks } = analysis;
  const openDevice = useOpenDevice(scanId);
  const showOnGraph = useShowOnGraph(scanId);
  const { hops, reachesBorderRouter } = findLikelyPath(graph, uplinks, device);
  if (hops.length === 0) return null;
  return (
    <Section
      title={reachesBorderRouter ? 'Likely path to a border router' : 'Link to its parent'}
      action={{ label: 'Show on graph', onPress: () => showOnGraph(device) }}
      footnote={formatCaveat(reachesBorderRouter, hasUnmatchedBorderRouter(graph.devices, device))}
    >
      <View style={styles.path}>
        <PathStep device={device} outgoingHop={hops[0]} />
        {hops.map((hop, index) => (
          <PathStep
            key={hop.target.deviceKey}
            device={hop.target}
            incomingHop={hop}
            outgoingHop={hops[index + 1]}
            onPress={() => openDevice(hop.target.deviceKey)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  path: { paddingVertical: 6 },
});
