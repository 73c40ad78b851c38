import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { describeLinkQuality } from '../../format/describeLinkQuality';
import { GLOSSARY } from '../../format/glossary';
import { useTheme } from '../../hooks/useTheme';
import { EMPTY_DEVICE } from '../../mesh/emptyDevice';
import { getFullRadius } from '../../mesh/layout/nodeMetrics';
import type { DeviceSnapshot } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { getEdgeStroke } from './getEdgeStroke';
import { NodeOverlay } from './NodeOverlay';
import { NodeShape } from './NodeShape';

const SAMPLE_SIZE = 44;
const SAMPLE_CENTER = SAMPLE_SIZE / 2;
const MAX_SAMPLE_RADIUS = 14;

interface NodeEntry {
  title: string;
  description: string;
  fields: Partial<DeviceSnapshot>;
  isWeakPoint?: boolean;
}

const NODE_ENTRIES: NodeEntry[] = [
  {
    title: 'Border router',
    description: GLOSSARY.borderRouter,
    fields: { role: 'router', isBorderRouter: true, deviceKind: 'borderRouter' },
  },
  { title: 'Router', description: GLOSSARY.router, fields: { role: 'router', deviceKind: 'plug' } },
  {
    title: 'Leader',
    description: GLOSSARY.leader,
    fields: { role: 'leader', deviceKind: 'light' },
  },
  { title: 'Child', description: GLOSSARY.child, fields: { accessoryId: 'sample' } },
  {
    title: 'Other child',
    description: 'On the mesh, but not matched to one of your Matter accessories.',
    fields: {},
  },
  {
    title: 'No response',
    description: 'It did not answer this scan.',
    fields: { accessoryId: 'sample', reachable: false },
  },
  {
    title: 'Possible weak point',
    description: `${GLOSSARY.weakPoint} A small ring marks a weak link that has a better path.`,
    fields: { role: 'router', deviceKind: 'plug' },
    isWeakPoint: true,
  },
];

function NodeSample({ fields, isWeakPoint = false }: NodeEntry): ReactNode {
  const device = { ...EMPTY_DEVICE, ...fields };
  const radius = Math.min(getFullRadius(device), MAX_SAMPLE_RADIUS);
  const node = { device, x: SAMPLE_CENTER, y: SAMPLE_CENTER, radius, isWeakPoint };
  return (
    <View aria-hidden>
      <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
        <NodeShape node={node} />
      </Svg>
      <NodeOverlay node={node} />
    </View>
  );
}

function LinkSample({ quality }: { quality: number | null }): ReactElement {
  const stroke = getEdgeStroke(useTheme(), quality, 2.6);
  return (
    <View style={styles.link}>
      <Svg width={52} height={12}>
        <Line x1={2} y1={6} x2={50} y2={6} {...stroke} />
      </Svg>
      <AppText variant="label">{describeLinkQuality(quality).label}</AppText>
    </View>
  );
}

export function GraphLegend(): ReactElement {
  return (
    <>
      {NODE_ENTRIES.map((entry) => (
        <View key={entry.title} accessible style={styles.entry}>
          <NodeSample {...entry} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{entry.title}</AppText>
            <AppText variant="secondary">{entry.description}</AppText>
          </View>
        </View>
      ))}
      <Card isInset>
        <View style={styles.links}>
          {[3, 2, 1, null].map((quality) => (
            <LinkSample key={quality} quality={quality} />
          ))}
          <AppText variant="secondary" style={styles.note}>
            Thick links are likely paths. Thin ones are spare.
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 8,
    padding: 14,
  },
  link: { alignItems: 'center', gap: 2 },
  note: { width: '100%', textAlign: 'center' },
});
