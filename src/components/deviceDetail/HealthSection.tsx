import type { ReactElement } from 'react';
import { formatDuration } from '../../format/formatDuration';
import { formatErrorRate } from '../../format/formatMeasurement';
import { GLOSSARY } from '../../format/glossary';
import { isChild, isPossibleThreadAccessory } from '../../mesh/devices';
import { hasWeakPoint } from '../../mesh/diagnosis/Findings';
import { AttributeRow } from './AttributeRow';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

const CUMULATIVE_NOTE = 'Since it last restarted';

export function HealthSection({ device, analysis }: DeviceSectionProps): ReactElement {
  return (
    <Section title="Health">
      {isPossibleThreadAccessory(device) && (
        <AttributeRow
          device={device}
          label="Error rate"
          value={device.txErrorRate}
          formatValue={formatErrorRate}
          tone={hasWeakPoint(analysis.findings, device, 'highErrorRate') ? 'error' : undefined}
          note={CUMULATIVE_NOTE}
          explanation={GLOSSARY.errorRate}
        />
      )}
      {isChild(device) && (
        <AttributeRow
          device={device}
          label="Parent changes"
          value={device.parentChangeCount}
          note={CUMULATIVE_NOTE}
          explanation={GLOSSARY.parentChanges}
        />
      )}
      <AttributeRow
        device={device}
        label="Uptime"
        value={device.uptimeSec}
        formatValue={formatDuration}
        explanation={GLOSSARY.uptime}
      />
      <AttributeRow
        device={device}
        label="Reboot count"
        value={device.rebootCount}
        explanation={GLOSSARY.rebootCount}
      />
    </Section>
  );
}
