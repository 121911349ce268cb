import { idParamsSchema, USER_TIERS, type RouteGroup } from '../schema';
import {
  qrTokenRequestSchema,
  qrTokenSchema,
  tokenSeriesSchema,
} from './schemas';

export const qrTokenRoutes = {
  issueQrToken: {
    method: 'POST',
    path: '/qr-token',
    summary: 'Issue a machine payment or member card token',
    roles: USER_TIERS,
    body: qrTokenRequestSchema,
    response: qrTokenSchema,
  },
  getTokenSeries: {
    method: 'GET',
    path: '/qr-token/series/:id',
    summary: 'Poll a token series for its payment',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: tokenSeriesSchema,
  },
  endTokenSeries: {
    method: 'DELETE',
    path: '/qr-token/series/:id',
    summary:
      'End a token series; the response holds the payment of a scan that came first',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: tokenSeriesSchema,
  },
} as const satisfies RouteGroup;
