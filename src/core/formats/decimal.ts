// Below this magnitude, String() uses exponent notation.
const MIN_PLAIN_MAGNITUDE = 1e-6;

/** Accepts a decimal point, a decimal comma and an exponent. Returns NaN for any other text. */
export function parseDecimal(text: string | undefined): number {
  const value = Number(text);
  if (value) return value;
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Formats `value` without an exponent, which xsd:decimal does not allow. */
export function formatDecimal(value: number): string {
  if (value >= MIN_PLAIN_MAGNITUDE || value <= -MIN_PLAIN_MAGNITUDE) return String(value);
  return value.toFixed(20).replace(/\.?0+$/, '');
}
