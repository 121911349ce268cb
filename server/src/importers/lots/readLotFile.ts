import { CellError, foldText, isBlankCell } from '../cellParsers';
import { openCsvTable, type CsvRow, type CsvSource } from '../csvTable';
import { findGazetteerFormat } from '../gazetteerFormats';
import { ImportError } from '../ImportError';
import { findLotColumn, type LotColumn } from './lotColumns';
import { LotIssues } from './LotIssues';

const PROGRESS_INTERVAL_ROWS = 1000;
/** Beside tariff columns, ignoring a header like these would charge a wrong fee. */
const TARIFF_HEADER_PATTERN =
  /yen|fee|price|max(?!.*(height|width|length|weight))|^(from|to|start|end)(time)?$|^day|grace|料金|上限|時刻|時間帯|^曜日/;

/** The parsed cells by group and field. A blank cell is null, and a column that the file lacks has no property. */
export interface LotFileRow extends Record<
  LotColumn['group'],
  Record<string, unknown>
> {
  rowNo: number;
}

export interface LotFile {
  /** Adds to issues while it is iterated. */
  rows: AsyncIterable<LotFileRow>;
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

/** An unquoted delimiter, as in 1,200, shifts the later cells. The surplus cell is blank when the last column is. */
function checkCellCount(
  { rowNo, cells }: CsvRow,
  header: CsvRow,
  columns: Columns,
  issues: LotIssues
): void {
  const faultIndex = cells.findIndex((text, index) => {
    const isPastHeader =
      text && !header.cells[index] && !header.cells.slice(index).some(Boolean);
    const isSplitAmount =
      cells.length > header.cells.length &&
      columns[index]?.field.endsWith('Yen') &&
      /^\D?\d{1,2},\d{3}\D?$/.test(`${text},${cells[index + 1]}`);
    return isPastHeader || isSplitAmount;
  });
  if (faultIndex >= 0) {
    issues.add(
      rowNo,
      header.cells[faultIndex] || String(faultIndex + 1),
      'The row has more cells than the header. Quote a value that contains the delimiter.'
    );
  }
}

function parseRow(
  { rowNo, cells }: CsvRow,
  columns: Columns,
  issues: LotIssues
): LotFileRow {
  const row: LotFileRow = { rowNo, key: {}, lot: {}, cap: {}, rule: {} };
  columns.forEach((column, index) => {
    if (!column) {
      return;
    }
    // Editors omit the delimiters of trailing blank cells.
    const text = cells[index] ?? '';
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
  const { header, rows, format: columns } = table;
  // station.csv has id, name, lat and lng too, and each of its stations would become a lot.
  if (findGazetteerFormat(header.cells)) {
    throw new ImportError(
      `${source.path} is a gazetteer file. Import it with import-gazetteer.`
    );
  }
  const issues = new LotIssues(header.cells);
  checkHeader(header, columns, issues);
  issues.throwIfAny();
  async function* parseRows(): AsyncGenerator<LotFileRow> {
    let rowCount = 0;
    for await (const row of rows) {
      checkCellCount(row, header, columns, issues);
      yield parseRow(row, columns, issues);
      rowCount += 1;
      if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
        onProgress(rowCount);
      }
    }
    onProgress(rowCount);
  }
  const ignoredHeaders = header.cells.filter(
    (text, index) => text && !columns[index]
  );
  return { rows: parseRows(), ignoredHeaders, issues };
}
