import { createDevice } from '../../tests/support/createDevice';
import { formatLeaderEvidence } from './formatLeaderEvidence';

test.each([
  ['5 accessories name router 0 as leader', 5, null],
  ['1 accessory names router 0 as leader', 1, null],
  ['It reports the leader role itself', 0, 'plug'],
  ['It announces the leader role on your home network', 0, null],
])('gives the evidence "%s"', (expected, leaderVoteCount, accessoryId) => {
  const leader = createDevice('Leader', { accessoryId });

  expect(formatLeaderEvidence(leader, { leaderRouterId: 0, leaderVoteCount })).toBe(expected);
});
