import type { PointsEntry } from '@komadome/core';
import { useAuth } from '../providers/AuthProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryProvider';
import { useApiQuery } from './useApiQuery';

export interface PointsSummary {
  balance: number;
  latestEntry: PointsEntry | undefined;
}

/** Cached across launches and refreshed by points:update. null while unknown, and for anyone but a full member. */
export function usePointsSummary(): PointsSummary | null {
  const { user } = useAuth();
  const { data } = useApiQuery(
    'listPoints',
    { query: { limit: 1 } },
    { ...PERSISTED_QUERY_OPTIONS, enabled: user?.tier === 'full' }
  );
  return data ? { balance: data.balance, latestEntry: data.items[0] } : null;
}
