import {
  DAY_MS,
  getTokyoDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toIsoTimestamp,
  type TimeInterval,
} from '../time';
import { listRuleWindows, type RuleWindow } from './ruleWindows';
import type { FeeLineItem, FeeRule, ParkingFee, Tariff } from './schemas';

export interface Stay extends TimeInterval {
  /** Reserved time, which is not billed. Sorted and disjoint. */
  reservedIntervals?: TimeInterval[];
  /** The gross amount already paid for this stay. */
  settledYen?: number;
}

type WithoutTimestamps<Item> = Item extends unknown
  ? Omit<Item, 'fromAt' | 'toAt'>
  : never;
/** A line item whose timestamps are not formatted yet; formatting costs more than the calculation. */
type Charge = WithoutTimestamps<FeeLineItem> & { interval: TimeInterval };

function sumCharges(charges: Charge[]): number {
  return charges.reduce((totalYen, charge) => totalYen + charge.amountYen, 0);
}

function splitInterval(
  { startMs, endMs }: TimeInterval,
  getPeriodEndMs: (periodStartMs: number) => number
): TimeInterval[] {
  const periods: TimeInterval[] = [];
  for (let periodStartMs = startMs; periodStartMs < endMs;) {
    const periodEndMs = Math.min(endMs, getPeriodEndMs(periodStartMs));
    periods.push({ startMs: periodStartMs, endMs: periodEndMs });
    periodStartMs = periodEndMs;
  }
  return periods;
}

function applyCap(
  charges: Charge[],
  kind: 'cap' | 'sessionCap',
  maxYen: number | null,
  interval: TimeInterval
): Charge[] {
  const totalYen = sumCharges(charges);
  return maxYen !== null && totalYen > maxYen
    ? [...charges, { kind, interval, maxYen, amountYen: maxYen - totalYen }]
    : charges;
}

function priceRuleWindow(window: RuleWindow): Charge[] {
  const { unitMinutes, unitYen, maxYen, maxWindowHours } = window.rule;
  const periodMs = (maxWindowHours ?? Infinity) * HOUR_MS;
  return splitInterval(window, (startMs) => startMs + periodMs).flatMap(
    (interval) => {
      const unitCount = Math.ceil(
        (interval.endMs - interval.startMs) / (unitMinutes * MINUTE_MS)
      );
      const units: Charge = {
        kind: 'units',
        interval,
        unitMinutes,
        unitYen,
        unitCount,
        amountYen: unitCount * unitYen,
      };
      return applyCap([units], 'cap', maxYen, interval);
    }
  );
}

function priceByRules(feeRules: FeeRule[], interval: TimeInterval): Charge[] {
  return listRuleWindows(feeRules, interval).flatMap(priceRuleWindow);
}

function priceInterval(
  { feeRules, sessionFeeCap }: Tariff,
  interval: TimeInterval
): Charge[] {
  if (!sessionFeeCap) {
    return priceByRules(feeRules, interval);
  }
  const { maxYen, periodHours, isRecurring } = sessionFeeCap;
  const isCapped = (startMs: number): boolean =>
    isRecurring || startMs === interval.startMs;
  const periods = splitInterval(interval, (startMs) => {
    if (!isCapped(startMs)) {
      return Infinity;
    }
    return periodHours === null
      ? getTokyoDayStartMs(startMs) + DAY_MS
      : startMs + periodHours * HOUR_MS;
  });
  return periods.flatMap((period) =>
    applyCap(
      priceByRules(feeRules, period),
      'sessionCap',
      isCapped(period.startMs) ? maxYen : null,
      period
    )
  );
}

function listCharges(tariff: Tariff, stay: Stay): Charge[] {
  if (stay.endMs <= stay.startMs) {
    return [];
  }
  if (stay.endMs - stay.startMs <= (tariff.graceMinutes ?? 0) * MINUTE_MS) {
    return [{ kind: 'grace', interval: stay, amountYen: 0 }];
  }
  const charges: Charge[] = [];
  let billedFromMs = stay.startMs;
  for (const reserved of stay.reservedIntervals ?? []) {
    const interval = {
      startMs: Math.max(billedFromMs, reserved.startMs),
      endMs: Math.min(stay.endMs, reserved.endMs),
    };
    if (interval.startMs < interval.endMs) {
      charges.push(
        ...priceInterval(tariff, {
          startMs: billedFromMs,
          endMs: interval.startMs,
        }),
        { kind: 'reserved', interval, amountYen: 0 }
      );
      billedFromMs = interval.endMs;
    }
  }
  charges.push(
    ...priceInterval(tariff, { startMs: billedFromMs, endMs: stay.endMs })
  );
  const creditYen = Math.min(stay.settledYen ?? 0, sumCharges(charges));
  return creditYen > 0
    ? [...charges, { kind: 'settled', interval: stay, amountYen: -creditYen }]
    : charges;
}

/** Returns calculateParkingFee(tariff, stay).feeYen without building the line items. */
export function calculateFeeYen(tariff: Tariff, stay: Stay): number {
  return sumCharges(listCharges(tariff, stay));
}

/** Returns the fee and line items whose amountYen sum to it. */
export function calculateParkingFee(tariff: Tariff, stay: Stay): ParkingFee {
  const charges = listCharges(tariff, stay);
  return {
    feeYen: sumCharges(charges),
    feeLineItems: charges.map(({ interval, ...fields }) => ({
      ...fields,
      fromAt: toIsoTimestamp(interval.startMs),
      toAt: toIsoTimestamp(interval.endMs),
    })),
  };
}
