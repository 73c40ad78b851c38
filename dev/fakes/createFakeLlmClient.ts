import type { AiPayload } from '../../src/mesh/aiPayload/AiPayload';
import type { LlmClient, LlmReply } from '../../src/services/llm/LlmClient';
import { createFakeAnswer } from './createFakeAnswer';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { simulateLatency } from './simulateLatency';

const LLM_LATENCY_MS = 3000;

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Accepts any key, makes no network request, and replies as the `llmOutcome` setting says. */
export function createFakeLlmClient(settings: FakeSettingsStore): LlmClient {
  function createReply(payloadJson: string): LlmReply {
    const { llmOutcome } = settings.getState();
    const text = createFakeAnswer(JSON.parse(payloadJson) as AiPayload);
    if (llmOutcome === 'success') return { text, failure: null };
    const partialText =
      llmOutcome === 'truncated' ? text.slice(0, text.indexOf(',', text.length / 3)) : '';
    return { text: partialText, failure: llmOutcome };
  }

  return {
    requestAnalysis: async ({ payloadJson }, signal) => {
      await Promise.race([simulateLatency(settings, LLM_LATENCY_MS), waitForAbort(signal)]);
      return signal.aborted ? { text: '', failure: 'cancelled' } : createReply(payloadJson);
    },
  };
}
