import { formatExcelCsv, type CsvCell } from '../support/formatExcelCsv';
import { formatTokyoTimestamp } from '../support/formatTokyoTimestamp';
import type { PaymentComparison } from '../workflows/operator/compareDailyPayments';
import { getChargeStatus } from '../workflows/operator/listPaymentProblems';

/** payee_id and method have a text prefix, because Excel reads an id such as 0012 or 1-2 as a number or a date. */
const COLUMNS: Record<string, (comparison: PaymentComparison) => CsvCell> = {
  payment_id: ({ paymentId }) => paymentId,
  problems: ({ problems }) => problems.join(' '),
  receipt_no: ({ payment }) => payment?.receiptNo,
  created_at_jst: ({ payment, charge }) =>
    formatTokyoTimestamp((payment ?? charge)?.createdAt),
  paid_at_jst: ({ payment }) => formatTokyoTimestamp(payment?.paidAt),
  context: ({ payment }) => payment?.context,
  channel: ({ payment }) => payment?.channel,
  payee_id: ({ payment }) =>
    payment &&
    (payment.shopId ? `shop:${payment.shopId}` : `lot:${payment.lotId}`),
  payee_name: ({ payment }) => payment?.purchase.payeeName,
  stall_no: ({ payment }) => payment?.purchase.stallNo,
  method: ({ payment }) =>
    payment?.method?.last4
      ? `${payment.method.brand} ${payment.method.last4}`
      : payment?.method?.kind,
  gross_yen: ({ payment }) => payment?.grossYen,
  ticket_discount_yen: ({ payment }) => payment?.ticketDiscountYen,
  net_yen: ({ payment }) => payment?.netYen,
  points_earned: ({ payment }) => payment?.pointsEarned,
  status: ({ payment }) => payment?.status,
  failure_code: ({ payment }) => payment?.failureCode,
  reversed_at_jst: ({ payment }) => formatTokyoTimestamp(payment?.reversedAt),
  reversal_reason: ({ payment }) => payment?.reversalReason,
  refund_status: ({ payment }) => payment?.refundStatus,
  processor_status: ({ charge }) => charge && getChargeStatus(charge),
  processor_amount_yen: ({ charge }) => charge?.amountYen,
};

export function formatCsvHeader(): string {
  return formatExcelCsv([Object.keys(COLUMNS)], { hasBom: true });
}

export function formatCsvRow(comparison: PaymentComparison): string {
  return formatExcelCsv([
    Object.values(COLUMNS).map((getCell) => getCell(comparison)),
  ]);
}
