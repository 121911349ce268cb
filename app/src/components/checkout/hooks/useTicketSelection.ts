import {
  findTicketSelectionError,
  MAX_TICKETS_PER_PAYMENT,
  type Ticket,
} from '@komadome/core';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';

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

/** A ticket that can no longer be used drops out of selectedTickets. */
export function useTicketSelection(
  initialTicketIds: string[] = []
): TicketSelection {
  const { serverClock } = useServices();
  const isAvailable = useAuth().user?.tier === 'full';
  const { data, error, isLoading } = useApiQuery(
    'listTickets',
    {},
    { enabled: isAvailable }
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

  return {
    isAvailable,
    isLoading,
    error: data ? null : error,
    selectedTickets,
    options: candidates.map(({ ticket, errorCode }) => {
      const isSelected = selectedIds.includes(ticket.id);
      return {
        ticket,
        errorCode,
        isSelected,
        isDisabled:
          errorCode !== null ||
          (!isSelected && selectedIds.length >= MAX_TICKETS_PER_PAYMENT),
      };
    }),
    toggleTicket: (ticketId) =>
      setChosenIds(
        selectedIds.includes(ticketId)
          ? selectedIds.filter((id) => id !== ticketId)
          : [...selectedIds, ticketId]
      ),
  };
}
