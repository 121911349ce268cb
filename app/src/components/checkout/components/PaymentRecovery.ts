import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  POLL_INTERVAL_MS,
  useInvalidateRoutes,
} from '../../../hooks/useApiQuery';
import { useLiveEvent } from '../../../hooks/useLiveEvent';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { useMachineReversal } from '../hooks/useMachineReversal';
import { PAYMENT_DEPENDENT_ROUTES } from '../utils/paymentRoutes';
import { recoverPayments } from '../utils/recoverPayments';
import { usePaymentTracker } from './PaymentTrackerProvider';

/** Finds payments that no screen is watching (at launch, on resume and after a lost response) and keeps their queries current. */
export function PaymentRecovery(): null {
  const { apiClient } = useServices();
  const { user } = useAuth();
  const tracker = usePaymentTracker();
  const invalidateRoutes = useInvalidateRoutes();
  const [lookupCounts] = useState(() => new Map<string, number>());

  const { refetch } = useQuery({
    queryKey: ['paymentRecovery', user?.id],
    queryFn: () => recoverPayments(apiClient, tracker, lookupCounts),
    enabled: user !== null,
    refetchInterval: ({ state }) =>
      state.data === 0 && !state.error ? false : POLL_INTERVAL_MS,
  });
  useEffect(
    () => tracker.releases.subscribe(() => refetch()),
    [tracker, refetch]
  );

  useLiveEvent('payment:update', ({ status }) => {
    invalidateRoutes(
      'getPayment',
      ...(status === 'pending' ? [] : PAYMENT_DEPENDENT_ROUTES)
    );
  });
  useLiveEvent('connect', () => invalidateRoutes('getPayment', 'listSessions'));
  useMachineReversal();
  return null;
}
