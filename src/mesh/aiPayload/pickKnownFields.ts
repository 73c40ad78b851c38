import { omitBy, pick } from 'es-toolkit/object';

/** Copies those of `fields` whose value is not null. */
export function pickKnownFields<Source extends object, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Partial<Pick<Source, Field>> {
  return omitBy(pick(source, fields), (value) => value === null);
}
