import type { GeocodeResult } from '@komadome/core';

export interface GazetteerEntryRow extends GeocodeResult {
  /** JIS X 0401, from 1 to 47. */
  prefectureCode: number | null;
  searchKeys: string[];
}

/** One of an entry's searchKeys, with the columns by which a search filters and ranks. */
export interface GazetteerKeyRow extends Pick<
  GazetteerEntryRow,
  'kind' | 'prefectureCode' | 'lat' | 'lng'
> {
  entryId: string;
  searchKey: string;
}
