import type { GeocodeKind } from '@komadome/core';
import type { GazetteerEntryRow } from '../database/tables';
import {
  createMunicipalityEntry,
  createStationEntry,
  createTownEntry,
} from '../modules/gazetteer/createEntries';
import { PREFECTURES, type Prefecture } from '../modules/gazetteer/prefectures';
import {
  CellError,
  foldText,
  parseBoolean,
  parseCode,
  parseLatitude,
  parseLongitude,
  parseText,
  type CellParser,
} from './cellParsers';

export type CellReader = <Value>(
  column: string,
  parseCell: CellParser<Value>
) => Value;

export interface GazetteerRecord {
  entry: GazetteerEntryRow;
  isClosed?: boolean;
}

interface GazetteerFormat {
  kind: GeocodeKind;
  columns: string[];
  /** Returns null for a row without a name or coordinates. */
  readRecord(readCell: CellReader): GazetteerRecord | null;
}

/** The first alternatives are the cities and counties whose names contain 市 or 郡. */
const MUNICIPALITY_PATTERN =
  /^(?:(?:四日市|廿日市|野々市|大和郡山|蒲郡|小郡)市|(?:余市|高市|[^市区]{1,4})郡.+?[町村]町?|.{1,7}?[市区]|.+?[町村])/;

/** The number of the 丁目 alone, or the postal code list's placeholder 以下に掲載がない場合. */
const MISSING_READING_PATTERN = /^\d+$|^イカニケイサイガナイバアイ/;

function parseRequiredText(text: string): string {
  if (!text) {
    throw new CellError('a value', text);
  }
  return parseText(text);
}

function parseRequiredCode(text: string): string {
  return parseCode(parseRequiredText(text));
}

function parsePrefecture(text: string): Prefecture {
  const prefecture = PREFECTURES[Number(text) - 1];
  if (!prefecture) {
    throw new CellError('a prefecture code from 1 to 47', text);
  }
  return prefecture;
}

/** Turns SAPPORO SHI CHUO KU into Sapporo-shi Chuo-ku. */
function parseRomanizedMunicipality(text: string): string {
  return parseText(text)
    .toLowerCase()
    .replace(/ (shi|ku|gun|machi|cho|mura|son)\b/g, '-$1')
    .replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase());
}

const STATION_FORMAT: GazetteerFormat = {
  kind: 'station',
  // prettier-ignore
  columns: ['id', 'original_name', 'name_kana', 'lat', 'lng', 'prefecture', 'address', 'closed'],
  readRecord(readCell) {
    const prefecture = readCell('prefecture', parsePrefecture);
    const address = readCell('address', parseText).replace(prefecture.name, '');
    return {
      entry: createStationEntry({
        code: readCell('id', parseRequiredCode),
        name: readCell('original_name', parseRequiredText),
        reading: readCell('name_kana', parseRequiredText),
        prefecture,
        municipality: MUNICIPALITY_PATTERN.exec(address)?.[0] ?? '',
        lat: readCell('lat', parseLatitude),
        lng: readCell('lng', parseLongitude),
      }),
      isClosed: readCell('closed', parseBoolean),
    };
  },
};

const MUNICIPALITY_FORMAT: GazetteerFormat = {
  kind: 'municipality',
  columns: ['pid', 'cid', 'city', 'citykana', 'lat', 'lng'],
  readRecord: (readCell) => ({
    entry: createMunicipalityEntry({
      code: readCell('cid', parseRequiredCode),
      name: readCell('city', parseRequiredText),
      reading: readCell('citykana', parseRequiredText),
      prefecture: readCell('pid', parsePrefecture),
      lat: readCell('lat', parseLatitude),
      lng: readCell('lng', parseLongitude),
    }),
  }),
};

const TOWN_FORMAT: GazetteerFormat = {
  kind: 'town',
  // prettier-ignore
  columns: ['都道府県コード', '市区町村コード', '市区町村名', '市区町村名ローマ字', '大字町丁目名', '大字町丁目名カナ', '小字・通称名', '緯度', '経度'],
  readRecord(readCell) {
    const town = readCell('大字町丁目名', parseText).replace(
      '（大字なし）',
      ''
    );
    const section = readCell('小字・通称名', parseText);
    const reading = readCell('大字町丁目名カナ', parseText);
    if (!(town || section) || !readCell('緯度', String)) {
      return null;
    }
    return {
      entry: createTownEntry({
        code: `${readCell('市区町村コード', parseRequiredCode)}:${town}:${section}`,
        name: town + section,
        // The file has no reading for a section (小字).
        reading:
          section || MISSING_READING_PATTERN.test(reading) ? '' : reading,
        prefecture: readCell('都道府県コード', parsePrefecture),
        municipality: readCell('市区町村名', parseRequiredText),
        municipalityEn: readCell(
          '市区町村名ローマ字',
          parseRomanizedMunicipality
        ),
        lat: readCell('緯度', parseLatitude),
        lng: readCell('経度', parseLongitude),
      }),
    };
  },
};

export const GAZETTEER_FORMATS = [
  STATION_FORMAT,
  MUNICIPALITY_FORMAT,
  TOWN_FORMAT,
];

/** Returns the format whose columns header has, with the index of each column. */
export function findGazetteerFormat(
  header: string[]
): (GazetteerFormat & { columnIndexes: Map<string, number> }) | undefined {
  const foldedHeader = header.map(foldText);
  const findIndex = (column: string): number =>
    foldedHeader.indexOf(foldText(column));
  const format = GAZETTEER_FORMATS.find(({ columns }) =>
    columns.every((column) => findIndex(column) >= 0)
  );
  return (
    format && {
      ...format,
      columnIndexes: new Map(
        format.columns.map((column) => [column, findIndex(column)])
      ),
    }
  );
}
