import type { CashPayment } from '@komadome/core';
import type { ParkingSessionRow } from '../../database/tables';
import { recordMachineEvent } from '../../modules/machineEvents/machineEvents';
import {
  calculateExitDeadline,
  lockSession,
} from '../../modules/parkingSessions/parkingSessions';
import { consumeTicketCodes } from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { updateSession } from '../parking/updateSession';
import { reverseSessionPayment } from '../payments/reversePayment';

/** The cash is already in the machine, so it wins: an app payment for the same session is cancelled or refunded. */
export function recordCashPayment(
  context: ServerContext,
  key: { id: string; lotId: string },
  cashPayment: CashPayment
): Promise<ParkingSessionRow> {
  const occurredAt = new Date(cashPayment.occurredAt);
  return context.store.runTransaction(async (transaction) => {
    const session = await lockSession(transaction, key);
    const event = {
      lotId: key.lotId,
      eventId: cashPayment.eventId,
      kind: 'cash',
      stallNo: session.stallNo,
      occurredAt,
    } as const;
    if (!(await recordMachineEvent(transaction, event, context.clock.now()))) {
      return session;
    }
    const reversedPayment = await reverseSessionPayment(
      context,
      transaction,
      session.id,
      'paid_in_cash'
    );
    if (session.status === 'paid' && !reversedPayment) {
      throw new ApiError('session_already_paid');
    }
    await consumeTicketCodes(transaction, cashPayment.ticketCodes);
    return updateSession(context, transaction, session, {
      status: 'paid',
      feeYen: cashPayment.grossYen,
      feeLineItems: [],
      exitDeadline: calculateExitDeadline(occurredAt),
    });
  });
}
