import { formatYen, type Reservation } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  AppText,
  Banner,
  Button,
  ConfirmDialog,
  Dialog,
} from '../../../common';
import { useCancellation } from '../../hooks/useCancellation';

interface Props {
  reservation: Reservation;
  onClose(): void;
}

export function CancellationDialog({ reservation, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    outcome,
    cancelledReservation,
    isPending,
    error,
    confirmCancellation,
  } = useCancellation(reservation);

  function renderNotice(title: string, message: string): ReactNode {
    return (
      <Dialog
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <AppText>{message}</AppText>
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
  const isRefundLost = outcome === 'noRefund';
  return (
    <ConfirmDialog
      title={t('reservations.cancel.title')}
      message={[
        formatter.localize(reservation.lotName, reservation.lotNameEn),
        formatter.formatDatedTimeRange(reservation.startAt, reservation.endAt),
      ].join('\n')}
      confirmLabel={t(
        isRefundLost
          ? 'reservations.cancel.confirmWithoutRefund'
          : 'reservations.cancel.confirm'
      )}
      cancelLabel={t('reservations.cancel.keep')}
      isDestructive
      needsConnection
      isLoading={isPending}
      error={error}
      onConfirm={confirmCancellation}
      onCancel={onClose}
    >
      <Banner
        tone={isRefundLost ? 'warning' : 'success'}
        title={t(`reservations.cancel.${outcome}.title`, {
          amount: formatYen(reservation.priceYen),
        })}
        message={t(`reservations.cancel.${outcome}.message`, {
          amount: formatYen(reservation.priceYen),
        })}
      />
    </ConfirmDialog>
  );
}
