import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo';
import { createQueryNumberSchema } from '../schema';

/** [west, south, east, north] */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west <= east && south <= north);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

export const boundingBoxQuerySchema = z
  .string('invalid_bbox')
  .transform((text) =>
    text.split(',').map((part) => (part.trim() ? Number(part) : NaN))
  )
  .pipe(
    z.custom<BoundingBox>(
      (values) => boundingBoxSchema.safeParse(values).success,
      'invalid_bbox'
    ) as z.ZodType<BoundingBox, number[]>
  );

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
