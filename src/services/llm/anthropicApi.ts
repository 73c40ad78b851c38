import { z } from 'zod';
import { ANALYSIS_INSTRUCTIONS } from './analysisInstructions';
import { MAX_OUTPUT_TOKEN_COUNT, type ProviderApi } from './ProviderApi';

const replySchema = z.object({
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
  stop_reason: z.string().nullish(),
});

const errorSchema = z.object({ error: z.object({ message: z.string() }) });

const TRUNCATION_REASONS = ['max_tokens', 'model_context_window_exceeded'];
const QUOTA_MESSAGE_PATTERN = /credit balance|(spend|usage) (limit|cap)/i;

export const ANTHROPIC_API: ProviderApi = {
  origin: 'https://api.anthropic.com',

  createRequest: ({ llmApiKey, model, payloadJson }) => ({
    path: '/v1/messages',
    headers: { Authorization: `Bearer ${llmApiKey}`, 'anthropic-version': '2026-10-21' },
    body: {
      model,
      max_tokens: MAX_OUTPUT_TOKEN_COUNT,
      system: ANALYSIS_INSTRUCTIONS,
      messages: [{ role: 'user', content: payloadJson }],
    },
  }),

  parseReply: (body) => {
    const reply = replySchema.safeParse(body).data;
    if (!reply) return null;
    if (reply.stop_reason === 'refusal') return { text: '', failure: 'refused' };
    return {
      text: reply.content.map(({ type, text }) => (type === 'text' ? text : '')).join(''),
      failure: TRUNCATION_REASONS.includes(reply.stop_reason ?? '') ? 'truncated' : null,
    };
  },

  // Low credit and spend limits come as an ordinary 400 or 429; only the message differs.
  parseError: (body) => {
    const message = errorSchema.safeParse(body).data?.error.message ?? '';
    return QUOTA_MESSAGE_PATTERN.test(message) ? 'quotaExceeded' : null;
  },
};
