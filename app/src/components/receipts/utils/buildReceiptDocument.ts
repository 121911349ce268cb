import {
  formatMethodName,
  formatYen,
  getTokyoDateParts,
  selectLocalizedText,
  toTokyoTime,
  type Language,
  type Receipt,
} from '@komadome/core';
import type { TFunction } from 'i18next';
import { createTranslator } from '../../../locales';

/** An addressee that was typed with its honorific gets no second one. */
const HONORIFIC_PATTERN = /(様|さま|御中|各位|\s殿)$/;

export interface DocumentRow {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** Every text of a receipt, unescaped. The preview and the PDF both draw it, so they cannot differ. */
export interface ReceiptDocument {
  language: Language;
  title: string;
  kind: string;
  stamps: string[];
  numberLine: string;
  date: string;
  addresseeLine: string | null;
  amount: DocumentRow;
  note: string;
  detailRows: DocumentRow[];
  amountRows: DocumentRow[];
  issuerName: string;
  registrationLine: string | null;
}

/** Always with the year, unlike Formatter.formatDate. */
function formatFullDate(t: TFunction, timestamp: string): string {
  const { year, month, day } = getTokyoDateParts(timestamp);
  const monthName = t('format.monthNames').split(' ')[month - 1];
  return t('format.dateWithYear', { year, monthName, day });
}

function buildDetailRows(
  t: TFunction,
  { context, purchase, method, paidAt }: Receipt,
  language: Language
): DocumentRow[] {
  const formatTime = (timestamp: string | null): string | null =>
    timestamp && `${formatFullDate(t, timestamp)} ${toTokyoTime(timestamp)}`;
  const period = context === 'reservation' ? context : 'parking';
  const valuesByKey = [
    [
      context === 'shop' ? 'shop' : 'lot',
      selectLocalizedText(purchase.payeeName, purchase.payeeNameEn, language),
    ],
    ['stall', purchase.stallNo],
    [`start.${period}`, formatTime(purchase.startAt)],
    [`end.${period}`, formatTime(purchase.endAt)],
    ['paidAt', formatTime(paidAt)],
    [
      'method',
      method
        ? formatMethodName(method, language)
        : t('receipts.document.noCharge'),
    ],
  ] as const;
  return valuesByKey.flatMap(([key, value]) =>
    value ? { label: t(`receipts.document.${key}`), value } : []
  );
}

function buildAmountRows(
  t: TFunction,
  { invoice, grossYen, ticketDiscountYen, netYen }: Receipt
): DocumentRow[] {
  if (!invoice) {
    return [];
  }
  const amountsByKey = [
    ['fee', grossYen],
    ['ticketDiscount', -ticketDiscountYen],
    ['total', netYen],
    ['taxable', netYen],
    ['tax', invoice.taxYen],
  ] as const;
  return amountsByKey
    .filter(([key]) => key !== 'ticketDiscount' || ticketDiscountYen > 0)
    .map(([key, amountYen]) => ({
      label: t(`receipts.document.${key}`, { taxPercent: invoice.taxPercent }),
      value: formatYen(amountYen),
      isTotal: key === 'total',
    }));
}

/** receipt.exportCount includes the copy that is being drawn. */
export function buildReceiptDocument(
  receipt: Receipt,
  language: Language
): ReceiptDocument {
  const { t } = createTranslator(language);
  const { receiptNo, invoice, addressee, refundedAt } = receipt;
  const hasHonorific =
    language === 'ja' && HONORIFIC_PATTERN.test(addressee ?? '');
  return {
    language,
    title: t(`receipts.document.${invoice ? 'receipt' : 'statement'}`),
    kind: t(`receipts.document.${invoice ? 'invoiceKind' : 'statementKind'}`),
    stamps: [
      ...(receipt.exportCount > 1 ? [t('receipts.document.reissued')] : []),
      ...(refundedAt ? [t('receipts.document.refunded')] : []),
    ],
    numberLine: t('receipts.document.number', { receiptNo }),
    date: formatFullDate(t, receipt.paidAt),
    addresseeLine:
      addressee && !hasHonorific
        ? t('receipts.document.addressee', { addressee })
        : addressee,
    amount: {
      label: t('receipts.document.amount'),
      value: formatYen(receipt.netYen),
    },
    note: refundedAt
      ? t('receipts.document.refundNote', {
          date: formatFullDate(t, refundedAt),
        })
      : t(`receipts.document.acknowledgement.${receipt.context}`),
    detailRows: buildDetailRows(t, receipt, language),
    amountRows: buildAmountRows(t, receipt),
    issuerName: receipt.issuerName,
    registrationLine:
      invoice &&
      t('receipts.document.registrationNo', {
        registrationNo: invoice.registrationNo,
      }),
  };
}
