import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { buildQueryKey } from '../../../hooks/useApiQuery';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import type { RootStackParamList } from '../../../types/navigation';
import { createRequiredContext } from '../../../utils/createRequiredContext';
import { PAYING_SCREENS } from '../utils/paymentRoutes';
import { PaymentTracker } from '../utils/PaymentTracker';

const [PaymentTrackerContext, usePaymentTracker] =
  createRequiredContext<PaymentTracker>('PaymentTrackerContext');
export { usePaymentTracker };

interface Props {
  navigationRef: NavigationContainerRef<RootStackParamList>;
  children: ReactNode;
}

export function PaymentTrackerProvider({
  navigationRef,
  children,
}: Props): ReactNode {
  const { offlineCache } = useServices();
  const queryClient = useQueryClient();
  const userId = useAuth().user?.id;

  const tracker = useMemo(
    () =>
      new PaymentTracker(
        offlineCache,
        `paymentReferences:${userId}`,
        (payment, retryParams) => {
          queryClient.setQueryData(
            buildQueryKey('getPayment', { params: { id: payment.id } }, userId),
            payment
          );
          const route = navigationRef.getCurrentRoute();
          const isInterruption = !PAYING_SCREENS[payment.context].includes(
            route?.name
          );
          const openScreen = isInterruption
            ? StackActions.push
            : StackActions.replace;
          navigationRef.dispatch(
            openScreen('PaymentResult', {
              paymentId: payment.id,
              ...retryParams,
              isInterruption,
            })
          );
        }
      ),
    [offlineCache, queryClient, navigationRef, userId]
  );
  return (
    <PaymentTrackerContext value={tracker}>{children}</PaymentTrackerContext>
  );
}
