import {
  calculateParkingFee,
  calculateTicketDiscount,
  findPaymentRangeError,
  MAX_AMOUNT_YEN,
  findSessionError,
  type MachineQuote,
  type MachineQuoteRequest,
  type Position,
  type Quote,
} from '@komadome/core';
import type { LotRow } from '../../database/tables';
import { getLot } from '../../modules/lots/lots';
import {
  isOverdue,
  lockCurrentSession,
  type Stall,
} from '../../modules/parkingSessions/parkingSessions';
import { issueQuote } from '../../modules/parkingSessions/quotes';
import { trackStay } from '../../modules/parkingSessions/trackedStays';
import { getTicketsByCode } from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { ApiError, throwIfError } from '../../support/ApiError';
import type { UserCaller } from '../accounts/authenticateCaller';
import { openFollowOnSession } from './openFollowOnSessions';
import { loadStay } from './priceSession';

/** userId is null for the machine. */
async function quoteStall(
  context: ServerContext,
  lot: LotRow,
  stallNo: string,
  userId: string | null
): Promise<Quote> {
  const now = context.clock.now();
  const { session, quote } = await context.store.runTransaction(
    async (transaction) => {
      const currentSession = await lockCurrentSession(transaction, {
        lotId: lot.id,
        stallNo,
      });
      if (isOverdue(currentSession, now)) {
        return { session: currentSession, quote: null };
      }
      throwIfError(findSessionError(currentSession));
      const fee = calculateParkingFee(
        lot,
        await loadStay(transaction, currentSession, now)
      );
      if (fee.feeYen > MAX_AMOUNT_YEN) {
        throw new ApiError('amount_too_large');
      }
      if (userId) {
        await trackStay(transaction, userId, currentSession.stayId, now);
      }
      return {
        session: currentSession,
        quote: await issueQuote(transaction, currentSession, fee, userId, now),
      };
    }
  );
  if (quote) {
    return quote;
  }
  await openFollowOnSession(context, session);
  return quoteStall(context, lot, stallNo, userId);
}

export async function createUserQuote(
  context: ServerContext,
  caller: Pick<UserCaller, 'role' | 'userId'>,
  { lotId, stallNo, position }: Stall & { position?: Position | null }
): Promise<Quote> {
  const lot = await getLot(context.store, lotId);
  throwIfError(
    lot.appPayable
      ? findPaymentRangeError(caller.role, position, lot)
      : 'lot_not_payable'
  );
  return quoteStall(context, lot, stallNo, caller.userId);
}

export async function createMachineQuote(
  context: ServerContext,
  lotId: string,
  { stallNo, ticketCodes }: MachineQuoteRequest
): Promise<MachineQuote> {
  const tickets = await getTicketsByCode(
    context.store,
    ticketCodes,
    context.clock.now()
  );
  const lot = await getLot(context.store, lotId);
  if (lot.feeRules.length === 0) {
    throw new ApiError('lot_not_payable');
  }
  const quote = await quoteStall(context, lot, stallNo, null);
  return {
    ...quote,
    ticketDiscountYen: calculateTicketDiscount(tickets, quote).discountYen,
  };
}
