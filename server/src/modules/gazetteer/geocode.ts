import {
  calculateDistanceMeters,
  GEOCODE_KINDS,
  TOKYO_STATION,
  type Coordinates,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { GazetteerEntryRow } from '../../database/tables';
import { findMatchingKeys, type MatchingKey } from './findMatchingKeys';
import { interpretQuery, type QueryInterpretation } from './interpretQuery';

const MAX_RESULT_COUNT = 10;
const LOCAL_RADIUS_METERS = 50_000;

function sortByRank<Item>(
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

/** True for a station or municipality that is named in full, unless the name reads as an address, as 本町1丁目 does. */
function isLikelyDestination({
  kind,
  isExact,
  searchKey,
}: MatchingKey): boolean {
  return (
    isExact &&
    (kind === 'station' || kind === 'municipality') &&
    !searchKey.endsWith('-')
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
  const isRemote =
    distanceMeters > LOCAL_RADIUS_METERS && !isLikelyDestination(key);
  return [
    Number(isRemote && position !== null),
    Number(!key.isExact),
    Number(isRemote),
    GEOCODE_KINDS.indexOf(key.kind),
    Number(!isSpelledAsTyped),
    distanceMeters,
  ];
}

async function findEntries(
  tables: Tables,
  interpretation: QueryInterpretation,
  position: Coordinates | null
): Promise<GazetteerEntryRow[]> {
  const keys = await findMatchingKeys(
    tables,
    interpretation,
    position ?? TOKYO_STATION
  );
  const bestKeys = new Map<string, MatchingKey>();
  for (const key of sortByRank(keys, (item) => getRank(item, position))) {
    if (bestKeys.size < MAX_RESULT_COUNT && !bestKeys.has(key.entryId)) {
      bestKeys.set(key.entryId, key);
    }
  }
  const entries = await tables.gazetteerEntries.findMany({
    id: { in: [...bestKeys.keys()] },
  });
  const matches = [...bestKeys.values()].flatMap((key) =>
    entries
      .filter(({ id }) => id === key.entryId)
      .map((entry) => ({ key, entry }))
  );
  // 霞ケ関 and 霞ヶ関 are different stations with one key, which only their names tell apart.
  return sortByRank(matches, ({ key, entry }) =>
    getRank(key, position, entry.name.includes(interpretation.name))
  ).map(({ entry }) => entry);
}

async function findEntriesInLocality(
  tables: Tables,
  { locality, ...interpretation }: QueryInterpretation,
  position: Coordinates | null
): Promise<GazetteerEntryRow[]> {
  if (!locality) {
    return findEntries(tables, interpretation, position);
  }
  const { prefecture } = interpretation;
  const [center] = await findEntries(
    tables,
    { name: locality, prefecture },
    position
  );
  if (!center) {
    return prefecture ? findEntries(tables, interpretation, position) : [];
  }
  return (await findEntries(tables, interpretation, center)).filter(
    (entry) => calculateDistanceMeters(center, entry) <= LOCAL_RADIUS_METERS
  );
}

/** Returns the gazetteer entries and lots that query names, best first. */
export async function geocode(
  tables: Tables,
  query: string,
  position: Coordinates | null
): Promise<GazetteerEntryRow[]> {
  for (const interpretation of interpretQuery(query)) {
    const entries = await findEntriesInLocality(
      tables,
      interpretation,
      position
    );
    if (entries.length > 0) {
      return entries;
    }
  }
  return [];
}
