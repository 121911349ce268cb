import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { ConstraintConflictError } from '../../src/database/Table';
import { createRouteFixture } from '../support/routeFixture';
import { setUpTestServer } from '../support/setUpTestServer';

const CHECK_VIOLATION = '23514';

describe.each(['postgres', 'memory'])('the %s store', (storage) => {
  const server = setUpTestServer({ storage });

  beforeAll(async () => {
    await server.addTicket((await createRouteFixture(server)).user);
  });

  test.each([
    [
      'payment for a parking session',
      'payments',
      { context: 'parking' },
      { receiptNo: 'a', status: 'succeeded' },
      { status: 'failed' },
    ],
    [
      'payment with an idempotency key',
      'payments',
      { context: 'shop' },
      { receiptNo: 'b' },
      { idempotencyKey: 'other' },
    ],
    [
      'payment for a reservation',
      'payments',
      { context: 'reservation' },
      { receiptNo: 'c', idempotencyKey: null },
      null,
    ],
    [
      'points credit for a payment',
      'pointsEntries',
      { reason: 'shop' },
      {},
      { reason: 'refund', delta: -5 },
    ],
    [
      'booking of a stall and time',
      'reservations',
      {},
      {},
      { status: 'cancelled' },
    ],
    ['default method', 'paymentMethods', {}, {}, { isDefault: false }],
  ])(
    'refuses a second %s',
    async (_subject, tableName, where, changes, permittedChanges) => {
      const table = server.context.store[tableName];
      const duplicate = {
        ...(await table.findOne(where)),
        id: randomUUID(),
        ...changes,
      };

      await expect(table.insert(duplicate)).rejects.toThrow(
        ConstraintConflictError
      );
      if (permittedChanges) {
        expect(
          await table.insertIfAbsent({ ...duplicate, ...permittedChanges })
        ).toBe(true);
      }
    }
  );

  if (storage === 'postgres') {
    test.each([
      ['payments', { netYen: 1 }],
      ['payments', { grossYen: -100, netYen: -100 }],
      ['payments', { grossYen: 100, ticketDiscountYen: 300, netYen: -200 }],
      ['payments', { grossYen: 100, ticketDiscountYen: -100, netYen: 200 }],
      ['payments', { ticketCount: 4 }],
      ['payments', { pointsEarned: -1 }],
      ['payments', { shopId: null }],
      ['payments', { refundStatus: 'succeeded' }],
      ['payments', { status: 'pending', reconcileAt: null }],
      ['receipts', { netYen: -1 }],
      ['quotes', { feeYen: -1 }],
      ['parkingSessions', { feeYen: -1 }],
      ['reservations', { priceYen: -1 }],
      ['reservations', { endAt: new Date(0) }],
      ['pointsEntries', { delta: 0 }],
      ['pointsEntries', { delta: -5 }],
      ['tickets', { valueYen: 0 }],
      ['tickets', { valueMinutes: 30 }],
      ['tickets', { status: 'applied' }],
      ['paymentMethods', { funding: 'debit' }],
    ])('refuses %s with %j', async (tableName, changes) => {
      await expect(
        server.context.store[tableName].update({}, changes)
      ).rejects.toMatchObject({ code: CHECK_VIOLATION });
    });
  }
});
