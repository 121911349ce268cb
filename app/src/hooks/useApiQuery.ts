import {
  ROUTES,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@komadome/core';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAuth } from '../providers/AuthProvider';
import { useServices } from '../providers/ServicesContext';

/** The interval of every status poll. */
export const POLL_INTERVAL_MS = 3000;

export type ApiQueryOptions<Name extends RouteName> = Omit<
  UseQueryOptions<RouteResponse<Name>>,
  'queryKey' | 'queryFn'
>;

/** The key of a non-public route holds userId, so one user never reads another's cached data. */
export function buildQueryKey(
  name: RouteName,
  request: object,
  userId: string | undefined
): QueryKey {
  return [name, request, ROUTES[name].roles === 'public' ? null : userId];
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options?: ApiQueryOptions<Name>
): UseQueryResult<RouteResponse<Name>> {
  const { apiClient } = useServices();
  const { user } = useAuth();
  return useQuery({
    ...options,
    queryKey: buildQueryKey(name, request, user?.id),
    queryFn: ({ signal }) => apiClient.request(name, request, signal),
  });
}

/** Returns a function that refetches every query of the named routes. */
export function useInvalidateRoutes(): (...names: RouteName[]) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (...names) =>
      names.forEach((name) => {
        // Invalidation alone joins a query's first request, whose response may predate the change.
        void queryClient.cancelQueries({
          queryKey: [name],
          type: 'active',
          predicate: ({ state }) => state.data === undefined,
        });
        void queryClient.invalidateQueries({ queryKey: [name] });
      }),
    [queryClient]
  );
}
