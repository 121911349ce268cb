import { formatYen, type FeeIncrease } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppText } from '../../common';

interface Props {
  increase: FeeIncrease;
}

export function FeeIncreaseText({ increase }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <AppText variant="small" color="warning" isCentered>
      {t('parking.session.nextIncrease', {
        amount: formatYen(increase.feeYen),
        time: formatter.formatTime(increase.at),
      })}
    </AppText>
  );
}
