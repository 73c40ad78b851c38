/** Well-formed keys that no provider has issued. */
export const FAKE_API_KEYS = {
  openai: 'sk-fake-for-openai-7Qx2',
  anthropic: 'sk-ant-fake-for-anthropic-9Tb4',
  gemini: 'AIza-fake-for-gemini-3Km8',
};
