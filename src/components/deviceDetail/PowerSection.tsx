import type { ReactElement } from 'react';
import { formatDuration } from '../../format/formatDuration';
import { formatMilliseconds, formatPercent } from '../../format/formatMeasurement';
import { GLOSSARY } from '../../format/glossary';
import { isAccessory, isChild, isLowBattery, isPossibleThreadAccessory } from '../../mesh/devices';
import type { DeviceSnapshot } from '../../mesh/model';
import { ValueRow } from '../ui/ValueRow';
import { AttributeRow } from './AttributeRow';
import { Section } from './Section';

/** Without a Thread role, an idle duration shows that a device sleeps. */
function formatSleepBehavior({
  role,
  idleDurationSec,
}: DeviceSnapshot): 'Sleepy' | 'Always on' | null {
  if (role === 'unknown') return idleDurationSec === null ? null : 'Sleepy';
  return role === 'sleepyEndDevice' ? 'Sleepy' : 'Always on';
}

export function PowerSection({ device }: { device: DeviceSnapshot }): ReactElement {
  const { batteryPercent, batteryDescription, idleDurationSec, sleepyPollMs } = device;
  const sleepBehavior = formatSleepBehavior(device);
  const isSleepy = sleepBehavior === 'Sleepy';
  return (
    <Section title="Power">
      {isAccessory(device) && (
        <AttributeRow
          device={device}
          label="Battery"
          value={batteryPercent}
          formatValue={formatPercent}
          tone={isLowBattery(batteryPercent) ? 'error' : undefined}
        />
      )}
      {batteryDescription !== null && <ValueRow label="Battery type" value={batteryDescription} />}
      {(isSleepy || isPossibleThreadAccessory(device) || isChild(device)) && (
        <AttributeRow
          device={device}
          label="Sleep behavior"
          value={sleepBehavior}
          explanation={GLOSSARY.sleepBehavior}
        />
      )}
      {isSleepy && device.isMatterNode && (
        <AttributeRow
          device={device}
          label="Idle duration"
          value={idleDurationSec}
          formatValue={formatDuration}
          explanation={GLOSSARY.idleDuration}
        />
      )}
      {sleepyPollMs !== null && (
        <ValueRow
          label="Poll interval"
          value={`About ${formatMilliseconds(sleepyPollMs)}`}
          explanation={GLOSSARY.pollInterval}
        />
      )}
    </Section>
  );
}
