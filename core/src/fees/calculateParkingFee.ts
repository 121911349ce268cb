import {
  DAY_MS,
  getTokyoDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toIsoTimestamp,
  type TimeInterval,
} from '../time';
import {
  intersectIntervals,
  splitInterval,
  subtractIntervals,
} from './intervals';
import { listRuleWindows, type RuleWindow } from './ruleWindows';
import type { FeeLineItem, ParkingFee, Tariff } from './schemas';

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

/** The parts before and after reserved time are rounded separately and share one cap. */
function priceRuleWindow(
  window: RuleWindow,
  reservedIntervals: TimeInterval[]
): Charge[] {
  const { unitMinutes, unitYen, maxYen, maxWindowHours } = window.rule;
  const periodMs = (maxWindowHours ?? Infinity) * HOUR_MS;
  const priceUnits = (interval: TimeInterval): Charge => {
    const unitCount = Math.ceil(
      (interval.endMs - interval.startMs) / (unitMinutes * MINUTE_MS)
    );
    return {
      kind: 'units',
      interval,
      unitMinutes,
      unitYen,
      unitCount,
      amountYen: unitCount * unitYen,
    };
  };
  return splitInterval(window, (startMs) => startMs + periodMs).flatMap(
    (period) =>
      applyCap(
        subtractIntervals(period, reservedIntervals).map(priceUnits),
        'cap',
        maxYen,
        period
      )
  );
}

function priceStay(
  { feeRules, sessionFeeCap }: Tariff,
  stay: TimeInterval,
  reservedIntervals: TimeInterval[]
): Charge[] {
  const priceByRules = (period: TimeInterval): Charge[] =>
    listRuleWindows(feeRules, period).flatMap((window) =>
      priceRuleWindow(window, reservedIntervals)
    );
  if (!sessionFeeCap) {
    return priceByRules(stay);
  }
  const { maxYen, periodHours, isRecurring } = sessionFeeCap;
  const isCapped = (startMs: number): boolean =>
    isRecurring || startMs === stay.startMs;
  const periods = splitInterval(stay, (startMs) => {
    if (!isCapped(startMs)) {
      return Infinity;
    }
    return periodHours === null
      ? getTokyoDayStartMs(startMs) + DAY_MS
      : startMs + periodHours * HOUR_MS;
  });
  return periods.flatMap((period) =>
    applyCap(
      priceByRules(period),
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
  const reservedIntervals = intersectIntervals(
    stay,
    stay.reservedIntervals ?? []
  );
  const charges = [
    ...priceStay(tariff, stay, reservedIntervals),
    ...reservedIntervals.map((interval): Charge => ({
      kind: 'reserved',
      interval,
      amountYen: 0,
    })),
  ].sort((left, right) => left.interval.endMs - right.interval.endMs);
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
