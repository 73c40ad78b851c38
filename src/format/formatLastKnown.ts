import type { LastKnownState } from '../mesh/model';
import { formatDateTime } from './formatDate';

const NO_BREAK_SPACE = '\u00a0';

/** Labels a value of an earlier scan with its date: "Last known: 6% (Today, 9:38)". */
export function formatLastKnown(value: string, { readAt }: LastKnownState): string {
  return `Last known: ${value} (${formatDateTime(readAt).replaceAll(' ', NO_BREAK_SPACE)})`;
}
