import type { PointsEntry } from '@komadome/core';
import { useAuth } from '../providers/AuthProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryProvider';
import { useApiQuery, type ApiQueryOptions } from './useApiQuery';

export interface PointsSummary {
  balance: number;
  latestEntry: PointsEntry | undefined;
  /** The latest request failed. */
  isOutdated: boolean;
}

/** Cached across launches and refreshed by points:update. null while unknown, and for anyone but a full member. */
export function usePointsSummary({
  enabled = true,
  ...options
}: ApiQueryOptions<'listPoints'> = {}): PointsSummary | null {
  const { user } = useAuth();
  const { data, isError } = useApiQuery(
    'listPoints',
    { query: { limit: 1 } },
    {
      ...PERSISTED_QUERY_OPTIONS,
      ...options,
      enabled: user?.tier === 'full' && enabled,
    }
  );
  return data
    ? { balance: data.balance, latestEntry: data.items[0], isOutdated: isError }
    : null;
}
