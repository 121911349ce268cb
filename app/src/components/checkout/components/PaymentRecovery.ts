import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  POLL_INTERVAL_MS,
  useInvalidateRoutes,
} from '../../../hooks/useApiQuery';
import { useLiveEvent } from '../../../hooks/useLiveEvent';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { PAYMENT_DEPENDENT_ROUTES } from '../utils/paymentRoutes';
import { recoverPayments } from '../utils/recoverPayments';
import { usePaymentTracker } from './PaymentTrackerProvider';

/** Finds payments that no screen is watching (at launch, on resume, after a lost response and after Done) and keeps their queries current. */
export function PaymentRecovery(): null {
  const { apiClient, serverClock } = useServices();
  const { user } = useAuth();
  const tracker = usePaymentTracker();
  const invalidateRoutes = useInvalidateRoutes();

  const { refetch } = useQuery({
    queryKey: ['paymentRecovery', user?.id],
    queryFn: () =>
      recoverPayments({ apiClient, tracker, startMs: serverClock.getTimeMs() }),
    enabled: user !== null,
    refetchInterval: ({ state }) =>
      state.data || state.error ? POLL_INTERVAL_MS : false,
  });
  useEffect(
    () => tracker.releases.subscribe(() => refetch()),
    [tracker, refetch]
  );

  useLiveEvent('payment:update', ({ status }) => {
    void refetch();
    invalidateRoutes(
      'getPayment',
      ...(status === 'pending' ? [] : PAYMENT_DEPENDENT_ROUTES)
    );
  });
  useLiveEvent('connect', () => invalidateRoutes('getPayment', 'listSessions'));
  return null;
}
