import { toIsoTimestamp, type ParkingFee } from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { hasErrorCode } from '../../../services/RequestError';
import {
  useMethodSelection,
  usePaymentSubmission,
  type MethodSelection,
  type PaymentSubmission,
} from '../../checkout';
import type { WindowSelection } from './useWindowSelection';

export interface ReservationCheckout {
  feeQuery: UseQueryResult<ParkingFee>;
  methodSelection: MethodSelection;
  /** Why the user has to choose another time. */
  windowError: unknown;
  submission: PaymentSubmission;
  submitBooking(expectedPriceYen: number): void;
  clearError(): void;
}

/**
 * Prices and pays for the selected window; a null lotId requests nothing. Every window shares one idempotency key,
 * so changing it after a lost response cannot book twice.
 */
export function useReservationCheckout(
  lotId: string | null,
  { window, errorCode }: WindowSelection,
  initialMethodId: string | undefined
): ReservationCheckout {
  const invalidateRoutes = useInvalidateRoutes();
  const booking = {
    lotId: lotId ?? '',
    startAt: toIsoTimestamp(window?.startMs ?? 0),
    endAt: toIsoTimestamp(window?.endMs ?? 0),
  };
  const feeQuery = useApiQuery(
    'estimateFee',
    {
      params: { id: booking.lotId },
      query: { entryAt: booking.startAt, exitAt: booking.endAt },
    },
    { enabled: lotId !== null && window !== null }
  );
  const methodSelection = useMethodSelection(
    'reservation',
    feeQuery.data?.feeYen ?? null,
    initialMethodId
  );
  const submission = usePaymentSubmission();
  const { mutate, reset, error, isIdle } = submission;
  // Once a request was sent, the user's own booking may be what holds the slot, so only the server can refuse it.
  const localErrorCode = isIdle ? errorCode : null;

  return {
    feeQuery,
    methodSelection,
    windowError: hasErrorCode(error, 'slot_unavailable', 'reservation_in_past')
      ? error
      : localErrorCode,
    submission,
    submitBooking: (expectedPriceYen) =>
      mutate(
        {
          ...booking,
          context: 'reservation',
          methodId: expectedPriceYen > 0 ? methodSelection.method?.id : null,
          expectedPriceYen,
        },
        { onError: () => invalidateRoutes('getLot', 'estimateFee') }
      ),
    clearError() {
      if (error) {
        reset();
      }
    },
  };
}
