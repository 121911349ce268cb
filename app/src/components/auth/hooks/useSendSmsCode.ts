import {
  SECOND_MS,
  SMS_CODE_TTL_SECONDS,
  SMS_RESEND_DELAY_SECONDS,
  toEpochMs,
  type Instant,
} from '@komadome/core';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../providers/ServicesContext';
import { hasErrorCode } from '../../../services/RequestError';

const RESEND_DELAY_MS = SMS_RESEND_DELAY_SECONDS * SECOND_MS;

export interface SentCode {
  phone: string;
  expiresAt: Instant;
  resendAt: Instant;
}

/** Returns the earliest expiresAt and the latest resendAt of a code that was sent within RESEND_DELAY_MS before nowMs. */
function estimateSentCode(phone: string, nowMs: number): SentCode {
  return {
    phone,
    expiresAt: nowMs - RESEND_DELAY_MS + SMS_CODE_TTL_SECONDS * SECOND_MS,
    resendAt: nowMs + RESEND_DELAY_MS,
  };
}

/** sms_resend_too_early proves that phone has a valid code, so the returned function resolves to that code. */
export function useSendSmsCode(): (phone: string) => Promise<SentCode> {
  const { apiClient, serverClock } = useServices();
  const queryClient = useQueryClient();
  return async (phone) => {
    // The query cache outlives the screen, so going back does not restart the countdowns.
    const queryKey = ['sentSmsCode', phone];
    let sentCode = queryClient.getQueryData<SentCode>(queryKey);
    try {
      sentCode = {
        phone,
        ...(await apiClient.request('sendSmsCode', { body: { phone } })),
      };
    } catch (error) {
      if (!hasErrorCode(error, 'sms_resend_too_early')) {
        throw error;
      }
      const nowMs = serverClock.getTimeMs();
      if (!sentCode || toEpochMs(sentCode.resendAt) <= nowMs) {
        sentCode = estimateSentCode(phone, nowMs);
      }
    }
    queryClient.setQueryData(queryKey, sentCode);
    return sentCode;
  };
}
