import { createDevice } from '../../../tests/support/createDevice';
import { describeDataSource } from './describeDataSource';

test.each([
  [{ category: 'threadDiag' }, undefined],
  [{ category: 'threadHidden' }, 'It hides its Thread diagnostics'],
  [{ category: 'matterWifi', connection: 'wifi' }, 'Connected over Wi-Fi'],
  [{ category: 'matterWifi', connection: 'ethernet' }, 'Connected by cable'],
  [{ category: 'matterWifi', connection: 'bridged' }, 'Connected through a bridge'],
  [{ category: 'matterWifi', connection: null }, 'Connection unknown'],
  [{ category: 'homeOnly' }, 'Not a Matter accessory'],
  [{ category: 'nonAccessory' }, 'Known only from its neighbors'],
  [{ category: 'nonAccessory', isBorderRouter: true, role: 'router' }, 'What a border router is'],
  [{ category: 'nonAccessory', role: 'borderRouter' }, 'Position in the mesh unknown'],
])('a device with %j has the note %j', (fields, expectedTitle) => {
  expect(describeDataSource(createDevice('Device', fields))?.title).toBe(expectedTitle);
});
