import { formatYen, type Quote } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCountdown } from '../../../hooks/useServerTime';
import { hasErrorCode } from '../../../services/RequestError';
import { PayButton, SubmissionBanner } from '../../checkout';
import { AppText, Banner, Button } from '../../common';
import type { ParkingCheckout } from '../hooks/useParkingCheckout';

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
  const { range, forfeitedYen, previousQuote, methods, submission } = checkout;

  if (checkout.isExpired && !submission.isPending) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('parking.pay.holdEnded')}
          message={formatter.formatError(checkout.error ?? 'quote_expired')}
        />
        <Button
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
      {/* quote_expired corrects the server clock, so useQuote renews the quote and the banners below explain that instead. */}
      {!hasErrorCode(submission.error, 'quote_expired') && (
        <SubmissionBanner submission={submission} selection={methods} />
      )}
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
      <PriceHoldCountdown quote={quote} />
      <PayButton
        selection={methods}
        disabledReason={
          checkout.session?.status === 'paying'
            ? formatter.formatError('payment_in_progress')
            : range.disabledReason
        }
        isLoading={submission.isPending}
        onPress={() => checkout.submitPayment(quote)}
      />
    </>
  );
}
