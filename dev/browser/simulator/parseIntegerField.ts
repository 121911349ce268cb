/** Accepts full-width digits, thousands separators and a yen sign. Returns null for blank text. */
export function parseIntegerField(label: string, text: string): number | null {
  const digits = text.normalize('NFKC').replace(/[\s,¥円]/g, '');
  if (!/^\d*$/.test(digits)) {
    throw new Error(`${label} must be a whole number, or blank.`);
  }
  return digits ? Number(digits) : null;
}
