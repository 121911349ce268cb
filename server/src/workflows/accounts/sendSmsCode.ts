import { normalizeIP } from '@fastify/rate-limit';
import type { Language, RouteResponse } from '@komadome/core';
import { SmsOutcomeUnknownError } from '../../integrations/sms/SmsGateway';
import {
  deleteUntriedSmsCode,
  issueSmsCode,
} from '../../modules/smsCodes/smsCodes';
import {
  changeSmsCounts,
  SMS_DAILY_LIMIT_PER_PHONE,
} from '../../modules/smsCodes/smsLimits';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';

/** One UCS-2 segment holds 70 characters, and carriers filter messages that hold URLs. */
function formatMessage(verificationCode: string, language: Language): string {
  return language === 'ja'
    ? `Komadomeの認証コードは ${verificationCode} です。5分間有効です。他人には教えないでください。`
    : `Your Komadome code is ${verificationCode}. Valid for 5 minutes. Never share it.`;
}

/** Does not read users, so known and unknown numbers get the same answer. */
export async function sendSmsCode(
  { store, clock, config, smsGateway }: ServerContext,
  {
    phone,
    ipAddress,
    language,
  }: { phone: string; ipAddress: string; language: Language }
): Promise<RouteResponse<'sendSmsCode'>> {
  const now = clock.now();
  const limits = [
    { subject: phone, maxCount: SMS_DAILY_LIMIT_PER_PHONE },
    // One IPv6 subscriber holds a whole /64.
    {
      subject: normalizeIP(ipAddress),
      maxCount: config.smsDailyLimits.perIpAddress,
    },
    { subject: 'total', maxCount: config.smsDailyLimits.total },
  ];
  const code = await store.runTransaction(async (transaction) => {
    const issuedCode = await issueSmsCode(
      transaction,
      config.secretKey,
      phone,
      now
    );
    await changeSmsCounts(transaction, config.secretKey, limits, 1, now);
    return issuedCode;
  });
  try {
    await smsGateway.sendMessage(
      phone,
      formatMessage(code.verificationCode, language)
    );
  } catch (error) {
    // A message that may be delivered keeps its code and counts, so that the limits hold while the carrier is slow.
    if (!(error instanceof SmsOutcomeUnknownError)) {
      await store.runTransaction(async (transaction) => {
        if (await deleteUntriedSmsCode(transaction, code)) {
          await changeSmsCounts(transaction, config.secretKey, limits, -1, now);
        }
      });
    }
    throw new ApiError('sms_delivery_failed', { cause: error });
  }
  return {
    expiresAt: code.expiresAt.toISOString(),
    resendAt: code.resendAt.toISOString(),
  };
}
