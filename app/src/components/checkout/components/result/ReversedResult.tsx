import {
  findSessionError,
  formatYen,
  type Payment,
  type ReversalReason,
} from '@komadome/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_INTERVAL_MS, useApiQuery } from '../../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { AppText, Banner, Button, Screen } from '../../../common';
import { PaymentDetails } from './PaymentDetails';
import { ResultHeadline } from './ResultHeadline';
import { RetryActions, type RetryActionsProps } from './RetryActions';

interface Props extends RetryActionsProps {
  payment: Payment;
  reason: ReversalReason;
}

export function ReversedResult({
  payment,
  reason,
  onRetry,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  // After a machine reversal, the driver may pay in cash or leave.
  const { data: session } = useApiQuery(
    'getSession',
    { params: { id: String(payment.sessionId) } },
    {
      enabled: useIsScreenActive() && reason === 'machine',
      refetchInterval: POLL_INTERVAL_MS,
      gcTime: 0,
    }
  );
  const isFeeUnpaid =
    reason === 'machine' && !(session && findSessionError(session));
  const refundState = (payment.netYen > 0 && payment.refundStatus) || 'none';
  return (
    <Screen
      footer={
        isFeeUnpaid ? (
          <RetryActions onRetry={onRetry} onDone={onDone} />
        ) : (
          <Button label={t('common.done')} onPress={onDone} />
        )
      }
    >
      <ResultHeadline
        icon={Undo2}
        tone="warning"
        title={t('checkout.result.reversed')}
        amountYen={payment.netYen}
        isVoid
      />
      {isFeeUnpaid && (
        <AppText color="warning" isBold isCentered>
          {t('checkout.result.feeUnpaid')}
        </AppText>
      )}
      <Banner
        tone={refundState === 'failed' ? 'warning' : 'accent'}
        title={t(`checkout.refund.${refundState}`, {
          amount: formatYen(payment.netYen),
        })}
        message={t(`checkout.reversalReasons.${reason}`)}
      />
      <PaymentDetails payment={payment} />
    </Screen>
  );
}
