import { createDevice } from '../../../tests/support/createDevice';
import { AliasIndex } from './AliasIndex';

const aliases = new AliasIndex({
  devices: [
    createDevice('Lamp'),
    createDevice('Child 0x1049', { nickname: 'Hall sensor' }),
    createDevice('node-1 $&'),
  ],
  partitions: [{ extPanId: 'd4b1f03a77c24f2a', networkName: 'Home-4f2a' }],
});

test.each([
  ['an alias with the name', 'Move node-1.', 'Move Lamp.'],
  ['an alias with the nickname', 'node-2', 'Hall sensor'],
  ['a network alias', 'network-1', 'Home-4f2a'],
  ['a capitalized alias with a non-breaking hyphen', 'Node\u20111', 'Lamp'],
  ['nothing inside a restored name', 'node-3', 'node-1 $&'],
  ['no part of an unknown alias', 'node-12', 'node-12'],
])('replaces %s', (_description, text, expected) => {
  expect(aliases.restoreNames(text)).toBe(expected);
});
