import { z } from 'zod';
import { positionSchema } from '../geo';
import { paymentSchema } from '../payments';
import { idSchema, timestampSchema } from '../schema';
import { ticketIdsSchema } from '../tickets';

export const QR_TOKEN_TTL_SECONDS = 60;
export const MEMBER_CARD_TOKEN_TTL_HOURS = 25;
export const MEMBER_CARD_CACHE_HOURS = 24;

export const qrPurposeSchema = z.enum(['machinePay', 'memberCard']);
export type QrPurpose = z.infer<typeof qrPurposeSchema>;

export const qrTokenRequestSchema = z.object({
  purpose: qrPurposeSchema,
  /** Defaults to the user's default method. Ignored with seriesId, as is ticketIds. */
  methodId: idSchema.nullish(),
  ticketIds: ticketIdsSchema,
  position: positionSchema.nullish(),
  /** Asks for the successor of the token that is valid now, or a token valid from now if none is. A repeat returns the same token. */
  seriesId: idSchema.nullish(),
});
export type QrTokenRequest = z.infer<typeof qrTokenRequestSchema>;

export const qrTokenSchema = z.object({
  token: z.string(),
  userId: idSchema,
  purpose: qrPurposeSchema,
  qrPayload: z.string(),
  validFrom: timestampSchema,
  expiresAt: timestampSchema,
  /** null for a memberCard token. */
  seriesId: idSchema.nullable(),
  serverTime: timestampSchema,
});
export type QrToken = z.infer<typeof qrTokenSchema>;

/** code is an ErrorCode. */
export const scanRejectionSchema = z.object({
  code: z.string(),
  at: timestampSchema,
});
export type ScanRejection = z.infer<typeof scanRejectionSchema>;

export const tokenSeriesSchema = z.object({
  payment: paymentSchema.nullable(),
  lastRejection: scanRejectionSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  serverTime: timestampSchema,
});
export type TokenSeries = z.infer<typeof tokenSeriesSchema>;
