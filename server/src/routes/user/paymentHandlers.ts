import {
  getPayment,
  listPayments,
  toPayment,
} from '../../modules/payments/payments';
import { getShop } from '../../modules/shops/shops';
import { advancePayment } from '../../workflows/payments/advancePayment';
import { cancelPayment } from '../../workflows/payments/cancelPayment';
import { payFromApp } from '../../workflows/payments/payFromApp';
import type { HandlerGroup } from '../RouteHandlers';

export const paymentHandlers = {
  getShop: ({ params }, { store }) => getShop(store, params.id),
  createPayment: async ({ caller, headers, body }, context) =>
    toPayment(
      await payFromApp(context, caller.userId, headers['idempotency-key'], body)
    ),
  listPayments: (
    { caller: { userId }, query: { idempotencyKey, ...page } },
    { store }
  ) =>
    listPayments(
      store,
      idempotencyKey ? { userId, idempotencyKey } : { userId },
      page
    ),
  getPayment: async ({ caller, params }, { store }) =>
    toPayment(
      await getPayment(store, { id: params.id, userId: caller.userId })
    ),
  async refreshPayment({ caller, params }, context) {
    const payment = await getPayment(context.store, {
      id: params.id,
      userId: caller.userId,
    });
    return toPayment(await advancePayment(context, payment));
  },
  async cancelPayment({ caller, params }, context) {
    const payment = await getPayment(context.store, {
      id: params.id,
      userId: caller.userId,
    });
    return toPayment(await cancelPayment(context, payment));
  },
} satisfies HandlerGroup;
