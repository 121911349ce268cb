import { listPayments, toPayment } from '../../modules/payments/payments';
import { refundPayment } from '../../workflows/payments/refundPayment';
import type { HandlerGroup } from '../RouteHandlers';

export const shopTerminalHandlers = {
  listShopPayments: (
    { caller: { shopId }, query: { receiptNo, ...page } },
    { store }
  ) =>
    listPayments(store, receiptNo ? { shopId, receiptNo } : { shopId }, page),
  refundShopPayment: async ({ caller, params }, context) =>
    toPayment(
      await refundPayment(
        context,
        { id: params.id, shopId: caller.shopId },
        'shop'
      )
    ),
} satisfies HandlerGroup;
