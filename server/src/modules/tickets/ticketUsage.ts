import {
  findTicketSelectionError,
  findTicketValidityError,
  MAX_TICKETS_PER_PAYMENT,
} from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { PaymentRow, TicketRow } from '../../database/tables';
import { ApiError, throwIfError } from '../../support/ApiError';

export interface TicketSelection {
  userId: string;
  /** Chosen in the app. */
  ticketIds: string[];
  /** Read by the machine. */
  ticketCodes: string[];
}

async function getTickets(
  tables: Tables,
  where: Where<TicketRow>,
  expectedCount: number
): Promise<TicketRow[]> {
  const tickets = expectedCount > 0 ? await tables.tickets.findMany(where) : [];
  if (tickets.length !== expectedCount) {
    throw new ApiError('ticket_not_found');
  }
  return tickets;
}

function assertNoOtherOwner(tickets: TicketRow[], userId: string): void {
  if (
    tickets.some((ticket) => ticket.userId !== null && ticket.userId !== userId)
  ) {
    throw new ApiError('ticket_already_claimed');
  }
}

/** Throws unless a machine can accept every code. */
export async function getTicketsByCode(
  tables: Tables,
  ticketCodes: string[],
  now: Date
): Promise<TicketRow[]> {
  const tickets = await getTickets(
    tables,
    { ticketCode: { in: ticketCodes } },
    ticketCodes.length
  );
  tickets.forEach((ticket) =>
    throwIfError(findTicketValidityError(ticket, now))
  );
  return tickets;
}

/** Throws unless the user can apply the whole selection. A ticket that is both chosen and read counts once. */
export async function getUsableTickets(
  tables: Tables,
  { userId, ticketIds, ticketCodes }: TicketSelection,
  now: Date
): Promise<TicketRow[]> {
  const chosenTickets = await getTickets(
    tables,
    { id: { in: ticketIds }, userId },
    ticketIds.length
  );
  chosenTickets.forEach((ticket) =>
    throwIfError(findTicketSelectionError(ticket, now))
  );
  const readTickets = (await getTicketsByCode(tables, ticketCodes, now)).filter(
    ({ id }) => !ticketIds.includes(id)
  );
  assertNoOtherOwner(readTickets, userId);
  if (chosenTickets.length + readTickets.length > MAX_TICKETS_PER_PAYMENT) {
    throw new ApiError('too_many_tickets');
  }
  return [...chosenTickets, ...readTickets];
}

/** Locks in id order, so that transactions with overlapping tickets cannot deadlock. Returns the rows as they were. */
async function updateTickets(
  transaction: Transaction,
  where: Where<TicketRow>,
  changes: Partial<TicketRow>
): Promise<TicketRow[]> {
  const [tickets] = await Promise.all([
    transaction.tickets.findMany(where, { orderBy: ['id'], lock: 'wait' }),
    transaction.tickets.update(where, changes),
  ]);
  return tickets;
}

/** Throws when a ticket was applied or claimed by someone else after getUsableTickets read it. */
export async function applyTickets(
  transaction: Transaction,
  tickets: TicketRow[],
  payment: PaymentRow
): Promise<void> {
  if (tickets.length === 0) {
    return;
  }
  const appliedTickets = await updateTickets(
    transaction,
    { id: { in: tickets.map(({ id }) => id) }, status: 'unused' },
    { status: 'applied', paymentId: payment.id }
  );
  if (appliedTickets.length !== tickets.length) {
    throw new ApiError('ticket_applied');
  }
  assertNoOtherOwner(appliedTickets, payment.userId);
}

async function updatePaymentTickets(
  transaction: Transaction,
  payment: PaymentRow,
  changes: Partial<TicketRow>
): Promise<void> {
  if (payment.ticketCount > 0) {
    await updateTickets(transaction, { paymentId: payment.id }, changes);
  }
}

export function consumeTickets(
  transaction: Transaction,
  payment: PaymentRow
): Promise<void> {
  return updatePaymentTickets(transaction, payment, { status: 'used' });
}

export function restoreTickets(
  transaction: Transaction,
  payment: PaymentRow
): Promise<void> {
  return updatePaymentTickets(transaction, payment, {
    status: 'unused',
    paymentId: null,
  });
}

/**
 * The machine has already honoured these codes, so none is refused. A ticket that another payment holds is
 * taken from it, so that its failure or refund does not restore the ticket.
 */
export async function consumeTicketCodes(
  transaction: Transaction,
  ticketCodes: string[]
): Promise<void> {
  await updateTickets(
    transaction,
    { ticketCode: { in: ticketCodes } },
    { status: 'used', paymentId: null }
  );
}
