import type { Lot } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { ListGroup, Section } from '../../../common';
import { usePlannedStay } from '../../hooks/usePlannedStay';
import { createListing } from '../../utils/lotListings';
import { LotRow } from '../list/LotRow';

interface Props {
  /** A partner facility or car-share station. */
  origin: Lot;
  onSelect(lotId: string): void;
}

/** A suggestion, so it renders nothing until there is a lot to show. */
export function NearbyParking({ origin, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const stay = usePlannedStay();
  const { data } = useApiQuery(
    'listNearbyLots',
    { query: { lat: origin.lat, lng: origin.lng } },
    { enabled: useIsScreenActive() }
  );
  const lots = data?.items.filter(({ id }) => id !== origin.id) ?? [];
  return lots.length === 0 ? null : (
    <Section title={t('map.detail.nearby')}>
      <ListGroup>
        {lots.map((lot) => (
          <LotRow
            key={lot.id}
            listing={createListing(lot, origin, stay)}
            stay={stay}
            onPress={onSelect}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
