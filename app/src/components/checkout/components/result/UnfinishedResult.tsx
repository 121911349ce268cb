import { addMilliseconds, SECOND_MS, type Payment } from '@komadome/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useHasPassed } from '../../../../hooks/useServerTime';
import { Banner, Button, ErrorBanner, Screen } from '../../../common';
import { ActionPage } from '../ActionPage';
import { PaymentDetails } from './PaymentDetails';
import { ResultHeadline } from './ResultHeadline';

const SLOW_PAYMENT_THRESHOLD_MS = 10 * SECOND_MS;

interface Props {
  payment: Payment;
  isUnreachable: boolean;
  onDone(): void;
}

function ProgressBanner({
  payment: { method, nextAction },
  isUnreachable,
  isSlow,
}: Omit<Props, 'onDone'> & { isSlow: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (isUnreachable) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        message={t('checkout.result.offline')}
      />
    );
  }
  if (nextAction && method) {
    return (
      <Banner
        message={
          method.kind === 'card'
            ? t('checkout.result.approveCard')
            : t('checkout.result.approveWallet', {
                wallet: formatter.formatMethod(method),
              })
        }
      />
    );
  }
  return isSlow ? (
    <Banner
      tone="warning"
      title={t('checkout.result.slowTitle')}
      message={t('checkout.result.slowMessage')}
    />
  ) : (
    <Banner message={t('checkout.result.processingHint')} />
  );
}

/** Leaving this screen is safe: PaymentRecovery opens it again for the outcome. */
export function UnfinishedResult({
  payment,
  isUnreachable,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isActionPageOpen, setIsActionPageOpen] = useState(true);
  const refresh = useApiMutation('refreshPayment', ['getPayment']);
  const cancellation = useApiMutation('cancelPayment', ['getPayment']);
  const isSlow = useHasPassed(
    addMilliseconds(payment.createdAt, SLOW_PAYMENT_THRESHOLD_MS)
  );
  const { id, nextAction, method } = payment;
  const pendingTitle = t(
    payment.channel === 'machine'
      ? 'checkout.result.scanned'
      : 'checkout.result.processing'
  );

  function closeActionPage(): void {
    setIsActionPageOpen(false);
    refresh.mutate({ params: { id } });
  }

  const actions = (
    <>
      <ErrorBanner error={cancellation.error} />
      <Button
        label={t('checkout.result.cancelPayment')}
        variant="secondary"
        needsConnection
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate({ params: { id } })}
      />
      {nextAction && !isUnreachable ? (
        <Button
          label={t('checkout.result.continueApproval')}
          isLoading={refresh.isPending}
          onPress={() => setIsActionPageOpen(true)}
        />
      ) : (
        <Button label={t('checkout.result.checkLater')} onPress={onDone} />
      )}
    </>
  );

  return (
    <Screen footer={(nextAction || isSlow || isUnreachable) && actions}>
      <ResultHeadline
        icon={nextAction ? ShieldCheck : undefined}
        tone="accent"
        title={nextAction ? t('checkout.result.approval') : pendingTitle}
        amountYen={payment.netYen}
      />
      <ProgressBanner
        payment={payment}
        isUnreachable={isUnreachable}
        isSlow={isSlow}
      />
      <PaymentDetails payment={payment} />
      {nextAction && method && isActionPageOpen && (
        <ActionPage
          url={nextAction.url}
          methodKind={method.kind}
          onClose={closeActionPage}
        />
      )}
    </Screen>
  );
}
