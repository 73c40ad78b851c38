import { createDevice } from '../../../tests/support/createDevice';
import { getNames } from '../../../tests/support/snapshotQueries';
import { groupDevices } from './groupDevices';

test('orders the groups from never answered to other mesh nodes, and omits empty ones', () => {
  const devices = ['nonAccessory', 'homeOnly', 'matterWifi', 'threadDiag', 'unknown'].map(
    (category) => createDevice(category, { category }),
  );

  expect(groupDevices(devices).map(({ category }) => category)).toEqual([
    'unknown',
    'threadDiag',
    'matterWifi',
    'homeOnly',
    'nonAccessory',
  ]);
});

test('sorts a group by displayed name, with numbers in numeric order', () => {
  const [group] = groupDevices([
    createDevice('Lamp 10'),
    createDevice('lamp 2'),
    createDevice('Plug', { nickname: 'Attic' }),
  ]);

  expect(getNames(group.devices)).toEqual(['Plug', 'lamp 2', 'Lamp 10']);
});

test('starts a group with its unanswered devices, then its border routers', () => {
  const [group] = groupDevices([
    createDevice('Blind'),
    createDevice('Hub', { isBorderRouter: true }),
    createDevice('Sensor', { reachable: false }),
  ]);

  expect(getNames(group.devices)).toEqual(['Sensor', 'Hub', 'Blind']);
});
