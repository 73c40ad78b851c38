import type { Tone } from '../constants/theme';
import type { AiFailure, AiResult } from '../services/llm/AiResult';
import { PROVIDER_NAMES } from '../services/llm/llmProviders';

interface FailureText {
  title: string;
  message: string;
}

const TONES: Partial<Record<AiFailure, Tone>> = { cancelled: 'neutral', truncated: 'warning' };

export function describeAiFailure(
  failure: AiFailure,
  { provider, model }: Pick<AiResult, 'provider' | 'model'>,
): FailureText & { tone: Tone } {
  const name = PROVIDER_NAMES[provider];
  const texts: Record<AiFailure, FailureText> = {
    cancelled: {
      title: 'You cancelled the analysis',
      message: `${name} may still charge for the work it had started.`,
    },
    keyUnreadable: {
      title: 'Your API key could not be read',
      message: 'Nothing was sent. Try again, or enter the key again in Settings.',
    },
    keyRejected: {
      title: 'Your API key was rejected',
      message: `${name} did not accept it. Check that it is an active ${name} key and was copied in full.`,
    },
    quotaExceeded: {
      title: 'Your credit or quota is used up',
      message: `Check the billing and usage limits of your ${name} account, then try again.`,
    },
    rateLimited: {
      title: 'Too many requests',
      message: `${name} is limiting your key for the moment. Wait a minute, then try again.`,
    },
    modelNotFound: {
      title: 'That model is not available',
      message: `${name} does not offer ${model} to your key. Choose another model.`,
    },
    requestRejected: {
      title: `${name} could not process the request`,
      message: `${model} may not handle this kind or size of request. Choose another model.`,
    },
    serviceUnavailable: {
      title: `${name} is busy or down`,
      message: 'The problem is on their side. Try again in a few minutes.',
    },
    timeout: {
      title: `${name} took too long to answer`,
      message: 'Try again, or choose a faster model.',
    },
    offline: {
      title: `${name} could not be reached`,
      message:
        'Check your internet connection, then try again. Keep Meshglass open while you wait.',
    },
    refused: {
      title: 'The model declined to answer',
      message: 'Choose another model. If you included names, try without them.',
    },
    truncated: {
      title: 'The answer was cut short',
      message: 'It reached its length limit. Try again, or choose another model.',
    },
    invalidReply: {
      title: `${name} sent no readable answer`,
      message: 'Try again, or choose another model.',
    },
  };
  return { ...texts[failure], tone: TONES[failure] ?? 'error' };
}
