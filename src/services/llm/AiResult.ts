import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { LLM_FAILURES } from './LlmClient';
import { LLM_PROVIDERS } from './llmProviders';

/** Each row holds a payload of up to 100 KB. */
const MAX_RECENT_RESULT_COUNT = 3;

export const aiResultSchema = z.object({
  id: z.string(),
  scanId: z.string(),
  provider: z.enum(LLM_PROVIDERS),
  model: z.string(),
  payloadJson: z.string(),
  /** Markdown with aliases. Names are restored when it is shown, so it follows later nicknames. */
  responseText: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['done', 'failed', 'cancelled']),
  failure: z.enum([...LLM_FAILURES, 'keyUnreadable']).nullable(),
});

/** The outcome of one tap on Analyze. */
export type AiResult = z.infer<typeof aiResultSchema>;

export type AiResultSummary = Omit<AiResult, 'payloadJson'>;

export type AiFailure = NonNullable<AiResult['failure']>;

export function getResultStatus(failure: AiFailure | null): AiResult['status'] {
  if (failure === null) return 'done';
  return failure === 'cancelled' ? 'cancelled' : 'failed';
}

export function summarizeResult(result: AiResult): AiResultSummary {
  return omit(result, ['payloadJson']);
}

/** `results` is ordered newest first. */
export function findLastAnswer(results: AiResultSummary[]): AiResultSummary | undefined {
  return results.find(({ status }) => status === 'done');
}

/** Keeps the most recent attempts and the last good answer, however old it is. */
export function pruneResults<Result extends AiResultSummary>(results: Result[]): Result[] {
  const lastAnswer = findLastAnswer(results);
  return results.filter(
    (result, index) => index < MAX_RECENT_RESULT_COUNT || result === lastAnswer,
  );
}
