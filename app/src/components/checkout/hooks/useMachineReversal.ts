import { toEpochMs } from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import { useLiveEvent } from '../../../hooks/useLiveEvent';
import { useServices } from '../../../providers/ServicesContext';
import { usePaymentTracker } from '../components/PaymentTrackerProvider';

/** Opens Result again when the machine reverses a payment after Done and before exitDeadline, because the fee is then unpaid. */
export function useMachineReversal(): void {
  const { apiClient, serverClock } = useServices();
  const tracker = usePaymentTracker();
  const { mutate: checkReversal } = useMutation({
    async mutationFn() {
      const dismissedPayment = tracker.getDismissedPayment();
      if (
        dismissedPayment?.channel !== 'machine' ||
        dismissedPayment.reversedAt ||
        toEpochMs(dismissedPayment.exitDeadline ?? 0) <= serverClock.getTimeMs()
      ) {
        return;
      }
      const payment = await apiClient.request('getPayment', {
        params: { id: dismissedPayment.id },
      });
      if (payment.reversalReason === 'machine') {
        tracker.reopenResult(payment);
      }
    },
  });
  useLiveEvent('payment:update', () => checkReversal());
  useLiveEvent('connect', () => checkReversal());
}
