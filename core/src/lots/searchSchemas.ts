import { z } from 'zod';
import {
  boundingBoxSchema,
  latitudeSchema,
  longitudeSchema,
  type BoundingBox,
} from '../geo';
import {
  createListSchema,
  createQueryNumberSchema,
  queryBooleanSchema,
  requestTimestampSchema,
  timestampSchema,
} from '../schema';
import { DAY_MS, toEpochMs } from '../time';
import { lotSchema, lotTypeSchema } from './schemas';

/** GET /lots returns clusters only when more lots than this match. */
export const MAX_UNCLUSTERED_LOT_COUNT = 150;
const MAX_ESTIMATE_DAYS = 31;

const boundingBoxQuerySchema = z
  .string('invalid_bbox')
  .transform((text) =>
    text.split(',').map((part) => (part.trim() ? Number(part) : NaN))
  )
  .pipe(
    z.custom<BoundingBox>(
      (values) => boundingBoxSchema.safeParse(values).success,
      'invalid_bbox'
    ) as z.ZodType<BoundingBox, number[]>
  )
  .describe('west,south,east,north');

export const areaQuerySchema = z.object({ bbox: boundingBoxQuerySchema });

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const lotSearchQuerySchema = areaQuerySchema.extend({
  type: z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(lotTypeSchema))
    .optional()
    .describe('One or more lot types, separated by commas'),
  availableNow: queryBooleanSchema.optional(),
  reservable: queryBooleanSchema.optional(),
});

const lotClusterSchema = z.object({
  /** lat and lng are the mean position of the cluster's lots. */
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** The smallest box around the cluster's lots; it has no area when they share one position. */
  bbox: boundingBoxSchema,
});
export type LotCluster = z.infer<typeof lotClusterSchema>;

export const lotSearchResultSchema = createListSchema(lotSchema).extend({
  clusters: z.array(lotClusterSchema),
  generatedAt: timestampSchema,
});

export const estimateQuerySchema = z
  .object({ entryAt: requestTimestampSchema, exitAt: requestTimestampSchema })
  .refine((stay) => toEpochMs(stay.exitAt) >= toEpochMs(stay.entryAt), {
    error: 'exit_before_entry',
    path: ['exitAt'],
  })
  .refine(
    (stay) =>
      toEpochMs(stay.exitAt) - toEpochMs(stay.entryAt) <=
      MAX_ESTIMATE_DAYS * DAY_MS,
    { error: 'estimate_too_long', path: ['exitAt'] }
  );
