import { z } from 'zod';
import {
  idSchema,
  requestTimestampSchema,
  slugSchema,
  timestampSchema,
  yenSchema,
} from '../schema';

export const reservationRequestSchema = z.object({
  lotId: slugSchema,
  startAt: requestTimestampSchema,
  endAt: requestTimestampSchema,
  /** Optional when the price is 0. */
  methodId: idSchema.nullish(),
  expectedPriceYen: yenSchema.nullish(),
});
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;

export const reservationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  lotId: z.string(),
  lotName: z.string(),
  lotNameEn: z.string().nullable(),
  stallNo: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  priceYen: z.int(),
  status: z.enum(['booked', 'cancelled', 'used', 'noShow']),
  paymentId: idSchema,
  /** false while the stall is only held for an unfinished payment. */
  isPaid: z.boolean(),
  /** What a cancellation returned or is returning. */
  refundYen: z.int(),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** A window is bookable when one stall is in freeStallNos of all its slots. */
export const freeSlotSchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
  freeStallNos: z.array(z.string()),
});
export type FreeSlot = z.infer<typeof freeSlotSchema>;
