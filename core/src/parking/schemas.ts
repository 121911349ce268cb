import { z } from 'zod';
import { feeIncreaseSchema, parkingFeeSchema } from '../fees';
import { idSchema, timestampSchema } from '../schema';

export const QUOTE_TTL_MINUTES = 10;
export const EXIT_DEADLINE_MINUTES = 15;

export const quoteVersionSchema = z.int32().min(1);

export const parkingSessionStatusSchema = z.enum([
  'open',
  'quoted',
  'paying',
  'paid',
  'failed',
  'expired',
]);
export type ParkingSessionStatus = z.infer<typeof parkingSessionStatusSchema>;

/** feeYen is the fee so far while unpaid, and the gross amount paid afterwards. */
export const parkingSessionSchema = parkingFeeSchema.extend({
  id: idSchema,
  lotId: z.string(),
  lotName: z.string(),
  lotNameEn: z.string().nullable(),
  stallNo: z.string(),
  entryAt: timestampSchema,
  exitDeadline: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  status: parkingSessionStatusSchema,
  /** true for the session of a paid car that stayed past its exitDeadline. */
  isFollowOn: z.boolean(),
  nextIncrease: feeIncreaseSchema.nullable(),
});
export type ParkingSession = z.infer<typeof parkingSessionSchema>;

export const UPCOMING_INCREASE_COUNT = 6;

export const trackedSessionSchema = parkingSessionSchema.extend({
  /** Up to UPCOMING_INCREASE_COUNT increases, starting with nextIncrease. */
  upcomingIncreases: z.array(feeIncreaseSchema),
});
export type TrackedSession = z.infer<typeof trackedSessionSchema>;

export const quoteSchema = parkingFeeSchema.extend({
  sessionId: idSchema,
  quoteVersion: quoteVersionSchema,
  lotId: z.string(),
  stallNo: z.string(),
  entryAt: timestampSchema,
  quotedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export function buildParkingIdempotencyKey({
  sessionId,
  quoteVersion,
}: Pick<Quote, 'sessionId' | 'quoteVersion'>): string {
  return `${sessionId}:${quoteVersion}`;
}
