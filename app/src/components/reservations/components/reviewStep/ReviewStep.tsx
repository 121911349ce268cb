import type { Lot, TimeInterval } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MethodSection, PayButton, SubmissionBanner } from '../../../checkout';
import {
  Banner,
  Button,
  ErrorBanner,
  QueryBoundary,
  Screen,
} from '../../../common';
import type { ReservationCheckout } from '../../hooks/useReservationCheckout';
import { BookingSummary } from './BookingSummary';
import { CancellationTerms } from './CancellationTerms';

interface Props {
  lot: Lot;
  window: TimeInterval;
  checkout: ReservationCheckout;
  onChangeTime(): void;
}

/** The cancellation terms sit beside the button, so that they cannot be scrolled away. */
function ReviewFooter({ window, checkout, onChangeTime }: Props): ReactNode {
  const { t } = useTranslation();
  const priceYen = checkout.feeQuery.data?.feeYen;
  if (checkout.windowError) {
    return (
      <>
        <ErrorBanner error={checkout.windowError} />
        <Button
          label={t('reservations.review.chooseAnotherTime')}
          onPress={onChangeTime}
        />
      </>
    );
  }
  return priceYen === undefined ? null : (
    <>
      <SubmissionBanner
        submission={checkout.submission}
        selection={checkout.methodSelection}
      />
      {priceYen > 0 && <CancellationTerms startMs={window.startMs} />}
      <PayButton
        selection={checkout.methodSelection}
        isLoading={checkout.submission.isPending}
        onPress={() => checkout.submitBooking(priceYen)}
      />
    </>
  );
}

export function ReviewStep(props: Props): ReactNode {
  const { t } = useTranslation();
  const { checkout, ...summaryProps } = props;
  return (
    <Screen
      title={t('reservations.review.title')}
      footer={<ReviewFooter {...props} />}
    >
      <QueryBoundary query={checkout.feeQuery}>
        {(fee) => (
          <>
            <BookingSummary {...summaryProps} fee={fee} />
            <MethodSection
              selection={checkout.methodSelection}
              earnsPoints={props.lot.earnsPoints}
            />
            <Banner message={t('reservations.review.arrivalNote')} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
