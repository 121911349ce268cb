import { toTokyoDate } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import { ApiError, requireFound } from '../../support/ApiError';
import { computeKeyedHash } from '../../support/identifiers';

export const SMS_DAILY_LIMIT_PER_PHONE = 10;

export interface SmsLimit {
  /** A phone number, an IP address or 'total'. It is stored hashed. */
  subject: string;
  maxCount: number | null;
}

/** Counts one message against each limit for the current Asia/Tokyo date, and throws when any is used up. */
export async function countSmsMessage(
  transaction: Transaction,
  secretKey: string,
  limits: SmsLimit[],
  now: Date
): Promise<void> {
  for (const { subject, maxCount } of limits) {
    if (maxCount === null) {
      continue;
    }
    const key = {
      date: toTokyoDate(now),
      subject: computeKeyedHash(secretKey, `limit:${subject}`).toString(
        'base64url'
      ),
    };
    await transaction.smsCounters.insertIfAbsent({ ...key, messageCount: 0 });
    const { messageCount } = requireFound(
      await transaction.smsCounters.findOne(key, { lock: 'wait' })
    );
    if (messageCount >= maxCount) {
      throw new ApiError('sms_limit_reached');
    }
    await transaction.smsCounters.update(key, {
      messageCount: messageCount + 1,
    });
  }
}
