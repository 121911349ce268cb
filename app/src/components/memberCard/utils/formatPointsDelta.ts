import type { Formatter } from '../../../utils/Formatter';

/** "+8 pt", "−8 pt" or "0 pt". */
export function formatPointsDelta(formatter: Formatter, delta: number): string {
  const points = formatter.formatPoints(Math.abs(delta));
  return delta === 0 ? points : `${delta > 0 ? '+' : '−'}${points}`;
}
