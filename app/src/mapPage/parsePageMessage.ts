import { boundingBoxSchema, coordinatesSchema } from '@komadome/core';
import { z } from 'zod';
import type { PageMessage } from './protocol';

const pageMessageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['ready', 'error']) }),
  z.object({
    type: z.literal('viewportChanged'),
    viewport: z.object({
      camera: z.object({ center: coordinatesSchema, zoom: z.number() }),
      bbox: boundingBoxSchema,
    }),
    cameraVersion: z.number(),
  }),
  z.object({ type: z.literal('pinPressed'), pinId: z.string() }),
]);

/** Returns null for text outside the protocol: the page also runs a third party's script. */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
