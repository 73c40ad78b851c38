import type { ReactElement } from 'react';
import { formatDateTime } from '../../format/formatDate';
import { formatLinkQuality, formatPercent } from '../../format/formatMeasurement';
import { ROLE_LABELS } from '../../format/formatRole';
import { getDisplayName, isLowBattery } from '../../mesh/devices';
import { SignalBars } from '../ui/SignalBars';
import { ValueRow } from '../ui/ValueRow';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

export function LastKnownSection({ device, analysis }: DeviceSectionProps): ReactElement | null {
  if (!device.lastKnownState) return null;
  const { readAt, role, parentKey, lqi, batteryPercent, extAddress } = device.lastKnownState;
  const parent = analysis.graph.findDevice(parentKey);
  const parentName = parent ? getDisplayName(parent) : device.lastKnownState.parentName;
  return (
    <Section title={`Last known · ${formatDateTime(readAt)}`}>
      {role !== 'unknown' && <ValueRow label="Role" value={ROLE_LABELS[role]} />}
      {parentName !== null && <ValueRow label="Parent" value={parentName} />}
      {lqi !== null && (
        <ValueRow
          label="Link quality"
          value={formatLinkQuality(lqi)}
          indicator={<SignalBars quality={lqi} />}
        />
      )}
      {batteryPercent !== null && (
        <ValueRow
          label="Battery"
          value={formatPercent(batteryPercent)}
          tone={isLowBattery(batteryPercent) ? 'error' : undefined}
        />
      )}
      {extAddress !== null && (
        <ValueRow label="Extended address" value={extAddress} appearance="mono" />
      )}
    </Section>
  );
}
