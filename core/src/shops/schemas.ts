import { z } from 'zod';
import { createTextSchema, normalizeReadableCode, slugSchema } from '../schema';

export const MIN_SHOP_AMOUNT_YEN = 1;
export const MAX_SHOP_AMOUNT_YEN = 500_000;

const TYPED_AMOUNT_PATTERN = /^[¥\\]?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*円?$/;

/** Parses an amount as people type it, such as "１，２５０", "¥1,250" or "1250円". Returns null for anything else. */
function parseYenAmount(input: string): number | null {
  const digits = TYPED_AMOUNT_PATTERN.exec(input.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}

export const shopAmountSchema = z
  .union(
    [z.number(), z.string().transform(parseYenAmount)],
    'shop_amount_invalid'
  )
  .pipe(
    z
      .int('shop_amount_invalid')
      .min(MIN_SHOP_AMOUNT_YEN, 'shop_amount_invalid')
      .max(MAX_SHOP_AMOUNT_YEN, 'shop_amount_invalid')
  )
  .describe(
    'Whole yen from 1 to 500000, as a number or as text such as ¥1,250'
  );

export const receiptNoSchema = z
  .string()
  .transform(normalizeReadableCode)
  .pipe(z.string().regex(/^\d{6}[0-9A-Z]{10}$/, 'Expected YYMMDD-XXXXX-XXXXX'))
  .transform((code) => code.replace(/^(.{6})(.{5})/, '$1-$2-'))
  .describe('A receipt number in any letter case, with or without its hyphens');

export const shopInputSchema = z.object({
  name: createTextSchema(100),
  nameEn: createTextSchema(100).nullable().default(null),
  address: createTextSchema(200).nullable().default(null),
  addressEn: createTextSchema(200).nullable().default(null),
});

export const shopSchema = shopInputSchema.extend({ id: slugSchema });
export type Shop = z.infer<typeof shopSchema>;
