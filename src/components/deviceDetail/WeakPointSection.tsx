import type { ReactElement } from 'react';
import { getFindingKey, listDeviceWeakPoints } from '../../mesh/diagnosis/Findings';
import { WeakPointCard } from '../faults/WeakPointCard';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

export function WeakPointSection({ device, analysis }: DeviceSectionProps): ReactElement {
  return (
    <Section title="Possible weak points">
      {listDeviceWeakPoints(analysis.findings, device).map((finding) => (
        <WeakPointCard key={getFindingKey(finding)} finding={finding} />
      ))}
    </Section>
  );
}
