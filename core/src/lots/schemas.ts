import { z } from 'zod';
import {
  feeRuleSchema,
  hasOverlappingRules,
  sessionFeeCapSchema,
} from '../fees';
import { latitudeSchema, longitudeSchema } from '../geo';
import { createTextSchema, slugSchema, timestampSchema } from '../schema';
import { ticketOfferSchema } from '../tickets';

export const lotTypeSchema = z.enum([
  'hourly',
  'reservable',
  'partner',
  'carshare',
]);
export const lotStatusSchema = z.enum(['vacant', 'crowded', 'full', 'unknown']);
export type LotType = z.infer<typeof lotTypeSchema>;
export type LotStatus = z.infer<typeof lotStatusSchema>;

/** 1 to 4 digits, half-width or full-width. Leading zeros are removed. */
export const stallNoSchema = z
  // For a JSON number, the default message names the cause: a string is expected.
  .string({
    error: ({ input }) =>
      typeof input === 'number' ? undefined : 'invalid_stall_no',
  })
  .transform((input) => input.normalize('NFKC').trim())
  .pipe(z.string().regex(/^\d{1,4}$/, 'invalid_stall_no'))
  .transform((digits) => String(Number(digits)));

export const lotInputSchema = z
  .object({
    name: createTextSchema(100),
    nameEn: createTextSchema(100).nullable().default(null),
    nameKana: createTextSchema(100).nullable().default(null),
    address: createTextSchema(200).nullable().default(null),
    addressEn: createTextSchema(200).nullable().default(null),
    type: lotTypeSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    capacity: z.int().min(1).max(9999).nullable().default(null),
    appPayable: z.boolean(),
    reservable: z.boolean(),
    reservableStallNos: z
      .array(stallNoSchema)
      .min(1)
      .max(500)
      .transform((stallNos) => [...new Set(stallNos)])
      .default(['1']),
    feeRules: z.array(feeRuleSchema).max(24),
    sessionFeeCap: sessionFeeCapSchema.nullable().default(null),
    graceMinutes: z.int().min(0).max(1440).nullable().default(null),
    earnsPoints: z.boolean().default(true),
    isListed: z.boolean().default(true),
    ticketOffers: z.array(ticketOfferSchema).max(10).default([]),
  })
  .refine((lot) => !hasOverlappingRules(lot.feeRules), {
    error: 'fee_rules_overlap',
    path: ['feeRules'],
  })
  .refine(
    (lot) => lot.feeRules.length > 0 || !(lot.appPayable || lot.reservable),
    { error: 'fee_rules_required', path: ['feeRules'] }
  )
  .refine(
    (lot) =>
      !lot.reservable || lot.type === 'hourly' || lot.type === 'reservable',
    { error: 'lot_type_not_reservable', path: ['reservable'] }
  );
export type LotInput = z.infer<typeof lotInputSchema>;

export const lotSchema = z.object({
  id: slugSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  address: z.string().nullable(),
  addressEn: z.string().nullable(),
  type: lotTypeSchema,
  lat: z.number(),
  lng: z.number(),
  capacity: z.int().nullable(),
  available: z.int().nullable(),
  status: lotStatusSchema,
  appPayable: z.boolean(),
  reservable: z.boolean(),
  reservableStallNos: z.array(z.string()),
  feeRules: z.array(feeRuleSchema),
  sessionFeeCap: sessionFeeCapSchema.nullable(),
  graceMinutes: z.int().nullable(),
  earnsPoints: z.boolean(),
  /** When false, no search returns the lot. Requests that name its id still work. */
  isListed: z.boolean(),
  /** The tickets that a partner facility issues. */
  ticketOffers: z.array(ticketOfferSchema),
  updatedAt: timestampSchema,
});
export type Lot = z.infer<typeof lotSchema>;
