import type { ReactElement } from 'react';
import { formatRole, ROLE_EXPLANATIONS } from '../../format/formatRole';
import { GLOSSARY } from '../../format/glossary';
import { formatRloc16 } from '../../matter/rloc16';
import { isThreadAccessory } from '../../mesh/devices';
import { ValueRow } from '../ui/ValueRow';
import { AttributeRow } from './AttributeRow';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

export function AddressSection({ device, analysis }: DeviceSectionProps): ReactElement {
  const { role, rloc16, extAddress, extPanId, partitionId } = device;
  const partition = analysis.graph.findPartition(device);
  const identifiers = [
    { label: 'Extended address', value: extAddress, explanation: GLOSSARY.extAddress },
    { label: 'Extended PAN ID', value: extPanId, explanation: GLOSSARY.extPanId },
    { label: 'Partition ID', value: partitionId, explanation: GLOSSARY.partitionId },
    { label: 'Channel', value: partition?.channel ?? null, explanation: GLOSSARY.channel },
  ];
  return (
    <Section title="Network and addresses">
      {partition?.networkName ? <ValueRow label="Network" value={partition.networkName} /> : null}
      {role !== 'unknown' && (
        <ValueRow label="Role" value={formatRole(device)} explanation={ROLE_EXPLANATIONS[role]} />
      )}
      {(rloc16 !== null || isThreadAccessory(device)) && (
        <AttributeRow
          device={device}
          label="RLOC16"
          value={rloc16}
          formatValue={formatRloc16}
          appearance="mono"
          explanation={GLOSSARY.rloc16}
        />
      )}
      {identifiers.map(
        ({ value, ...rowProps }) =>
          value !== null && (
            <ValueRow key={rowProps.label} {...rowProps} value={String(value)} appearance="mono" />
          ),
      )}
    </Section>
  );
}
