import {
  getTicketStatus,
  MINUTE_MS,
  type Page,
  type Ticket,
} from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTickingTime } from '../../../hooks/useServerTime';
import { useTickets } from '../../checkout';

export type TicketGroupName = 'current' | 'past';

interface TicketGroups {
  query: UseQueryResult<Page<Ticket>>;
  /** current has the soonest expiry first, and past the latest. */
  groups: Record<TicketGroupName, Ticket[]>;
}

function isPastTicket({ status }: Ticket): boolean {
  return status === 'used' || status === 'expired';
}

/** Polls while isCodeShown, because a machine can redeem the ticket at any moment. */
export function useTicketGroups(isCodeShown: boolean): TicketGroups {
  const nowMs = useTickingTime(MINUTE_MS);
  const query = useTickets({
    enabled: useIsScreenActive(),
    refetchInterval: isCodeShown && POLL_INTERVAL_MS,
  });
  const tickets = (query.data?.items ?? []).map((ticket) => ({
    ...ticket,
    status: getTicketStatus(ticket, nowMs),
  }));
  return {
    query,
    groups: {
      current: tickets.filter((ticket) => !isPastTicket(ticket)),
      past: tickets.filter(isPastTicket).reverse(),
    },
  };
}
