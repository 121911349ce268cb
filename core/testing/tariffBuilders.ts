export const ALL_DAY = '00:00-00:00';

/** window is HH:mm-HH:mm. */
export function createRule(window, unitYen, unitMinutes, fields = {}) {
  const [fromTime, toTime] = window.split('-');
  return {
    fromTime,
    toTime,
    unitYen,
    unitMinutes,
    maxYen: null,
    maxWindowHours: null,
    ...fields,
  };
}

/** start and end are Asia/Tokyo timestamps without an offset. */
export function createInterval(start, end) {
  return {
    startMs: Date.parse(`${start}+09:00`),
    endMs: Date.parse(`${end}+09:00`),
  };
}
