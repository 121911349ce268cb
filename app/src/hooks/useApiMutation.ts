import type { RouteName, RouteRequest, RouteResponse } from '@komadome/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { useInvalidateRoutes } from './useApiQuery';

/** invalidatedRoutes are refetched after a failure too, because a lost response may hide a change. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  invalidatedRoutes: RouteName[] = []
): UseMutationResult<RouteResponse<Name>, Error, RouteRequest<Name>> {
  const { apiClient } = useServices();
  const invalidateRoutes = useInvalidateRoutes();
  return useMutation({
    mutationFn: (request) => apiClient.request(name, request),
    onSettled: () => invalidateRoutes(...invalidatedRoutes),
  });
}
