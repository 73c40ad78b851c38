import type { Tone } from '../constants/theme';
import { MAX_LINK_QUALITY } from '../matter/threadTables';
import { isWeakQuality } from '../mesh/links';

export function describeLinkQuality(quality: number | null): { label: string; tone: Tone } {
  if (quality === null) return { label: 'Unknown', tone: 'neutral' };
  if (isWeakQuality(quality)) return { label: 'Weak', tone: 'error' };
  return quality === MAX_LINK_QUALITY
    ? { label: 'Good', tone: 'success' }
    : { label: 'Fair', tone: 'warning' };
}
