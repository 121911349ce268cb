import { buildParkingIdempotencyKey } from '@komadome/core';
import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useServices } from '../../../providers/ServicesContext';
import type { PaymentOrder } from '../../../services/PaymentGateway';
import { hasErrorCode, isRefusal } from '../../../services/RequestError';
import type { RetryParams } from '../../../types/navigation';
import { usePaymentTracker } from '../components/PaymentTrackerProvider';
import { PAYMENT_DEPENDENT_ROUTES } from '../utils/paymentRoutes';

const MUTATION_KEY = ['paymentSubmission'];

export type PaymentSubmission = UseMutationResult<void, Error, PaymentOrder>;

/** true while a payment request is in flight, during which its method and tickets cannot change. */
export function useIsSubmittingPayment(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/**
 * Sends a payment and replaces the calling screen with Result. After any error it is safe to send again,
 * because every attempt uses the same idempotency key until the outcome is known.
 */
export function usePaymentSubmission(
  retryParams?: RetryParams
): PaymentSubmission {
  const { paymentGateway } = useServices();
  const tracker = usePaymentTracker();
  const invalidateRoutes = useInvalidateRoutes();
  const screenKey = useRef(uuid.v4());

  /** Takes over the key of an earlier screen's request while it is in flight or its outcome is unknown. */
  async function getScreenKey(): Promise<string> {
    const references = await tracker.listReferences();
    const unresolved = references.find(
      ({ kind, id }) => kind === 'idempotencyKey' && uuid.validate(id)
    );
    screenKey.current = unresolved?.id ?? screenKey.current;
    return screenKey.current;
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(order: PaymentOrder) {
      const idempotencyKey =
        order.context === 'parking'
          ? buildParkingIdempotencyKey(order)
          : await getScreenKey();
      await tracker.holdReference({
        kind: 'idempotencyKey',
        id: idempotencyKey,
        retryParams,
      });
      try {
        tracker.presentPayment(
          idempotencyKey,
          await paymentGateway.pay(order, idempotencyKey)
        );
      } catch (error) {
        if (hasErrorCode(error, 'idempotency_conflict')) {
          // The key belongs to another order. This one needs its own once that payment has been presented.
          screenKey.current = uuid.v4();
        }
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
  useBackGuard(mutation.isPending);
  return mutation;
}
