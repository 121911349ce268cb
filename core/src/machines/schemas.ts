import { z } from 'zod';
import { stallNoSchema } from '../lots';
import { quoteSchema, quoteVersionSchema } from '../parking';
import { paymentSchema } from '../payments';
import {
  externalIdSchema,
  idSchema,
  requestTimestampSchema,
  yenSchema,
} from '../schema';
import { ticketCodesSchema } from '../tickets';

export const stallEventSchema = z.object({
  eventId: externalIdSchema,
  stallNo: stallNoSchema,
  occurredAt: requestTimestampSchema,
});
export type StallEvent = z.infer<typeof stallEventSchema>;

export const cashPaymentSchema = z.object({
  eventId: externalIdSchema,
  occurredAt: requestTimestampSchema,
  grossYen: yenSchema,
  ticketCodes: ticketCodesSchema,
});
export type CashPayment = z.infer<typeof cashPaymentSchema>;

export const machineQuoteRequestSchema = z.object({
  stallNo: stallNoSchema,
  ticketCodes: ticketCodesSchema,
});
export type MachineQuoteRequest = z.infer<typeof machineQuoteRequestSchema>;

/** ticketDiscountYen is the value of the request's ticketCodes, which a quote does not consume. */
export const machineQuoteSchema = quoteSchema.extend({
  ticketDiscountYen: z.int(),
});
export type MachineQuote = z.infer<typeof machineQuoteSchema>;

export const machineScanSchema = z.object({
  qrPayload: z.string().max(4096),
  sessionId: idSchema,
  quoteVersion: quoteVersionSchema,
  ticketCodes: ticketCodesSchema,
});
export type MachineScan = z.infer<typeof machineScanSchema>;

/** A payment without personal data. paymentId and receiptNo are null when the reversal arrived before the payment. */
export const machineTransactionSchema = paymentSchema
  .pick({
    status: true,
    sessionId: true,
    grossYen: true,
    ticketDiscountYen: true,
    netYen: true,
    failureCode: true,
    retryQuote: true,
    exitDeadline: true,
    reversedAt: true,
    refundStatus: true,
  })
  .extend({
    transactionId: z.string(),
    paymentId: idSchema.nullable(),
    receiptNo: z.string().nullable(),
  });
export type MachineTransaction = z.infer<typeof machineTransactionSchema>;
