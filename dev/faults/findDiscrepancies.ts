import { calculatePoints, isPaymentUnfinished } from '@komadome/core';
import type { Tables } from '../../server/src/database/Store';
import type { PaymentRow } from '../../server/src/database/tables';
import type { ProcessorCharge } from '../../server/src/integrations/processor/processorSchemas';
import {
  getChargeStatus,
  listPaymentProblems,
} from '../../server/src/workflows/operator/listPaymentProblems';
import type { ClientRecords } from './SimulatedClient';

type KeyedAmount = [key: string | null, amount: number];

function sumByKey(amounts: KeyedAmount[]): Map<string | null, number> {
  const totals = new Map<string | null, number>();
  amounts.forEach(([key, amount]) =>
    totals.set(key, (totals.get(key) ?? 0) + amount)
  );
  return totals;
}

/** Returns a line for each key whose amounts have different sums. */
function compareTotals(
  description: string,
  actualAmounts: KeyedAmount[],
  expectedAmounts: KeyedAmount[]
): string[] {
  const actualTotals = sumByKey(actualAmounts);
  const expectedTotals = sumByKey(expectedAmounts);
  const keys = new Set([...actualTotals.keys(), ...expectedTotals.keys()]);
  return [...keys].flatMap((key) => {
    const actual = actualTotals.get(key) ?? 0;
    const expected = expectedTotals.get(key) ?? 0;
    return actual === expected
      ? []
      : `${description} ${key}: ${actual}, expected ${expected}`;
  });
}

function compareWithProcessor(
  payments: PaymentRow[],
  charges: ProcessorCharge[]
): string[] {
  const paymentsById = new Map(payments.map((row) => [row.id, row]));
  const chargesById = new Map(charges.map((row) => [row.paymentId, row]));
  const ids = new Set([...paymentsById.keys(), ...chargesById.keys()]);
  return [...ids].flatMap((id) =>
    listPaymentProblems(
      paymentsById.get(id) ?? null,
      chargesById.get(id) ?? null
    ).map((problem) => `${problem}: payment ${id}`)
  );
}

function compareWithClients(
  payments: PaymentRow[],
  charges: ProcessorCharge[],
  responses: ClientRecords['payments']
): string[] {
  const chargeCounts = sumByKey(
    charges.map((charge) => [
      responses.get(charge.paymentId)?.purchaseKey ?? charge.paymentId,
      Number(getChargeStatus(charge) === 'succeeded'),
    ])
  );
  return [
    ...[...chargeCounts]
      .filter(([, chargeCount]) => chargeCount > 1)
      .map(([purchaseKey]) => `double charge: purchase ${purchaseKey}`),
    // A client repeats a request until it is answered, so a payment that no client received is a duplicate.
    ...compareTotals(
      'rows of payment',
      payments.map(({ id }) => [id, 1]),
      [...responses.keys()].map((id) => [id, 1])
    ),
    ...payments
      .filter(
        ({ id, status }) =>
          status === 'failed' && responses.get(id)?.status === 'succeeded'
      )
      .map(({ id }) => `failed after a reported success: payment ${id}`),
  ];
}

/** Each purchase, ticket, point and receipt must follow from a payment that succeeded and was not reversed. */
async function compareWithPurchases(
  tables: Tables,
  effectivePayments: PaymentRow[],
  cashSessionIds: Set<string>
): Promise<string[]> {
  const paidSessions = await tables.parkingSessions.findMany({
    status: 'paid',
  });
  const reservations = await tables.reservations.findMany({ status: 'booked' });
  const usedTickets = await tables.tickets.findMany({ status: 'used' });
  const pointsEntries = await tables.pointsEntries.findMany({});
  const receipts = await tables.receipts.findMany({ refundedAt: null });
  return [
    ...compareTotals(
      'paid state of parking session',
      paidSessions.map(({ id }) => [id, 1]),
      [
        ...effectivePayments.flatMap(({ sessionId }) => sessionId ?? []),
        ...cashSessionIds,
      ].map((id) => [id, 1])
    ),
    ...compareTotals(
      'booked state of reservation',
      reservations.map(({ id }) => [id, 1]),
      effectivePayments
        .flatMap(({ reservationId }) => reservationId ?? [])
        .map((id) => [id, 1])
    ),
    ...compareTotals(
      'used tickets of payment',
      usedTickets.map(({ paymentId }) => [paymentId, 1]),
      effectivePayments.map(({ id, ticketCount }) => [id, ticketCount])
    ),
    ...compareTotals(
      'points of payment',
      pointsEntries.map(({ paymentId, delta }) => [paymentId, delta]),
      effectivePayments.map(({ id, netYen }) => [id, calculatePoints(netYen)])
    ),
    ...compareTotals(
      'receipts of payment',
      receipts.map(({ id }) => [id, 1]),
      effectivePayments.map(({ id }) => [id, 1])
    ),
  ];
}

/** Returns a line for each violation of the money invariants. Call it after recovery. */
export async function findDiscrepancies(
  tables: Tables,
  charges: ProcessorCharge[],
  records: ClientRecords
): Promise<string[]> {
  const payments = await tables.payments.findMany({});
  const unfinishedRows = {
    payment: payments.filter(
      (payment) =>
        isPaymentUnfinished(payment) || payment.refundStatus === 'pending'
    ),
    'parking session': await tables.parkingSessions.findMany({
      status: 'paying',
    }),
    ticket: await tables.tickets.findMany({ status: 'applied' }),
  };
  const chargedPayments = payments.filter(
    ({ status }) => status === 'succeeded'
  );
  return [
    ...Object.entries(unfinishedRows).flatMap(([entityName, rows]) =>
      rows.map(({ id }) => `unfinished: ${entityName} ${id}`)
    ),
    ...chargedPayments
      .filter(({ reversedAt }) => reversedAt)
      .map(({ id }) => `reversed but not refunded: payment ${id}`),
    ...compareWithProcessor(payments, charges),
    ...compareWithClients(payments, charges, records.payments),
    ...(await compareWithPurchases(
      tables,
      chargedPayments.filter(({ reversedAt }) => !reversedAt),
      records.cashSessionIds
    )),
  ];
}
