import {
  createBoxAround,
  GEOCODE_KINDS,
  type Coordinates,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { GazetteerKeyRow } from '../../database/tables';
import { toBoxConditions } from './gazetteerEntries';
import type { QueryInterpretation } from './interpretQuery';
import { toSearchKey } from './searchKeys';

const KEY_LIMIT = 60;
/** When a search reaches KEY_LIMIT, it is repeated within each radius of the centre until it does not. */
const NARROWING_RADII_METERS = [50_000, 5000];
const LAST_CODE_POINT = '\u{10ffff}';

export interface MatchingKey extends GazetteerKeyRow {
  /** False when the query is only the beginning of the name. */
  isExact: boolean;
}

async function findKeys(
  { gazetteerKeys }: Tables,
  where: Where<GazetteerKeyRow>,
  center: Coordinates
): Promise<GazetteerKeyRow[]> {
  const areas = NARROWING_RADII_METERS.map((radiusMeters) =>
    toBoxConditions(createBoxAround(center, radiusMeters))
  );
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

/** For 銀座4-6-16-, returns 銀座4-6-, 銀座4- and 銀座. A town's name holds at most two numbers. */
function listTownPrefixes(queryKey: string): string[] {
  const prefixes = [...queryKey.matchAll(/\d+-/g)]
    .slice(0, 2)
    .flatMap(({ 0: number, index }) => [
      queryKey.slice(0, index),
      queryKey.slice(0, index + number.length),
    ]);
  return [...new Set(prefixes)]
    .filter((prefix) => /\p{L}/u.test(prefix) && prefix !== queryKey)
    .reverse();
}

/** A town's first 丁目 stands for the whole town, so 銀座 is an exact match of 銀座一丁目. */
function isExactMatch(key: GazetteerKeyRow, queryKey: string): boolean {
  return (
    key.searchKey === queryKey ||
    (key.kind === 'town' && key.searchKey === `${queryKey}1-`)
  );
}

/** Returns a bounded set of the keys that begin with name, which includes those nearest to center. */
export async function findMatchingKeys(
  tables: Tables,
  { name, prefecture }: QueryInterpretation,
  center: Coordinates
): Promise<MatchingKey[]> {
  const queryKey = toSearchKey(name);
  if (!queryKey) {
    return [];
  }
  const scope = prefecture && { prefectureCode: prefecture.code };
  const searchKey = { gte: queryKey, lt: queryKey + LAST_CODE_POINT };
  const keysByKind = await Promise.all(
    GEOCODE_KINDS.map((kind) =>
      findKeys(tables, { kind, searchKey, ...scope }, center)
    )
  );
  const keys = keysByKind.flat();
  if (keys.length > 0) {
    return keys.map((key) => ({
      ...key,
      isExact: isExactMatch(key, queryKey),
    }));
  }
  // The gazetteer has no block or house numbers, so a full address resolves to its town.
  for (const prefix of listTownPrefixes(queryKey)) {
    const townKeys = await findKeys(
      tables,
      { kind: 'town', searchKey: prefix, ...scope },
      center
    );
    if (townKeys.length > 0) {
      return townKeys.map((key) => ({ ...key, isExact: true }));
    }
  }
  return [];
}
