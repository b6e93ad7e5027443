// The one parser for numbers that users type.
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** Accepts a decimal point or comma. Returns null for empty text, two separators or overflow. */
export function parseNumber(text: string): number | null {
  const trimmedText = text.trim().replace('−', '-');
  if (!DECIMAL_NUMBER.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
