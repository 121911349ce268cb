import { z } from 'zod';
import { accountErrors } from '../accounts/errors';
import { lotErrors } from '../lots/errors';
import { machineErrors } from '../machines/errors';
import { membershipErrors } from '../membership/errors';
import { parkingErrors } from '../parking/errors';
import { paymentMethodErrors } from '../paymentMethods/errors';
import { paymentErrors } from '../payments/errors';
import { qrTokenErrors } from '../qrTokens/errors';
import { reservationErrors } from '../reservations/errors';
import { shopErrors } from '../shops/errors';
import type { Language, LocalizedText } from '../text';
import { ticketErrors } from '../tickets/errors';
import { generalErrors } from './generalErrors';

/** The HTTP status and the user text of every error code. */
export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...lotErrors,
  ...machineErrors,
  ...membershipErrors,
  ...parkingErrors,
  ...paymentErrors,
  ...paymentMethodErrors,
  ...qrTokenErrors,
  ...reservationErrors,
  ...shopErrors,
  ...ticketErrors,
} satisfies Record<string, LocalizedText & { status: number }>;

export type ErrorCode = keyof typeof ERRORS;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The dotted path of the request field that failed validation. */
    field: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERRORS, value);
}

/** Returns the generic text for a code that this build does not know, such as one from a newer server. */
export function translateErrorCode(code: string, language: Language): string {
  return ERRORS[isErrorCode(code) ? code : 'internal_error'][language];
}
