import { createId } from '../../../dev/fakes/createId';
import { createMemoryKeychain } from '../../../dev/fakes/createMemoryKeychain';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { FAKE_API_KEYS } from '../../../dev/fakes/fakeApiKeys';
import { createSecretRepository } from './createSecretRepository';

const SECRET = { provider: 'gemini', llmApiKey: FAKE_API_KEYS.gemini };
const OTHER_SECRET = { provider: 'openai', llmApiKey: FAKE_API_KEYS.openai };

async function createRepositoryWithSecret() {
  const entries = new Map();
  const services = {
    keychain: createMemoryKeychain(),
    storage: createMemoryStorage(entries),
    createId,
  };
  const repository = createSecretRepository(services);
  await repository.writeSecret(SECRET);
  return { ...services, entries, repository };
}

test('reads back the key with its provider', async () => {
  const { repository } = await createRepositoryWithSecret();

  expect(await repository.readSecret()).toEqual(SECRET);
});

test('deletes a key left by an earlier install', async () => {
  const { repository, keychain, entries } = await createRepositoryWithSecret();
  entries.clear();

  expect(await repository.readSecret()).toBeNull();
  expect(await keychain.readItem()).toBeNull();
});

test('keeps the key when storage cannot be read', async () => {
  const { repository, storage } = await createRepositoryWithSecret();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  expect(await repository.readSecret()).toEqual(SECRET);
});

test('keeps the key when the stored install ID is corrupt', async () => {
  const { repository, entries } = await createRepositoryWithSecret();
  for (const key of entries.keys()) entries.set(key, '{');

  expect(await repository.readSecret()).toEqual(SECRET);
});

test('keeps the earlier key when a replacement fails on a full disk', async () => {
  const { repository, storage } = await createRepositoryWithSecret();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(repository.writeSecret(OTHER_SECRET)).rejects.toThrow('Disk full');

  expect(await repository.readSecret()).toEqual(SECRET);
});

test('treats a corrupt keychain item as no key', async () => {
  const { repository, keychain } = await createRepositoryWithSecret();
  await keychain.writeItem('{');

  expect(await repository.readSecret()).toBeNull();
});
