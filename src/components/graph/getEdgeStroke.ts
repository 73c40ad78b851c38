import type { Theme } from '../../constants/theme';
import { describeLinkQuality } from '../../format/describeLinkQuality';

interface EdgeStroke {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
  strokeLinecap: 'round';
}

/** Dash and gap lengths in stroke widths: a fair link is dashed and a weak one dotted. */
const DASH_PATTERNS: Partial<Record<string, number[]>> = { warning: [2.6, 2.6], error: [0.4, 2.2] };

/** Thin lines keep the dash lengths of this width, or their pattern would blur into a solid line. */
const MIN_DASH_UNIT = 2;

export function getEdgeStroke(
  { tones }: Theme,
  quality: number | null,
  strokeWidth: number,
): EdgeStroke {
  const { tone } = describeLinkQuality(quality);
  const dashUnit = Math.max(strokeWidth, MIN_DASH_UNIT);
  return {
    stroke: tones[tone].stroke,
    strokeWidth,
    strokeDasharray: DASH_PATTERNS[tone]?.map((length) => length * dashUnit),
    strokeLinecap: 'round',
  };
}
