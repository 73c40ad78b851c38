import type { ReactElement } from 'react';
import { formatLeaderEvidence } from '../../format/formatLeaderEvidence';
import { GLOSSARY } from '../../format/glossary';
import { ListRow } from '../ui/ListRow';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';
import { TextRow } from './TextRow';

export function LeaderSection({ device, analysis }: DeviceSectionProps): ReactElement | null {
  const partition = analysis.graph.findPartition(device);
  if (partition?.leaderKey !== device.deviceKey) return null;
  return (
    <Section title="Thread leader">
      <ListRow
        icon="crown"
        iconTone="leader"
        title={`Leader of ${partition.networkName ?? 'this mesh'}`}
        subtitle={formatLeaderEvidence(device, partition)}
      />
      <TextRow>{GLOSSARY.leader}</TextRow>
    </Section>
  );
}
