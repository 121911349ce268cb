import type { Language, LocalizedText } from '../text';
import type { CardBrand, MethodKind, MethodSummary } from './schemas';

export const CARD_BRAND_NAMES: Record<CardBrand, string> = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  jcb: 'JCB',
  amex: 'American Express',
  diners: 'Diners Club',
};

const KIND_NAMES: Record<MethodKind, LocalizedText> = {
  card: { ja: 'クレジットカード', en: 'Credit card' },
  paypay: { ja: 'PayPay', en: 'PayPay' },
  dpay: { ja: 'd払い', en: 'd払い' },
  aupay: { ja: 'au PAY', en: 'au PAY' },
  rakutenpay: { ja: '楽天ペイ', en: 'Rakuten Pay' },
  merpay: { ja: 'メルペイ', en: 'Merpay' },
};

/** Returns text such as "Visa •••• 4242" or "PayPay". */
export function formatMethodName(
  { kind, brand, last4 }: MethodSummary,
  language: Language
): string {
  return brand
    ? `${CARD_BRAND_NAMES[brand]} •••• ${last4}`
    : KIND_NAMES[kind][language];
}
