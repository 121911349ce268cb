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

function sumUnrefundedYen(
  tables: Tables,
  where: Where<ReceiptRow>
): Promise<number> {
  return tables.receipts.sum('netYen', { ...where, refundedAt: null });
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
    sumUnrefundedYen(tables, where),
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

/** Steps from each month to the latest receipt before it, so it loads one row for each month that has any. */
export async function listReceiptMonths(
  tables: Tables,
  userId: string
): Promise<ReceiptMonth[]> {
  const findLatest = (where: Where<ReceiptRow>): Promise<ReceiptRow | null> =>
    tables.receipts.findOne(
      { userId, ...where },
      { orderBy: ['paidAt'], direction: 'desc' }
    );
  const months: ReceiptMonth[] = [];
  let latestRow = await findLatest({});
  while (latestRow) {
    const month = toTokyoMonth(latestRow.paidAt);
    const where = buildMonthFilter(userId, month);
    const [receiptCount, totalYen, earlierRow] = await Promise.all([
      tables.receipts.count(where),
      sumUnrefundedYen(tables, where),
      findLatest({
        paidAt: { lt: new Date(getTokyoMonthInterval(month).startMs) },
      }),
    ]);
    months.push({ month, receiptCount, totalYen });
    latestRow = earlierRow;
  }
  return months;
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
