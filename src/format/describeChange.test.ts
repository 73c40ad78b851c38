import { EMPTY_DEVICE } from '../mesh/emptyDevice';
import { describeChange } from './describeChange';

const DEVICES = {
  plug: {
    name: 'Plug',
    room: 'Hall',
    role: 'router',
    connection: 'thread',
    category: 'threadDiag',
  },
  hub: { name: 'Router 0x0800', nickname: 'Hub' },
};

function getDevice(deviceKey) {
  return { ...EMPTY_DEVICE, ...DEVICES[deviceKey] };
}

test.each([
  [{ kind: 'nodeAdded' }, 'Plug', 'Hall · Router'],
  [{ kind: 'stoppedAnswering' }, 'Plug', 'Hall · Online → No response'],
  [{ kind: 'startedAnswering' }, 'Plug', 'Hall · No response → Online'],
  [{ kind: 'leaderChanged', olderLeaderKey: 'hub' }, 'Plug', 'Took over from Hub'],
  [{ kind: 'roleChanged', olderRole: 'leader', newerRole: 'router' }, 'Plug', 'Leader → Router'],
  [
    { kind: 'linkQualityChanged', peerKey: 'hub', olderQuality: 2, newerQuality: 3 },
    'Plug and Hub',
    'Fair → Good',
  ],
  [
    { kind: 'linkQualityChanged', peerKey: 'hub', olderQuality: 1, newerQuality: 0 },
    'Plug and Hub',
    'Weak (1) → Weak (0)',
  ],
  [{ kind: 'batteryDropped', olderPercent: 15, newerPercent: 0 }, 'Plug', '15% → 0%'],
  [{ kind: 'faultCleared', fault: 'hardware:sensor' }, 'Plug', 'Hardware fault: sensor'],
  [
    { kind: 'weakPointAdded', reason: 'highErrorRate', peerKey: null },
    'Plug',
    'Many messages are lost',
  ],
])('describes %j', (change, title, subtitle) => {
  expect(describeChange({ deviceKey: 'plug', ...change }, getDevice)).toEqual({ title, subtitle });
});
