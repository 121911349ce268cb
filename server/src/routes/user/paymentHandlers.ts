import { mapPage } from '../../database/pagination';
import {
  describePayment,
  getPayment,
  listPayments,
  omitExpiredRetryQuote,
} from '../../modules/payments/payments';
import { getShop } from '../../modules/shops/shops';
import { advancePayment } from '../../workflows/payments/advancePayment';
import { cancelPayment } from '../../workflows/payments/cancelPayment';
import { payFromApp } from '../../workflows/payments/payFromApp';
import type { HandlerGroup } from '../RouteHandlers';

export const paymentHandlers = {
  getShop: ({ params }, { store }) => getShop(store, params.id),
  createPayment: async ({ caller, headers, body }, context) =>
    describePayment(
      await payFromApp(
        context,
        caller.userId,
        headers['idempotency-key'],
        body
      ),
      context.clock.now()
    ),
  listPayments: async (
    { caller: { userId }, query: { idempotencyKey, ...page } },
    { store, clock }
  ) =>
    mapPage(
      await listPayments(
        store,
        idempotencyKey ? { userId, idempotencyKey } : { userId },
        page
      ),
      (payment) => omitExpiredRetryQuote(payment, clock.now())
    ),
  getPayment: async ({ caller, params }, { store, clock }) =>
    describePayment(
      await getPayment(store, { id: params.id, userId: caller.userId }),
      clock.now()
    ),
  async refreshPayment({ caller, params }, context) {
    const payment = await getPayment(context.store, {
      id: params.id,
      userId: caller.userId,
    });
    return describePayment(
      await advancePayment(context, payment),
      context.clock.now()
    );
  },
  async cancelPayment({ caller, params }, context) {
    const payment = await getPayment(context.store, {
      id: params.id,
      userId: caller.userId,
    });
    return describePayment(
      await cancelPayment(context, payment),
      context.clock.now()
    );
  },
} satisfies HandlerGroup;
