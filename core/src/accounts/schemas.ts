import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  externalIdSchema,
  idSchema,
  timestampSchema,
  USER_TIERS,
} from '../schema';
import { removeSeparators } from '../text';
import { toTokyoDate, type Instant } from '../time';
import { parseMobileNumber } from './phone';

export const SMS_CODE_LENGTH = 6;
export const SMS_CODE_TTL_SECONDS = 300;
export const SMS_CODE_MAX_ATTEMPTS = 5;
export const SMS_RESEND_DELAY_SECONDS = 60;

const BIRTH_DATE_PATTERN =
  /^(\d{4})(?:(\d{2})(\d{2})|\D+(\d{1,2})\D+(\d{1,2})\s*日?)$/;

/** These carriers have issued addresses with consecutive or trailing dots, which RFC 5322 forbids. */
const CARRIER_EMAIL_PATTERN = /^\w[\w.-]*@(docomo|ezweb)\.ne\.jp$/i;

/** Rewrites 19900401, 1990/4/1 and 1990年4月1日 as 1990-04-01. */
function normalizeBirthDate(input: string): string {
  const match = BIRTH_DATE_PATTERN.exec(input.normalize('NFKC').trim());
  return match
    ? match
        .slice(1)
        .filter(Boolean)
        .map((part) => part.padStart(2, '0'))
        .join('-')
    : input;
}

export function isBirthDateInPast(birthDate: string, now: Instant): boolean {
  return birthDate < toTokyoDate(now);
}

export const phoneSchema = z
  .string()
  .transform(parseMobileNumber)
  .pipe(z.string('invalid_phone'))
  .describe('A Japanese mobile number, such as 090-1234-5678 or +819012345678');

export const verificationCodeSchema = z
  .string()
  .transform(removeSeparators)
  .pipe(
    z
      .string()
      .regex(new RegExp(`^\\d{${SMS_CODE_LENGTH}}$`), 'sms_code_malformed')
  )
  .describe('The 6 digits that POST /auth/sms/send sent to phone');

const birthDateSchema = z
  .string()
  .transform(normalizeBirthDate)
  .refine((date) => dateSchema.safeParse(date).success, 'invalid_birth_date')
  .describe('A past date, such as 1990-04-01, 1990/4/1 or 19900401');

const emailSchema = z
  .string()
  .max(254, 'invalid_email')
  .transform((input) => input.normalize('NFKC').trim())
  .refine(
    (email) => z.regexes.email.test(email) || CARRIER_EMAIL_PATTERN.test(email),
    'invalid_email'
  );

export const lightProfileSchema = z.object({ nickname: createTextSchema(30) });
export const fullProfileSchema = z.object({
  name: createTextSchema(60),
  birthDate: birthDateSchema,
  email: emailSchema,
});
export const profileChangesSchema = fullProfileSchema
  .extend(lightProfileSchema.shape)
  .partial();
export type FullProfile = z.infer<typeof fullProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const phoneVerificationSchema = z.object({
  phone: phoneSchema,
  verificationCode: verificationCodeSchema,
});
export type PhoneVerification = z.infer<typeof phoneVerificationSchema>;

/** The user cannot correct what the device reports, so an unusable value is dropped instead of refusing the sign-in. */
const deviceDetailSchema = createTextSchema(100).optional().catch(undefined);

export const deviceDetailsSchema = z.object({
  installationId: externalIdSchema.describe(
    'A random id that lasts as long as the app is installed'
  ),
  platform: deviceDetailSchema,
  model: deviceDetailSchema,
  osVersion: deviceDetailSchema,
  appVersion: deviceDetailSchema,
});
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>;

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  phoneVerifiedAt: timestampSchema,
  tier: z.enum(USER_TIERS),
  memberNo: z.string().nullable(),
  nickname: z.string().nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  birthDate: dateSchema.nullable(),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
