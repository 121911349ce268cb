import type { RouteResponse } from '@komadome/core';
import type { LotSearchMatches } from '../../modules/lots/LotIndex';

const ITEMS_START = Buffer.from('{"items":[');
const COMMA = ','.charCodeAt(0);

/** Joins the cached JSON of each lot into the response of searchLots. */
export function serializeLotSearch(
  { serializedLots, clusters }: LotSearchMatches,
  generatedAt: Date
): Buffer {
  const otherFields: Omit<RouteResponse<'searchLots'>, 'items'> = {
    nextCursor: null,
    clusters,
    generatedAt: generatedAt.toISOString(),
  };
  const ending = Buffer.from(`],${JSON.stringify(otherFields).slice(1)}`);
  let byteCount = ITEMS_START.length + ending.length;
  for (const json of serializedLots) {
    byteCount += json.length + 1;
  }
  // Buffer.concat is slower, because each comma would be a chunk of its own.
  const body = Buffer.allocUnsafe(byteCount);
  let offset = ITEMS_START.copy(body);
  for (const json of serializedLots) {
    if (offset > ITEMS_START.length) {
      body[offset++] = COMMA;
    }
    body.set(json, offset);
    offset += json.length;
  }
  return body.subarray(0, offset + ending.copy(body, offset));
}
