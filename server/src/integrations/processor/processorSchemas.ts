import { idSchema, timestampSchema, walletKindSchema } from '@komadome/core';
import { z } from 'zod';

const actionUrlSchema = z.url({ protocol: /^https?$/ }).nullable();
const operationStatusSchema = z.enum([
  'pending',
  'requires_action',
  'succeeded',
  'failed',
]);

export const registrationRequestSchema = z.union([
  z.object({
    kind: z.literal('card'),
    cardToken: z.string(),
    returnUrl: z.url(),
  }),
  z.object({ kind: walletKindSchema, returnUrl: z.url() }),
]);
export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;

export const processorCardSchema = z.object({
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  funding: z.string(),
});
export type ProcessorCard = z.infer<typeof processorCardSchema>;

export const processorRegistrationSchema = z.object({
  registrationId: idSchema,
  status: operationStatusSchema,
  actionUrl: actionUrlSchema,
  failureCode: z.string().nullable(),
  card: processorCardSchema.nullable(),
  /** The 3-D Secure result of a card. */
  transStatus: z.string().nullable(),
  transStatusReason: z.string().nullable(),
  /** Present when status is succeeded. */
  method: z
    .object({ providerRef: z.string(), fingerprint: z.string() })
    .nullable(),
});
export type ProcessorRegistration = z.infer<typeof processorRegistrationSchema>;

export const chargeRequestSchema = z.object({
  providerRef: z.string(),
  amountYen: z.int().min(1),
  description: z.string(),
  returnUrl: z.url(),
});
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;

export const processorRefundSchema = z.object({
  refundId: z.string(),
  status: z.enum(['pending', 'succeeded', 'failed']),
});
export type ProcessorRefund = z.infer<typeof processorRefundSchema>;

export const processorChargeSchema = z.object({
  paymentId: idSchema,
  amountYen: z.int(),
  status: operationStatusSchema,
  actionUrl: actionUrlSchema,
  failureCode: z.string().nullable(),
  refunds: z.array(processorRefundSchema),
  createdAt: timestampSchema,
});
export type ProcessorCharge = z.infer<typeof processorChargeSchema>;

export const processorEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('charge.updated'), paymentId: idSchema }),
  z.object({
    type: z.literal('registration.updated'),
    registrationId: idSchema,
  }),
  z.object({ type: z.literal('method.revoked'), providerRef: z.string() }),
]);
export type ProcessorEvent = z.infer<typeof processorEventSchema>;
