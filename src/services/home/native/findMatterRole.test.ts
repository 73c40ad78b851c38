import { findMatterRole } from './findMatterRole';

const MATTER_NODE = { isMatter: true, isBridged: false };
const MATTER_BRIDGED = { isMatter: true, isBridged: true };

function findRoles(...overrides) {
  const defaults = { homeId: 'home', isBridged: false, bridgedAccessoryIds: [] };
  const accessories = overrides.map((override) => ({ ...defaults, ...override }));
  return accessories.map((accessory) => findMatterRole(accessory, accessories));
}

test.each([undefined, '0'])('an accessory with node ID %s is not Matter', (matterNodeId) => {
  expect(findRoles({ id: 'a', matterNodeId })).toEqual([{ isMatter: false, isBridged: false }]);
});

test.each([undefined, '0', '7'])(
  'an accessory with node ID %s behind a Matter bridge is bridged Matter',
  (matterNodeId) => {
    const roles = findRoles(
      { id: 'a', matterNodeId, isBridged: true },
      { id: 'bridge', matterNodeId: '7', bridgedAccessoryIds: ['a'] },
    );

    expect(roles).toEqual([MATTER_BRIDGED, MATTER_NODE]);
  },
);

test('an accessory behind a HomeKit bridge is not Matter', () => {
  const [role] = findRoles({ id: 'a', isBridged: true }, { id: 'b', bridgedAccessoryIds: ['a'] });

  expect(role).toEqual({ isMatter: false, isBridged: true });
});

test('of accessories that share a node ID, the one with the lowest ID is the node', () => {
  const roles = findRoles({ id: 'b', matterNodeId: '7' }, { id: 'a', matterNodeId: '7' });

  expect(roles).toEqual([MATTER_BRIDGED, MATTER_NODE]);
});

test('a bridge is the node even if an accessory with a lower ID shares its node ID', () => {
  const roles = findRoles(
    { id: 'a', matterNodeId: '7' },
    { id: 'b', matterNodeId: '7', bridgedAccessoryIds: ['a'] },
  );

  expect(roles).toEqual([MATTER_BRIDGED, MATTER_NODE]);
});

test('the same node ID in two homes is two nodes', () => {
  const roles = findRoles(
    { id: 'a', homeId: 'house', matterNodeId: '7' },
    { id: 'b', homeId: 'cabin', matterNodeId: '7' },
  );

  expect(roles).toEqual([MATTER_NODE, MATTER_NODE]);
});
