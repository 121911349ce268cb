import { isValidRegistrationNo, removeSeparators } from '@komadome/core';
import { z } from 'zod';
import {
  DEFAULT_METHOD_LIMITS,
  DEFAULT_PROCESSOR_WAIT_MS,
} from '../defaultConfig';
import type { ProcessorSettings } from '../integrations/processor/HttpPaymentProcessor';
import type { SmppSettings } from '../integrations/sms/SmppSmsGateway';
import type { ServerConfig } from '../ServerContext';
import {
  addressListSchema,
  baseUrlSchema,
  createIntegerSchema,
  createUrlSchema,
  httpsUrlSchema,
  isLoopbackHost,
  limitSchema,
  methodLimitOverridesSchema,
  portSchema,
} from './variableSchemas';

export const databaseVariablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
});
export type DatabaseVariables = z.infer<typeof databaseVariablesSchema>;

/** The database and the payment processor. */
export const paymentVariablesSchema = databaseVariablesSchema.extend({
  PROCESSOR_URL: baseUrlSchema,
  PROCESSOR_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces'),
  PROCESSOR_WEBHOOK_SECRET: z
    .string()
    .transform((secret) => secret.replace(/^whsec_/, ''))
    .pipe(
      z
        .base64('Expected base64, optionally prefixed with whsec_')
        .min(32, 'Expected a secret of at least 24 bytes')
    ),
});
type PaymentVariables = z.infer<typeof paymentVariablesSchema>;

export const serverVariablesSchema = paymentVariablesSchema
  .extend({
    CARD_TOKEN_URL: httpsUrlSchema,
    PUBLIC_URL: baseUrlSchema,
    SECRET_KEY: z.string().min(32, 'Expected at least 32 characters'),
    INVOICE_ISSUER_NAME: z.string().max(100),
    INVOICE_REGISTRATION_NO: z
      .string()
      .transform((text) => removeSeparators(text).toUpperCase())
      .refine(
        isValidRegistrationNo,
        'Expected T and 13 digits with a valid check digit'
      ),
    SMPP_URL: createUrlSchema(
      ({ protocol, hostname }) => /^s?smpp:$/.test(protocol) && hostname !== '',
      'Expected ssmpp://host:port (TLS) or smpp://host:port'
    ),
    SMPP_SYSTEM_ID: z.string(),
    SMPP_PASSWORD: z.string(),
    SMPP_SOURCE_ADDRESS: z
      .string()
      .regex(
        /^(\+?\d{1,20}|[A-Za-z0-9 ]{1,11})$/,
        'Expected a number without separators, or at most 11 letters and digits'
      ),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    TRUSTED_PROXIES: addressListSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.default(9464),
    REQUESTS_PER_MINUTE_PER_IP: limitSchema.default(1200),
    SMS_DAILY_LIMIT_PER_IP: limitSchema.default(100),
    SMS_DAILY_LIMIT_TOTAL: limitSchema.default(20_000),
    METHOD_LIMITS: methodLimitOverridesSchema.default(DEFAULT_METHOD_LIMITS),
    SHUTDOWN_DRAIN_SECONDS: createIntegerSchema(0, 300).default(5),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['error', 'warn', 'info', 'debug', 'trace']))
      .default('info'),
  })
  // Behind an untrusted proxy, all users would share the limits of one IP address.
  .refine(
    ({ HOST, TRUSTED_PROXIES }) => TRUSTED_PROXIES || isLoopbackHost(HOST),
    {
      path: ['TRUSTED_PROXIES'],
      error: 'Required when HOST is not a loopback address',
      when: () => true,
    }
  );
export type ServerVariables = z.infer<typeof serverVariablesSchema>;

export function toProcessorSettings(
  variables: PaymentVariables
): ProcessorSettings {
  return {
    baseUrl: variables.PROCESSOR_URL,
    apiKey: variables.PROCESSOR_API_KEY,
    webhookSecret: variables.PROCESSOR_WEBHOOK_SECRET,
  };
}

export function toSmppSettings(variables: ServerVariables): SmppSettings {
  return {
    url: variables.SMPP_URL,
    systemId: variables.SMPP_SYSTEM_ID,
    password: variables.SMPP_PASSWORD,
    sourceAddress: variables.SMPP_SOURCE_ADDRESS,
  };
}

export function toServerConfig(variables: ServerVariables): ServerConfig {
  return {
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    cardTokenUrl: variables.CARD_TOKEN_URL,
    methodLimits: variables.METHOD_LIMITS,
    issuer: {
      name: variables.INVOICE_ISSUER_NAME,
      registrationNo: variables.INVOICE_REGISTRATION_NO,
    },
    smsDailyLimits: {
      perIpAddress: variables.SMS_DAILY_LIMIT_PER_IP,
      total: variables.SMS_DAILY_LIMIT_TOTAL,
    },
    requestsPerMinutePerIpAddress: variables.REQUESTS_PER_MINUTE_PER_IP,
    processorWaitMs: DEFAULT_PROCESSOR_WAIT_MS,
    trustedProxies: variables.TRUSTED_PROXIES ?? ['127.0.0.0/8', '::1'],
    corsOrigins: [],
  };
}
