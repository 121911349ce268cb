import { addMilliseconds, DAY_MS, HOUR_MS, toTokyoDate } from '@komadome/core';
import type { ServerContext } from '../ServerContext';

/** An expired token is kept this long, so that a scan is refused as expired instead of unknown. */
const EXPIRED_TOKEN_RETENTION_MS = HOUR_MS;
/** An app that was killed after a scan finds its payment through the series at its next launch. */
const PAID_SERIES_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredRecords({
  store,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  const oneDayAgo = addMilliseconds(now, -DAY_MS);
  await store.smsCodes.delete({ expiresAt: { lt: now } });
  await store.smsCounters.delete({ date: { lt: toTokyoDate(oneDayAgo) } });
  await store.authSessions.delete({ expiresAt: { lt: now } });
  await store.qrTokens.delete({
    expiresAt: { lt: addMilliseconds(now, -EXPIRED_TOKEN_RETENTION_MS) },
  });
  await store.tokenSeries.delete({
    paymentId: null,
    latestValidFrom: { lt: oneDayAgo },
  });
  await store.tokenSeries.delete({
    latestValidFrom: { lt: addMilliseconds(now, -PAID_SERIES_RETENTION_MS) },
  });
  await store.quotes.delete({ expiresAt: { lt: oneDayAgo } });
  await store.methodRegistrations.delete({ createdAt: { lt: oneDayAgo } });
}
