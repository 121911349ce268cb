import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  LocationAccessButton,
} from '../../common';
import type { ParkingCheckout } from '../hooks/useParkingCheckout';
import { InaccuracyNote } from './InaccuracyNote';
import { LiveFeePanel } from './LiveFeePanel';

interface Props {
  stallLabel: string;
  checkout: ParkingCheckout;
}

/** The screen for a light user who cannot get a quote from here. A tracked fee stays visible. */
export function RangeRefusal({
  stallLabel,
  checkout: { range, trackedSession, requestQuote },
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('parking.title')}
      footer={
        <>
          <Button
            label={t('parking.session.payNow')}
            disabledReason={range.disabledReason}
            onPress={requestQuote}
          />
          <LocationAccessButton permission={range.missingPermission} />
        </>
      }
    >
      {trackedSession ? (
        <>
          <LiveFeePanel session={trackedSession} />
          <Banner message={t('parking.pay.rangeRule')} />
        </>
      ) : (
        <EmptyState
          icon={MapPinOff}
          tone="warning"
          title={stallLabel}
          message={t('parking.pay.rangeRule')}
        />
      )}
      {range.isInaccurate && <InaccuracyNote />}
    </Screen>
  );
}
