import {
  calculateDistanceMeters,
  GEOCODE_KINDS,
  TOKYO_STATION,
  type Coordinates,
} from '@komadome/core';
import type { MatchingKey } from './findMatchingKeys';

export const LOCAL_RADIUS_METERS = 50_000;
/** A station this near to the office of a municipality of its name is that municipality's station. */
const CITY_STATION_RADIUS_METERS = 5000;

export function sortByRank<Item>(
  items: Item[],
  getItemRank: (item: Item) => number[]
): Item[] {
  return items
    .map((item) => ({ item, rank: getItemRank(item) }))
    .sort(
      (left, right) =>
        left.rank
          .map((value, index) => value - (right.rank[index] ?? 0))
          .find(Boolean) ?? 0
    )
    .map(({ item }) => item);
}

/** Returns a function that ranks one of keys, as a tuple that sorts lower for a better match. */
export function createRanker(
  keys: MatchingKey[],
  position: Coordinates | null
): (key: MatchingKey, isSpelledAsTyped?: boolean) => number[] {
  const municipalities = keys.filter(
    ({ kind, isExact }) => isExact && kind === 'municipality'
  );
  return (key, isSpelledAsTyped = false) => {
    const distanceMeters = calculateDistanceMeters(
      position ?? TOKYO_STATION,
      key
    );
    const isRemote = distanceMeters > LOCAL_RADIUS_METERS;
    const isDestination =
      key.isExact && (key.kind === 'station' || key.kind === 'municipality');
    // From Tokyo, 福岡 means the remote city, but 丸の内 means the local town and not a remote station.
    const isCityOrItsStation =
      isDestination &&
      municipalities.some(
        (municipality) =>
          calculateDistanceMeters(municipality, key) <=
          CITY_STATION_RADIUS_METERS
      );
    return [
      Number(position !== null && isRemote && !isDestination),
      Number(!key.isExact),
      Number(isRemote && !isCityOrItsStation),
      GEOCODE_KINDS.indexOf(key.kind),
      Number(!isSpelledAsTyped),
      distanceMeters,
    ];
  };
}
