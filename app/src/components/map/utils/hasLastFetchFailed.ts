import type { UseQueryResult } from '@tanstack/react-query';

export type QueryOutcome = Pick<
  UseQueryResult,
  'isError' | 'dataUpdatedAt' | 'errorUpdatedAt'
>;

/** Unlike query.isError alone, this stays true while the next attempt is in flight. */
export function hasLastFetchFailed(query: QueryOutcome): boolean {
  return query.isError || query.errorUpdatedAt > query.dataUpdatedAt;
}
