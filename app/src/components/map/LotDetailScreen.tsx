import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import type { ScreenProps } from '../../types/navigation';
import { Banner, QueryBoundary, Screen } from '../common';
import { AvailabilityPanel } from './components/detail/AvailabilityPanel';
import { FacilityOffers } from './components/detail/FacilityOffers';
import { FeeEstimate } from './components/detail/FeeEstimate';
import { FeeTable } from './components/detail/FeeTable';
import { LotActions } from './components/detail/LotActions';
import { LotHeading } from './components/detail/LotHeading';
import { LotServices } from './components/detail/LotServices';
import { NearbyParking } from './components/detail/NearbyParking';
import { StaleDataNotice } from './components/Notice';
import { useLiveLot } from './hooks/useLiveLot';
import { isParkingLot } from './utils/lotTypes';

const TITLE_KEYS = {
  hourly: 'map.detail.title',
  reservable: 'map.detail.title',
  partner: 'map.detail.facilityTitle',
  carshare: 'map.detail.stationTitle',
} as const;

export function LotDetailScreen({
  navigation,
  route,
}: ScreenProps<'LotDetail'>): ReactNode {
  const { t } = useTranslation();
  const liveLot = useLiveLot(route.params.lotId);
  const devicePosition = useDevicePosition();
  return (
    <Screen
      title={t(TITLE_KEYS[liveLot.data?.type ?? 'hourly'])}
      footer={
        liveLot.data && (
          <LotActions lot={liveLot.data} devicePosition={devicePosition} />
        )
      }
    >
      <QueryBoundary query={liveLot}>
        {(lot) => (
          <>
            {liveLot.staleSince !== null && (
              <StaleDataNotice fetchedAt={liveLot.staleSince} />
            )}
            <LotHeading lot={lot} position={devicePosition.position} />
            <AvailabilityPanel lot={lot} />
            {lot.type === 'partner' && <FacilityOffers facility={lot} />}
            {lot.type === 'carshare' && lot.feeRules.length === 0 && (
              <Banner message={t('map.detail.carShareNote')} />
            )}
            {(isParkingLot(lot) || lot.feeRules.length > 0) && (
              <FeeTable tariff={lot} />
            )}
            {lot.feeRules.length > 0 && <FeeEstimate tariff={lot} />}
            {isParkingLot(lot) ? (
              <LotServices lot={lot} />
            ) : (
              <NearbyParking
                origin={lot}
                onSelect={(lotId) => navigation.push('LotDetail', { lotId })}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
