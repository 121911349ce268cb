import { HOUR_MS, type ClientConfig } from '@komadome/core';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryProvider';
import { useApiQuery } from './useApiQuery';

export function useClientConfig(): ClientConfig | undefined {
  return useApiQuery(
    'getConfig',
    {},
    { ...PERSISTED_QUERY_OPTIONS, staleTime: HOUR_MS }
  ).data;
}
