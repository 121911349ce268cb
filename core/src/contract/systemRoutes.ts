import { z } from 'zod';
import { methodLimitsSchema } from '../paymentMethods';
import { timestampSchema, type RouteGroup } from '../schema';

/** Every response carries the server's time in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The link with which the payment return page reopens the app. */
export const PAYMENT_RETURN_LINK = 'komadome://payment-return';

export const clientConfigSchema = z.object({
  serverTime: timestampSchema,
  /** The processor's tokenisation endpoint. Card numbers go there, never to this server. */
  cardTokenUrl: z.string(),
  /** The page at which every 3-D Secure or wallet action ends. */
  paymentReturnUrl: z.string(),
  methodLimits: methodLimitsSchema,
  operatorName: z.string(),
});
export type ClientConfig = z.infer<typeof clientConfigSchema>;

const statusSchema = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report that the process is running',
    roles: 'public',
    response: statusSchema,
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    summary: 'Report that the database answers',
    roles: 'public',
    response: statusSchema,
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Get the server time and client settings',
    roles: 'public',
    response: clientConfigSchema,
  },
} as const satisfies RouteGroup;
