import { getTokyoDayInterval } from '@komadome/core';
import { toTimeRange } from '../../database/Table';
import { deleteBenefit } from '../../modules/benefits/benefits';
import { toLot } from '../../modules/lots/lots';
import { listPayments, toPayment } from '../../modules/payments/payments';
import { saveShop } from '../../modules/shops/shops';
import { saveLot } from '../../workflows/lots/updateLot';
import { saveBenefit } from '../../workflows/membership/saveBenefit';
import {
  createApiKey,
  revokeApiKey,
} from '../../workflows/operator/manageApiKeys';
import { refundPayment } from '../../workflows/payments/refundPayment';
import type { HandlerGroup } from '../RouteHandlers';

export const operatorHandlers = {
  saveLot: async ({ params, body }, context) =>
    toLot(await saveLot(context, params.id, body)),
  saveShop: ({ params, body }, { store }) =>
    saveShop(store, { ...body, id: params.id }),
  saveBenefit: ({ params, body }, context) =>
    saveBenefit(context, { ...body, id: params.id }),
  deleteBenefit: ({ params }, { store }) =>
    deleteBenefit(store, params.id).then(() => ({})),
  createApiKey: ({ body }, context) => createApiKey(context, body),
  revokeApiKey: ({ params }, context) =>
    revokeApiKey(context, params.id).then(() => ({})),
  listOperatorPayments: (
    { query: { cursor, limit, date, ...filters } },
    { store }
  ) =>
    listPayments(
      store,
      date
        ? { ...filters, createdAt: toTimeRange(getTokyoDayInterval(date)) }
        : filters,
      { cursor, limit }
    ),
  refundPayment: async ({ params }, context) =>
    toPayment(await refundPayment(context, { id: params.id }, 'operator')),
} satisfies HandlerGroup;
