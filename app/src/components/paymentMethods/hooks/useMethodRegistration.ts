import type { MethodRegistration } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { POLL_INTERVAL_MS, useApiQuery } from '../../../hooks/useApiQuery';

export interface RegistrationFlow<Input> {
  startRegistration(input: Input): void;
  /** The input of the latest attempt. */
  input: Input | undefined;
  isBusy: boolean;
  hasSucceeded: boolean;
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
  const [isActionPageOpen, setIsActionPageOpen] = useState(false);
  const start = useMutation({
    mutationFn: register,
    onSuccess: () => setIsActionPageOpen(true),
  });
  const poll = useApiQuery(
    'getMethodRegistration',
    { params: { id: start.data?.id ?? '' } },
    {
      enabled: ({ state }) => isUnfinished(state.data ?? start.data),
      refetchInterval: POLL_INTERVAL_MS,
    }
  );
  const registration = poll.data ?? start.data;
  const hasSucceeded = registration?.status === 'succeeded';
  const [isAbandoned, setIsAbandoned] = useState(false);

  useEffect(() => {
    if (hasSucceeded) {
      void queryClient
        .invalidateQueries({ queryKey: ['listPaymentMethods'] })
        .then(() => navigation.isFocused() && navigation.goBack());
    }
  }, [hasSucceeded, queryClient, navigation]);

  const isWaiting = isUnfinished(registration);
  return {
    startRegistration(input) {
      setIsAbandoned(false);
      start.mutate(input);
    },
    input: start.variables,
    isBusy: start.isPending || hasSucceeded || (isWaiting && !isAbandoned),
    hasSucceeded,
    error:
      start.error ??
      registration?.failureCode ??
      (isWaiting && isAbandoned
        ? (poll.error ?? 'registration_cancelled')
        : null),
    actionUrl: isActionPageOpen
      ? (registration?.nextAction?.url ?? null)
      : null,
    closeActionPage() {
      setIsActionPageOpen(false);
      void poll
        .refetch()
        .then(({ data }) => setIsAbandoned(data?.status !== 'pending'));
    },
  };
}
