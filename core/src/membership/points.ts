export const YEN_PER_POINT = 100;

/** Returns floor(netYen / 100). */
export function calculatePoints(netYen: number): number {
  return Math.floor(netYen / YEN_PER_POINT);
}
