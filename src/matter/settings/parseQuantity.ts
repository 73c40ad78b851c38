const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** The minus sign, and the dashes that smart punctuation substitutes for a hyphen. */
const DASH_PATTERN = /[−–—]/;

/** "1,000" is 1 with a decimal comma and 1000 with a thousands separator. */
const GROUPED_DIGITS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,\s]\d{3})+([.,]\d*)?$/;

export function hasThousandsSeparator(text: string): boolean {
  return GROUPED_DIGITS_PATTERN.test(text.trim());
}

/** Accepts a decimal point or comma and surrounding spaces. Returns null for any other text. */
export function parseQuantity(text: string): number | null {
  const decimal = text.trim().replace(DASH_PATTERN, '-').replace(',', '.');
  if (!DECIMAL_PATTERN.test(decimal) || hasThousandsSeparator(text)) return null;
  // Adding 0 turns -0 into 0.
  return Number(decimal) + 0;
}
