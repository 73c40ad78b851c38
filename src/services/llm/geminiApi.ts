import { z } from 'zod';
import { ANALYSIS_INSTRUCTIONS } from './analysisInstructions';
import type { ProviderApi } from './ProviderApi';

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });

const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
  finishReason: z.string().optional(),
});

const replySchema = z.object({
  candidates: z.array(candidateSchema).optional(),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});

const errorDetailSchema = z.object({
  '@type': z.string().optional(),
  reason: z.string().optional(),
});

const errorSchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(errorDetailSchema).optional(),
  }),
});

const TRUNCATION_REASONS = ['MAX_TOKENS', 'CONTINUATION'];
const REFUSAL_REASONS = ['SAFETY', 'RECITATION', 'BLOCKLIST', 'PROHIBITED_CONTENT', 'SPII'];

export const GEMINI_API: ProviderApi = {
  origin: 'https://generativelanguage.googleapis.com',

  createRequest: ({ llmApiKey, model, payloadJson }) => ({
    path: `/v1beta/models/${encodeURIComponent(model)}:generateContent`,
    headers: { 'x-goog-api-key': llmApiKey },
    body: {
      systemInstruction: { parts: [{ text: ANALYSIS_INSTRUCTIONS }] },
      contents: [{ role: 'user', parts: [{ text: payloadJson }] }],
    },
  }),

  parseReply: (body) => {
    const reply = replySchema.safeParse(body).data;
    if (!reply) return null;
    const { content, finishReason = '' } = reply.candidates?.[0] ?? {};
    if (reply.promptFeedback?.blockReason || REFUSAL_REASONS.includes(finishReason)) {
      return { text: '', failure: 'refused' };
    }
    return {
      text: (content?.parts ?? []).map(({ text, thought }) => (thought ? '' : text)).join(''),
      failure: TRUNCATION_REASONS.includes(finishReason) ? 'truncated' : null,
    };
  },

  // An invalid key and missing billing both have status 400.
  parseError: (body) => {
    const { status, details = [] } = errorSchema.safeParse(body).data?.error ?? {};
    if (details.some(({ reason }) => reason === 'API_KEY_INVALID')) return 'keyRejected';
    const hasQuotaFailure = details.some((detail) => detail['@type']?.endsWith('QuotaFailure'));
    return hasQuotaFailure || status === 'FAILED_PRECONDITION' ? 'quotaExceeded' : null;
  },
};
