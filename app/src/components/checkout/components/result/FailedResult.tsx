import type { Payment } from '@komadome/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Banner, Screen } from '../../../common';
import { PaymentDetails } from './PaymentDetails';
import { ResultHeadline } from './ResultHeadline';
import { RetryActions, type RetryActionsProps } from './RetryActions';

export function FailedResult({
  payment,
  ...actions
}: RetryActionsProps & { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCancelled = payment.failureCode === 'payment_cancelled';
  const tone = isCancelled ? 'warning' : 'error';
  return (
    <Screen footer={<RetryActions {...actions} />}>
      <ResultHeadline
        icon={X}
        tone={tone}
        title={t(
          isCancelled ? 'checkout.result.cancelled' : 'checkout.result.failed'
        )}
        amountYen={payment.netYen}
        isVoid
      />
      <Banner
        tone={tone}
        message={formatter.formatError(payment.failureCode)}
      />
      <PaymentDetails payment={payment} />
    </Screen>
  );
}
