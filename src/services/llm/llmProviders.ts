export const LLM_PROVIDERS = ['openai', 'anthropic', 'gemini'] as const;

export type LlmProvider = (typeof LLM_PROVIDERS)[number];

export const PROVIDER_NAMES: Record<LlmProvider, string> = {
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  gemini: 'Gemini',
};

/** The first model of a provider is the default until the user chooses another. */
export const BUILT_IN_MODELS: Record<LlmProvider, [string, ...string[]]> = {
  openai: ['gpt-6.2-sol', 'gpt-6.3-astra', 'gpt-6.1-terra', 'gpt-6-luna'],
  anthropic: ['claude-opus-5-6', 'claude-sonnet-5-6', 'claude-haiku-5-5'],
  gemini: ['gemini-flash-latest', 'gemini-pro-latest', 'gemini-flash-lite-latest'],
};
