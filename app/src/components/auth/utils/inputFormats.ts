import { removeSeparators } from '@komadome/core';
import { applyDigitMask } from '../../../utils/applyDigitMask';

/** Formats as 0X0-XXXX-XXXX. The +81 of a typed, pasted or autofilled number becomes 0. */
export function formatPhoneInput(input: string): string {
  const compactInput = removeSeparators(input);
  return /^\+(8|81\(?)?$/.test(compactInput)
    ? compactInput
    : applyDigitMask(compactInput.replace(/^\+81\(?0?/, '0'), '999-9999-9999');
}

/** Formats as YYYY/MM/DD. A separator after a one-digit month completes it, so 1990/4/1 keeps its meaning. */
export function formatBirthDateInput(input: string): string {
  return applyDigitMask(
    input.normalize('NFKC').replace(/^\s*(\d{4})\D+(\d)(?=\D)/, '$1/0$2'),
    '9999/99/99'
  );
}
