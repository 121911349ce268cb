import type { RouteResponse } from '@komadome/core';
import type { LotSearchMatches } from '../../modules/lots/LotIndex';

const ITEMS_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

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
  const chunks: Uint8Array[] = [ITEMS_START];
  for (const json of serializedLots) {
    if (chunks.length > 1) {
      chunks.push(COMMA);
    }
    chunks.push(json);
  }
  chunks.push(Buffer.from(`],${JSON.stringify(otherFields).slice(1)}`));
  return Buffer.concat(chunks);
}
