import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  monthSchema,
  pageQuerySchema,
  USER_TIERS,
  type RouteGroup,
} from '../schema';
import {
  receiptExportSchema,
  receiptMonthSchema,
  receiptSchema,
} from './schemas';

const receiptParamsSchema = z.object({ paymentId: idSchema });

export const receiptRoutes = {
  listReceipts: {
    method: 'GET',
    path: '/receipts',
    summary:
      'List receipts, newest first; totalYen covers every page and omits refunds',
    roles: USER_TIERS,
    query: pageQuerySchema.extend({ month: monthSchema.optional() }),
    response: createListSchema(receiptSchema).extend({ totalYen: z.int() }),
  },
  listReceiptMonths: {
    method: 'GET',
    path: '/receipts/months',
    summary: 'List the months that have receipts, newest first, with totals',
    roles: USER_TIERS,
    response: createListSchema(receiptMonthSchema),
  },
  getReceiptsCsv: {
    method: 'GET',
    path: '/receipts/csv',
    summary:
      "Get a month's receipts as CSV text for Excel, oldest first; this issues no receipt",
    roles: USER_TIERS,
    query: z.object({ month: monthSchema }),
    response: z.object({ csv: z.string() }),
  },
  getReceipt: {
    method: 'GET',
    path: '/receipts/:paymentId',
    summary: 'Preview a receipt',
    roles: USER_TIERS,
    params: receiptParamsSchema,
    response: receiptSchema,
  },
  exportReceipt: {
    method: 'POST',
    path: '/receipts/:paymentId/exports',
    summary: 'Issue a receipt; the first export fixes the addressee',
    roles: USER_TIERS,
    params: receiptParamsSchema,
    body: receiptExportSchema,
    response: receiptSchema,
  },
} as const satisfies RouteGroup;
