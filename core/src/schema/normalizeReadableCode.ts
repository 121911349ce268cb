import { removeSeparators } from '../text';

/** Ticket codes and receipt numbers are Crockford base32, in which a typed O is 0, and I and L are 1. */
export function normalizeReadableCode(input: string): string {
  return removeSeparators(input)
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
