import { z } from 'zod';
import { feeLineItemSchema } from '../fees';
import { quoteSchema } from '../parking';
import {
  methodSummarySchema,
  nextActionSchema,
  paymentContextSchema,
} from '../paymentMethods';
import { idSchema, timestampSchema } from '../schema';

export const UNFINISHED_PAYMENT_STATUSES = ['pending', 'authorising'] as const;

export const paymentStatusSchema = z.enum([
  ...UNFINISHED_PAYMENT_STATUSES,
  'succeeded',
  'failed',
  'refunded',
]);
export const refundStatusSchema = z.enum(['pending', 'succeeded', 'failed']);
export const reversalReasonSchema = z.enum([
  'machine',
  'operator',
  'shop',
  'paid_in_cash',
  'session_voided',
  'reservation_cancelled',
  'late_success',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;
export type ReversalReason = z.infer<typeof reversalReasonSchema>;

/** What was paid for, as it was when the payment started. */
export const purchaseSchema = z.object({
  /** The name of the lot or shop. */
  payeeName: z.string(),
  payeeNameEn: z.string().nullable(),
  stallNo: z.string().nullable(),
  /** Entry and quote time for parking, the window for a reservation, null for a shop. */
  startAt: timestampSchema.nullable(),
  endAt: timestampSchema.nullable(),
  feeLineItems: z.array(feeLineItemSchema),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  context: paymentContextSchema,
  channel: z.enum(['app', 'machine']),
  sessionId: idSchema.nullable(),
  shopId: z.string().nullable(),
  reservationId: idSchema.nullable(),
  lotId: z.string().nullable(),
  /** null when netYen is 0. */
  methodId: idSchema.nullable(),
  method: methodSummarySchema.nullable(),
  purchase: purchaseSchema,
  grossYen: z.int(),
  ticketDiscountYen: z.int(),
  netYen: z.int(),
  pointsEarned: z.int(),
  status: paymentStatusSchema,
  receiptNo: z.string(),
  createdAt: timestampSchema,
  /** When the purchase took effect and its receipt was issued. null if it never did. */
  paidAt: timestampSchema.nullable(),
  exitDeadline: timestampSchema.nullable(),
  nextAction: nextActionSchema.nullable(),
  /** An ErrorCode when status is failed. */
  failureCode: z.string().nullable(),
  retryQuote: quoteSchema.nullable(),
  /** Once set, the purchase is undone whatever status says; the cancellation or refund follows. */
  reversedAt: timestampSchema.nullable(),
  reversalReason: reversalReasonSchema.nullable(),
  refundStatus: refundStatusSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export function isPaymentUnfinished({
  status,
}: {
  status: PaymentStatus;
}): boolean {
  return status === 'pending' || status === 'authorising';
}
