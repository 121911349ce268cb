import { z } from 'zod';
import { paymentSchema } from '../payments';
import {
  createTextSchema,
  idSchema,
  monthSchema,
  timestampSchema,
} from '../schema';

/** The part of a receipt that is fixed when its payment succeeds. */
export const receiptSnapshotSchema = paymentSchema
  .pick({
    receiptNo: true,
    context: true,
    purchase: true,
    method: true,
    grossYen: true,
    ticketDiscountYen: true,
    pointsEarned: true,
  })
  .extend({
    issuerName: z.string(),
    /** The fields of a 適格簡易請求書. null for a shop payment, whose receipt is a 利用明細. */
    invoice: z
      .object({
        registrationNo: z.string(),
        taxPercent: z.int(),
        taxYen: z.int(),
      })
      .nullable(),
  });
export type ReceiptSnapshot = z.infer<typeof receiptSnapshotSchema>;

export const receiptSchema = receiptSnapshotSchema.extend({
  paymentId: idSchema,
  netYen: z.int(),
  paidAt: timestampSchema,
  refundedAt: timestampSchema.nullable(),
  addressee: z.string().nullable(),
  exportCount: z.int(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptMonthSchema = z.object({
  month: monthSchema,
  receiptCount: z.int(),
  /** Omits refunded payments, which receiptCount includes. */
  totalYen: z.int(),
});
export type ReceiptMonth = z.infer<typeof receiptMonthSchema>;

export const receiptExportSchema = z.object({
  /** Blank means no addressee. */
  addressee: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(createTextSchema(60).nullable())
    .nullish(),
});
