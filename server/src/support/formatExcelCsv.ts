import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null | undefined;

/** A cell that starts like a formula stays text. Pass hasBom for the start of a file: Excel recognises UTF-8 by it. */
export function formatExcelCsv(
  rows: CsvCell[][],
  { hasBom = false } = {}
): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    escape_formulas: true,
    bom: hasBom,
  });
}
