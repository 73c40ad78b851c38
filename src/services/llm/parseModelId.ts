export const MAX_MODEL_ID_LENGTH = 128;

const MODEL_ID_PATTERN = /^\w[\w.:-]*$/;

/** Returns the ID as providers spell it, or null if `text` cannot be one. */
export function parseModelId(text: string): string | null {
  // Gemini's model list prefixes each ID with its collection.
  const modelId = text.trim().replace(/^models\//i, '');
  if (modelId.length > MAX_MODEL_ID_LENGTH || !MODEL_ID_PATTERN.test(modelId)) return null;
  // Only the ID of a fine-tuned OpenAI model has uppercase letters.
  return modelId.startsWith('ft:') ? modelId : modelId.toLowerCase();
}
