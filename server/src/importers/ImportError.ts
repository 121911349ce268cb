export interface ImportIssue {
  /** As a spreadsheet numbers it, from 1. */
  rowNo: number;
  /** The column's header. */
  column: string;
  message: string;
}

/** A fault of the imported file. The message is for the operator. */
export class ImportError extends Error {
  static fromIssues(issues: ImportIssue[], summary: string): ImportError {
    const lines = [...issues]
      .sort((left, right) => left.rowNo - right.rowNo)
      .map(
        ({ rowNo, column, message }) =>
          `Row ${rowNo}, column ${column}: ${message}`
      );
    return new ImportError([...lines, summary].join('\n'));
  }
}
