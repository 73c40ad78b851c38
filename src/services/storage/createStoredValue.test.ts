import { z } from 'zod';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { CorruptEntryError, createStoredValue } from './createStoredValue';

function createCounter(storedJson?) {
  const storage = createMemoryStorage(new Map([['counter', storedJson]]));
  return { storage, counter: createStoredValue(storage, 'counter', z.number()) };
}

const incrementCount = (count) => (count ?? 0) + 1;

test('reads an absent key as null', async () => {
  await expect(createCounter().counter.read()).resolves.toBeNull();
});

test('writes the value with the format version', async () => {
  const { storage, counter } = createCounter();

  await counter.write(0);

  expect(await storage.getItem('counter')).toBe('{"formatVersion":1,"value":0}');
});

test.each(['', '{', 'null', '{"formatVersion":2,"value":1}', '{"formatVersion":1,"value":"1"}'])(
  'rejects the entry %j as corrupt',
  async (storedJson) => {
    await expect(createCounter(storedJson).counter.read()).rejects.toBeInstanceOf(
      CorruptEntryError,
    );
  },
);

test('applies concurrent updates in sequence', async () => {
  const { counter } = createCounter();

  expect(
    await Promise.all([counter.update(incrementCount), counter.update(incrementCount)]),
  ).toEqual([1, 2]);
});

test('replaces a corrupt entry on update', async () => {
  await expect(createCounter('{').counter.update(incrementCount)).resolves.toBe(1);
});

test.each(['getItem', 'setItem'])(
  'keeps the value when %s fails during an update',
  async (methodName) => {
    const { storage, counter } = createCounter('{"formatVersion":1,"value":5}');
    jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('Scripted failure'));

    await expect(counter.update(incrementCount)).rejects.toThrow('Scripted failure');
    await expect(counter.read()).resolves.toBe(5);
  },
);
