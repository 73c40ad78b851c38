import { formatCount } from './formatCount';

export function formatWeakPointCount(count: number): string {
  return count === 0 ? 'No weak points' : formatCount(count, 'weak point');
}
