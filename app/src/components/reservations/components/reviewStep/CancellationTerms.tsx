import { getFreeCancellationDeadlineMs } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { AppText } from '../../../common';
import { useIsCancellationFree } from '../../hooks/useIsCancellationFree';

interface Props {
  startMs: number;
}

export function CancellationTerms({ startMs }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isFree = useIsCancellationFree(startMs);
  const time = formatter.formatTime(getFreeCancellationDeadlineMs(startMs));
  return (
    <AppText
      variant="small"
      color={isFree ? 'success' : 'warning'}
      isCentered
      aria-live="polite"
    >
      {isFree
        ? t('reservations.review.freeCancellation', { time })
        : t('reservations.review.noRefund')}
    </AppText>
  );
}
