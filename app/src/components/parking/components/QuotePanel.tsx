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
import { useLiveFee } from '../hooks/useLiveFee';
import type { ParkingCheckout } from '../hooks/useParkingCheckout';
import { FeeIncreaseText } from './FeeIncreaseText';

interface Props {
  lot: Lot;
  quote: Quote;
  checkout: ParkingCheckout;
}

/** Shows the next increase, or that the quote holds a price which the fee has already passed. */
function FeeForecast({
  quote,
  session,
}: {
  quote: Quote;
  session: ParkingSession;
}): ReactNode {
  const { t } = useTranslation();
  const { feeYen, nextIncrease } = useLiveFee(session);
  return feeYen > quote.feeYen ? (
    <AppText variant="small" color="warning" isCentered>
      {t('parking.pay.increaseAfterHold', { amount: formatYen(feeYen) })}
    </AppText>
  ) : (
    nextIncrease && <FeeIncreaseText increase={nextIncrease} />
  );
}

export function QuotePanel({
  lot,
  quote,
  checkout: { netYen, discountYen, session, isExpired },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
      {session && !isExpired && <FeeForecast quote={quote} session={session} />}
    </AmountPanel>
  );
}
