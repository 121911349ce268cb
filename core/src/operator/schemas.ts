import { z } from 'zod';
import { slugSchema } from '../schema';

/** Ignoring a scope would issue a key that allows more than the caller intends. */
const absentScopeSchema = z
  .null('An admin key cannot be limited to a lot or shop')
  .optional();

export const apiKeyRequestSchema = z.discriminatedUnion('role', [
  z.object({ role: z.enum(['machine', 'facility']), lotId: slugSchema }),
  z.object({ role: z.literal('shop'), shopId: slugSchema }),
  z.object({
    role: z.literal('admin'),
    lotId: absentScopeSchema,
    shopId: absentScopeSchema,
  }),
]);
export type ApiKeyRequest = z.infer<typeof apiKeyRequestSchema>;
