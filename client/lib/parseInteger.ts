/**
 * Converts typed digits to a number, and blank text to null. Other text is returned unchanged,
 * so that the input keeps it and validation rejects it.
 */
export function parseIntegerInput(text: string): number | string | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d{1,9}$/.test(digits) ? Number(digits) : text;
}
