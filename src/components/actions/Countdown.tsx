import { useNow } from './useNow';

/** Renders the remaining seconds as bare text, for use inside a text element. */
export function Countdown({ endsAtMs }: { endsAtMs: number }): string {
  return `${Math.max(0, Math.round((endsAtMs - useNow()) / 1000))} s`;
}
