import { formatYen, type Quote } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCountdown } from '../../../hooks/useServerTime';
import { AppText, Banner, Button, ErrorBanner } from '../../common';
import type { ParkingCheckout } from '../hooks/useParkingCheckout';
import { LocationAccessButton } from './LocationAccessButton';

interface Props {
  quote: Quote;
  checkout: ParkingCheckout;
}

function PriceHoldCountdown({ quote }: Pick<Props, 'quote'>): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatCountdown(useCountdown(quote.expiresAt));
  return (
    <AppText role="timer" variant="small" color="textSecondary" isCentered>
      {t('parking.pay.priceHold', { time })}
    </AppText>
  );
}

/** Whatever changes what the user pays or loses is shown here, beside the button, so that it cannot be scrolled away. */
export function PayFooter({ quote, checkout }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { range, netYen, forfeitedYen, previousQuote, methods } = checkout;

  function findDisabledReason(): string | null {
    if (checkout.session?.status === 'paying') {
      return formatter.formatError('payment_in_progress');
    }
    const needsMethod = netYen > 0 && !methods.method;
    return (
      range.disabledReason ??
      (needsMethod ? t('parking.pay.methodNeeded') : null)
    );
  }

  const locationButton = range.missingPermission && (
    <LocationAccessButton permission={range.missingPermission} />
  );

  if (checkout.isExpired && !checkout.isSubmitting) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('parking.pay.holdEnded')}
          message={formatter.formatError(checkout.error ?? 'quote_expired')}
        />
        {locationButton}
        <Button
          key="renewal"
          label={t('parking.pay.renew')}
          needsConnection
          disabledReason={range.disabledReason}
          isLoading={!checkout.error && !range.disabledReason}
          onPress={checkout.requestQuote}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={checkout.submissionError} />
      {previousQuote && previousQuote.feeYen !== quote.feeYen && (
        <Banner
          tone="warning"
          message={t('parking.pay.priceChanged', {
            previous: formatYen(previousQuote.feeYen),
            amount: formatYen(quote.feeYen),
          })}
        />
      )}
      {previousQuote?.feeYen === quote.feeYen && (
        <Banner message={t('parking.pay.priceUnchanged')} />
      )}
      {forfeitedYen > 0 && quote.feeYen > 0 && (
        <Banner
          tone="warning"
          message={t('parking.pay.forfeited', {
            amount: formatYen(forfeitedYen),
          })}
        />
      )}
      {locationButton ?? <PriceHoldCountdown quote={quote} />}
      <Button
        // A press that began under an earlier quote must not pay this one.
        key={quote.quoteVersion}
        label={
          netYen > 0
            ? t('parking.pay.submit', { amount: formatYen(netYen) })
            : t('parking.pay.submitFree')
        }
        needsConnection
        disabledReason={checkout.isSubmitting ? null : findDisabledReason()}
        isLoading={checkout.isSubmitting}
        onPress={() => checkout.submitPayment(quote)}
      />
    </>
  );
}
