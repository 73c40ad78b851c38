import { type AxiosResponse, create as createAxios } from 'axios';
import { ANTHROPIC_API } from './anthropicApi';
import { GEMINI_API } from './geminiApi';
import type { LlmClient, LlmFailure, LlmReply } from './LlmClient';
import type { LlmProvider } from './llmProviders';
import { OPEN_AI_API } from './openAiApi';
import type { ProviderApi } from './ProviderApi';

/** A reasoning model can take minutes over a full-size payload. */
const REQUEST_TIMEOUT_MS = 180_000;

/** Bounds what is stored and rendered; the instructions ask for about a tenth of it. */
const MAX_ANSWER_LENGTH = 30_000;

const PROVIDER_APIS: Record<LlmProvider, ProviderApi> = {
  openai: OPEN_AI_API,
  anthropic: ANTHROPIC_API,
  gemini: GEMINI_API,
};

const FAILURES_BY_STATUS: Record<number, LlmFailure> = {
  402: 'quotaExceeded',
  404: 'modelNotFound',
  408: 'timeout',
  429: 'rateLimited',
  504: 'timeout',
};

interface LlmClientOptions {
  /** Replaces each provider's own origin. */
  origin?: string;
  timeoutMs?: number;
}

function classifyError(api: ProviderApi, { status, data }: AxiosResponse<unknown>): LlmFailure {
  if (status === 401 || status === 403) return 'keyRejected';
  const defaultFailure = status >= 500 ? 'serviceUnavailable' : 'requestRejected';
  return api.parseError(data) ?? FAILURES_BY_STATUS[status] ?? defaultFailure;
}

function parseResponse(api: ProviderApi, response: AxiosResponse<unknown>): LlmReply {
  if (response.status !== 200) return { text: '', failure: classifyError(api, response) };
  const reply = api.parseReply(response.data);
  if (!reply?.text.trim()) return { text: '', failure: reply?.failure ?? 'invalidReply' };
  if (reply.text.length <= MAX_ANSWER_LENGTH) return reply;
  return { text: reply.text.slice(0, MAX_ANSWER_LENGTH), failure: 'truncated' };
}

export function createLlmClient(options: LlmClientOptions = {}): LlmClient {
  const { origin, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const httpClient = createAxios({
    // A redirect would take the key to another host. XMLHttpRequest, the default adapter in
    // React Native, always follows one; Expo's fetch can be told not to.
    adapter: 'fetch',
    fetchOptions: { redirect: 'manual' },
    validateStatus: null,
  });

  return {
    requestAnalysis: async (request, signal) => {
      const api = PROVIDER_APIS[request.provider];
      const { path, headers, body } = api.createRequest(request);
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await httpClient.post<unknown>(path, body, {
          baseURL: origin ?? api.origin,
          headers,
          signal: AbortSignal.any([signal, timeoutSignal]),
        });
        return parseResponse(api, response);
      } catch {
        if (signal.aborted) return { text: '', failure: 'cancelled' };
        return { text: '', failure: timeoutSignal.aborted ? 'timeout' : 'offline' };
      }
    },
  };
}
