import { getTokyoDayInterval } from '@komadome/core';
import { findPage } from '../../database/pagination';
import type { Store } from '../../database/Store';
import { toTimeRange } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';
import type { ProcessorCharge } from '../../integrations/processor/processorSchemas';
import type { ServerContext } from '../../ServerContext';
import {
  listPaymentProblems,
  type PaymentProblem,
} from './listPaymentProblems';

const PAGE_SIZE = 1000;

type ComparisonContext = Pick<ServerContext, 'store' | 'paymentProcessor'>;

export interface PaymentComparison {
  paymentId: string;
  payment: PaymentRow | null;
  charge: ProcessorCharge | null;
  problems: PaymentProblem[];
}

async function* listDailyPayments(
  store: Store,
  date: string
): AsyncIterable<PaymentRow> {
  const where = { createdAt: toTimeRange(getTokyoDayInterval(date)) };
  let cursor: string | undefined;
  do {
    const page = await findPage(store.payments, where, 'createdAt', {
      cursor,
      limit: PAGE_SIZE,
    });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Reads both records again: they can have different dates around midnight, or change after they were listed. */
async function compareById(
  { store, paymentProcessor }: ComparisonContext,
  paymentId: string
): Promise<PaymentComparison> {
  const charge = await paymentProcessor.getCharge(paymentId);
  const payment = await store.payments.findOne({ id: paymentId });
  return {
    paymentId,
    payment,
    charge,
    problems: listPaymentProblems(payment, charge),
  };
}

/** Yields each payment created on date (Asia/Tokyo), newest first, then the date's other charges that have a problem. */
export async function* compareDailyPayments(
  context: ComparisonContext,
  date: string
): AsyncIterable<PaymentComparison> {
  const unmatchedCharges = new Map<string, ProcessorCharge>();
  for await (const charge of context.paymentProcessor.listCharges(date)) {
    unmatchedCharges.set(charge.paymentId, charge);
  }
  for await (const payment of listDailyPayments(context.store, date)) {
    const charge = unmatchedCharges.get(payment.id) ?? null;
    unmatchedCharges.delete(payment.id);
    yield listPaymentProblems(payment, charge).length > 0
      ? await compareById(context, payment.id)
      : { paymentId: payment.id, payment, charge, problems: [] };
  }
  for (const paymentId of unmatchedCharges.keys()) {
    const comparison = await compareById(context, paymentId);
    if (comparison.problems.length > 0) {
      yield comparison;
    }
  }
}
