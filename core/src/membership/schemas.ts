import { z } from 'zod';
import { idSchema, timestampSchema } from '../schema';

export const pointsReasonSchema = z.enum([
  'parking',
  'shop',
  'reservation',
  'facility',
  'refund',
]);
export type PointsReason = z.infer<typeof pointsReasonSchema>;

export const pointsEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  reason: pointsReasonSchema,
  at: timestampSchema,
  /** The name of the lot, shop or facility. */
  sourceName: z.string(),
  sourceNameEn: z.string().nullable(),
  paymentId: idSchema.nullable(),
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
