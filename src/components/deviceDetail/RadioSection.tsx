import type { ReactElement } from 'react';
import { formatLinkQuality, formatRssi } from '../../format/formatMeasurement';
import { GLOSSARY } from '../../format/glossary';
import { getDisplayName, isRouter } from '../../mesh/devices';
import { hasWeakPoint } from '../../mesh/diagnosis/Findings';
import { SignalBars } from '../ui/SignalBars';
import { ValueRow } from '../ui/ValueRow';
import { AttributeRow } from './AttributeRow';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { Section } from './Section';

export function RadioSection({ device, analysis }: DeviceSectionProps): ReactElement {
  const rssiProps = {
    device,
    formatValue: formatRssi,
    appearance: 'mono',
    explanation: GLOSSARY.rssi,
  } as const;
  if (device.connection === 'wifi') {
    return (
      <Section title="Radio">
        <AttributeRow
          {...rssiProps}
          label="Wi-Fi signal (RSSI)"
          value={device.wifiRssi}
          explanation={GLOSSARY.wifiRssi}
        />
      </Section>
    );
  }

  if (hasWeakPoint(analysis.findings, device, 'isolatedRouter')) {
    return (
      <Section title="Radio">
        <ValueRow label="Signal (RSSI)" value="No router link" explanation={GLOSSARY.rssi} />
        <ValueRow label="Link quality (LQI)" value="No router link" explanation={GLOSSARY.lqi} />
      </Section>
    );
  }

  const peer = analysis.graph.findDevice(device.signalPeerKey);
  const linkLabel = isRouter(device) ? 'Its best router link' : 'Its parent link';
  return (
    <Section title="Radio" description={peer && `${linkLabel}, to ${getDisplayName(peer)}`}>
      <AttributeRow {...rssiProps} label="Signal (RSSI)" value={device.rssi} />
      <AttributeRow
        device={device}
        label="Link quality (LQI)"
        value={device.lqi}
        formatValue={formatLinkQuality}
        indicator={<SignalBars quality={device.lqi} />}
        explanation={GLOSSARY.lqi}
      />
    </Section>
  );
}
