import { describeAiFailure } from './describeAiFailure';

test.each([
  ['keyRejected', 'Your API key was rejected'],
  ['quotaExceeded', 'Your credit or quota is used up'],
  ['rateLimited', 'Too many requests'],
  ['timeout', 'Gemini took too long to answer'],
  ['offline', 'Gemini could not be reached'],
  ['refused', 'The model declined to answer'],
  ['truncated', 'The answer was cut short'],
])('gives %s the title %j', (failure, expected) => {
  expect(describeAiFailure(failure, { provider: 'gemini', model: 'model-1' }).title).toBe(expected);
});
