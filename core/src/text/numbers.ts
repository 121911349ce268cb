const SEPARATOR_PATTERN =
  /[\s\-\u2010-\u2015\u2212\u30fc\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Applies NFKC, then removes white space, dashes and the invisible marks that pasted text carries. */
export function removeSeparators(input: string): string {
  return input.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** Formats an integer with thousands separators. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : ''}¥${formatInteger(Math.abs(amountYen))}`;
}

/** Splits code into groups of four characters. */
export function formatCodeGroups(code: string, separator = ' '): string {
  return code.replace(/(.{4})(?=.)/g, `$1${separator}`);
}
