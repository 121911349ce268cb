import { buildParkingIdempotencyKey } from '@komadome/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useServices } from '../../../providers/ServicesContext';
import type { PaymentOrder } from '../../../services/PaymentGateway';
import { hasErrorCode, isRefusal } from '../../../services/RequestError';
import { usePaymentTracker } from '../components/PaymentTrackerProvider';
import { PAYMENT_DEPENDENT_ROUTES } from '../utils/paymentRoutes';

/**
 * Sends a payment and replaces the calling screen with Result. After any error it is safe to send again,
 * because every attempt from one screen uses the same idempotency key.
 */
export function usePaymentSubmission(): UseMutationResult<
  void,
  Error,
  PaymentOrder
> {
  const { paymentGateway } = useServices();
  const tracker = usePaymentTracker();
  const invalidateRoutes = useInvalidateRoutes();
  const [screenKey] = useState(() => uuid.v4());

  const mutation = useMutation({
    async mutationFn(order: PaymentOrder) {
      const isParking = order.context === 'parking';
      const idempotencyKey = isParking
        ? buildParkingIdempotencyKey(order)
        : screenKey;
      await tracker.holdReference({
        kind: 'idempotencyKey',
        id: idempotencyKey,
      });
      try {
        tracker.presentPayment(
          idempotencyKey,
          await paymentGateway.pay(order, idempotencyKey),
          isParking ? order.ticketIds : undefined
        );
      } catch (error) {
        // Either code can hide a payment that an earlier attempt made.
        if (
          isRefusal(error) &&
          !hasErrorCode(error, 'idempotency_conflict', 'rate_limited')
        ) {
          tracker.deleteReference(idempotencyKey);
          invalidateRoutes(...PAYMENT_DEPENDENT_ROUTES);
        } else {
          tracker.releaseReference(idempotencyKey);
        }
        throw error;
      }
    },
  });
  // Reopening the screen would create another idempotency key.
  useBackGuard(mutation.isPending);
  return mutation;
}
