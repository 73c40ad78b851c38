import { z } from 'zod';
import { ANALYSIS_INSTRUCTIONS } from './analysisInstructions';
import { MAX_OUTPUT_TOKEN_COUNT, type ProviderApi } from './ProviderApi';

const contentSchema = z.object({ type: z.string(), text: z.string().optional() });

const replySchema = z.object({
  status: z.string().optional(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  output: z.array(z.object({ content: z.array(contentSchema).nullish() })),
});

const errorSchema = z.object({
  error: z.object({ type: z.string().nullish(), code: z.string().nullish() }),
});

const QUOTA_CODE_PATTERN = /^credit_balance_exhausted$|_(spend|usage)_limit_exceeded$/;

export const OPEN_AI_API: ProviderApi = {
  origin: 'https://api.openai.com',

  createRequest: ({ llmApiKey, model, payloadJson }) => ({
    path: '/v1/responses',
    headers: { Authorization: `Bearer ${llmApiKey}` },
    body: {
      model,
      instructions: ANALYSIS_INSTRUCTIONS,
      input: payloadJson,
      max_output_tokens: MAX_OUTPUT_TOKEN_COUNT,
      // By default OpenAI keeps a response for at least 30 days.
      store: false,
    },
  }),

  parseReply: (body) => {
    const reply = replySchema.safeParse(body).data;
    if (!reply || reply.status === 'failed') return null;
    const parts = reply.output.flatMap(({ content }) => content ?? []);
    const isFiltered = reply.incomplete_details?.reason === 'content_filter';
    if (isFiltered || parts.some(({ type }) => type === 'refusal')) {
      return { text: '', failure: 'refused' };
    }
    return {
      text: parts.map(({ type, text }) => (type === 'output_text' ? text : '')).join(''),
      failure: reply.status === 'incomplete' ? 'truncated' : null,
    };
  },

  // Exhausted credit and the rate limit share status 429.
  parseError: (body) => {
    const { type, code } = errorSchema.safeParse(body).data?.error ?? {};
    if (type === 'insufficient_quota' || QUOTA_CODE_PATTERN.test(code ?? '')) {
      return 'quotaExceeded';
    }
    return code === 'model_not_found' ? 'modelNotFound' : null;
  },
};
