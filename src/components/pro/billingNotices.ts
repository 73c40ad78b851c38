import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { BillingProblem } from '../../stores/createProStore';

export interface BillingNotice {
  tone: Tone;
  icon?: IconName;
  title: string;
  message: string;
}

type NoticeName = BillingProblem | 'pending' | 'priceUnavailable' | 'notSold' | 'unlocked';

export const BILLING_NOTICES: Record<NoticeName, BillingNotice> = {
  buyFailed: {
    tone: 'error',
    title: 'The purchase did not finish',
    message: 'Check your internet connection, then try again. Pro is only ever charged once.',
  },
  restoreFailed: {
    tone: 'warning',
    title: 'Restore did not finish',
    message: 'Check your internet connection, and sign in to the store if it asks.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'No purchase found',
    message: 'Sign in to the store with the account that bought Pro, then try again.',
  },
  pending: {
    tone: 'primary',
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Pro unlocks by itself as soon as the purchase is approved.',
  },
  priceUnavailable: {
    tone: 'warning',
    title: 'The store could not be reached',
    message: 'Check your internet connection, and that this phone allows in-app purchases.',
  },
  notSold: {
    tone: 'neutral',
    title: 'Pro is not sold on this phone',
    message: 'Pro works on scans, and this phone does not let apps read accessory diagnostics.',
  },
  unlocked: {
    tone: 'success',
    title: 'Pro is unlocked',
    message: 'Thank you for supporting Meshglass.',
  },
};
