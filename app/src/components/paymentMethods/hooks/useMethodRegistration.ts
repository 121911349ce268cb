import type { MethodRegistration } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  POLL_INTERVAL_MS,
  useApiQuery,
  useInvalidateRoutes,
} from '../../../hooks/useApiQuery';
import { useBackGuard } from '../../../hooks/useBackGuard';

export interface RegistrationFlow<Input> {
  startRegistration(input: Input): void;
  /** The input of the latest attempt. */
  input: Input | undefined;
  isBusy: boolean;
  /** A thrown error or an error code. */
  error: unknown;
  /** The 3-D Secure or wallet page to show. */
  actionUrl: string | null;
  closeActionPage(): void;
}

function isUnfinished(registration: MethodRegistration | undefined): boolean {
  return (
    registration?.status === 'pending' || registration?.status === 'authorising'
  );
}

/** Follows a card registration or wallet link to its end, and goes back once the method list includes it. */
export function useMethodRegistration<Input>(
  register: (input: Input) => Promise<MethodRegistration>
): RegistrationFlow<Input> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const invalidateRoutes = useInvalidateRoutes();
  // 'checking' lasts from the close of the action page until the server has been asked for the outcome.
  const [pageState, setPageState] = useState<'open' | 'checking' | 'closed'>(
    'closed'
  );
  const start = useMutation({
    mutationFn: register,
    onSuccess: () => setPageState('open'),
    // A lost response may hide a registered card.
    onError: () => invalidateRoutes('listPaymentMethods'),
  });
  // A request that has been sent cannot be withdrawn, so its outcome must be shown.
  useBackGuard(start.isPending);
  const poll = useApiQuery(
    'getMethodRegistration',
    { params: { id: start.data?.id ?? '' } },
    {
      initialData: start.data,
      enabled: ({ state }) => isUnfinished(state.data),
      refetchInterval: POLL_INTERVAL_MS,
    }
  );
  const registration = poll.data;
  const hasSucceeded = registration?.status === 'succeeded';

  useEffect(() => {
    if (hasSucceeded) {
      void queryClient
        .invalidateQueries({ queryKey: ['listPaymentMethods'] })
        .then(() => navigation.isFocused() && navigation.goBack());
    }
  }, [hasSucceeded, queryClient, navigation]);

  const isWaiting = isUnfinished(registration);
  const isAbandoned =
    pageState === 'closed' && registration?.status === 'authorising';
  // Polling continues after an interruption, because a wallet app can still approve the link.
  const interruption = isWaiting
    ? (poll.error ?? (isAbandoned ? 'registration_cancelled' : null))
    : null;
  return {
    startRegistration: start.mutate,
    input: start.variables,
    isBusy: start.isPending || hasSucceeded || (isWaiting && !interruption),
    error: start.error ?? registration?.failureCode ?? interruption,
    actionUrl:
      pageState === 'open' ? (registration?.nextAction?.url ?? null) : null,
    closeActionPage() {
      setPageState('checking');
      void poll
        .refetch()
        .then(() =>
          setPageState((state) => (state === 'checking' ? 'closed' : state))
        );
    },
  };
}
