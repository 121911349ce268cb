import { expect } from 'vitest';

const isEffective = (payment) =>
  payment.status !== 'failed' && !payment.reversedAt;

function expectChargeToAgree(payment, charge) {
  if (payment.netYen === 0) {
    expect(charge).toBeUndefined();
  } else if (charge) {
    expect(charge).toEqual({
      paymentId: payment.id,
      amountYen: payment.netYen,
      status: payment.status,
    });
  } else {
    expect(['pending', 'failed']).toContain(payment.status);
  }
  if (payment.status === 'succeeded') {
    // Charged money has either bought something or is owed back.
    expect(
      payment.reversedAt ? payment.refundStatus : payment.paidAt
    ).not.toBeNull();
  }
}

async function expectPurchaseToAgree(store, payment) {
  const { id, userId, lotId, paidAt, reversedAt, netYen, ticketCount } =
    payment;
  const tickets = await store.tickets.findMany({ paymentId: id });
  const expectedCount = isEffective(payment) ? ticketCount : 0;
  // Cash for another session takes a ticket from the payment that holds it.
  const cashTicketCount = await store.tickets.count({
    userId,
    status: 'used',
    paymentId: null,
  });
  expect(tickets.length).toBeLessThanOrEqual(expectedCount);
  expect(tickets.length + cashTicketCount).toBeGreaterThanOrEqual(
    expectedCount
  );
  for (const { status } of tickets) {
    expect(status).toBe(paidAt ? 'used' : 'applied');
  }

  expect(await store.receipts.findMany({ id })).toMatchObject(
    paidAt ? [{ userId, netYen, refundedAt: reversedAt }] : []
  );

  const user = await store.users.findOne({ id: userId });
  const lot = await store.lots.findOne({ id: lotId });
  const earnsPoints =
    paidAt && user.tier === 'full' && lot?.earnsPoints !== false;
  const expectedPoints = earnsPoints ? Math.floor(netYen / 100) : 0;
  const expectedDeltas = [
    expectedPoints,
    reversedAt ? -expectedPoints : 0,
  ].filter(Boolean);
  expect(payment.pointsEarned).toBe(expectedPoints);
  expect(
    await store.pointsEntries.findMany(
      { paymentId: id },
      { orderBy: ['delta'], direction: 'desc' }
    )
  ).toMatchObject(expectedDeltas.map((delta) => ({ userId, delta })));
}

async function expectSessionToAgree(store, session, effectivePayments) {
  const [payment, ...otherPayments] = effectivePayments;
  expect(otherPayments).toEqual([]);
  if (payment) {
    expect(session).toMatchObject({
      status: payment.status === 'succeeded' ? 'paid' : 'paying',
      feeYen: payment.grossYen,
      exitDeadline: payment.exitDeadline,
    });
  } else if (session.status === 'paid') {
    const { lotId, stallNo } = session;
    expect(
      await store.machineEvents.findOne({ lotId, stallNo, kind: 'cash' })
    ).not.toBeNull();
  } else {
    expect(session.endedAt ? ['expired'] : ['open', 'quoted']).toContain(
      session.status
    );
    expect(session.exitDeadline).toBeNull();
  }
}

/** Asserts that the processor's charges and every payment, parking session, ticket, receipt and points entry agree. */
export async function expectRecordsToAgree({ context, processor }) {
  const { store, backgroundTasks } = context;
  await backgroundTasks.waitUntilIdle();
  const charges = processor.ledger.summariseCharges();
  const payments = await store.payments.findMany({});
  expect(payments.map(({ id }) => id)).toEqual(
    expect.arrayContaining(charges.map(({ paymentId }) => paymentId))
  );
  for (const payment of payments) {
    expectChargeToAgree(
      payment,
      charges.find(({ paymentId }) => paymentId === payment.id)
    );
    await expectPurchaseToAgree(store, payment);
  }
  for (const session of await store.parkingSessions.findMany({})) {
    await expectSessionToAgree(
      store,
      session,
      payments.filter(
        (payment) => payment.sessionId === session.id && isEffective(payment)
      )
    );
  }
}
