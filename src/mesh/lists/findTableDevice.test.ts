import { createDevice } from '../../../tests/support/createDevice';
import { findTableDevice } from './findTableDevice';

const OWNER = createDevice('Owner', { partitionKey: 'first' });
const MESH = {
  devices: [
    createDevice('Other partition', { partitionKey: 'second', rloc16: 0x0000 }),
    createDevice('Plug', { partitionKey: 'first', rloc16: 0x0000, extAddress: '1200000000000001' }),
  ],
};

test.each([
  ['an address under a former RLOC16', { extAddress: '1200000000000001', rloc16: 0x0400 }, 'Plug'],
  ["an RLOC16 within the owner's partition", { extAddress: null, rloc16: 0x0000 }, 'Plug'],
  [
    'a reassigned RLOC16 to no device',
    { extAddress: '1200000000000002', rloc16: 0x0000 },
    undefined,
  ],
])('resolves %s', (_description, entry, expectedName) => {
  expect(findTableDevice(MESH, OWNER, entry)?.name).toBe(expectedName);
});
