import type { ReactElement } from 'react';
import type { ClockReading } from '../../../matter/time/decodeClock';
import { getPhoneUtcOffsetSec } from '../../../services/home/getPhoneUtcOffsetSec';
import { Card } from '../../ui/Card';
import { ValueRow } from '../../ui/ValueRow';
import { useNow } from '../useNow';
import { formatClockTime, formatUtcOffset, TIME_SOURCE_LABELS } from './formatClock';

function TimeZoneRow(props: { utcOffsetSec: number | null; nowMs: number }): ReactElement {
  const { utcOffsetSec, nowMs } = props;
  const phoneOffsetSec = getPhoneUtcOffsetSec(nowMs);
  const isDifferent = utcOffsetSec !== phoneOffsetSec;
  return (
    <ValueRow
      label="Time zone"
      value={utcOffsetSec === null ? 'Not set' : formatUtcOffset(utcOffsetSec)}
      tone={isDifferent ? 'warning' : undefined}
      note={isDifferent ? `Your phone is on ${formatUtcOffset(phoneOffsetSec)}` : undefined}
    />
  );
}

/** Both clocks keep running on screen. The accessory is not read again for that. */
export function ClockDetails({ reading }: { reading: ClockReading }): ReactElement {
  const { driftSec, timeSource, timeZone } = reading;
  const nowMs = useNow();
  return (
    <Card isInset>
      <ValueRow
        label="Device time"
        value={driftSec === null ? 'Not set' : formatClockTime(nowMs + driftSec * 1000)}
        appearance={driftSec === null ? 'missing' : 'mono'}
      />
      <ValueRow label="Phone time" value={formatClockTime(nowMs)} appearance="mono" />
      <ValueRow
        label="Time source"
        value={timeSource ? TIME_SOURCE_LABELS[timeSource] : 'Not supported'}
        appearance={timeSource ? 'text' : 'missing'}
      />
      {timeZone && <TimeZoneRow utcOffsetSec={timeZone.utcOffsetSec} nowMs={nowMs} />}
    </Card>
  );
}
