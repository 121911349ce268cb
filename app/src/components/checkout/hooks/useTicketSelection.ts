import {
  findTicketSelectionError,
  MAX_TICKETS_PER_PAYMENT,
  type Ticket,
} from '@komadome/core';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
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

/** A usable ticket that the user adds meanwhile is selected, and one that can no longer be used drops out of selectedTickets. */
export function useTicketSelection(
  initialTicketIds: string[] = []
): TicketSelection {
  const { serverClock } = useServices();
  const isAvailable = useAuth().user?.tier === 'full';
  const { data, error, isLoading, isFetchedAfterMount } = useApiQuery(
    'listTickets',
    {},
    { ...PERSISTED_QUERY_OPTIONS, enabled: isAvailable }
  );
  const [chosenIds, setChosenIds] = useState(initialTicketIds);

  const candidates = (data?.items ?? [])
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

  // A cached list may lack an older ticket, which must not be spent unasked.
  useAddedItem(isFetchedAfterMount ? data?.items : undefined, ({ id }) => {
    if (
      options.some(({ ticket, isDisabled }) => ticket.id === id && !isDisabled)
    ) {
      setChosenIds([...selectedIds, id]);
    }
  });

  return {
    isAvailable,
    isLoading,
    error: data ? null : error,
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
