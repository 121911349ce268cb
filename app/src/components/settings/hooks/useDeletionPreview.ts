import {
  isPaymentUnfinished,
  type Payment,
  type Reservation,
} from '@komadome/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import type { ApiClient } from '../../../services/ApiClient';

export interface DeletionPreview {
  /** Blocks the deletion. */
  unfinishedPayment: Payment | undefined;
  /** null for a light user. */
  pointsBalance: number | null;
  reservations: Reservation[];
}

async function fetchDeletionPreview(
  apiClient: ApiClient,
  isMember: boolean
): Promise<DeletionPreview> {
  const [payments, points, reservations] = await Promise.all([
    apiClient.request('listPayments', { query: {} }),
    isMember ? apiClient.request('listPoints', { query: { limit: 1 } }) : null,
    isMember
      ? apiClient.request('listReservations', { query: { limit: 200 } })
      : null,
  ]);
  return {
    unfinishedPayment: payments.items.find(isPaymentUnfinished),
    pointsBalance: points?.balance ?? null,
    reservations: reservations?.items ?? [],
  };
}

/** Never cached between visits, because the user decides on these figures. Polls while a payment is unfinished. */
export function useDeletionPreview(
  isEnabled: boolean
): UseQueryResult<DeletionPreview> {
  const { apiClient } = useServices();
  const { user } = useAuth();
  const isActive = useIsScreenActive();
  return useQuery({
    queryKey: ['deletionPreview', user?.id],
    queryFn: () => fetchDeletionPreview(apiClient, user?.tier === 'full'),
    enabled: isActive && isEnabled,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.unfinishedPayment ? POLL_INTERVAL_MS : false,
  });
}
