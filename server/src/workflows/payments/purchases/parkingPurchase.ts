import {
  calculateTicketDiscount,
  findPaymentRangeError,
  findSessionError,
  type Coordinates,
} from '@komadome/core';
import type { Transaction } from '../../../database/Store';
import type { UserRow } from '../../../database/tables';
import { getLot } from '../../../modules/lots/lots';
import {
  calculateExitDeadline,
  lockSession,
} from '../../../modules/parkingSessions/parkingSessions';
import {
  assertQuoteValid,
  getOwnQuote,
  reissueQuote,
} from '../../../modules/parkingSessions/quotes';
import { trackStay } from '../../../modules/parkingSessions/trackedStays';
import { getUsableTickets } from '../../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../../ServerContext';
import {
  ApiError,
  requireFound,
  throwIfError,
} from '../../../support/ApiError';
import { updateSession } from '../../parking/updateSession';
import type { PreparedPurchase, PurchaseLocker } from './types';

export interface ParkingPurchaseRequest {
  sessionId: string;
  quoteVersion: number;
  /** The lot of the machine that scanned the user's code; null for a payment from the phone. */
  machineLotId: string | null;
  ticketIds: string[];
  ticketCodes: string[];
  position?: Coordinates | null;
}

/** Locks the parking session and marks it paying at the quoted fee. */
export async function prepareParkingPurchase(
  context: ServerContext,
  transaction: Transaction,
  user: UserRow,
  {
    sessionId,
    quoteVersion,
    machineLotId,
    ticketIds,
    ticketCodes,
    position,
  }: ParkingPurchaseRequest
): Promise<PreparedPurchase> {
  const now = context.clock.now();
  const [session, quote] = await Promise.all([
    lockSession(
      transaction,
      machineLotId ? { id: sessionId, lotId: machineLotId } : { id: sessionId }
    ),
    getOwnQuote(transaction, {
      sessionId,
      quoteVersion,
      userId: machineLotId ? null : user.id,
    }),
  ]);
  throwIfError(findSessionError(session));
  assertQuoteValid(quote, now);
  const lot = await getLot(transaction, session.lotId);
  throwIfError(findPaymentRangeError(user.tier, position, lot));
  // After the checks above, because this refusal makes a machine scan cancel the other payment's action.
  if (session.status === 'paying') {
    throw new ApiError('payment_in_progress');
  }
  const tickets = await getUsableTickets(
    transaction,
    { userId: user.id, ticketIds, ticketCodes },
    now
  );
  const { feeYen, feeLineItems } = quote;
  await Promise.all([
    updateSession(context, transaction, session, {
      status: 'paying',
      feeYen,
      feeLineItems,
    }),
    // The machine requested the quote, so nothing has added this stay to the user's listSessions yet.
    machineLotId && trackStay(transaction, user.id, session.stayId, now),
  ]);
  return {
    context: 'parking',
    references: { sessionId, quoteVersion, lotId: lot.id },
    purchase: {
      payeeName: lot.name,
      payeeNameEn: lot.nameEn,
      stallNo: session.stallNo,
      startAt: session.entryAt.toISOString(),
      endAt: quote.quotedAt.toISOString(),
      feeLineItems,
    },
    grossYen: feeYen,
    earnsPoints: lot.earnsPoints,
    // Tickets are chosen for a QR code before the fee is known, and a free stay must not consume them.
    tickets: feeYen > 0 ? tickets : [],
    ticketDiscountYen: calculateTicketDiscount(tickets, quote).discountYen,
  };
}

export const lockParkingPurchase: PurchaseLocker = async (
  context,
  transaction,
  payment
) => {
  const session = await lockSession(transaction, {
    id: requireFound(payment.sessionId),
  });
  return {
    async complete() {
      const exitDeadline = calculateExitDeadline(context.clock.now());
      await updateSession(context, transaction, session, {
        status: 'paid',
        exitDeadline,
      });
      return { exitDeadline };
    },
    async release({ canRetry }) {
      const isParked = session.endedAt === null;
      const releasedSession = await updateSession(
        context,
        transaction,
        session,
        {
          status: isParked ? 'quoted' : 'expired',
          exitDeadline: null,
          feeYen: 0,
          feeLineItems: [],
        }
      );
      const retryQuote =
        canRetry && isParked
          ? await reissueQuote(
              transaction,
              releasedSession,
              requireFound(payment.quoteVersion),
              context.clock.now()
            )
          : null;
      return { exitDeadline: null, retryQuote };
    },
  };
};
