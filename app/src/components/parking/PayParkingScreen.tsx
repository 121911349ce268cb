import type { ErrorCode } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { hasErrorCode } from '../../services/RequestError';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen, MethodSection } from '../checkout';
import { Banner, LocationAccessButton, Screen } from '../common';
import { FeeBreakdown } from './components/FeeBreakdown';
import { PayFooter } from './components/PayFooter';
import { QuotePanel } from './components/QuotePanel';
import { RangeRefusal } from './components/RangeRefusal';
import { StallRefusal } from './components/StallRefusal';
import { TicketSection } from './components/TicketSection';
import { useParkingCheckout } from './hooks/useParkingCheckout';

/** The refusals of a quote that a retry does not change. */
const STALL_REFUSAL_CODES: ErrorCode[] = [
  'stall_empty',
  'session_already_paid',
  'lot_not_found',
  'lot_not_payable',
  'amount_too_large',
];

export function PayParkingScreen({
  route: { params },
}: ScreenProps<'PayParking'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const checkout = useParkingCheckout(params);
  const { quote, lotQuery, range, tickets } = checkout;
  const lot = lotQuery.data;
  const stallLabel = formatter.formatLotAndStall(
    lot ? formatter.localize(lot.name, lot.nameEn) : '',
    params.stallNo
  );
  const error = checkout.error ?? (lot ? null : lotQuery.error);
  const refusalCode =
    checkout.sessionErrorCode ??
    STALL_REFUSAL_CODES.find((code) => hasErrorCode(error, code));

  if (refusalCode && !checkout.submission.isPending) {
    return (
      <StallRefusal
        errorCode={refusalCode}
        stallLabel={stallLabel}
        payableLotId={lot?.appPayable ? lot.id : undefined}
      />
    );
  }
  if (!quote && range.disabledReason && !range.isLocating) {
    return <RangeRefusal stallLabel={stallLabel} checkout={checkout} />;
  }
  if (!quote || !lot) {
    return (
      <LoadingScreen
        title={t('parking.title')}
        error={error}
        onRetry={() => {
          void lotQuery.refetch();
          if (checkout.error) {
            checkout.requestQuote();
          }
        }}
      />
    );
  }
  return (
    <Screen
      title={t('parking.title')}
      footer={
        <>
          <PayFooter quote={quote} checkout={checkout} />
          <LocationAccessButton permission={range.missingPermission} />
        </>
      }
    >
      <QuotePanel lot={lot} quote={quote} checkout={checkout} />
      {checkout.session?.isFollowOn && (
        <Banner tone="warning" message={t('parking.session.overstay')} />
      )}
      {tickets.isAvailable && quote.feeYen > 0 && (
        <TicketSection quote={quote} selection={tickets} />
      )}
      <MethodSection
        selection={checkout.methods}
        earnsPoints={lot.earnsPoints}
      />
      <FeeBreakdown fee={quote} discountYen={checkout.discountYen} />
    </Screen>
  );
}
