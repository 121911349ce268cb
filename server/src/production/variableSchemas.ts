import { methodLimitsSchema } from '@komadome/core';
import { z } from 'zod';
import { DEFAULT_METHOD_LIMITS } from '../defaultConfig';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/;

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host);
}

export function createIntegerSchema(
  min: number,
  max: number
): z.ZodType<number, string> {
  const message = `Expected an integer from ${min} to ${max}`;
  return z
    .string()
    .transform(Number)
    .pipe(z.int(message).min(min, message).max(max, message));
}

export function createUrlSchema(
  isAccepted: (url: URL) => boolean,
  message: string
): z.ZodString {
  return z
    .string()
    .refine((text) => URL.canParse(text) && isAccepted(new URL(text)), {
      error: message,
      abort: true,
    });
}

/** Port 0 takes a free port. */
export const portSchema = createIntegerSchema(0, 65_535);

export const httpsUrlSchema = createUrlSchema(
  ({ protocol, hostname }) =>
    protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname)),
  'Expected an https:// URL; http:// is accepted only on loopback'
);

/** An address to which paths are appended. */
export const baseUrlSchema = httpsUrlSchema
  .regex(/^[^?#@]+$/, 'Expected a URL without credentials, query or fragment')
  .transform((text) => new URL(text).href.replace(/\/+$/, ''));

/** "off" becomes null. */
export const limitSchema = z
  .string()
  .toLowerCase()
  .regex(/^(off|[1-9]\d{0,8})$/, 'Expected a positive integer or "off"')
  .transform((text) => (text === 'off' ? null : Number(text)));

export const addressListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'Expected an IP address or a CIDR range'
      )
    )
  );

/** A JSON object whose entries replace those of DEFAULT_METHOD_LIMITS. */
export const methodLimitOverridesSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(
    z.partialRecord(
      methodLimitsSchema.keyType,
      methodLimitsSchema.valueType.refine(
        ({ minYen, maxYen }) => minYen <= maxYen,
        'Expected minYen to be at most maxYen'
      )
    )
  )
  .transform((overrides) => ({ ...DEFAULT_METHOD_LIMITS, ...overrides }));
