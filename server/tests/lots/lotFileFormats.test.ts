import { expect, test } from 'vitest';
import { createImportTarget, importLotText } from '../support/importScenarios';
import { STATION_LINES } from './gazetteerFixtures';

const HEADER =
  'id,name,lat,lng,capacity,from_time,to_time,unit_minutes,unit_yen,max_yen';
const DAY_ROW = 'a,京橋,35.67,139.77,20,08:00,22:00,20,220,2400';
const NIGHT_ROW = 'a,京橋,35.67,139.77,20,22:00,08:00,60,110,';
const CLEAN_TEXT = [HEADER, DAY_ROW, NIGHT_ROW].join('\n');

async function readLots(content, options) {
  const target = createImportTarget();
  await importLotText(target, content, options);
  return target.context.store.lots.findMany({}, { orderBy: ['id'] });
}

test('the rows of one id make one payable lot with a fee rule for each row', async () => {
  expect(await readLots(CLEAN_TEXT)).toMatchObject([
    {
      id: 'a',
      name: '京橋',
      type: 'hourly',
      lat: 35.67,
      lng: 139.77,
      capacity: 20,
      appPayable: true,
      reservable: false,
      feeRules: [
        {
          fromTime: '08:00',
          toTime: '22:00',
          unitMinutes: 20,
          unitYen: 220,
          maxYen: 2400,
        },
        {
          fromTime: '22:00',
          toTime: '08:00',
          unitMinutes: 60,
          unitYen: 110,
          maxYen: null,
        },
      ],
    },
  ]);
});

