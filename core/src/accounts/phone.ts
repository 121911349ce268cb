import { removeSeparators } from '../text';

/** 060, 070, 080 and 090 numbers. 0800 is the toll-free range. */
const MOBILE_NUMBER_PATTERN = /^(?:\+?810?|0)((?!800)[6-9]0\d{8})$/;

/** Returns the E.164 form of a Japanese mobile number, or null for any other input. */
export function parseMobileNumber(input: string): string | null {
  const match = MOBILE_NUMBER_PATTERN.exec(
    removeSeparators(input).replace(/[().]/g, '')
  );
  return match ? `+81${match[1]}` : null;
}

/** Formats an E.164 Japanese mobile number as 0X0-XXXX-XXXX. */
export function formatMobileNumber(phone: string): string {
  return phone.replace(/^\+81(\d{2})(\d{4})(\d{4})$/, '0$1-$2-$3');
}
