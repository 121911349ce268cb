import { toTokyoMonth, type PointsEntry } from '@komadome/core';

export interface MonthSection {
  /** YYYY-MM. */
  key: string;
  data: PointsEntry[];
  /** null while a later page can hold more entries of the month. */
  totalDelta: number | null;
}

/** Keeps the order of entries. */
export function groupEntriesByMonth(
  entries: PointsEntry[],
  hasNextPage: boolean
): MonthSection[] {
  const entriesByMonth = new Map<string, PointsEntry[]>();
  for (const entry of entries) {
    const month = toTokyoMonth(entry.at);
    const monthEntries = entriesByMonth.get(month) ?? [];
    monthEntries.push(entry);
    entriesByMonth.set(month, monthEntries);
  }
  return [...entriesByMonth].map(([key, data], index) => ({
    key,
    data,
    totalDelta:
      hasNextPage && index === entriesByMonth.size - 1
        ? null
        : data.reduce((total, { delta }) => total + delta, 0),
  }));
}
