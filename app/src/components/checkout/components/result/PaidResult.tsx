import { formatInteger, type Payment } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { usePointsSummary } from '../../../../hooks/usePointsSummary';
import { Banner, Button, ListGroup, ListRow, Screen } from '../../../common';
import { ReminderOffer } from '../../../reminders';
import { CashierClock } from './CashierClock';
import { ExitDeadlineBanner } from './ExitDeadlineBanner';
import { PaymentDetails } from './PaymentDetails';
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
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { context, purchase } = payment;
  return (
    <>
      <Screen footer={<Button label={t('common.done')} onPress={onDone} />}>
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
        {context === 'shop' && (
          <CashierClock
            shopName={formatter.localize(
              purchase.payeeName,
              purchase.payeeNameEn
            )}
          />
        )}
        {context === 'reservation' && purchase.startAt && purchase.endAt && (
          <Banner
            icon={CalendarCheck}
            title={t('checkout.result.yourStall', {
              stallNo: purchase.stallNo,
            })}
            message={formatter.formatDatedTimeRange(
              purchase.startAt,
              purchase.endAt
            )}
          />
        )}
        <ReminderOffer payment={payment} />
        <PaymentDetails payment={payment} />
        {payment.pointsEarned > 0 && <EarnedPoints payment={payment} />}
        <Button
          label={t('checkout.result.viewReceipt')}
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
