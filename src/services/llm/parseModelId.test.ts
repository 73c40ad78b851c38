import { parseModelId } from './parseModelId';

test.each([
  [' GPT-6.2-Sol\n', 'gpt-6.2-sol'],
  ['models/gemini-3.8-flash', 'gemini-3.8-flash'],
  ['ft:gpt-6-luna:home::AbC123', 'ft:gpt-6-luna:home::AbC123'],
])('parses %j as %s', (text, expected) => {
  expect(parseModelId(text)).toBe(expected);
});

test.each(['', 'gemini flash', '../files', 'model?alt=sse', 'a'.repeat(129)])(
  'rejects %j',
  (text) => {
    expect(parseModelId(text)).toBeNull();
  },
);