// prettier-ignore
test.each([
  ['a byte order mark and CRLF', `\ufeff${CLEAN_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['a title, blank rows and a repeated header', ['駐車場一覧,,', '', HEADER, DAY_ROW, ',,,', HEADER, NIGHT_ROW]],
  ['merged cells', [HEADER, DAY_ROW, ',,,,,22:00,08:00,60,110']],
  ['merged cells between tabs', [HEADER, DAY_ROW, ',,,,,22:00,08:00,60,110'].map((line) => line.replaceAll(',', '\t'))],
  ['a repeated row', [HEADER, DAY_ROW, NIGHT_ROW, DAY_ROW]],
  ['headers in other cases', ['ID,Name,Latitude,Longitude,Capacity,fromTime,To Time,unit-minutes,UNIT_YEN,Max Yen', DAY_ROW, NIGHT_ROW]],
  ['Japanese headers, units and full-width digits', [
    '駐車場ID,名称,緯度,経度,収容台数,料金開始時刻,料金終了時刻,単位時間（分）,単位料金（円）,最大料金',
    'a,京橋,３５．６７,139.77,２０台,8時,22:00:00,20分,220円,"¥2,400"',
    'a,,,,,10:00 PM,翌8:00,1時間,110.0,なし',
  ]],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'), { encoding: 'utf-16le' }],
  ['Shift_JIS', Buffer.from(CLEAN_TEXT.replaceAll('京橋', '\x8b\x9e\x8b\xb4').replace('2400', '\\2400'), 'latin1'), { encoding: 'shift_jis' }],
])('a file with %s gives the same lots', async (_title, content, options = {}) => {
  expect(await readLots(content, options)).toEqual(await readLots(CLEAN_TEXT));
});

test('a city’s list gives lots that are listed but not payable, and its opening hours are no tariff', async () => {
  expect(
    await readLots([
      '都道府県コード又は市区町村コード,NO,名称,名称_カナ,住所,緯度,経度,開始時間,終了時間,備考',
      '011002,0000000007,駒止駐車場,コマドメ,北海道札幌市,43.06,141.35,8:00,20:00,市営',
    ])
  ).toMatchObject([
    {
      id: '11002-7',
      nameKana: 'コマドメ',
      address: '北海道札幌市',
      capacity: null,
      feeRules: [],
      appPayable: false,
    },
  ]);
});

test('app_payable does not make a lot without a tariff payable', async () => {
  expect(
    await readLots(['name,lat,lng,app_payable', '京橋,35,139,true'])
  ).toMatchObject([{ appPayable: false }]);
});

test('day types, caps, grace time and reservable stalls are read', async () => {
  expect(
    await readLots([
      'name,lat,lng,reservable,reservable_stall_nos,grace_minutes,session_max_yen,session_max_hours,session_max_recurring,day_type,unit_minutes,unit_yen',
      '京橋,35,139,○,01 2,10,1500,12,no,平日,20,220',
      '京橋,,,,,,,,,holiday,30,110',
    ])
  ).toMatchObject([
    {
      reservable: true,
      reservableStallNos: ['1', '2'],
      graceMinutes: 10,
      sessionFeeCap: { maxYen: 1500, periodHours: 12, isRecurring: false },
      feeRules: [
        { dayType: 'weekday', fromTime: '00:00', toTime: '00:00' },
        { dayType: 'holiday' },
      ],
    },
  ]);
});

// prettier-ignore
test.each([
  ['swapped coordinates', [HEADER, 'a,京橋,139.77,35.67'], /^Row 2, column lat: Expected a latitude in Japan/],
  ['an ambiguous number', [HEADER, DAY_ROW.replace('2400', '2.400')], /^Row 2, column max_yen: .*"2.400"/],
  ['a number in another unit', [HEADER, DAY_ROW.replace('220', '220分')], /^Row 2, column unit_yen: /],
  ['a number out of range', [HEADER, 'a,京橋,35,139,0'], /^Row 2, column capacity: .*received 0/],
  ['a formula error', [HEADER, 'a,#REF!,35,139'], /^Row 2, column name: /],
  ['a missing name', ['名称,緯度,経度', '', ',35,139'], /^Row 3, column 名称: A value is required/],
  ['a missing column', ['name,lat', '京橋,35'], /^Row 2, column lng: A value is required/],
  ['an invalid id', [HEADER, '京橋,京橋,35,139'], /^Row 2, column id: Expected 1 to 64 letters/],
  ['half a time window', [HEADER, DAY_ROW.replace('22:00', '')], /^Row 2, column to_time: A value is required/],
  ['overlapping rules', [HEADER, DAY_ROW, NIGHT_ROW.replace('22:00', '21:00')], /^Row 3, column from_time: Two fee rules cover the same time/],
  ['one id for two lots', [HEADER, DAY_ROW, 'a,宝町,35.67,139.77'], /^Row 3, column name: .*row 2/],
  ['an unquoted comma', [HEADER, DAY_ROW.replace('2400', '2,400')], /^Row 2, column max_yen: The row has more cells/],
  ['an unquoted comma under a blank header', [`${HEADER},,`, DAY_ROW.replace('2400', '2,400')], /^Row 2, column 11: /],
  ['an unquoted comma before a blank cell', [HEADER, NIGHT_ROW.replace('110', '1,100')], /^Row 2, column unit_yen: The row has more cells/],
  ['an unclosed quote', [HEADER, DAY_ROW, 'b,"宝町,35,139'], /^Row 3, column 2: a quotation mark is not closed/],
  ['a misspelled tariff header', [HEADER.replace('max_yen', 'maximum_yen'), DAY_ROW], /^Row 1, column maximum_yen: /],
  ['two columns for one field', ['name,lat,lng,緯度'], /^Row 1, column 緯度: Columns 2 and 4/],
  ['the gazetteer’s stations', STATION_LINES, /Import it with import-gazetteer/],
  ['no header', [DAY_ROW], /has no header row/],
  ['no rows', [HEADER], /has no rows below its header/],
  ['another encoding', Buffer.from('\x96\xbc\x8f\xcc', 'latin1'), /--encoding shift_jis/],
])('a file with %s is refused with the cause', async (_title, content, expected) => {
  await expect(readLots(content)).rejects.toThrow(expected);
});
