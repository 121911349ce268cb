import { CellError, foldText, isBlankCell } from '../cellParsers';
import { openCsvTable, type CsvRow, type CsvSource } from '../csvTable';
import { ImportError, type ImportIssue } from '../ImportError';
import { findLotColumn, LOT_COLUMNS, type LotColumn } from './lotColumns';

const PROGRESS_INTERVAL_ROWS = 1000;
/** Beside tariff columns, ignoring a header like these would charge a wrong fee. */
const TARIFF_HEADER_PATTERN =
  /yen|fee|price|max(?!.*(height|width|length|weight))|^(from|to|start|end)(time)?$|^day|grace|料金|上限|時刻|時間帯|^曜日/;

/** The parsed cells by group and field. A blank cell is null, and a column that the row lacks has no property. */
export interface LotFileRow extends Record<
  LotColumn['group'],
  Record<string, unknown>
> {
  rowNo: number;
}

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

export interface LotFile {
  rows: LotFileRow[];
  ignoredHeaders: string[];
  issues: LotIssues;
}

type Columns = (LotColumn | undefined)[];

function findColumns(cells: string[]): Columns | undefined {
  const columns = cells.map(findLotColumn);
  const fields = columns.flatMap((column) => column?.field ?? []);
  return fields.length > 1 && (fields.includes('id') || fields.includes('name'))
    ? columns
    : undefined;
}

function checkHeader(
  { rowNo, cells }: CsvRow,
  columns: Columns,
  issues: LotIssues
): void {
  const hasTariff = columns.some((column) => column?.group === 'rule');
  cells.forEach((header, index) => {
    const firstIndex = columns.indexOf(columns[index]);
    if (columns[index] && firstIndex < index) {
      issues.add(
        rowNo,
        header,
        `Columns ${firstIndex + 1} and ${index + 1} hold the same field. Remove one.`
      );
    }
    if (
      !columns[index] &&
      hasTariff &&
      TARIFF_HEADER_PATTERN.test(foldText(header))
    ) {
      issues.add(
        rowNo,
        header,
        'This looks like part of the tariff, but is not a known column. Rename or remove it; --help lists the columns.'
      );
    }
  });
}

function parseRow(
  { rowNo, cells }: CsvRow,
  header: CsvRow,
  columns: Columns,
  issues: LotIssues
): LotFileRow {
  const row: LotFileRow = { rowNo, key: {}, lot: {}, cap: {}, rule: {} };
  cells.forEach((text, index) => {
    const column = columns[index];
    if (text && index >= header.cells.length) {
      issues.add(
        rowNo,
        String(index + 1),
        `The header has only ${header.cells.length} columns. Quote a value that contains the delimiter.`
      );
    }
    if (!column) {
      return;
    }
    const { group, field, parseCell } = column;
    try {
      row[group][field] = isBlankCell(text) ? null : parseCell(text);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      // The schema refuses this value in any field, so no later check takes the cell for a blank one.
      row[group][field] = NaN;
      issues.addForField(rowNo, group, field, error.message);
    }
  });
  return row;
}

export async function readLotFile(
  source: CsvSource,
  onProgress: (rowCount: number) => void
): Promise<LotFile> {
  const table = await openCsvTable(source, findColumns);
  if (!table) {
    throw new ImportError(
      `${source.path} has no header row. Expected the columns name, lat and lng (名称, 緯度, 経度), or id and the columns to update, separated by commas, tabs or semicolons.`
    );
  }
  const { header, format: columns } = table;
  const issues = new LotIssues(header.cells);
  checkHeader(header, columns, issues);
  issues.throwIfAny();
  const rows: LotFileRow[] = [];
  for await (const row of table.rows) {
    rows.push(parseRow(row, header, columns, issues));
    if (rows.length % PROGRESS_INTERVAL_ROWS === 0) {
      onProgress(rows.length);
    }
  }
  onProgress(rows.length);
  const ignoredHeaders = header.cells.filter(
    (text, index) => text && !columns[index]
  );
  return { rows, ignoredHeaders, issues };
}
