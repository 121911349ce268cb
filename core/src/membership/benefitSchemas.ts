import { z } from 'zod';
import {
  createTextSchema,
  externalIdSchema,
  slugSchema,
  yenSchema,
} from '../schema';

export const benefitInputSchema = z.object({
  name: createTextSchema(100),
  nameEn: createTextSchema(100).nullable().default(null),
  description: createTextSchema(300).nullable().default(null),
  descriptionEn: createTextSchema(300).nullable().default(null),
  /** The partner facility that gives the benefit; null when every facility does. */
  lotId: slugSchema.nullable().default(null),
});

export const benefitSchema = benefitInputSchema.extend({ id: slugSchema });
export type Benefit = z.infer<typeof benefitSchema>;

export const locatedBenefitSchema = benefitSchema.extend({
  facilityName: z.string().nullable(),
  facilityNameEn: z.string().nullable(),
  distanceMeters: z.number().nullable(),
});
export type LocatedBenefit = z.infer<typeof locatedBenefitSchema>;

export const memberScanSchema = z.object({
  transactionId: externalIdSchema,
  /** The QR payload or the barcode's memberNo. */
  scanPayload: z.string().max(4096),
  amountYen: yenSchema.nullable().default(null),
});
export type MemberScan = z.infer<typeof memberScanSchema>;
