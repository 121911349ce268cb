import { z } from 'zod';
import { idSchema, yenSchema } from '../schema';

export const WALLET_KINDS = [
  'paypay',
  'dpay',
  'aupay',
  'rakutenpay',
  'merpay',
] as const;

export const walletKindSchema = z.enum(WALLET_KINDS);
export const methodKindSchema = z.enum(['card', ...WALLET_KINDS]);
export const cardBrandSchema = z.enum([
  'visa',
  'mastercard',
  'jcb',
  'amex',
  'diners',
]);
const cardFundingSchema = z.enum(['credit', 'debit', 'prepaid']);
export const paymentContextSchema = z.enum(['parking', 'shop', 'reservation']);
export type WalletKind = z.infer<typeof walletKindSchema>;
export type MethodKind = z.infer<typeof methodKindSchema>;
export type CardBrand = z.infer<typeof cardBrandSchema>;
export type PaymentContext = z.infer<typeof paymentContextSchema>;

/** What payments and receipts record of a method. */
export const methodSummarySchema = z.object({
  kind: methodKindSchema,
  brand: cardBrandSchema.nullable(),
  last4: z.string().nullable(),
});
export type MethodSummary = z.infer<typeof methodSummarySchema>;

export const paymentMethodSchema = methodSummarySchema.extend({
  id: idSchema,
  userId: idSchema,
  expMonth: z.int().nullable(),
  expYear: z.int().nullable(),
  funding: cardFundingSchema.nullable(),
  threeDSReady: z.boolean(),
  providerRef: z.string(),
  isDefault: z.boolean(),
  status: z.enum(['active', 'expired', 'revoked']),
  revocationReason: z.enum(['provider', 'unknown_device']).nullable(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** A 3-D Secure or wallet page that the user has to open. */
export const nextActionSchema = z.object({ url: z.string() });

export const methodRegistrationSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'authorising', 'succeeded', 'failed']),
  method: paymentMethodSchema.nullable(),
  nextAction: nextActionSchema.nullable(),
  failureCode: z.string().nullable(),
});
export type MethodRegistration = z.infer<typeof methodRegistrationSchema>;

export const methodLimitsSchema = z.record(
  methodKindSchema,
  z.object({ minYen: yenSchema, maxYen: yenSchema })
);
export type MethodLimits = z.infer<typeof methodLimitsSchema>;
