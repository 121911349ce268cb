import { DAY_MS } from '../time';
import { getRuleOffsets } from './ruleWindows';
import type { FeeRule } from './schemas';

function canRulesOverlap(first: FeeRule, second: FeeRule): boolean {
  const firstOffsets = getRuleOffsets(first);
  const secondOffsets = getRuleOffsets(second);
  const canShareDay =
    !first.dayType || !second.dayType || first.dayType === second.dayType;
  // Rules of different day types never start on one day, but they can start on consecutive days.
  const dayShiftsMs = canShareDay ? [-DAY_MS, 0, DAY_MS] : [-DAY_MS, DAY_MS];
  return dayShiftsMs.some(
    (shiftMs) =>
      firstOffsets.startMs < secondOffsets.endMs + shiftMs &&
      secondOffsets.startMs + shiftMs < firstOffsets.endMs
  );
}

/** Returns true when some instant, on some sequence of day types, falls under two rules. */
export function hasOverlappingRules(feeRules: FeeRule[]): boolean {
  return feeRules.some((rule, index) =>
    feeRules.slice(index + 1).some((other) => canRulesOverlap(rule, other))
  );
}
