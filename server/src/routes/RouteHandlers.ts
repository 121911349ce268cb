import type {
  CallerRole,
  Language,
  ParsedRouteRequest,
  RouteName,
  RouteResponse,
  RouteTable,
} from '@komadome/core';
import type { ServerContext } from '../ServerContext';
import type { CallerByRole } from '../workflows/accounts/authenticateCaller';

type RouteCaller<Roles> = Roles extends readonly CallerRole[]
  ? CallerByRole[Roles[number]]
  : null;

export type HandlerRequest<Name extends RouteName> =
  ParsedRouteRequest<Name> & {
    caller: RouteCaller<RouteTable[Name]['roles']>;
    language: Language;
    ipAddress: string;
  };

/**
 * The response schema removes every field that it does not declare, so a handler may return a wider object.
 * A Buffer is sent as ready JSON, without that check.
 */
export type RouteHandlers = {
  [Name in RouteName]: (
    request: HandlerRequest<Name>,
    context: ServerContext
  ) => Promise<RouteResponse<Name>> | RouteResponse<Name> | Buffer;
};

export type HandlerGroup = Partial<RouteHandlers>;
