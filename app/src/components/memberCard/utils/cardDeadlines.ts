import {
  addMilliseconds,
  HOUR_MS,
  MEMBER_CARD_CACHE_HOURS,
  type QrToken,
} from '@komadome/core';

export function getRenewalTime({ validFrom }: QrToken): Date {
  return addMilliseconds(validFrom, HOUR_MS);
}

export function getCacheExpiryTime({ validFrom }: QrToken): Date {
  return addMilliseconds(validFrom, MEMBER_CARD_CACHE_HOURS * HOUR_MS);
}
