import {
  formatYen,
  toEpochMs,
  type Lot,
  type ParkingSession,
  type Quote,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { AmountPanel, AppText } from '../../common';
import type { ParkingCheckout } from '../hooks/useParkingCheckout';

interface Props {
  lot: Lot;
  quote: Quote;
  checkout: ParkingCheckout;
}

export function QuotePanel({
  lot,
  quote,
  checkout: { netYen, discountYen, session, isExpired },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeIncrease({
    feeYen,
    nextIncrease,
  }: ParkingSession): string | null {
    if (feeYen > quote.feeYen) {
      return t('parking.pay.increaseAfterHold', { amount: formatYen(feeYen) });
    }
    return (
      nextIncrease &&
      t('parking.pay.nextIncrease', {
        amount: formatYen(nextIncrease.feeYen),
        time: formatter.formatTime(nextIncrease.at),
      })
    );
  }

  const increaseText = session && !isExpired && describeIncrease(session);
  return (
    <AmountPanel
      label={t('parking.pay.toPay')}
      amount={formatYen(netYen)}
      title={formatter.formatLotAndStall(
        formatter.localize(lot.name, lot.nameEn),
        quote.stallNo
      )}
      detail={formatter.joinParts(
        t('parking.pay.enteredAt', {
          time: formatter.formatTime(quote.entryAt),
        }),
        formatter.formatDuration(
          toEpochMs(quote.quotedAt) - toEpochMs(quote.entryAt)
        )
      )}
    >
      {discountYen > 0 && (
        <AppText variant="small" color="success" isCentered>
          {t('parking.pay.discount', {
            fee: formatYen(quote.feeYen),
            discount: formatYen(discountYen),
          })}
        </AppText>
      )}
      {increaseText ? (
        <AppText variant="caption" color="warning" isCentered>
          {increaseText}
        </AppText>
      ) : null}
    </AmountPanel>
  );
}
