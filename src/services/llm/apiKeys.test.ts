import { FAKE_API_KEYS } from '../../../dev/fakes/fakeApiKeys';
import { detectProvider, findApiKeyProblem, normalizeApiKey } from './apiKeys';

test.each(['  sk-abcDEF ', 'sk-abc\r\n  DEF\n', '\u200bsk-abcDEF\u00a0', 'Bearer sk-abcDEF'])(
  'normalizes the pasted text %j',
  (text) => {
    expect(normalizeApiKey(text)).toBe('sk-abcDEF');
  },
);

test.each([
  [null, FAKE_API_KEYS.openai],
  ['empty', ''],
  ['tooShort', 'sk-...7Qx2'],
  ['tooLong', 'a'.repeat(513)],
  ['invalidCharacter', `"${FAKE_API_KEYS.openai}"`],
  ['invalidCharacter', `${FAKE_API_KEYS.openai}…`],
])('finds the problem %s in key %#', (problem, apiKey) => {
  expect(findApiKeyProblem(apiKey)).toBe(problem);
});

test.each([...Object.entries(FAKE_API_KEYS), [null, 'unknown-prefix']])(
  'detects provider %s from %s',
  (provider, apiKey) => {
    expect(detectProvider(apiKey)).toBe(provider);
  },
);
