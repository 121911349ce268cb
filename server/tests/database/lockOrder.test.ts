import { expect, test } from 'vitest';
import { lockPayment } from '../../src/workflows/payments/lockPayment';

test.each([
  ['parking', ['parkingSessions', 'payments']],
  ['reservation', ['reservations', 'payments']],
  ['shop', ['payments']],
])(
  'lockPayment locks a %s purchase before its payment',
  async (context, expectedTableNames) => {
    const payment = { id: 'a', sessionId: 'b', reservationId: 'c', context };
    const lockedTableNames = [];
    const transaction = new Proxy(
      {},
      {
        get: (_target, tableName) => ({
          async findOne() {
            lockedTableNames.push(tableName);
            return payment;
          },
        }),
      }
    );

    await lockPayment({}, transaction, payment);

    expect(lockedTableNames).toEqual(expectedTableNames);
  }
);
