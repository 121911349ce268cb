import {
  calculateDistanceMeters,
  TOKYO_STATION,
  type Coordinates,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { GazetteerEntryRow } from '../../database/tables';
import { findMatchingKeys, type MatchingKey } from './findMatchingKeys';
import { interpretQuery, type QueryInterpretation } from './interpretQuery';
import { findPrefecture, getCapitalName } from './prefectures';
import { createRanker, LOCAL_RADIUS_METERS, sortByRank } from './ranking';

const MAX_RESULT_COUNT = 10;
const SAME_STATION_RADIUS_METERS = 500;

/** The gazetteer has no prefectures, so the name of one also matches its capital. */
async function findCapitalKeys(
  tables: Tables,
  interpretation: QueryInterpretation,
  center: Coordinates
): Promise<MatchingKey[]> {
  const prefecture = findPrefecture(interpretation.name);
  if (!prefecture || interpretation.prefecture) {
    return [];
  }
  const name = getCapitalName(prefecture);
  const keys = await findMatchingKeys(tables, { name, prefecture }, center);
  return keys.filter(({ isExact }) => isExact);
}

async function findEntries(
  tables: Tables,
  interpretation: QueryInterpretation,
  position: Coordinates | null
): Promise<GazetteerEntryRow[]> {
  const center = position ?? TOKYO_STATION;
  const keys = [
    ...(await findMatchingKeys(tables, interpretation, center)),
    ...(await findCapitalKeys(tables, interpretation, center)),
  ];
  const getRank = createRanker(keys, position);
  const bestKeys = new Map<string, MatchingKey>();
  for (const key of sortByRank(keys, getRank)) {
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
    getRank(key, entry.name.includes(interpretation.name))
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

/** The station file lists some stations once for each railway company. */
function removeRepeatedStations(
  entries: GazetteerEntryRow[]
): GazetteerEntryRow[] {
  return entries.filter(
    (entry, index) =>
      entry.kind !== 'station' ||
      !entries
        .slice(0, index)
        .some(
          (other) =>
            other.name === entry.name &&
            calculateDistanceMeters(other, entry) <= SAME_STATION_RADIUS_METERS
        )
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
      return removeRepeatedStations(entries);
    }
  }
  return [];
}
