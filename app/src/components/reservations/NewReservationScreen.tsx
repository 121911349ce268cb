import { toEpochMs } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useBackGuard } from '../../hooks/useBackGuard';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from '../checkout';
import { LotStep } from './components/lotStep/LotStep';
import { ReviewStep } from './components/reviewStep/ReviewStep';
import { TimeStep } from './components/timeStep/TimeStep';
import { useBookingSteps } from './hooks/useBookingSteps';
import { useReservationCheckout } from './hooks/useReservationCheckout';
import type { SearchPlace } from './hooks/useSearchCenter';
import { useWindowSelection } from './hooks/useWindowSelection';

/** Holds the state of every step, so that changing one choice keeps the others. */
export function NewReservationScreen({
  route: { params = {} },
}: ScreenProps<'NewReservation'>): ReactNode {
  const { t } = useTranslation();
  const initialWindow =
    params.startAt && params.endAt
      ? { startMs: toEpochMs(params.startAt), endMs: toEpochMs(params.endAt) }
      : null;
  const [lotId, setLotId] = useState(params.lotId ?? null);
  const [place, setPlace] = useState<SearchPlace | null>(null);
  const stepWithLot = initialWindow ? 'review' : 'time';
  const { step, hasPreviousStep, openStep, openPreviousStep } = useBookingSteps(
    lotId ? stepWithLot : 'lot'
  );
  const lotQuery = useApiQuery(
    'getLot',
    { params: { id: lotId ?? '' } },
    { enabled: lotId !== null }
  );
  const selection = useWindowSelection(lotId, initialWindow);
  const checkout = useReservationCheckout(
    step === 'review' ? lotId : null,
    selection,
    params.methodId
  );
  useBackGuard(
    hasPreviousStep && !checkout.submission.isPending,
    openPreviousStep
  );

  if (step === 'lot') {
    return (
      <LotStep
        place={place}
        onChangePlace={setPlace}
        onSelectLot={(selectedLotId) => {
          setLotId(selectedLotId);
          openStep('time');
        }}
      />
    );
  }
  if (!lotQuery.data) {
    return (
      <LoadingScreen
        title={t('reservations.new')}
        error={lotQuery.error}
        onRetry={lotQuery.refetch}
      />
    );
  }
  return step === 'review' && selection.window ? (
    <ReviewStep
      lot={lotQuery.data}
      window={selection.window}
      checkout={checkout}
      onChangeTime={() => openStep('time')}
    />
  ) : (
    <TimeStep
      lot={lotQuery.data}
      selection={selection}
      onChangeLot={() => openStep('lot')}
      onContinue={() => {
        checkout.clearError();
        openStep('review');
      }}
    />
  );
}
