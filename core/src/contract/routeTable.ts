import type { z } from 'zod';
import { accountRoutes } from '../accounts/routes';
import { lotRoutes } from '../lots/routes';
import { machineRoutes } from '../machines/routes';
import { membershipRoutes } from '../membership/routes';
import { operatorRoutes } from '../operator/routes';
import { parkingRoutes } from '../parking/routes';
import { paymentMethodRoutes } from '../paymentMethods/routes';
import { paymentRoutes } from '../payments/routes';
import { qrTokenRoutes } from '../qrTokens/routes';
import { receiptRoutes } from '../receipts/routes';
import { reservationRoutes } from '../reservations/routes';
import { shopRoutes } from '../shops/routes';
import { ticketRoutes } from '../tickets/routes';
import { systemRoutes } from './systemRoutes';

/** The HTTP contract. The server's routes, its OpenAPI document and the app's client derive from it. */
export const ROUTES = {
  ...systemRoutes,
  ...accountRoutes,
  ...lotRoutes,
  ...parkingRoutes,
  ...paymentMethodRoutes,
  ...paymentRoutes,
  ...qrTokenRoutes,
  ...machineRoutes,
  ...membershipRoutes,
  ...ticketRoutes,
  ...receiptRoutes,
  ...reservationRoutes,
  ...shopRoutes,
  ...operatorRoutes,
};

export type RouteTable = typeof ROUTES;
export type RouteName = keyof RouteTable;

type RequestPart<Name extends RouteName> = keyof RouteTable[Name] &
  ('params' | 'query' | 'headers' | 'body');

/** What a client sends. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<RouteTable[Name][Part]>;
};
/** What a handler receives after validation. */
export type ParsedRouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<RouteTable[Name][Part]>;
};
export type RouteResponse<Name extends RouteName> = z.output<
  RouteTable[Name]['response']
>;

export interface UntypedRouteRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Returns the route's path and query string, with params substituted and undefined query values omitted. */
export function buildRouteUrl(
  name: RouteName,
  { params = {}, query = {} }: UntypedRouteRequest
): string {
  const path = ROUTES[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(params[key]))
  );
  const queryString = Object.entries(query)
    .flatMap(([key, value]) =>
      value === undefined ? [] : `${key}=${encodeURIComponent(value)}`
    )
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
