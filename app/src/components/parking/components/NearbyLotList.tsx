import { findRuleAt, type Lot } from '@komadome/core';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../providers/ServicesContext';
import { ListGroup, ListRow, LotStatusBadge } from '../../common';
import type { NearbyLots } from '../hooks/useNearbyLots';
import { InaccuracyNote } from './InaccuracyNote';
import { NearbyPlaceholder } from './NearbyPlaceholder';

interface Props {
  nearby: NearbyLots;
  /** Makes the rows radio buttons, which show no availability. */
  selectedLotId?: string | null;
  onSelect(lot: Lot): void;
}

export function NearbyLotList({
  nearby,
  selectedLotId,
  onSelect,
}: Props): ReactNode {
  const formatter = useFormatter();
  const { serverClock } = useServices();
  const isChoice = selectedLotId !== undefined;
  const showsAvailability = useIsOnline() && !nearby.error && !isChoice;

  function formatCurrentRate({ feeRules }: Lot): string | null {
    const rule = findRuleAt(feeRules, serverClock.getTimeMs());
    return rule && formatter.formatRate(rule);
  }

  return (
    <>
      {nearby.devicePosition.isInaccurate && <InaccuracyNote />}
      {nearby.lots?.length ? (
        <ListGroup>
          {nearby.lots.map((lot) => (
            <ListRow
              key={lot.id}
              icon={SquareParking}
              title={formatter.localize(lot.name, lot.nameEn)}
              subtitle={formatter.joinParts(
                formatter.formatDistance(lot.distanceMeters),
                formatCurrentRate(lot)
              )}
              trailing={
                showsAvailability && <LotStatusBadge status={lot.status} />
              }
              selection={
                isChoice
                  ? { role: 'radio', isChecked: lot.id === selectedLotId }
                  : undefined
              }
              onPress={() => onSelect(lot)}
            />
          ))}
        </ListGroup>
      ) : (
        <NearbyPlaceholder nearby={nearby} />
      )}
    </>
  );
}
