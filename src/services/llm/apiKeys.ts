import type { LlmProvider } from './llmProviders';

/** Every provider's keys are longer, and the last 4 characters must not reveal much of one. */
const MIN_API_KEY_LENGTH = 16;
const MAX_API_KEY_LENGTH = 512;

/** The characters of an HTTP bearer token. */
const API_KEY_PATTERN = /^[\w.~+/-]+=*$/;

/** Anthropic is listed first because its prefix extends that of OpenAI. */
const PROVIDERS_BY_PREFIX: [string, LlmProvider][] = [
  ['sk-ant-', 'anthropic'],
  ['sk-', 'openai'],
  ['AIza', 'gemini'],
];

export type ApiKeyProblem = 'empty' | 'invalidCharacter' | 'tooShort' | 'tooLong';

/** Removes the spaces, line breaks and zero-width characters that pasted text can contain. */
export function normalizeApiKey(text: string): string {
  return text.replace(/^\s*Bearer\s/i, '').replace(/[\s\u200b-\u200d\u2060]/g, '');
}

export function findApiKeyProblem(apiKey: string): ApiKeyProblem | null {
  if (apiKey === '') return 'empty';
  if (apiKey.length > MAX_API_KEY_LENGTH) return 'tooLong';
  if (!API_KEY_PATTERN.test(apiKey)) return 'invalidCharacter';
  return apiKey.length < MIN_API_KEY_LENGTH ? 'tooShort' : null;
}

/** A guess: providers do not guarantee their prefixes. */
export function detectProvider(apiKey: string): LlmProvider | null {
  return PROVIDERS_BY_PREFIX.find(([prefix]) => apiKey.startsWith(prefix))?.[1] ?? null;
}
