import {
  isPaymentUnfinished,
  type Page,
  type Payment,
  type TrackedSession,
} from '@komadome/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  POLL_INTERVAL_MS,
  useApiQuery,
  useInvalidateRoutes,
} from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { usePaymentTracker } from '../components/PaymentTrackerProvider';
import { markSessionPaid } from '../utils/markSessionPaid';
import { PAYMENT_DEPENDENT_ROUTES } from '../utils/paymentRoutes';

/** Polls while the screen is active, also after success, because a machine or shop can still reverse the payment. */
export function usePaymentStatus(paymentId: string): UseQueryResult<Payment> {
  const tracker = usePaymentTracker();
  const queryClient = useQueryClient();
  const invalidateRoutes = useInvalidateRoutes();
  const isActive = useIsScreenActive();
  const query = useApiQuery(
    'getPayment',
    { params: { id: paymentId } },
    { enabled: isActive, refetchInterval: POLL_INTERVAL_MS }
  );
  const payment = query.data;
  const hasOutcome =
    payment !== undefined &&
    (!isPaymentUnfinished(payment) || payment.reversedAt !== null);
  const isPaid = payment?.status === 'succeeded' && payment.reversedAt === null;
  const isReversible = isPaid && payment.channel === 'machine';

  useEffect(() => {
    tracker.holdPayment(paymentId);
    return () => tracker.releaseReference(paymentId);
  }, [tracker, paymentId]);

  // Home must not ask for the fee again while the refetch below is slow or fails.
  useEffect(() => {
    if (isPaid) {
      queryClient.setQueriesData<Page<TrackedSession>>(
        { queryKey: ['listSessions'] },
        (sessions) => sessions && markSessionPaid(sessions, payment)
      );
    }
  }, [queryClient, isPaid, payment]);

  useEffect(() => {
    if (hasOutcome) {
      invalidateRoutes(...PAYMENT_DEPENDENT_ROUTES);
    }
  }, [invalidateRoutes, hasOutcome, payment?.reversedAt]);

  useEffect(() => {
    if (isReversible && isActive) {
      void tracker.holdReference({ kind: 'reversiblePayment', id: paymentId });
    } else if (hasOutcome && isActive) {
      tracker.deleteReference(paymentId);
    }
  }, [tracker, paymentId, hasOutcome, isReversible, isActive]);

  return query;
}
