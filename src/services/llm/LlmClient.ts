import type { LlmProvider } from './llmProviders';

export const LLM_FAILURES = [
  'cancelled',
  'keyRejected',
  'quotaExceeded',
  'rateLimited',
  'modelNotFound',
  /** A redirect, or a client error that has no code of its own. */
  'requestRejected',
  'serviceUnavailable',
  'timeout',
  /** The connection failed or closed before the reply was complete. */
  'offline',
  'refused',
  'truncated',
  /** The status is a success, but the body holds no answer. */
  'invalidReply',
] as const;

export type LlmFailure = (typeof LLM_FAILURES)[number];

export interface LlmRequest {
  provider: LlmProvider;
  llmApiKey: string;
  model: string;
  payloadJson: string;
}

export interface LlmReply {
  /** Markdown. Empty after any failure but `truncated`. */
  text: string;
  failure: LlmFailure | null;
}

export interface LlmClient {
  /**
   * Sends one request and never rejects. A failure is only a code, because axios errors hold the
   * request headers and providers quote the key in their messages.
   */
  requestAnalysis: (request: LlmRequest, signal: AbortSignal) => Promise<LlmReply>;
}
