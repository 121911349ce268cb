import { describe, expect, test } from 'vitest';
import { calculateParkingFee } from '../fees';
import { createInterval, createRule } from '../../testing/tariffBuilders';
import { ticketCodeSchema } from './schemas';
import {
  calculateTicketDiscount,
  findTicketSelectionError,
} from './ticketRules';

describe('calculateTicketDiscount', () => {
  const feeRules = [
    createRule('08:00-20:00', 200, 20),
    createRule('20:00-08:00', 300, 60),
  ];
  const priceStay = (exitTime) =>
    calculateParkingFee(
      { feeRules },
      createInterval('2025-06-02T04:00', `2025-06-02T${exitTime}`)
    );

  test.each([
    [
      'adds the values of yen tickets',
      [{ valueYen: 300 }, { valueYen: 100 }],
      400,
    ],
    [
      'converts minutes at the highest rate per minute',
      [{ valueMinutes: 60 }],
      600,
    ],
    ['rounds minutes up to a unit', [{ valueMinutes: 30 }], 400],
    [
      'adds minutes before rounding',
      [{ valueMinutes: 30 }, { valueMinutes: 30 }],
      600,
    ],
    ['combines both kinds', [{ valueMinutes: 20 }, { valueYen: 150 }], 350],
  ])('%s', (_title, tickets, discountYen) => {
    expect(calculateTicketDiscount(tickets, priceStay('09:00'))).toEqual({
      discountYen,
      forfeitedYen: 0,
    });
  });

  test('ignores a rule that the stay did not occupy', () => {
    expect(
      calculateTicketDiscount([{ valueMinutes: 60 }], priceStay('08:00'))
        .discountYen
    ).toBe(300);
  });

  test('never exceeds the fee, and reports the value that is lost', () => {
    expect(
      calculateTicketDiscount([{ valueYen: 500 }], priceStay('05:00'))
    ).toEqual({ discountYen: 300, forfeitedYen: 200 });
  });
});

describe('findTicketSelectionError', () => {
  const ticket = {
    status: 'unused',
    validUntil: '2025-06-02',
    appUsable: true,
  };

  test('accepts a ticket through the end of validUntil in Tokyo', () => {
    expect(
      findTicketSelectionError(ticket, '2025-06-02T23:59:59.999+09:00')
    ).toBeNull();
    expect(findTicketSelectionError(ticket, '2025-06-03T00:00:00+09:00')).toBe(
      'ticket_expired'
    );
  });

  test.each([
    [{ appUsable: false }, 'ticket_machine_only'],
    [{ status: 'applied' }, 'ticket_applied'],
    [{ status: 'used', validUntil: '2025-01-01' }, 'ticket_used'],
  ])('refuses %o with %s', (fields, expectedCode) => {
    expect(
      findTicketSelectionError(
        { ...ticket, ...fields },
        '2025-06-01T12:00:00+09:00'
      )
    ).toBe(expectedCode);
  });
});

describe('ticketCodeSchema', () => {
  test.each([
    'ab01-cd23-ef45',
    ' AB01 CD23 EF45\r\n',
    'ＡＢ０１ＣＤ２３ＥＦ４５',
    'ABOlCD23EF45',
    'komadome://ticket/AB01CD23EF45',
  ])('normalises %j', (input) => {
    expect(ticketCodeSchema.parse(input)).toBe('AB01CD23EF45');
  });

  test.each(['', 'AB01CD23EF4', 'komadome://stall/kyobashi/12'])(
    'refuses %j',
    (input) => {
      expect(() => ticketCodeSchema.parse(input)).toThrow(
        'ticket_code_malformed'
      );
    }
  );
});
