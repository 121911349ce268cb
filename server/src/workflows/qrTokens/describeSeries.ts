import type { TokenSeries } from '@komadome/core';
import { getPayment, toPayment } from '../../modules/payments/payments';
import { getSeries, type SeriesKey } from '../../modules/qrTokens/tokenSeries';
import type { ServerContext } from '../../ServerContext';

export async function describeSeries(
  { store, clock }: ServerContext,
  key: SeriesKey
): Promise<TokenSeries> {
  const { paymentId, lastRejection, endedAt } = await getSeries(store, key);
  return {
    payment: paymentId
      ? toPayment(await getPayment(store, { id: paymentId }))
      : null,
    lastRejection,
    endedAt: endedAt?.toISOString() ?? null,
    serverTime: clock.now().toISOString(),
  };
}
