import type { TokenSeries } from '@komadome/core';
import { describePayment, getPayment } from '../../modules/payments/payments';
import {
  getSeriesState,
  type SeriesKey,
} from '../../modules/qrTokens/tokenSeries';
import type { ServerContext } from '../../ServerContext';

export async function describeSeries(
  { store, clock }: ServerContext,
  key: SeriesKey
): Promise<TokenSeries> {
  const { paymentId, lastRejection, endedAt } = await getSeriesState(
    store,
    key
  );
  return {
    payment: paymentId
      ? describePayment(await getPayment(store, { id: paymentId }), clock.now())
      : null,
    lastRejection,
    endedAt: endedAt?.toISOString() ?? null,
    serverTime: clock.now().toISOString(),
  };
}
