import { describeSyncResult } from './describeSyncResult';

test.each([
  ['Clock set', 'applied', { driftSec: 0 }],
  ['Time set, but not the time zone', 'failed', { driftSec: 0 }],
  ['Its clock is still wrong', 'unsupported', { driftSec: -300 }],
  ['Time sent', 'unsupported', null],
])(
  'says "%s" for the zone outcome %s and the reading %j',
  (expectedTitle, timeZoneOutcome, reading) => {
    expect(describeSyncResult({ failure: null, timeZoneOutcome, reading }).title).toBe(
      expectedTitle,
    );
  },
);
