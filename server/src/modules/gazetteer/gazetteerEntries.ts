import {
  calculateDistanceMeters,
  createBoxAround,
  getBoxCenter,
  type BoundingBox,
  type Coordinates,
} from '@komadome/core';
import { isDeepStrictEqual } from 'node:util';
import type { Tables, Transaction } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { GazetteerEntryRow } from '../../database/tables';
import { upsertInBatches } from '../../database/upsertInBatches';

const MAX_STATION_COUNT = 60;
const STATION_RADIUS_METERS = 10_000;

export function toBoxConditions([
  west,
  south,
  east,
  north,
]: BoundingBox): Where<Coordinates> {
  return { lat: { gte: south, lte: north }, lng: { gte: west, lte: east } };
}

/** Writes the entries that are new or changed, with their keys, and returns their number. Ids must be distinct. */
export async function saveGazetteerEntries(
  { gazetteerEntries, gazetteerKeys }: Transaction,
  entries: GazetteerEntryRow[]
): Promise<number> {
  const storedEntries = await gazetteerEntries.findMany({
    id: { in: entries.map(({ id }) => id) },
  });
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const changedEntries = entries.filter(
    (entry) => !isDeepStrictEqual(entry, storedById.get(entry.id))
  );
  const replacedIds = changedEntries
    .map(({ id }) => id)
    .filter((id) => storedById.has(id));
  const keys = changedEntries.flatMap(
    ({ id, searchKeys, kind, prefectureCode, lat, lng }) =>
      searchKeys.map((searchKey) => ({
        entryId: id,
        searchKey,
        kind,
        prefectureCode,
        lat,
        lng,
      }))
  );
  // The statements share a round trip, and run in this order.
  await Promise.all([
    upsertInBatches(gazetteerEntries, ['id'], changedEntries),
    replacedIds.length > 0 &&
      gazetteerKeys.delete({ entryId: { in: replacedIds } }),
    upsertInBatches(gazetteerKeys, ['entryId', 'searchKey'], keys),
  ]);
  return changedEntries.length;
}

export async function deleteGazetteerEntries(
  { gazetteerEntries, gazetteerKeys }: Transaction,
  ids: string[]
): Promise<void> {
  if (ids.length > 0) {
    await gazetteerEntries.delete({ id: { in: ids } });
    await gazetteerKeys.delete({ entryId: { in: ids } });
  }
}

/** Returns the stations of bbox that are nearest to its centre, and at most 10 km from it along either axis. */
export async function listStations(
  tables: Tables,
  bbox: BoundingBox
): Promise<GazetteerEntryRow[]> {
  const center = getBoxCenter(bbox);
  const limits = createBoxAround(center, STATION_RADIUS_METERS);
  const stations = await tables.gazetteerEntries.findMany({
    kind: 'station',
    ...toBoxConditions([
      Math.max(bbox[0], limits[0]),
      Math.max(bbox[1], limits[1]),
      Math.min(bbox[2], limits[2]),
      Math.min(bbox[3], limits[3]),
    ]),
  });
  return stations
    .map((station) => ({
      station,
      distanceMeters: calculateDistanceMeters(center, station),
    }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, MAX_STATION_COUNT)
    .map(({ station }) => station);
}
