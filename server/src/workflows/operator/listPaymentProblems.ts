import { isPaymentUnfinished, type PaymentStatus } from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import type { ProcessorCharge } from '../../integrations/processor/processorSchemas';

export type PaymentProblem =
  | 'refund_failed'
  | 'missing_payment'
  | 'missing_charge'
  | 'amount_mismatch'
  | 'status_mismatch'
  | 'duplicate_refund';

function countRefunds({ refunds }: ProcessorCharge): number {
  return refunds.filter(({ status }) => status === 'succeeded').length;
}

/** Returns the charge's state as a payment status. Every unfinished charge is pending. */
export function getChargeStatus(charge: ProcessorCharge): PaymentStatus {
  if (countRefunds(charge) > 0) {
    return 'refunded';
  }
  return charge.status === 'requires_action' ? 'pending' : charge.status;
}

/** Compares the two records of one payment id, of which at least one exists. */
export function listPaymentProblems(
  payment: PaymentRow | null,
  charge: ProcessorCharge | null
): PaymentProblem[] {
  if (!payment) {
    return ['missing_payment'];
  }
  const problems: PaymentProblem[] =
    payment.refundStatus === 'failed' ? ['refund_failed'] : [];
  if (!charge) {
    const needsCharge = payment.netYen > 0 && payment.status !== 'failed';
    return needsCharge ? [...problems, 'missing_charge'] : problems;
  }
  // A charge that was cancelled before its create call arrived has no amount.
  if (charge.status !== 'failed' && charge.amountYen !== payment.netYen) {
    problems.push('amount_mismatch');
  }
  const status = isPaymentUnfinished(payment) ? 'pending' : payment.status;
  if (getChargeStatus(charge) !== status) {
    problems.push('status_mismatch');
  }
  if (countRefunds(charge) > 1) {
    problems.push('duplicate_refund');
  }
  return problems;
}
