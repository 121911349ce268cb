import { toSinglePage } from '../../database/pagination';
import { formatReceiptsCsv } from '../../modules/receipts/formatReceiptsCsv';
import {
  getReceipt,
  listMonthReceipts,
  listReceiptMonths,
  listReceipts,
  recordReceiptExport,
} from '../../modules/receipts/receipts';
import type { HandlerGroup } from '../RouteHandlers';

export const receiptHandlers = {
  listReceipts: ({ caller, query }, { store }) =>
    listReceipts(store, caller.userId, query),
  listReceiptMonths: async ({ caller }, { store }) =>
    toSinglePage(await listReceiptMonths(store, caller.userId)),
  async getReceiptsCsv({ caller, query, language }, { store }) {
    const receipts = await listMonthReceipts(store, caller.userId, query.month);
    return { csv: formatReceiptsCsv(receipts, language) };
  },
  getReceipt: ({ caller, params }, { store }) =>
    getReceipt(store, { id: params.paymentId, userId: caller.userId }),
  exportReceipt: ({ caller, params, body }, { store }) =>
    recordReceiptExport(
      store,
      { id: params.paymentId, userId: caller.userId },
      body.addressee ?? null
    ),
} satisfies HandlerGroup;
