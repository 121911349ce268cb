import { findRuleAt, type Coordinates } from '@komadome/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useServices } from '../../../../providers/ServicesContext';
import { EmptyState, ListGroup, ListRow, QueryBoundary } from '../../../common';
import {
  searchReservableLots,
  type NearbyLot,
} from '../../utils/searchReservableLots';

interface Props {
  /** null shows the loading state. */
  center: Coordinates | null;
  onSelectLot(lotId: string): void;
}

export function ReservableLots({ center, onSelectLot }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { apiClient, serverClock } = useServices();
  const query = useQuery({
    queryKey: ['reservableLots', center?.lat, center?.lng],
    queryFn: center
      ? ({ signal }) => searchReservableLots(apiClient, center, signal)
      : skipToken,
  });

  function describeLot(lot: NearbyLot): string {
    const rule =
      findRuleAt(lot.feeRules, serverClock.getTimeMs()) ?? lot.feeRules[0];
    return formatter.joinParts(
      formatter.formatDistance(lot.distanceMeters),
      rule && formatter.formatRate(rule),
      lot.type === 'reservable' && t('reservations.lot.reservationOnly')
    );
  }

  return (
    <QueryBoundary query={query}>
      {(lots) =>
        lots.length === 0 ? (
          <EmptyState
            icon={MapPinOff}
            title={t('reservations.lot.emptyTitle')}
            message={t('reservations.lot.emptyMessage')}
          />
        ) : (
          <ListGroup>
            {lots.map((lot) => (
              <ListRow
                key={lot.id}
                icon={SquareParking}
                title={formatter.localize(lot.name, lot.nameEn)}
                subtitle={describeLot(lot)}
                onPress={() => onSelectLot(lot.id)}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryBoundary>
  );
}
