import {
  calculateDistanceMeters,
  calculateFeeYen,
  type Coordinates,
  type Lot,
  type TimeInterval,
} from '@komadome/core';

export const SORT_ORDERS = ['distance', 'price'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface LotListing extends Lot {
  distanceMeters: number;
  /** The fee for the planned stay; null without a tariff. */
  feeYen: number | null;
}

export function createListing(
  lot: Lot,
  origin: Coordinates,
  stay: TimeInterval
): LotListing {
  return {
    ...lot,
    distanceMeters: calculateDistanceMeters(origin, lot),
    feeYen: lot.feeRules.length > 0 ? calculateFeeYen(lot, stay) : null,
  };
}

/** By price, listings without a tariff come last, and distance breaks a tie. */
export function sortListings(
  listings: LotListing[],
  order: SortOrder
): LotListing[] {
  const getPriceRank = ({ feeYen }: LotListing): number =>
    order === 'price' ? (feeYen ?? Number.MAX_SAFE_INTEGER) : 0;
  return [...listings].sort(
    (left, right) =>
      getPriceRank(left) - getPriceRank(right) ||
      left.distanceMeters - right.distanceMeters
  );
}
