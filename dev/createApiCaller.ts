import {
  buildRouteUrl,
  ROUTES,
  type ErrorResponse,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type UntypedRouteRequest,
} from '@komadome/core';

export class ApiCallError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

/** Calls a route of the route table, and rejects with ApiCallError for a refusal. */
export type ApiCaller = <Name extends RouteName>(
  name: Name,
  request?: RouteRequest<Name>
) => Promise<RouteResponse<Name>>;

export async function requestJson<Result>(
  url: string,
  {
    method = 'GET',
    headers,
    body,
  }: UntypedRouteRequest & { method?: string } = {}
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const result: unknown = await response.json();
  if (!response.ok) {
    const { error } = result as ErrorResponse;
    throw new ApiCallError(response.status, error.code, error.message);
  }
  return result as Result;
}

/** The client of the simulator and of tests. credential is a bearer token or an API key. */
export function createApiCaller(
  apiUrl: string,
  credential?: string
): ApiCaller {
  return (name, request) => {
    const { headers, ...parts } = (request ?? {}) as UntypedRouteRequest;
    return requestJson(apiUrl + buildRouteUrl(name, parts), {
      method: ROUTES[name].method,
      headers: {
        ...(credential && { authorization: `Bearer ${credential}` }),
        ...headers,
      },
      body: parts.body,
    });
  };
}
