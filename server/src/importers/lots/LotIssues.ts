import { ImportError, type ImportIssue } from '../ImportError';
import { findLotColumn, LOT_COLUMNS, type LotColumn } from './lotColumns';

/** Collects issues under the headers that the file uses. */
export class LotIssues {
  private readonly issues = new Map<string, ImportIssue>();

  constructor(private readonly headers: string[]) {}

  /** Keeps only the first issue of a cell. */
  add(rowNo: number, column: string, message: string): void {
    const key = `${rowNo}:${column}`;
    this.issues.set(key, this.issues.get(key) ?? { rowNo, column, message });
  }

  addForField(
    rowNo: number,
    group: LotColumn['group'],
    field: string,
    message: string
  ): void {
    const column = LOT_COLUMNS.find(
      (candidate) => candidate.group === group && candidate.field === field
    );
    const header =
      column && this.headers.find((text) => findLotColumn(text) === column);
    this.add(rowNo, header ?? column?.headers[0] ?? field, message);
  }

  throwIfAny(): void {
    const { size } = this.issues;
    if (size > 0) {
      throw ImportError.fromIssues(
        [...this.issues.values()],
        `${size} ${size === 1 ? 'error' : 'errors'}. Nothing was imported.`
      );
    }
  }
}
