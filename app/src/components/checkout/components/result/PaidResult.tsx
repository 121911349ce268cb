import { formatInteger, type Payment } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { usePointsSummary } from '../../../../hooks/usePointsSummary';
import {
  Button,
  DoubleTapGuard,
  ListGroup,
  ListRow,
  Screen,
} from '../../../common';
import { ReminderOffer } from '../../../reminders';
import { CashierPanel } from './CashierPanel';
import { ExitDeadlineBanner } from './ExitDeadlineBanner';
import { PaymentDetails } from './PaymentDetails';
import { ReservedStall } from './ReservedStall';
import { ResultHeadline } from './ResultHeadline';
import { SuccessConfetti } from './SuccessConfetti';

interface Props {
  payment: Payment;
  onDone(): void;
}

function EarnedPoints({
  payment: { pointsEarned, paidAt },
}: Pick<Props, 'payment'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const summary = usePointsSummary();
  // A cached balance from before this payment is not shown.
  const isBalanceCurrent =
    summary?.latestEntry !== undefined &&
    paidAt !== null &&
    summary.latestEntry.at >= paidAt;
  return (
    <ListGroup>
      <ListRow
        icon={Coins}
        title={t(
          pointsEarned === 1
            ? 'checkout.result.onePoint'
            : 'checkout.result.points',
          { points: formatInteger(pointsEarned) }
        )}
        subtitle={
          isBalanceCurrent
            ? t('checkout.result.balance', {
                balance: formatter.formatPoints(summary.balance),
              })
            : null
        }
        onPress={() => navigation.navigate('PointsHistory')}
      />
    </ListGroup>
  );
}

export function PaidResult({ payment, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, purchase } = payment;
  return (
    <>
      <Screen
        footer={
          <DoubleTapGuard>
            <Button label={t('common.done')} onPress={onDone} />
          </DoubleTapGuard>
        }
      >
        <ResultHeadline
          icon={Check}
          tone="success"
          title={t(
            context === 'reservation'
              ? 'checkout.result.reserved'
              : 'checkout.result.paid'
          )}
          amountYen={payment.netYen}
        />
        {payment.exitDeadline && (
          <ExitDeadlineBanner exitDeadline={payment.exitDeadline} />
        )}
        {context === 'shop' && <CashierPanel payment={payment} />}
        {context === 'reservation' && <ReservedStall purchase={purchase} />}
        <ReminderOffer payment={payment} />
        <PaymentDetails
          payment={payment}
          isPayeeHidden={context !== 'parking'}
        />
        {payment.pointsEarned > 0 && <EarnedPoints payment={payment} />}
        <Button
          label={t(
            context === 'shop'
              ? 'checkout.result.viewStatement'
              : 'checkout.result.viewReceipt'
          )}
          variant="secondary"
          style={styles.receiptButton}
          onPress={() =>
            navigation.navigate('ReceiptDetail', { paymentId: payment.id })
          }
        />
      </Screen>
      <SuccessConfetti />
    </>
  );
}

const styles = StyleSheet.create({
  receiptButton: { marginTop: 'auto' },
});
