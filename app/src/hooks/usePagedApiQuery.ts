import type {
  Page,
  RouteName,
  RouteRequest,
  RouteResponse,
} from '@komadome/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAuth } from '../providers/AuthProvider';
import { useServices } from '../providers/ServicesContext';
import { buildQueryKey } from './useApiQuery';

type PagedRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export interface PagedQuery<Name extends PagedRouteName> {
  query: UseInfiniteQueryResult<InfiniteData<RouteResponse<Name>>>;
  /** The items of every loaded page. */
  items: RouteResponse<Name>['items'][number][];
  /** Does nothing while a page is loading or after the last page. */
  loadNextPage(): void;
}

export function usePagedApiQuery<Name extends PagedRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
  options?: {
    enabled?: boolean;
    gcTime?: number;
    refetchInterval?: number;
    placeholderData?: typeof keepPreviousData;
  }
): PagedQuery<Name> {
  const { apiClient } = useServices();
  const { user } = useAuth();
  const query = useInfiniteQuery({
    ...options,
    queryKey: [...buildQueryKey(name, request, user?.id), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      apiClient.request(
        name,
        {
          ...request,
          query: { ...request.query, cursor: pageParam ?? undefined },
        },
        signal
      ),
    // A persisted query is restored from JSON, which has no undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
  const items = useMemo(
    () =>
      query.data?.pages.flatMap((page) => (page as Page<never>).items) ?? [],
    [query.data]
  );
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }
  return { query, items, loadNextPage };
}
