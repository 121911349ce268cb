import type { MachineScan, MachineTransaction } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { MachineTransactionRow, PaymentRow } from '../../database/tables';
import {
  claimMachineTransaction,
  toMachineTransaction,
  type MachineTransactionKey,
} from '../../modules/machineTransactions/machineTransactions';
import {
  assertSameRequest,
  findEffectivePayment,
  getPayment,
  hashRequest,
} from '../../modules/payments/payments';
import {
  findTokenTimeError,
  getScannedToken,
} from '../../modules/qrTokens/machinePayTokens';
import {
  endScannedSeries,
  findSeriesError,
  lockSeries,
  recordRejection,
} from '../../modules/qrTokens/tokenSeries';
import type { ServerContext } from '../../ServerContext';
import { ApiError, requireFound, throwIfError } from '../../support/ApiError';
import { generateId } from '../../support/identifiers';
import { cancelPayment } from '../payments/cancelPayment';
import { insertPendingPayment } from '../payments/insertPendingPayment';
import { prepareParkingPurchase } from '../payments/purchases/parkingPurchase';
import { chargePayment } from '../payments/startPayment';

interface ScanAttempt {
  scan: MachineScan;
  requestHash: string;
  /** createdAt is the arrival time of the request, against which the token is checked. */
  candidate: MachineTransactionRow & { paymentId: string };
}

async function insertScanPayment(
  context: ServerContext,
  transaction: Transaction,
  { scan, requestHash, candidate }: ScanAttempt
): Promise<PaymentRow> {
  const token = await getScannedToken(transaction, scan.qrPayload);
  const [lockedUser, series] = await Promise.all([
    transaction.users.findOne(
      { id: token.userId, deletedAt: null },
      { lock: 'wait' }
    ),
    lockSeries(transaction, token.seriesId),
  ]);
  const user = requireFound(lockedUser, 'qr_token_unknown');
  throwIfError(
    findSeriesError(series) ?? findTokenTimeError(token, candidate.createdAt)
  );
  const purchase = await prepareParkingPurchase(context, transaction, user, {
    ...scan,
    machineLotId: candidate.lotId,
    ticketIds: series.ticketIds,
    position: token.position,
  });
  const payment = await insertPendingPayment(context, transaction, {
    id: candidate.paymentId,
    user,
    channel: 'machine',
    idempotencyKey: null,
    requestHash,
    methodId: series.methodId,
    purchase,
  });
  await endScannedSeries(transaction, series, payment);
  return payment;
}

/** A refusal rolls back, so it consumes neither the token nor the transactionId. */
function startScanPayment(
  context: ServerContext,
  attempt: ScanAttempt
): Promise<PaymentRow> {
  return context.store.runTransaction(async (transaction) => {
    const { paymentId } = await claimMachineTransaction(
      transaction,
      attempt.candidate
    );
    if (paymentId === attempt.candidate.paymentId) {
      return insertScanPayment(context, transaction, attempt);
    }
    const payment = await getPayment(transaction, {
      id: requireFound(paymentId, 'transaction_reversed'),
    });
    assertSameRequest(payment, attempt.requestHash);
    return payment;
  });
}

/** An abandoned 3-D Secure or wallet page must not keep a driver waiting at the machine. */
async function startAfterBlockingAction(
  context: ServerContext,
  attempt: ScanAttempt
): Promise<PaymentRow> {
  try {
    return await startScanPayment(context, attempt);
  } catch (error) {
    const isBlocked =
      error instanceof ApiError && error.code === 'payment_in_progress';
    const blockingPayment = isBlocked
      ? await findEffectivePayment(context.store, attempt.scan.sessionId)
      : null;
    if (blockingPayment?.status !== 'authorising') {
      throw error;
    }
    await cancelPayment(
      context,
      blockingPayment,
      context.config.processorWaitMs / 8
    );
    return startScanPayment(context, attempt);
  }
}

async function reportRejection(
  { store, clock }: ServerContext,
  qrPayload: string,
  { code }: ApiError
): Promise<void> {
  const token = await getScannedToken(store, qrPayload).catch(() => null);
  if (token) {
    await recordRejection(store, token.seriesId, code, clock.now());
  }
}

export async function payAtMachine(
  context: ServerContext,
  key: MachineTransactionKey,
  scan: MachineScan
): Promise<MachineTransaction> {
  const candidate = {
    ...key,
    paymentId: generateId(),
    createdAt: context.clock.now(),
  };
  const requestHash = hashRequest(
    scan.qrPayload.trim(),
    scan.sessionId,
    scan.quoteVersion,
    scan.ticketCodes
  );
  try {
    const payment = await startAfterBlockingAction(context, {
      scan,
      requestHash,
      candidate,
    });
    return toMachineTransaction(
      candidate,
      payment.id === candidate.paymentId
        ? await chargePayment(context, payment)
        : payment
    );
  } catch (error) {
    if (error instanceof ApiError) {
      await reportRejection(context, scan.qrPayload, error);
    }
    throw error;
  }
}
