import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { isRefusal } from '../../../services/RequestError';

/** Deletes the account and signs out. After a lost response, the rejection of the bearer token confirms the deletion. */
export function useAccountDeletion(): UseMutationResult<unknown, Error, void> {
  const { apiClient } = useServices();
  const { signOut } = useAuth();
  const invalidateRoutes = useInvalidateRoutes();
  const isOutcomeUnknown = useRef(false);

  useEffect(
    () =>
      apiClient.tokenRejections.subscribe(
        () => isOutcomeUnknown.current && signOut('accountDeleted')
      ),
    [apiClient, signOut]
  );

  return useMutation({
    mutationFn: () => apiClient.request('deleteMe', {}),
    onSuccess: () => signOut('accountDeleted'),
    onError(error) {
      if (!isRefusal(error)) {
        isOutcomeUnknown.current = true;
        invalidateRoutes('getMe');
      }
    },
  });
}
