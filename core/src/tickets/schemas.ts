import { z } from 'zod';
import { parseQrPayload } from '../qrTokens/qrPayloads';
import {
  dateSchema,
  idSchema,
  normalizeReadableCode,
  yenSchema,
} from '../schema';

export const MAX_TICKETS_PER_PAYMENT = 3;
export const TICKET_CODE_LENGTH = 12;

/** Accepts a scanned payload or a typed code. */
function normalizeTicketCode(input: string): string {
  const content = parseQrPayload(input);
  return normalizeReadableCode(
    content?.kind === 'ticket' ? content.ticketCode : input
  );
}

export const ticketCodeSchema = z
  .string()
  .transform(normalizeTicketCode)
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^[0-9A-Z]{${TICKET_CODE_LENGTH}}$`),
        'ticket_code_malformed'
      )
  );

function createTicketListSchema(
  itemSchema: z.ZodType<string, string>
): z.ZodDefault<z.ZodType<string[], string[] | undefined>> {
  const listSchema = z
    .array(itemSchema)
    .max(MAX_TICKETS_PER_PAYMENT, 'too_many_tickets')
    .refine((items) => new Set(items).size === items.length, 'ticket_repeated');
  // Go, Java and C# clients serialise an unset list as null.
  return z
    .preprocess((items?: string[]) => items ?? [], listSchema)
    .default([]);
}

export const ticketIdsSchema = createTicketListSchema(idSchema);
export const ticketCodesSchema = createTicketListSchema(ticketCodeSchema);

const ticketValueSchema = z
  .object({
    valueYen: yenSchema.min(1).nullable().default(null),
    valueMinutes: z.int().min(1).max(10_080).nullable().default(null),
    appUsable: z.boolean(),
  })
  .refine(
    ({ valueYen, valueMinutes }) =>
      (valueYen === null) !== (valueMinutes === null),
    'ticket_value_invalid'
  );

/** A ticket that a partner facility gives for a purchase of at least minPurchaseYen. */
export const ticketOfferSchema = ticketValueSchema.safeExtend({
  minPurchaseYen: yenSchema.default(0),
});
export type TicketOffer = z.infer<typeof ticketOfferSchema>;

export const ticketRequestSchema = ticketValueSchema.safeExtend({
  validUntil: dateSchema,
});
export type TicketRequest = z.infer<typeof ticketRequestSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ticketCode: z.string(),
  issuerFacility: z.string(),
  issuerFacilityEn: z.string().nullable(),
  valueMinutes: z.int().nullable(),
  valueYen: z.int().nullable(),
  validUntil: dateSchema,
  appUsable: z.boolean(),
  status: z.enum(['unused', 'applied', 'used', 'expired']),
});
export type Ticket = z.infer<typeof ticketSchema>;
