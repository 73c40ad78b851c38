import type { LlmFailure, LlmReply, LlmRequest } from './LlmClient';

/** Far more than an answer needs, because reasoning tokens count against the limit. */
export const MAX_OUTPUT_TOKEN_COUNT = 16_000;

/** The wire format of one provider. */
export interface ProviderApi {
  origin: string;
  createRequest: (request: LlmRequest) => {
    path: string;
    headers: Record<string, string>;
    body: object;
  };
  /** Returns null if `body` is not a reply. */
  parseReply: (body: unknown) => LlmReply | null;
  /** Returns the failure if the error `body` is more specific than its HTTP status. */
  parseError: (body: unknown) => LlmFailure | null;
}
