import {
  getReceipt,
  listReceipts,
  recordReceiptExport,
} from '../../modules/receipts/receipts';
import type { HandlerGroup } from '../RouteHandlers';

export const receiptHandlers = {
  listReceipts: ({ caller, query }, { store }) =>
    listReceipts(store, caller.userId, query),
  getReceipt: ({ caller, params }, { store }) =>
    getReceipt(store, { id: params.paymentId, userId: caller.userId }),
  exportReceipt: ({ caller, params, body }, { store }) =>
    recordReceiptExport(
      store,
      { id: params.paymentId, userId: caller.userId },
      body.addressee ?? null
    ),
} satisfies HandlerGroup;
