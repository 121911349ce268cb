import {
  createChoiceParser,
  foldText,
  parseBoolean,
  parseCode,
  parseCount,
  parseHours,
  parseLatitude,
  parseLongitude,
  parseMinutes,
  parseStallNos,
  parseText,
  parseTimeOfDay,
  parseYen,
  type CellParser,
} from '../cellParsers';

export interface LotColumn {
  /** What the column describes: the lot's identity, the lot, its sessionFeeCap, or the row's fee rule. */
  group: 'key' | 'lot' | 'cap' | 'rule';
  /** The property of that group's object. */
  field: string;
  parseCell: CellParser<unknown>;
  /** The first is the name that documentation and messages use. */
  headers: [string, ...string[]];
}

type ColumnDefinition = [CellParser<unknown>, ...LotColumn['headers']];

const parseId: CellParser<string> = (text) => text.normalize('NFKC');

function allowNull<Value>(
  parseCell: CellParser<Value>,
  spellings = ['none', 'なし', '無し', '無']
): CellParser<Value | null> {
  return (text) =>
    spellings.includes(foldText(text)) ? null : parseCell(text);
}

const parseLotType = createChoiceParser(
  ['hourly', '時間貸し', '時間貸'],
  ['reservable', '予約専用', '予約制'],
  ['partner', '提携施設', '提携'],
  ['carshare', 'カーシェア', 'car-share']
);

const parseDayType = allowNull(
  createChoiceParser(
    ['weekday', '平日', 'weekdays'],
    ['holiday', '土日祝', '土日祝日', '休日', 'holidays']
  ),
  ['all', 'daily', '全日', '毎日']
);

// prettier-ignore
const DEFINITIONS: Record<LotColumn['group'], Record<string, ColumnDefinition>> = {
  key: {
    id: [parseId, 'id', 'lot_id', '駐車場ID', '駐車場コード'],
    municipalityCode: [parseCode, '都道府県コード又は市区町村コード', '全国地方公共団体コード'],
    serialNo: [parseCode, 'NO'],
  },
  lot: {
    name: [parseText, 'name', 'lot_name', '名称', '駐車場名', '駐車場名称', '施設名', '施設名称', '名前'],
    nameEn: [parseText, 'name_en', 'english_name', '名称_英語', '名称_英字', '英語名'],
    nameKana: [parseText, 'name_kana', '名称_カナ', '名称_かな', 'フリガナ', 'ふりがな'],
    address: [parseText, 'address', '住所', '所在地', '所在地_連結表記'],
    addressEn: [parseText, 'address_en', '住所_英語'],
    type: [parseLotType, 'type', '駐車場種別', '種別'],
    lat: [parseLatitude, 'lat', 'latitude', '緯度'],
    lng: [parseLongitude, 'lng', 'lon', 'long', 'longitude', '経度'],
    capacity: [parseCount, 'capacity', '収容台数', '駐車台数', '台数'],
    appPayable: [parseBoolean, 'app_payable', 'アプリ精算', 'アプリ決済'],
    reservable: [parseBoolean, 'reservable', '予約', '予約可', '予約可否'],
    reservableStallNos: [parseStallNos, 'reservable_stall_nos', '予約車室'],
    earnsPoints: [parseBoolean, 'earns_points', 'ポイント付与'],
    isListed: [parseBoolean, 'is_listed', 'listed', '地図掲載'],
    graceMinutes: [allowNull(parseMinutes), 'grace_minutes', '無料時間'],
  },
  cap: {
    maxYen: [allowNull(parseYen), 'session_max_yen', '入庫後最大料金'],
    periodHours: [parseHours, 'session_max_hours', '入庫後最大料金時間'],
    isRecurring: [parseBoolean, 'session_max_recurring', '入庫後最大料金繰り返し'],
  },
  rule: {
    // In a city's list, 開始時間 and 終了時間 are opening hours, so they are not among these headers.
    fromTime: [parseTimeOfDay, 'from_time', '料金開始時刻', '料金開始時間'],
    toTime: [parseTimeOfDay, 'to_time', '料金終了時刻', '料金終了時間'],
    dayType: [parseDayType, 'day_type', '曜日区分'],
    unitMinutes: [parseMinutes, 'unit_minutes', '単位時間'],
    unitYen: [parseYen, 'unit_yen', '単位料金'],
    maxYen: [allowNull(parseYen), 'max_yen', '最大料金'],
    maxWindowHours: [parseHours, 'max_window_hours', '最大料金時間'],
  },
};

export const LOT_COLUMNS: LotColumn[] = Object.entries(DEFINITIONS).flatMap(
  ([group, definitions]) =>
    Object.entries(definitions).map(([field, [parseCell, ...headers]]) => ({
      group: group as LotColumn['group'],
      field,
      parseCell,
      headers,
    }))
);

/** A header may end in the unit of its column, as in 単位料金(円). */
function foldHeader(header: string): string {
  return foldText(header)
    .replace(/\((円|分|台|度|税込|yen|jpy|min|必須|任意)\)/g, '')
    .replace(/(?<=料金時間)\(時間\)$/, '')
    .replace(/[-.:*#()]/g, '');
}

const COLUMNS_BY_HEADER = new Map(
  LOT_COLUMNS.flatMap((column) =>
    column.headers.map((header) => [foldHeader(header), column])
  )
);

export function findLotColumn(header: string): LotColumn | undefined {
  return COLUMNS_BY_HEADER.get(foldHeader(header));
}
