/** Joins the parts that apply with middle dots: "Garage · Router". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins names as in a sentence: "Attic hub, Hall hub and Office hub". */
export function joinNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
