import {
  DAY_MS,
  findTicketValidityError,
  getTicketStatus,
  TICKET_CODE_LENGTH,
  toTokyoDate,
  type Ticket,
  type TicketRequest,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { LotRow, TicketRow } from '../../database/tables';
import { ApiError, requireFound, throwIfError } from '../../support/ApiError';
import { generateId, generateReadableCode } from '../../support/identifiers';

const LISTED_AFTER_EXPIRY_MS = 90 * DAY_MS;

function toTicket(ticket: TicketRow, userId: string, now: Date): Ticket {
  return { ...ticket, userId, status: getTicketStatus(ticket, now) };
}

export async function issueTicket(
  tables: Tables,
  facility: LotRow,
  request: TicketRequest,
  now: Date
): Promise<TicketRow> {
  const ticket: TicketRow = {
    ...request,
    id: generateId(),
    ticketCode: generateReadableCode(TICKET_CODE_LENGTH),
    lotId: facility.id,
    issuerFacility: facility.name,
    issuerFacilityEn: facility.nameEn,
    userId: null,
    status: 'unused',
    paymentId: null,
  };
  throwIfError(findTicketValidityError(ticket, now));
  await tables.tickets.insert(ticket);
  return ticket;
}

export async function claimTicket(
  tables: Tables,
  userId: string,
  ticketCode: string,
  now: Date
): Promise<Ticket> {
  const ticket = requireFound(
    await tables.tickets.findOne({ ticketCode }),
    'ticket_not_found'
  );
  throwIfError(
    ticket.userId
      ? 'ticket_already_claimed'
      : findTicketValidityError(ticket, now)
  );
  if (
    (await tables.tickets.update(
      { id: ticket.id, userId: null, status: 'unused' },
      { userId }
    )) === 0
  ) {
    throw new ApiError('ticket_already_claimed');
  }
  return toTicket(ticket, userId, now);
}

export async function listTickets(
  tables: Tables,
  userId: string,
  now: Date
): Promise<Ticket[]> {
  const tickets = await tables.tickets.findMany(
    {
      userId,
      validUntil: { gte: toTokyoDate(now.getTime() - LISTED_AFTER_EXPIRY_MS) },
    },
    { orderBy: ['validUntil', 'id'] }
  );
  return tickets.map((ticket) => toTicket(ticket, userId, now));
}
