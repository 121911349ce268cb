import { formatYen, type Reservation } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  AppText,
  Banner,
  Button,
  Dialog,
  DoubleTapGuard,
  ErrorBanner,
} from '../../../common';
import { useCancellation } from '../../hooks/useCancellation';
import { formatWindowTimes } from '../../utils/formatWindowTimes';

interface Props {
  reservation: Reservation;
  onClose(): void;
}

/** Every state renders the same Dialog, because iOS cannot present one Modal while it dismisses another. */
export function CancellationDialog({ reservation, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cancellation = useCancellation(reservation);
  const { outcome, cancelledReservation } = cancellation;

  function renderNotice(title: string, message: string): ReactNode {
    return (
      <Dialog title={title} onClose={onClose}>
        <AppText role="alert">{message}</AppText>
        <Button label={t('common.done')} onPress={onClose} />
      </Dialog>
    );
  }

  if (cancelledReservation) {
    const { refundYen } = cancelledReservation;
    return renderNotice(
      t('reservations.cancel.doneTitle'),
      refundYen > 0
        ? t('reservations.cancel.doneWithRefund', {
            amount: formatYen(refundYen),
          })
        : t('reservations.cancel.doneWithoutRefund')
    );
  }
  if (outcome === 'started') {
    return renderNotice(
      t('reservations.cancel.startedTitle'),
      formatter.formatError('reservation_started')
    );
  }
  const { lotName, lotNameEn, startAt, endAt, priceYen } = reservation;
  const amount = formatYen(priceYen);
  const isRefundLost = outcome === 'noRefund';
  return (
    <Dialog
      title={t('reservations.cancel.title')}
      onClose={() => !cancellation.isPending && onClose()}
    >
      <AppText color="textSecondary">
        {[
          formatter.localize(lotName, lotNameEn),
          formatter.formatDateWithWeekday(startAt),
          formatWindowTimes(t, startAt, endAt),
        ].join('\n')}
      </AppText>
      <Banner
        tone={isRefundLost ? 'warning' : 'success'}
        title={t(`reservations.cancel.${outcome}.title`, { amount })}
        message={t(`reservations.cancel.${outcome}.message`, { amount })}
      />
      <ErrorBanner error={cancellation.error} />
      <DoubleTapGuard>
        <Button
          // A press that began under the earlier terms must not confirm these.
          key={outcome}
          label={t(
            isRefundLost
              ? 'reservations.cancel.confirmWithoutRefund'
              : 'reservations.cancel.confirm'
          )}
          variant="destructive"
          needsConnection
          isLoading={cancellation.isPending}
          onPress={cancellation.confirmCancellation}
        />
      </DoubleTapGuard>
      <Button
        label={t('reservations.cancel.keep')}
        variant="secondary"
        isDisabled={cancellation.isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}
