import { maxBy, uniq } from 'es-toolkit/array';

/** Ignores nulls. A tie goes to the lower value, so the result does not depend on input order. */
export function findMostFrequent(values: (number | null)[]): number | null {
  const candidates = uniq(values)
    .filter((value) => value !== null)
    .sort((first, second) => first - second);
  const countOccurrences = (candidate: number): number =>
    values.filter((value) => value === candidate).length;
  return maxBy(candidates, countOccurrences) ?? null;
}
