import { getTokyoDateParts, type Instant } from '../time';
import type {
  MethodLimits,
  MethodSummary,
  PaymentContext,
  PaymentMethod,
} from './schemas';

type MethodState = Pick<
  PaymentMethod,
  'kind' | 'brand' | 'status' | 'expMonth' | 'expYear'
>;

export interface MethodUsage {
  context: PaymentContext;
  /** null when the amount is not known yet, as on the machine QR screen. */
  netYen: number | null;
  /** undefined until the app has loaded them; the amount is then left to the server. */
  limits: MethodLimits | undefined;
  now: Instant;
}

export type MethodErrorCode =
  | 'method_expired'
  | 'method_revoked'
  | 'brand_not_accepted'
  | 'amount_below_method_minimum'
  | 'amount_above_method_maximum';

/** A card is valid through the last day of expMonth. expYear has four digits. */
export function isCardExpired(
  expMonth: number,
  expYear: number,
  now: Instant
): boolean {
  const { year, month } = getTokyoDateParts(now);
  return expYear * 12 + expMonth < year * 12 + month;
}

export function getMethodStatus(
  { status, expMonth, expYear }: MethodState,
  now: Instant
): PaymentMethod['status'] {
  const hasExpired =
    expMonth !== null &&
    expYear !== null &&
    isCardExpired(expMonth, expYear, now);
  return status === 'active' && hasExpired ? 'expired' : status;
}

/** JCB, American Express and Diners Club pay for parking only. */
export function isBrandAccepted(
  { kind, brand }: Pick<MethodSummary, 'kind' | 'brand'>,
  context: PaymentContext
): boolean {
  return (
    context === 'parking' ||
    kind !== 'card' ||
    brand === 'visa' ||
    brand === 'mastercard'
  );
}

/** Returns why method cannot pay, or null when it can. */
export function findMethodError(
  method: MethodState,
  { context, netYen, limits, now }: MethodUsage
): MethodErrorCode | null {
  const status = getMethodStatus(method, now);
  if (status !== 'active') {
    return `method_${status}`;
  }
  if (!isBrandAccepted(method, context)) {
    return 'brand_not_accepted';
  }
  if (!netYen || !limits) {
    return null;
  }
  const { minYen, maxYen } = limits[method.kind];
  if (netYen < minYen) {
    return 'amount_below_method_minimum';
  }
  return netYen > maxYen ? 'amount_above_method_maximum' : null;
}
