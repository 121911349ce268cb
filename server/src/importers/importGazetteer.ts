import type { GeocodeKind } from '@komadome/core';
import { Readable } from 'node:stream';
import type { Store } from '../database/Store';
import {
  deleteGazetteerEntries,
  saveGazetteerEntries,
} from '../modules/gazetteer/gazetteerEntries';
import { CellError } from './cellParsers';
import { openCsvTable, type CsvRow, type CsvSource } from './csvTable';
import {
  findGazetteerFormat,
  GAZETTEER_FORMATS,
  type CellReader,
  type GazetteerRecord,
} from './gazetteerFormats';
import { ImportError } from './ImportError';

const BATCH_SIZE = 512;

export interface GazetteerImportResult {
  kind: GeocodeKind;
  rowCount: number;
  /** Entries that were added or differed from the stored ones. */
  changedCount: number;
  /** Closed stations, and towns without a name or coordinates. */
  skippedCount: number;
}

function createCellReader(
  header: CsvRow,
  columnIndexes: Map<string, number>,
  { rowNo, cells }: CsvRow
): CellReader {
  return (column, parseCell) => {
    const text = cells[columnIndexes.get(column) ?? -1];
    try {
      if (text === undefined) {
        throw new CellError(`${header.cells.length} cells`, cells.join());
      }
      return parseCell(text === 'NULL' ? '' : text);
    } catch (error) {
      throw error instanceof CellError
        ? ImportError.fromIssues(
            [{ rowNo, column, message: error.message }],
            'The import stopped at this row. Correct it and import the file again.'
          )
        : error;
    }
  };
}

function saveRecords(
  store: Store,
  records: GazetteerRecord[]
): Promise<number> {
  return store.runTransaction(async (transaction) => {
    await deleteGazetteerEntries(
      transaction,
      records.filter(({ isClosed }) => isClosed).map(({ entry }) => entry.id)
    );
    return saveGazetteerEntries(
      transaction,
      records.filter(({ isClosed }) => !isClosed).map(({ entry }) => entry)
    );
  });
}

/** Streams one of the published files into the gazetteer. Each batch commits on its own, so no transaction is long. */
export async function importGazetteer(
  store: Store,
  source: CsvSource,
  onProgress: (rowCount: number) => void
): Promise<GazetteerImportResult> {
  const table = await openCsvTable(source, findGazetteerFormat);
  if (!table) {
    const headers = GAZETTEER_FORMATS.map(
      ({ kind, columns }) => `\n  ${kind}: ${columns.join(', ')}`
    );
    throw new ImportError(
      `${source.path} is not a gazetteer file. Expected a header with the columns of one of these kinds:${headers.join('')}`
    );
  }
  const { format, header, rows } = table;
  const result = {
    kind: format.kind,
    rowCount: 0,
    changedCount: 0,
    skippedCount: 0,
  };
  async function* readBatches(): AsyncGenerator<GazetteerRecord[]> {
    const batch = new Map<string, GazetteerRecord>();
    for await (const row of rows) {
      const record = format.readRecord(
        createCellReader(header, format.columnIndexes, row)
      );
      result.rowCount += 1;
      result.skippedCount += !record || record.isClosed ? 1 : 0;
      if (record && batch.set(record.entry.id, record).size === BATCH_SIZE) {
        yield [...batch.values()];
        batch.clear();
      }
    }
    yield [...batch.values()];
  }
  // The stream reads ahead, so a batch is parsed while the database writes the previous one.
  const batches = Readable.from(readBatches(), { highWaterMark: 2 });
  for await (const records of batches) {
    result.changedCount += await saveRecords(store, records);
    onProgress(result.rowCount);
  }
  return result;
}
