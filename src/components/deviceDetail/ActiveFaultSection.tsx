import type { ReactElement } from 'react';
import { formatFault } from '../../format/formatFault';
import { hasAnsweredInFull } from '../../mesh/devices';
import type { DeviceSnapshot } from '../../mesh/model';
import { ListRow } from '../ui/ListRow';
import { Section } from './Section';

function NoFaultRow({ device }: { device: DeviceSnapshot }): ReactElement {
  if (device.reportsFaults)
    return <ListRow icon="check" iconTone="success" title="Reports no faults" />;
  return (
    <ListRow
      icon="help"
      iconTone="neutral"
      title={hasAnsweredInFull(device) ? 'Does not report faults' : 'No response'}
      subtitle="It could still have one."
    />
  );
}

export function ActiveFaultSection({ device }: { device: DeviceSnapshot }): ReactElement {
  return (
    <Section
      title="Active faults"
      footnote={
        device.activeFaults.length > 0 ? 'Restart it. If a fault stays, contact its maker.' : null
      }
    >
      {device.activeFaults.map((fault) => (
        <ListRow
          key={fault}
          icon="alert-circle-outline"
          iconTone="error"
          title={formatFault(fault)}
        />
      ))}
      {device.activeFaults.length === 0 && <NoFaultRow device={device} />}
    </Section>
  );
}
