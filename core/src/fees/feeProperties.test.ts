import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time';
import { calculateFeeYen, calculateParkingFee } from './calculateParkingFee';
import { findNextFeeIncrease } from './findNextFeeIncrease';
import { simulateMeter } from '../../testing/simulateMeter';
import {
  stayArbitrary,
  tariffArbitrary,
} from '../../testing/tariffArbitraries';
import { hasOverlappingRules } from './validateFeeRules';

const SETTINGS = { seed: 20250602, numRuns: 1000 };

const exactStayArbitrary = fc
  .tuple(stayArbitrary, fc.nat(MINUTE_MS), fc.nat(MINUTE_MS))
  .map(([stay, leadMs, lagMs]) => ({
    ...stay,
    startMs: stay.startMs - leadMs,
    endMs: stay.endMs + lagMs,
  }));

test('the fee equals that of a minute-by-minute meter', () => {
  fc.assert(
    fc.property(tariffArbitrary, stayArbitrary, (tariff, stay) => {
      expect(hasOverlappingRules(tariff.feeRules)).toBe(false);
      expect(calculateFeeYen(tariff, stay)).toBe(simulateMeter(tariff, stay));
    }),
    { ...SETTINGS, numRuns: 3000 }
  );
});

test('the fee never falls as the stay grows', () => {
  fc.assert(
    fc.property(
      tariffArbitrary,
      exactStayArbitrary,
      fc.oneof(fc.nat(MINUTE_MS), fc.nat(DAY_MS)),
      (tariff, stay, extraMs) => {
        expect(
          calculateFeeYen(tariff, { ...stay, endMs: stay.endMs + extraMs })
        ).toBeGreaterThanOrEqual(calculateFeeYen(tariff, stay));
      }
    ),
    SETTINGS
  );
});

test('the line items sum to the fee, and only caps and settled amounts are negative', () => {
  fc.assert(
    fc.property(tariffArbitrary, exactStayArbitrary, (tariff, stay) => {
      const { feeYen, feeLineItems } = calculateParkingFee(tariff, stay);

      expect(
        feeLineItems.reduce((total, item) => total + item.amountYen, 0)
      ).toBe(feeYen);
      expect(feeLineItems.filter((item) => item.amountYen < 0)).toEqual(
        feeLineItems.filter((item) =>
          ['cap', 'sessionCap', 'settled'].includes(item.kind)
        )
      );
    }),
    SETTINGS
  );
});

test('the fee changes exactly at the predicted increase', () => {
  fc.assert(
    fc.property(tariffArbitrary, exactStayArbitrary, (tariff, stay) => {
      const getFeeYen = (endMs) => calculateFeeYen(tariff, { ...stay, endMs });
      const currentYen = getFeeYen(stay.endMs);
      const increase = findNextFeeIncrease(tariff, stay);
      const increaseMs = increase
        ? Date.parse(increase.at)
        : stay.endMs + 14 * DAY_MS;

      expect(getFeeYen(increaseMs - 1)).toBe(currentYen);
      expect(getFeeYen(increaseMs)).toBe(increase?.feeYen ?? currentYen);
      expect(increase?.feeYen ?? Infinity).toBeGreaterThan(currentYen);
    }),
    SETTINGS
  );
});
