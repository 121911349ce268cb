import {
  findTicketSelectionError,
  MAX_TICKETS_PER_PAYMENT,
  type Page,
  type Ticket,
} from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery, type ApiQueryOptions } from '../../../hooks/useApiQuery';
import { useAuth } from '../../../providers/AuthProvider';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';
import { useServices } from '../../../providers/ServicesContext';
import { useAddedItem } from './useAddedItem';

export interface TicketOption {
  ticket: Ticket;
  errorCode: ReturnType<typeof findTicketSelectionError>;
  isSelected: boolean;
  /** true with an errorCode, and for an unselected ticket once the limit is reached. */
  isDisabled: boolean;
}

export interface TicketSelection {
  /** false for a light user, who sees no tickets. */
  isAvailable: boolean;
  isLoading: boolean;
  /** Why the tickets could not be loaded. */
  error: Error | null;
  options: TicketOption[];
  selectedTickets: Ticket[];
  toggleTicket(ticketId: string): void;
}

/** Cached across launches, so that a ticket's code shows offline. Sends no request for a light user. */
export function useTickets(
  options?: ApiQueryOptions<'listTickets'>
): UseQueryResult<Page<Ticket>> {
  const enabled = useAuth().user?.tier === 'full';
  return useApiQuery(
    'listTickets',
    {},
    { ...PERSISTED_QUERY_OPTIONS, enabled, ...options }
  );
}

/** A usable ticket that the user adds meanwhile is selected, and one that can no longer be used drops out of selectedTickets. */
export function useTicketSelection(
  initialTicketIds: string[] = []
): TicketSelection {
  const { serverClock } = useServices();
  const query = useTickets();
  const [chosenIds, setChosenIds] = useState(initialTicketIds);

  const candidates = (query.data?.items ?? [])
    .filter((ticket) => ticket.status === 'unused')
    .map((ticket) => ({
      ticket,
      errorCode: findTicketSelectionError(ticket, serverClock.getTimeMs()),
    }));
  const selectedTickets = candidates.flatMap(({ ticket, errorCode }) =>
    !errorCode && chosenIds.includes(ticket.id) ? ticket : []
  );
  const selectedIds = selectedTickets.map(({ id }) => id);
  const options = candidates.map(({ ticket, errorCode }) => {
    const isSelected = selectedIds.includes(ticket.id);
    return {
      ticket,
      errorCode,
      isSelected,
      isDisabled:
        errorCode !== null ||
        (!isSelected && selectedIds.length >= MAX_TICKETS_PER_PAYMENT),
    };
  });

  useAddedItem(query, ({ id }) => {
    if (
      options.some(({ ticket, isDisabled }) => ticket.id === id && !isDisabled)
    ) {
      setChosenIds([...selectedIds, id]);
    }
  });

  return {
    isAvailable: query.isEnabled,
    isLoading: query.isLoading,
    error: query.data ? null : query.error,
    selectedTickets,
    options,
    toggleTicket: (ticketId) =>
      setChosenIds(
        selectedIds.includes(ticketId)
          ? selectedIds.filter((id) => id !== ticketId)
          : [...selectedIds, ticketId]
      ),
  };
}
