import type { Reservation } from '@komadome/core';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useHasPassed } from '../../../hooks/useServerTime';
import { hasErrorCode } from '../../../services/RequestError';
import { PAYMENT_DEPENDENT_ROUTES } from '../../checkout';
import { useIsCancellationFree } from './useIsCancellationFree';

/** What cancelling does now. started cannot be cancelled. */
type CancellationOutcome = 'noCharge' | 'refund' | 'noRefund' | 'started';

interface Cancellation {
  outcome: CancellationOutcome;
  /** The reservation once it is cancelled, also when the response was lost and the list reported it. */
  cancelledReservation: Reservation | undefined;
  isPending: boolean;
  error: unknown;
  /** The server refuses the request when outcome promised a free cancellation that has ended meanwhile. */
  confirmCancellation(): void;
}

export function useCancellation(reservation: Reservation): Cancellation {
  const { id, startAt, isPaid, priceYen, status } = reservation;
  const { mutate, data, error, isPending } = useApiMutation(
    'cancelReservation',
    PAYMENT_DEPENDENT_ROUTES
  );
  const hasStarted = useHasPassed(startAt);
  const isFree =
    useIsCancellationFree(startAt) &&
    !hasErrorCode(error, 'free_cancellation_ended');

  function getOutcome(): CancellationOutcome {
    if (isPaid && hasStarted) {
      return 'started';
    }
    if (!isPaid || priceYen === 0) {
      return 'noCharge';
    }
    return isFree ? 'refund' : 'noRefund';
  }

  const outcome = getOutcome();
  return {
    outcome,
    cancelledReservation: status === 'cancelled' ? reservation : data,
    isPending,
    error,
    confirmCancellation: () =>
      mutate({
        params: { id },
        query: { onlyIfFree: priceYen > 0 && outcome !== 'noRefund' },
      }),
  };
}
