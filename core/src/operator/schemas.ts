import { z } from 'zod';
import { slugSchema } from '../schema';

export const apiKeyRequestSchema = z.discriminatedUnion('role', [
  z.object({ role: z.enum(['machine', 'facility']), lotId: slugSchema }),
  z.object({ role: z.literal('shop'), shopId: slugSchema }),
  z.object({ role: z.literal('admin') }),
]);
export type ApiKeyRequest = z.infer<typeof apiKeyRequestSchema>;
