import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../common';
import { useNearbyLots } from '../hooks/useNearbyLots';
import { NearbyLotList } from './NearbyLotList';
import { StallForm } from './StallForm';

interface Props {
  title: string;
  /** Shown above the form. */
  children: ReactNode;
}

/** Stall entry with a choice of the nearby lots. The nearest is selected once, so a position update never changes the choice. */
export function NearbyStallEntry({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const nearby = useNearbyLots();
  const [selectedLotId, setSelectedLotId] = useState<string | null>(null);
  const nearestLot = nearby.lots?.[0];

  if (selectedLotId === null && nearestLot) {
    setSelectedLotId(nearestLot.id);
  }

  return (
    <StallForm
      title={title}
      lot={nearby.lots?.find(({ id }) => id === selectedLotId)}
      devicePosition={nearby.devicePosition}
    >
      {(stallField) => (
        <>
          {children}
          {stallField}
          <Section title={t('parking.stall.lot')}>
            <NearbyLotList
              nearby={nearby}
              selectedLotId={selectedLotId}
              onSelect={({ id }) => setSelectedLotId(id)}
            />
          </Section>
        </>
      )}
    </StallForm>
  );
}
