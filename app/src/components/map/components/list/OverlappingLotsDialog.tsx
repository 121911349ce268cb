import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../common';
import type { LotMap } from '../../hooks/useLotMap';
import { LotRow } from './LotRow';

export function OverlappingLotsDialog({
  lotMap: { overlappingListings, dismissOverlappingListings, stay, openLot },
}: {
  lotMap: LotMap;
}): ReactNode {
  const { t } = useTranslation();
  return (
    overlappingListings && (
      <Dialog
        title={t('map.pins.cluster', { number: overlappingListings.length })}
        onClose={dismissOverlappingListings}
        hasListContent
      >
        {overlappingListings.map((listing) => (
          <LotRow
            key={listing.id}
            listing={listing}
            stay={stay}
            onPress={openLot}
          />
        ))}
      </Dialog>
    )
  );
}
