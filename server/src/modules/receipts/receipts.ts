import {
  applyReceiptExport,
  calculateIncludedTaxYen,
  CONSUMPTION_TAX_PERCENT,
  getTokyoMonthInterval,
  toTokyoMonth,
  type Page,
  type PageQuery,
  type Receipt,
  type ReceiptMonth,
} from '@komadome/core';
import { findPage, mapPage } from '../../database/pagination';
import type { Store, Tables, Transaction } from '../../database/Store';
import { toTimeRange, updateRow, type Where } from '../../database/Table';
import type { PaymentRow, ReceiptRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';

type ReceiptKey = Pick<ReceiptRow, 'id' | 'userId'>;

function toReceipt({
  id,
  snapshot,
  netYen,
  paidAt,
  refundedAt,
  addressee,
  exportCount,
}: ReceiptRow): Receipt {
  return {
    ...snapshot,
    paymentId: id,
    netYen,
    addressee,
    exportCount,
    paidAt: paidAt.toISOString(),
    refundedAt: refundedAt?.toISOString() ?? null,
  };
}

export function issueReceipt(
  transaction: Transaction,
  payment: PaymentRow,
  issuer: { name: string; registrationNo: string },
  paidAt: Date
): Promise<void> {
  const {
    id,
    userId,
    netYen,
    receiptNo,
    context,
    purchase,
    method,
    grossYen,
    ticketDiscountYen,
    pointsEarned,
  } = payment;
  const invoice =
    context === 'shop'
      ? null
      : {
          registrationNo: issuer.registrationNo,
          taxPercent: CONSUMPTION_TAX_PERCENT,
          taxYen: calculateIncludedTaxYen(netYen),
        };
  return transaction.receipts.insert({
    id,
    userId,
    paidAt,
    netYen,
    snapshot: {
      receiptNo,
      context,
      purchase,
      method,
      grossYen,
      ticketDiscountYen,
      pointsEarned,
      issuerName: issuer.name,
      invoice,
    },
    addressee: null,
    exportCount: 0,
    refundedAt: null,
  });
}

export async function markReceiptRefunded(
  transaction: Transaction,
  paymentId: string,
  refundedAt: Date
): Promise<void> {
  await transaction.receipts.update({ id: paymentId }, { refundedAt });
}

export async function getReceipt(
  tables: Tables,
  key: ReceiptKey
): Promise<Receipt> {
  return toReceipt(requireFound(await tables.receipts.findOne(key)));
}

function buildMonthFilter(userId: string, month: string): Where<ReceiptRow> {
  return { userId, paidAt: toTimeRange(getTokyoMonthInterval(month)) };
}

export async function listReceipts(
  tables: Tables,
  userId: string,
  query: PageQuery & { month?: string }
): Promise<Page<Receipt> & { totalYen: number }> {
  const where = query.month
    ? buildMonthFilter(userId, query.month)
    : { userId };
  const [page, totalYen] = await Promise.all([
    findPage(tables.receipts, where, 'paidAt', query),
    tables.receipts.sum('netYen', { ...where, refundedAt: null }),
  ]);
  return { ...mapPage(page, toReceipt), totalYen };
}

/** Oldest first. */
export async function listMonthReceipts(
  tables: Tables,
  userId: string,
  month: string
): Promise<Receipt[]> {
  const rows = await tables.receipts.findMany(buildMonthFilter(userId, month), {
    orderBy: ['paidAt', 'id'],
  });
  return rows.map(toReceipt);
}

/** Newest first. */
export async function listReceiptMonths(
  tables: Tables,
  userId: string
): Promise<ReceiptMonth[]> {
  const rows = await tables.receipts.findMany(
    { userId },
    {
      columns: ['paidAt', 'netYen', 'refundedAt'],
      orderBy: ['paidAt'],
      direction: 'desc',
    }
  );
  const months = new Map<string, ReceiptMonth>();
  for (const { paidAt, netYen, refundedAt } of rows) {
    const month = toTokyoMonth(paidAt);
    const { receiptCount = 0, totalYen = 0 } = months.get(month) ?? {};
    months.set(month, {
      month,
      receiptCount: receiptCount + 1,
      totalYen: totalYen + (refundedAt ? 0 : netYen),
    });
  }
  return [...months.values()];
}

export function recordReceiptExport(
  store: Store,
  key: ReceiptKey,
  addressee: string | null
): Promise<Receipt> {
  return store.runTransaction(async ({ receipts }) => {
    const receipt = requireFound(await receipts.findOne(key, { lock: 'wait' }));
    return toReceipt(
      await updateRow(receipts, receipt, applyReceiptExport(receipt, addressee))
    );
  });
}
