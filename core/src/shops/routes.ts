import { paymentSchema } from '../payments';
import {
  createListSchema,
  idParamsSchema,
  pageQuerySchema,
  slugParamsSchema,
  type RouteGroup,
} from '../schema';
import { receiptNoSchema, shopInputSchema, shopSchema } from './schemas';

/** A payment without the customer's data. */
const shopPaymentSchema = paymentSchema.pick({
  id: true,
  receiptNo: true,
  netYen: true,
  status: true,
  createdAt: true,
  paidAt: true,
  reversedAt: true,
  refundStatus: true,
});

export const shopRoutes = {
  getShop: {
    method: 'GET',
    path: '/shops/:id',
    summary: 'Get a shop',
    roles: ['full'],
    params: slugParamsSchema,
    response: shopSchema,
  },
  saveShop: {
    method: 'PUT',
    path: '/operator/shops/:id',
    summary: 'Create or replace a shop',
    roles: ['admin'],
    params: slugParamsSchema,
    body: shopInputSchema,
    response: shopSchema,
  },
  listShopPayments: {
    method: 'GET',
    path: '/shop-terminal/payments',
    summary:
      "List the shop's payments, newest first, or find one by its receipt number",
    roles: ['shop'],
    query: pageQuerySchema.extend({ receiptNo: receiptNoSchema.optional() }),
    response: createListSchema(shopPaymentSchema),
  },
  refundShopPayment: {
    method: 'POST',
    path: '/shop-terminal/payments/:id/refund',
    summary: "Refund one of the shop's payments in full",
    roles: ['shop'],
    params: idParamsSchema,
    response: shopPaymentSchema,
  },
} as const satisfies RouteGroup;
