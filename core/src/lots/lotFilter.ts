import type { Lot, LotType } from './schemas';

/** An absent or false field does not narrow the result. */
export interface LotFilter {
  type?: readonly LotType[];
  availableNow?: boolean;
  reservable?: boolean;
}

export type FilterableLot = Pick<
  Lot,
  'type' | 'status' | 'reservable' | 'isListed'
>;

export function matchesLotFilter(
  lot: FilterableLot,
  { type, availableNow, reservable }: LotFilter
): boolean {
  return (
    lot.isListed &&
    (!type || type.includes(lot.type)) &&
    (!availableNow || lot.status === 'vacant' || lot.status === 'crowded') &&
    (!reservable || lot.reservable)
  );
}
