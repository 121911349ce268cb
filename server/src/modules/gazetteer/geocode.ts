import {
  calculateDistanceMeters,
  GEOCODE_KINDS,
  TOKYO_STATION,
  type Coordinates,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { GazetteerEntryRow } from '../../database/tables';
import { findMatchingKeys, type MatchingKey } from './findMatchingKeys';

const MAX_RESULT_COUNT = 10;
/** A match this near outranks a farther one of a better kind. */
const LOCAL_RADIUS_METERS = 50_000;

/** Removes the country and postal code of a pasted address, and turns "1-9-1 Marunouchi, Chiyoda" into "Marunouchi 1-9-1". */
function normalizeAddress(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^(日本[、,]\s*)?(〒?\s*\d{3}-?\d{4}\s*)?/, '')
    .replace(/^([\p{sc=Latin}\d\s'-]+),.*/u, '$1')
    .replace(/^(\d[\d-]*(?: ?chome[\d-]*)?) (\p{sc=Latin}.*)/iu, '$2 $1');
}

function compareRanks(left: number[], right: number[]): number {
  return (
    left.map((value, index) => value - (right[index] ?? 0)).find(Boolean) ?? 0
  );
}

/** Returns a tuple that sorts lower for a better match. */
function getRank(
  key: MatchingKey,
  position: Coordinates | null,
  isSpelledAsTyped = false
): number[] {
  const distanceMeters = calculateDistanceMeters(
    position ?? TOKYO_STATION,
    key
  );
  return [
    Number(!key.isExact),
    Number(position !== null && distanceMeters > LOCAL_RADIUS_METERS),
    GEOCODE_KINDS.indexOf(key.kind),
    Number(!isSpelledAsTyped),
    distanceMeters,
  ];
}

/** Returns the gazetteer entries and lots that query names, best first. */
export async function geocode(
  tables: Tables,
  query: string,
  position: Coordinates | null
): Promise<GazetteerEntryRow[]> {
  const text = normalizeAddress(query);
  const rankedKeys = (await findMatchingKeys(tables, text, position))
    .map((key) => ({ key, rank: getRank(key, position) }))
    .sort((left, right) => compareRanks(left.rank, right.rank));
  const bestKeys = new Map<string, MatchingKey>();
  for (const { key } of rankedKeys) {
    if (bestKeys.size < MAX_RESULT_COUNT && !bestKeys.has(key.entryId)) {
      bestKeys.set(key.entryId, key);
    }
  }
  const entries = await tables.gazetteerEntries.findMany({
    id: { in: [...bestKeys.keys()] },
  });
  // 霞ケ関 and 霞ヶ関 are different stations with one key, which only their names tell apart.
  return [...bestKeys.values()]
    .flatMap((key) =>
      entries
        .filter(({ id }) => id === key.entryId)
        .map((entry) => ({
          entry,
          rank: getRank(key, position, entry.name.startsWith(text)),
        }))
    )
    .sort((left, right) => compareRanks(left.rank, right.rank))
    .map(({ entry }) => entry);
}
