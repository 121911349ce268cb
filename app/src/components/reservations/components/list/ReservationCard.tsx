import { formatYen, getFreeCancellationDeadlineMs } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing, type ColorName } from '../../../../theme';
import { AppText, Badge, Panel } from '../../../common';
import { useIsCancellationFree } from '../../hooks/useIsCancellationFree';
import { formatWindowTimes } from '../../utils/formatWindowTimes';
import {
  isUpcomingPhase,
  type ReservationPhase,
} from '../../utils/reservationPhases';
import {
  ReservationActions,
  type ReservationActionsProps,
} from './ReservationActions';
import { StallTile } from './StallTile';

const PHASE_COLORS: Record<ReservationPhase, ColorName> = {
  unpaid: 'warning',
  booked: 'accent',
  started: 'success',
  inUse: 'success',
  ended: 'textSecondary',
  used: 'success',
  noShow: 'warning',
  cancelled: 'textSecondary',
};

export function ReservationCard(props: ReservationActionsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { reservation, phase } = props;
  const { startAt, endAt, priceYen, refundYen } = reservation;
  const isCancellationFree = useIsCancellationFree(startAt);

  function describeRefund(): string | null {
    if (refundYen > 0) {
      return t('reservations.card.refund', { amount: formatYen(refundYen) });
    }
    if (priceYen === 0 || (phase !== 'booked' && phase !== 'cancelled')) {
      return null;
    }
    return phase === 'booked' && isCancellationFree
      ? t('reservations.card.freeUntil', {
          time: formatter.formatTime(getFreeCancellationDeadlineMs(startAt)),
        })
      : t('reservations.card.noRefund');
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.spread}>
        <AppText isBold>{formatter.formatDateWithWeekday(startAt)}</AppText>
        <Badge
          label={t(`reservations.phases.${phase}`)}
          color={PHASE_COLORS[phase]}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          <AppText variant="button">
            {formatWindowTimes(t, startAt, endAt)}
          </AppText>
          <AppText variant="small">
            {formatter.localize(reservation.lotName, reservation.lotNameEn)}
          </AppText>
        </View>
        <StallTile
          stallNo={reservation.stallNo}
          isHighlighted={isUpcomingPhase(phase)}
        />
      </View>
      <View style={styles.spread}>
        <AppText variant="small" isBold>
          {formatYen(priceYen)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.refund}>
          {describeRefund()}
        </AppText>
      </View>
      <ReservationActions {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  refund: { flexShrink: 1 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
