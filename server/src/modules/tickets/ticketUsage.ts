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

/** Locks in id order, so that payments with overlapping tickets cannot deadlock. Returns the rows as they were. */
async function updateUnusedTickets(
  transaction: Transaction,
  ticketCodes: string[],
  changes: Partial<TicketRow>
): Promise<TicketRow[]> {
  if (ticketCodes.length === 0) {
    return [];
  }
  const tickets = await transaction.tickets.findMany(
    { ticketCode: { in: ticketCodes }, status: 'unused' },
    { orderBy: ['id'], lock: 'wait' }
  );
  await transaction.tickets.update(
    { id: { in: tickets.map(({ id }) => id) } },
    changes
  );
  return tickets;
}

/** Throws when a ticket was applied or claimed by someone else after getUsableTickets read it. */
export async function applyTickets(
  transaction: Transaction,
  tickets: TicketRow[],
  payment: PaymentRow
): Promise<void> {
  const appliedTickets = await updateUnusedTickets(
    transaction,
    tickets.map(({ ticketCode }) => ticketCode),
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
    await transaction.tickets.update({ paymentId: payment.id }, changes);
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

/** The machine has already honoured these codes, so a code that is not unused is skipped instead of refused. */
export async function consumeTicketCodes(
  transaction: Transaction,
  ticketCodes: string[]
): Promise<void> {
  await updateUnusedTickets(transaction, ticketCodes, { status: 'used' });
}
