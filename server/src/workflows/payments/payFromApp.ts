import {
  buildParkingIdempotencyKey,
  type ParsedRouteRequest,
} from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import { hashRequest } from '../../modules/payments/payments';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { prepareParkingPurchase } from './purchases/parkingPurchase';
import { prepareShopPurchase } from './purchases/shopPurchase';
import { startPayment } from './startPayment';

export async function payFromApp(
  context: ServerContext,
  userId: string,
  idempotencyKey: string,
  body: ParsedRouteRequest<'createPayment'>['body']
): Promise<PaymentRow> {
  const payer = { userId, idempotencyKey, methodId: body.methodId ?? null };
  if (body.context === 'shop') {
    return startPayment(context, {
      ...payer,
      requestHash: hashRequest(
        body.context,
        body.shopId,
        body.amountYen,
        body.methodId
      ),
      preparePurchase: (transaction, user) =>
        prepareShopPurchase(transaction, user, body),
    });
  }
  if (idempotencyKey !== buildParkingIdempotencyKey(body)) {
    throw new ApiError('idempotency_key_invalid');
  }
  return startPayment(context, {
    ...payer,
    requestHash: hashRequest(body.context, body.methodId, body.ticketIds),
    preparePurchase: (transaction, user) =>
      prepareParkingPurchase(context, transaction, user, {
        ...body,
        machineLotId: null,
        ticketCodes: [],
      }),
  });
}
