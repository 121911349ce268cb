import type { RouteName, RouteResponse } from '@komadome/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';

/** Returns response, or without one the last response passed for the route. One response a route is kept across launches. */
export function useLastResponse<Name extends RouteName>(
  name: Name,
  response?: RouteResponse<Name>
): RouteResponse<Name> | undefined {
  const queryClient = useQueryClient();
  const { data: lastResponse } = useQuery<RouteResponse<Name>>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['lastResponse', name],
    queryFn: skipToken,
  });
  useEffect(() => {
    if (response) {
      queryClient.setQueryData(['lastResponse', name], response);
    }
  }, [queryClient, name, response]);
  return response ?? lastResponse;
}
