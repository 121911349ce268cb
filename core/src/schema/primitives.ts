import { z } from 'zod';

/** Control characters and unpaired surrogates, which PostgreSQL text and jsonb reject or alter. */
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

const MIN_TIMESTAMP_MS = Date.UTC(1900, 0);
const MAX_TIMESTAMP_MS = Date.UTC(3000, 0) - 1;

export const MAX_AMOUNT_YEN = 10_000_000;

export const idSchema = z.guid().toLowerCase();
/** An identifier that the operator chooses for a lot, shop or benefit. */
export const slugSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w.-]{0,63}$/,
    'Expected 1 to 64 letters, digits, dots, hyphens or underscores'
  );
/** An identifier that a machine, terminal or app installation chooses. */
export const externalIdSchema = z
  .string()
  .regex(
    /^[\x21-\x7e]{1,100}$/,
    'Expected 1 to 100 printable ASCII characters without spaces'
  );

export const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'Expected a time with an offset, such as 2027-02-01T12:00:00+09:00',
  })
  .refine((text) => {
    const epochMs = Date.parse(text);
    return epochMs >= MIN_TIMESTAMP_MS && epochMs <= MAX_TIMESTAMP_MS;
  }, 'Expected a year from 1900 to 2999');
/** Also accepts no seconds, an offset without a colon, and the space that an unescaped + becomes in a query string. */
export const requestTimestampSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
      .replace(/ (?=\d\d:?\d\d$)/, '+')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  )
  .pipe(timestampSchema)
  .meta({ format: 'date-time' });
export const dateSchema = z.iso
  .date()
  .regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999');
export const monthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const yenSchema = z.int().min(0).max(MAX_AMOUNT_YEN);

export const idParamsSchema = z.object({ id: idSchema });
export const slugParamsSchema = z.object({ id: slugSchema });
export const emptyResponseSchema = z.object({});
export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': externalIdSchema.describe(
    '<sessionId>:<quoteVersion> for parking, and otherwise a UUID that is stored before sending'
  ),
});

/** One trimmed line of text. A schema message that is an ErrorCode is shown as that code's text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'text_required')
    .max(maxLength, 'text_too_long')
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'text_invalid_characters'
    );
}

/** A query parameter that the typed client passes as a number and the server receives as text. */
export function createQueryNumberSchema(
  schema: z.ZodNumber
): z.ZodType<number, number | string> {
  return z
    .union([
      z.number(),
      z.string().normalize('NFKC').trim().min(1).transform(Number),
    ])
    .pipe(schema);
}

export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(200)
    .optional()
    .describe("The previous page's nextCursor"),
  limit: createQueryNumberSchema(z.int().min(1).max(200))
    .default(50)
    .describe('The page size, from 1 to 200; 50 by default'),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
