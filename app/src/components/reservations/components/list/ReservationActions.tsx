import type { Reservation } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../../theme';
import { AppText, Touchable } from '../../../common';
import {
  isUpcomingPhase,
  type ReservationPhase,
} from '../../utils/reservationPhases';

export interface ReservationActionsProps {
  reservation: Reservation;
  phase: ReservationPhase;
  onCancel(): void;
  onBookAgain(): void;
}

interface ActionProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function Action({ icon: Icon, label, onPress }: ActionProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Icon size={20} color={colors.accent} />
      <AppText variant="caption" color="accent" isBold isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ReservationActions({
  reservation: { lotId, paymentId, isPaid },
  phase,
  onCancel,
  onBookAgain,
}: ReservationActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {isUpcomingPhase(phase) ? (
        <Action
          icon={MapPin}
          label={t('reservations.card.lot')}
          onPress={() => navigation.navigate('LotDetail', { lotId })}
        />
      ) : (
        <Action
          icon={CalendarPlus}
          label={t('reservations.card.bookAgain')}
          onPress={onBookAgain}
        />
      )}
      <Action
        icon={isPaid ? ReceiptJapaneseYen : CreditCard}
        label={t(
          isPaid ? 'reservations.card.receipt' : 'reservations.card.payment'
        )}
        onPress={() =>
          navigation.navigate(isPaid ? 'ReceiptDetail' : 'PaymentResult', {
            paymentId,
          })
        }
      />
      {(phase === 'booked' || phase === 'unpaid') && (
        <Action
          icon={CalendarX}
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
