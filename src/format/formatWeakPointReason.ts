import type { WeakPoint } from '../mesh/model';

const TITLES_BY_REASON: Record<WeakPoint['reason'], string> = {
  singleParentHub: 'Many devices rely on one router',
  lowLinkQuality: 'Weak link in both directions',
  highErrorRate: 'Many messages are lost',
  isolatedRouter: 'Router with no router neighbors',
};

export function formatWeakPointReason(reason: WeakPoint['reason']): string {
  return TITLES_BY_REASON[reason];
}
