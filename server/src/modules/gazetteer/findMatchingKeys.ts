import {
  createBoxAround,
  GEOCODE_KINDS,
  type Coordinates,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { GazetteerKeyRow } from '../../database/tables';
import { toBoxConditions } from './gazetteerEntries';
import { findLeadingPrefecture } from './prefectures';
import { toSearchKey } from './searchKeys';

const KEY_LIMIT = 60;
/** When a search reaches KEY_LIMIT, it is repeated within each radius of the position until it does not. */
const NARROWING_RADII_METERS = [50_000, 5000];
const LAST_CODE_POINT = '\u{10ffff}';

export interface MatchingKey extends GazetteerKeyRow {
  /** False when the query is only the beginning of searchKey. */
  isExact: boolean;
}

async function findKeys(
  { gazetteerKeys }: Tables,
  where: Where<GazetteerKeyRow>,
  position: Coordinates | null
): Promise<GazetteerKeyRow[]> {
  const areas = position
    ? NARROWING_RADII_METERS.map((radiusMeters) =>
        toBoxConditions(createBoxAround(position, radiusMeters))
      )
    : [];
  const keys: GazetteerKeyRow[] = [];
  for (const area of [{}, ...areas]) {
    const rows = await gazetteerKeys.findMany(
      { ...where, ...area },
      { orderBy: ['searchKey'], limit: KEY_LIMIT }
    );
    keys.push(...rows);
    if (rows.length < KEY_LIMIT) {
      break;
    }
  }
  return keys;
}

/** For 丸no内1-9-1-, returns 丸no内1-9-, 丸no内1- and 丸no内. A town's name holds at most two numbers. */
function listTownPrefixes(queryKey: string): string[] {
  const prefixes = [...queryKey.matchAll(/\d+-/g)]
    .slice(0, 2)
    .flatMap(({ 0: number, index }) => [
      queryKey.slice(0, index),
      queryKey.slice(0, index + number.length),
    ]);
  return [...new Set(prefixes)]
    .filter((prefix) => prefix && prefix !== queryKey)
    .reverse();
}

async function matchQueryKey(
  tables: Tables,
  queryKey: string,
  scope: Where<GazetteerKeyRow>,
  position: Coordinates | null
): Promise<MatchingKey[]> {
  const searchKey = { gte: queryKey, lt: queryKey + LAST_CODE_POINT };
  const keysByKind = await Promise.all(
    GEOCODE_KINDS.map((kind) =>
      findKeys(tables, { kind, searchKey, ...scope }, position)
    )
  );
  const keys = keysByKind.flat();
  if (keys.length > 0) {
    return keys.map((key) => ({ ...key, isExact: key.searchKey === queryKey }));
  }
  // The gazetteer has no block or house numbers, so a full address resolves to its town.
  for (const prefix of listTownPrefixes(queryKey)) {
    const townKeys = await findKeys(
      tables,
      { kind: 'town', searchKey: prefix, ...scope },
      position
    );
    if (townKeys.length > 0) {
      return townKeys.map((key) => ({ ...key, isExact: true }));
    }
  }
  return [];
}

/** Returns a bounded set of the keys that text matches, which includes those nearest to position. */
export async function findMatchingKeys(
  tables: Tables,
  text: string,
  position: Coordinates | null
): Promise<MatchingKey[]> {
  const queryKey = toSearchKey(text);
  const keys = queryKey
    ? await matchQueryKey(tables, queryKey, {}, position)
    : [];
  // A leading prefecture is either part of a name, as in 北海道医療大学, or the start of an address.
  const prefecture = findLeadingPrefecture(text);
  if (!prefecture) {
    return keys;
  }
  const localKey =
    toSearchKey(text.slice(prefecture.name.length)) ||
    toSearchKey(prefecture.name.replace(/[都府県]$/, ''));
  const scope = { prefectureCode: prefecture.code };
  return [...keys, ...(await matchQueryKey(tables, localKey, scope, position))];
}
