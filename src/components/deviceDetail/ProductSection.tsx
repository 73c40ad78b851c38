import type { ReactElement } from 'react';
import type { DeviceSnapshot } from '../../mesh/model';
import { ValueRow } from '../ui/ValueRow';
import { Section } from './Section';

export function ProductSection({ device }: { device: DeviceSnapshot }): ReactElement {
  const details = [
    { label: 'Maker', value: device.manufacturer },
    { label: 'Model', value: device.model },
    { label: 'Firmware', value: device.firmwareVersion },
    { label: 'Thread version', value: device.threadVersion },
  ];
  return (
    <Section title="Product">
      {details.map(
        ({ label, value }) =>
          value !== null && <ValueRow key={label} label={label} value={value} />,
      )}
    </Section>
  );
}
