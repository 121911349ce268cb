import {
  addMilliseconds,
  SECOND_MS,
  SMS_CODE_LENGTH,
  SMS_CODE_MAX_ATTEMPTS,
  SMS_CODE_TTL_SECONDS,
  SMS_RESEND_DELAY_SECONDS,
  type ErrorCode,
  type PhoneVerification,
} from '@komadome/core';
import type { Store, Tables, Transaction } from '../../database/Store';
import type { SmsCodeRow } from '../../database/tables';
import { ApiError, throwIfError } from '../../support/ApiError';
import { computeKeyedHash, generateDigits } from '../../support/identifiers';

export interface IssuedSmsCode extends SmsCodeRow {
  verificationCode: string;
}

function hashValues(secretKey: string, ...values: string[]): string {
  return computeKeyedHash(secretKey, ['sms', ...values].join(':')).toString(
    'base64url'
  );
}

/** Replaces the earlier code of phone, unless that code's resendAt is still ahead. */
export async function issueSmsCode(
  transaction: Transaction,
  secretKey: string,
  phone: string,
  now: Date
): Promise<IssuedSmsCode> {
  const verificationCode = generateDigits(SMS_CODE_LENGTH);
  const row: SmsCodeRow = {
    phoneHash: hashValues(secretKey, phone),
    codeHash: hashValues(secretKey, phone, verificationCode),
    attemptCount: 0,
    resendAt: addMilliseconds(now, SMS_RESEND_DELAY_SECONDS * SECOND_MS),
    expiresAt: addMilliseconds(now, SMS_CODE_TTL_SECONDS * SECOND_MS),
  };
  const isStored =
    (await transaction.smsCodes.insertIfAbsent(row)) ||
    (await transaction.smsCodes.update(
      { phoneHash: row.phoneHash, resendAt: { lte: now } },
      row
    )) > 0;
  if (!isStored) {
    throw new ApiError('sms_resend_too_early');
  }
  return { ...row, verificationCode };
}

/** Returns false, and keeps the code, once anyone has tried it: otherwise an outage would allow unlimited guesses. */
export async function deleteUntriedSmsCode(
  tables: Tables,
  { phoneHash, codeHash }: SmsCodeRow
): Promise<boolean> {
  return (
    (await tables.smsCodes.delete({ phoneHash, codeHash, attemptCount: 0 })) > 0
  );
}

/** Throws unless verificationCode is right. It has its own transaction, so that a failed attempt is still counted. */
export async function consumeSmsCode(
  store: Store,
  secretKey: string,
  { phone, verificationCode }: PhoneVerification,
  now: Date
): Promise<void> {
  const phoneHash = hashValues(secretKey, phone);
  const errorCode = await store.runTransaction(
    async ({ smsCodes }): Promise<ErrorCode | null> => {
      const row = await smsCodes.findOne({ phoneHash }, { lock: 'wait' });
      if (!row || row.expiresAt <= now) {
        return 'sms_code_expired';
      }
      if (row.attemptCount >= SMS_CODE_MAX_ATTEMPTS) {
        return 'sms_attempts_exceeded';
      }
      if (row.codeHash !== hashValues(secretKey, phone, verificationCode)) {
        await smsCodes.update(
          { phoneHash },
          { attemptCount: row.attemptCount + 1 }
        );
        return 'sms_code_incorrect';
      }
      await smsCodes.delete({ phoneHash });
      return null;
    }
  );
  throwIfError(errorCode);
}
