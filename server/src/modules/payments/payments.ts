import {
  toTokyoDate,
  UNFINISHED_PAYMENT_STATUSES,
  type Page,
  type PageQuery,
  type Payment,
} from '@komadome/core';
import { findPage, mapPage } from '../../database/pagination';
import type { Tables } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';
import { computeHash, generateReadableCode } from '../../support/identifiers';

/** Matches payments with a charge or refund outstanding at the processor. A failed one is only being rechecked. */
export const OUTSTANDING_PAYMENT_FILTER: Where<PaymentRow> = {
  reconcileAt: { ne: null },
  status: { ne: 'failed' },
};

export function toPayment(payment: PaymentRow): Payment {
  return {
    ...payment,
    createdAt: payment.createdAt.toISOString(),
    paidAt: payment.paidAt?.toISOString() ?? null,
    exitDeadline: payment.exitDeadline?.toISOString() ?? null,
    reversedAt: payment.reversedAt?.toISOString() ?? null,
    nextAction:
      payment.actionUrl && !payment.reversedAt
        ? { url: payment.actionUrl }
        : null,
  };
}

/** The stored retryQuote outlives its expiry, after which a response must not offer it. */
export function omitExpiredRetryQuote<
  Result extends Pick<Payment, 'retryQuote'>,
>(result: Result, now: Date): Result {
  return result.retryQuote && new Date(result.retryQuote.expiresAt) <= now
    ? { ...result, retryQuote: null }
    : result;
}

/** Returns the payment as its owner sees it at now. */
export function describePayment(payment: PaymentRow, now: Date): Payment {
  return omitExpiredRetryQuote(toPayment(payment), now);
}

/** Returns YYMMDD-XXXXX-XXXXX. The random part reveals nothing about sales volume. */
export function generateReceiptNo(now: Date): string {
  return [
    toTokyoDate(now).slice(2).replaceAll('-', ''),
    generateReadableCode(5),
    generateReadableCode(5),
  ].join('-');
}

/** Identifies the values that a repeated request must not change. The order of a list does not matter. */
export function hashRequest(
  ...values: (string | number | string[] | null | undefined)[]
): string {
  return computeHash(
    JSON.stringify(
      values.map((value) => (Array.isArray(value) ? value.toSorted() : value))
    )
  );
}

export function assertSameRequest(
  payment: PaymentRow,
  requestHash: string
): void {
  if (payment.requestHash !== requestHash) {
    throw new ApiError('idempotency_conflict');
  }
}

export async function getPayment(
  tables: Tables,
  where: Where<PaymentRow>
): Promise<PaymentRow> {
  return requireFound(await tables.payments.findOne(where));
}

export async function listPayments(
  tables: Tables,
  where: Where<PaymentRow>,
  query: PageQuery
): Promise<Page<Payment>> {
  return mapPage(
    await findPage(tables.payments, where, 'createdAt', query),
    toPayment
  );
}

/** Returns the one payment that is paying or has paid the parking session. */
export function findEffectivePayment(
  tables: Tables,
  sessionId: string
): Promise<PaymentRow | null> {
  return tables.payments.findOne({
    sessionId,
    reversedAt: null,
    status: { ne: 'failed' },
  });
}

export async function hasUnfinishedPayment(
  tables: Tables,
  userId: string
): Promise<boolean> {
  return (
    (await tables.payments.findOne({
      userId,
      status: { in: UNFINISHED_PAYMENT_STATUSES },
    })) !== null
  );
}

/** Returns true while a charge or refund of the user is outstanding at the processor. */
export async function hasOutstandingProcessorWork(
  tables: Tables,
  where: { userId: string; methodId?: string }
): Promise<boolean> {
  return (
    (await tables.payments.findOne({
      ...where,
      ...OUTSTANDING_PAYMENT_FILTER,
    })) !== null
  );
}
