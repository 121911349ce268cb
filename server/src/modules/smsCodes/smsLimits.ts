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

/** Adds delta to each limit's count for the Asia/Tokyo date of now, and throws when an increase exceeds a limit. */
export async function changeSmsCounts(
  transaction: Transaction,
  secretKey: string,
  limits: SmsLimit[],
  delta: 1 | -1,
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
    if (delta > 0 && messageCount >= maxCount) {
      throw new ApiError('sms_limit_reached');
    }
    await transaction.smsCounters.update(key, {
      messageCount: messageCount + delta,
    });
  }
}
