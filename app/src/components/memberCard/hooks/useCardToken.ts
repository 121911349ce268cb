import type { QrToken } from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQueryOptions } from '../../../hooks/useApiQuery';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';

/** The signed-in member's stored memberCard token, of any age. It sends no request unless options enable it. */
export function useCardToken(
  options?: ApiQueryOptions<'issueQrToken'>
): UseQueryResult<QrToken> {
  return useApiQuery(
    'issueQrToken',
    { body: { purpose: 'memberCard' } },
    { ...PERSISTED_QUERY_OPTIONS, enabled: false, ...options }
  );
}
