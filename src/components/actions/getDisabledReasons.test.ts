import { EMPTY_DEVICE } from '../../mesh/emptyDevice';
import { getDisabledReasons } from './getDisabledReasons';

const MATTER_NODE = { accessoryId: 'a1', isMatterNode: true };

test.each([
  ['a Matter node with Identify', { ...MATTER_NODE, supportsIdentify: true }, []],
  ['a Matter node without Identify', MATTER_NODE, ['identify']],
  ['a Matter node that did not answer', { ...MATTER_NODE, readError: 'timeout' }, []],
  [
    'a non-Matter accessory',
    { accessoryId: 'a1', supportsIdentify: true },
    ['timeSync', 'configure'],
  ],
  ['a node without an address', {}, ['identify', 'timeSync', 'configure', 'nickname']],
])('disables only the actions that do not apply to %s', (_description, fields, expectedNames) => {
  const reasons = getDisabledReasons({ ...EMPTY_DEVICE, ...fields });

  expect(Object.keys(reasons).filter((name) => reasons[name] !== null)).toEqual(expectedNames);
});
