import { z } from 'zod';
import { createTextSchema } from '../schema';
import { coordinatesQuerySchema } from './searchSchemas';

/** In ranking order. */
export const GEOCODE_KINDS = [
  'station',
  'municipality',
  'town',
  'lot',
] as const;
export type GeocodeKind = (typeof GEOCODE_KINDS)[number];

export const geocodeQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ q: createTextSchema(200) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'Expected both lat and lng, or neither',
    path: ['lat'],
  });

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const geocodeResultSchema = stationSchema.extend({
  kind: z.enum(GEOCODE_KINDS),
  /** Tells results of one name apart: the prefecture and municipality, or a lot's address. */
  region: z.string().nullable(),
  regionEn: z.string().nullable(),
  /** null unless kind is 'lot'. */
  lotId: z.string().nullable(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
