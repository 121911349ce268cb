import { isPaymentUnfinished } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from './components/LoadingScreen';
import { FailedResult } from './components/result/FailedResult';
import { PaidResult } from './components/result/PaidResult';
import { ReversedResult } from './components/result/ReversedResult';
import { UnfinishedResult } from './components/result/UnfinishedResult';
import { usePaymentStatus } from './hooks/usePaymentStatus';
import { buildRetryAction } from './utils/paymentRoutes';

export function PaymentResultScreen({
  navigation,
  route,
}: ScreenProps<'PaymentResult'>): ReactNode {
  const { t } = useTranslation();
  const { paymentId, isInterruption } = route.params;
  const { data: payment, error, refetch } = usePaymentStatus(paymentId);

  if (!payment) {
    return (
      <LoadingScreen
        title={t('checkout.result.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const onRetry = (): void =>
    navigation.dispatch(buildRetryAction(payment, route.params));
  const onDone = (): void => {
    if (isInterruption) {
      navigation.goBack();
    } else if (payment.context === 'reservation') {
      navigation.popTo('Reservations');
    } else {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  };

  if (payment.reversalReason) {
    return (
      <ReversedResult
        payment={payment}
        reason={payment.reversalReason}
        onRetry={onRetry}
        onDone={onDone}
      />
    );
  }
  if (isPaymentUnfinished(payment)) {
    return (
      <UnfinishedResult
        payment={payment}
        isUnreachable={error !== null}
        onDone={onDone}
      />
    );
  }
  return payment.status === 'failed' ? (
    <FailedResult payment={payment} onRetry={onRetry} onDone={onDone} />
  ) : (
    <PaidResult payment={payment} onDone={onDone} />
  );
}
