import { CsvError, parse } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { ImportError } from './ImportError';

const DELIMITERS = [',', '\t', ';'];
/** Titles and notes may take the rows above the header. */
const MAX_HEADER_ROW_NO = 20;
const MAX_RECORD_BYTES = 100_000;

export interface CsvSource {
  /** A path that ends in .gz is decompressed. */
  path: string;
  /** A label of the WHATWG Encoding Standard. */
  encoding: string;
}

export interface CsvRow {
  rowNo: number;
  cells: string[];
}

export interface CsvTable<Format> {
  format: Format;
  header: CsvRow;
  /** Streams the rows below the header, except blank rows and repeats of the header. Throws when there are none. */
  rows: AsyncIterable<CsvRow>;
}

function toImportError(error: unknown, { path, encoding }: CsvSource): Error {
  const { code, message } = error as NodeJS.ErrnoException;
  if (error instanceof CsvError) {
    return new ImportError(
      `Row ${Number(error.records) + 1}, column ${Number(error.index) + 1}: a quotation mark is not closed, or the row is too long (${code}).`
    );
  }
  return new ImportError(
    code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? `${path} is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding, as in --encoding shift_jis.`
      : `Cannot read ${path}: ${message}`
  );
}

async function* readRows(
  source: CsvSource,
  delimiter: string
): AsyncGenerator<CsvRow> {
  async function* decodeText(
    chunks: AsyncIterable<Buffer>
  ): AsyncGenerator<string> {
    const decoder = new TextDecoder(source.encoding, { fatal: true });
    for await (const chunk of chunks) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  }
  const records: AsyncIterable<string[]> = pipeline(
    createReadStream(source.path),
    /\.gz$/i.test(source.path) ? createGunzip() : new PassThrough(),
    decodeText,
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_RECORD_BYTES,
    }),
    // An error of any stage also rejects the iteration below.
    () => {}
  );
  let rowNo = 0;
  try {
    for await (const cells of records) {
      rowNo += 1;
      yield { rowNo, cells: cells.map((cell) => cell.trim()) };
    }
  } catch (error) {
    throw toImportError(error, source);
  }
}

async function* readDataRows(
  source: CsvSource,
  delimiter: string,
  header: CsvRow
): AsyncGenerator<CsvRow> {
  let hasRow = false;
  for await (const row of readRows(source, delimiter)) {
    if (
      row.rowNo > header.rowNo &&
      row.cells.some((cell, index) => cell && cell !== header.cells[index])
    ) {
      hasRow = true;
      yield row;
    }
  }
  if (!hasRow) {
    throw new ImportError(`${source.path} has no rows below its header.`);
  }
}

/** The header is the first row for which findFormat returns a value. Returns null when there is none. */
export async function openCsvTable<Format>(
  source: CsvSource,
  findFormat: (cells: string[]) => Format | undefined
): Promise<CsvTable<Format> | null> {
  for (const delimiter of DELIMITERS) {
    for await (const row of readRows(source, delimiter)) {
      const format = findFormat(row.cells);
      if (format) {
        return {
          format,
          header: row,
          rows: readDataRows(source, delimiter, row),
        };
      }
      if (row.rowNo === MAX_HEADER_ROW_NO) {
        break;
      }
    }
  }
  return null;
}
