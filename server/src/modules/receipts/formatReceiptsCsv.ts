import {
  formatMethodName,
  selectLocalizedText,
  type Language,
  type LocalizedText,
  type PaymentContext,
  type Receipt,
} from '@komadome/core';
import { formatExcelCsv, type CsvCell } from '../../support/formatExcelCsv';
import { formatTokyoTimestamp } from '../../support/formatTokyoTimestamp';

type Column = [
  header: LocalizedText,
  getCell: (receipt: Receipt, language: Language) => CsvCell,
];

const CONTEXT_NAMES: Record<PaymentContext, LocalizedText> = {
  parking: { ja: '駐車料金', en: 'Parking' },
  reservation: { ja: '駐車場予約', en: 'Reservation' },
  shop: { ja: 'お店で支払い', en: 'Shop payment' },
};

/** The amount and the tax of a refunded payment are 0, so that the sum of each column is what can be claimed. */
const COLUMNS: Column[] = [
  [
    { ja: '支払日時', en: 'Paid at' },
    ({ paidAt }) => formatTokyoTimestamp(paidAt),
  ],
  [{ ja: '領収書番号', en: 'Receipt no.' }, ({ receiptNo }) => receiptNo],
  [
    { ja: '種別', en: 'Type' },
    ({ context }, language) => CONTEXT_NAMES[context][language],
  ],
  [
    { ja: '駐車場・店舗', en: 'Lot or shop' },
    ({ purchase }, language) =>
      selectLocalizedText(purchase.payeeName, purchase.payeeNameEn, language),
  ],
  [
    { ja: '支払額（税込）', en: 'Amount (JPY)' },
    ({ netYen, refundedAt }) => (refundedAt ? 0 : netYen),
  ],
  [
    { ja: '内消費税', en: 'Included tax (JPY)' },
    ({ invoice, refundedAt }) => invoice && (refundedAt ? 0 : invoice.taxYen),
  ],
  [
    { ja: '税率', en: 'Tax rate' },
    ({ invoice }) => invoice && `${invoice.taxPercent}%`,
  ],
  [{ ja: '料金', en: 'Fee (JPY)' }, ({ grossYen }) => grossYen],
  [
    { ja: 'サービス券割引', en: 'Ticket discount (JPY)' },
    ({ ticketDiscountYen }) => ticketDiscountYen,
  ],
  [
    { ja: '返金額', en: 'Refund (JPY)' },
    ({ netYen, refundedAt }) => (refundedAt ? netYen : 0),
  ],
  [
    { ja: '返金日時', en: 'Refunded at' },
    ({ refundedAt }) => formatTokyoTimestamp(refundedAt),
  ],
  [
    { ja: '支払方法', en: 'Method' },
    ({ method }, language) => method && formatMethodName(method, language),
  ],
  [{ ja: '車室番号', en: 'Stall' }, ({ purchase }) => purchase.stallNo],
  [
    { ja: '利用開始', en: 'From' },
    ({ purchase }) => formatTokyoTimestamp(purchase.startAt),
  ],
  [
    { ja: '利用終了', en: 'Until' },
    ({ purchase }) => formatTokyoTimestamp(purchase.endAt),
  ],
  [
    { ja: '発行事業者', en: 'Invoice issuer' },
    ({ invoice, issuerName }) => invoice && issuerName,
  ],
  [
    { ja: '登録番号', en: 'Registration no.' },
    ({ invoice }) => invoice?.registrationNo,
  ],
  [{ ja: '宛名', en: 'Addressee' }, ({ addressee }) => addressee],
];

export function formatReceiptsCsv(
  receipts: Receipt[],
  language: Language
): string {
  return formatExcelCsv(
    [
      COLUMNS.map(([header]) => header[language]),
      ...receipts.map((receipt) =>
        COLUMNS.map(([, getCell]) => getCell(receipt, language))
      ),
    ],
    { hasBom: true }
  );
}
