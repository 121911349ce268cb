import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  createImportTarget,
  importGazetteerText,
} from '../support/importScenarios';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  MUNICIPALITY_LINES,
  STATION_LINES,
  TOWN_LINES,
} from './gazetteerFixtures';

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });
  const compressedTowns = gzipSync(TOWN_LINES.join('\n'));

  test.each([
    ['station', STATION_LINES, 'station.csv', 10, 1],
    ['municipality', MUNICIPALITY_LINES, 'cities.csv', 4, 0],
    ['town', compressedTowns, 'latest.csv.gz', 9, 1],
  ])(
    'a %s file is recognised by its header, and a repeat changes nothing',
    async (kind, content, name, changedCount, skippedCount) => {
      const expected = {
        kind,
        rowCount: changedCount + skippedCount,
        skippedCount,
      };

      expect(await importGazetteerText(server, content, name)).toEqual({
        ...expected,
        changedCount,
      });
      expect(await importGazetteerText(server, content, name)).toEqual({
        ...expected,
        changedCount: 0,
      });
    }
  );

  test('a newer file renames and closes stations', async () => {
    const importStation = (name, closed) =>
      importGazetteerText(server, [
        STATION_LINES[0],
        `0,99,${name},${name},こまどめ,35,139,14,横浜市,${closed},NULL`,
      ]);
    const countResults = async (q) =>
      (await server.visitor('geocode', { query: { q } })).items.length;

    await importStation('駒止', 0);
    await importStation('駒留', 0);
    expect([await countResults('駒止'), await countResults('駒留')]).toEqual([
      0, 1,
    ]);

    await importStation('駒留', 1);
    expect(await countResults('駒留')).toBe(0);
  });

  test.each([
    ['another kind of file', ['name,lat,lng'], 'a.csv', /not a gazetteer file/],
    [
      'a bad cell',
      [MUNICIPALITY_LINES[0], '13,東京都,1,港区,みなとく,north,139,'],
      'a.csv',
      /^Row 2, column lat: .*"north"/,
    ],
    [
      'a NUL in a name',
      [MUNICIPALITY_LINES[0], '13,東京都,1,港区\0,みなとく,35,139,'],
      'a.csv',
      /^Row 2, column city: .*unreadable characters/,
    ],
    [
      'a header alone',
      [TOWN_LINES[0]],
      'a.csv',
      /has no rows below its header/,
    ],
    [
      'a truncated row',
      [TOWN_LINES[0], '13,13101,千代田区'],
      'a.csv',
      /^Row 2, .*Expected 9 cells/,
    ],
    [
      'a truncated archive',
      compressedTowns.subarray(0, 100),
      'a.csv.gz',
      /Cannot read .*unexpected end of file/,
    ],
  ])(
    '%s is refused with its cause',
    async (_title, content, name, expected) => {
      await expect(importGazetteerText(server, content, name)).rejects.toThrow(
        expected
      );
    }
  );
});

async function readEntries(editText) {
  const target = createImportTarget();
  for (const lines of [STATION_LINES, MUNICIPALITY_LINES, TOWN_LINES]) {
    await importGazetteerText(target, editText(lines.join('\n')));
  }
  return target.context.store.gazetteerEntries.findMany(
    {},
    { orderBy: ['id'] }
  );
}

test.each([
  ['decomposed kana', (text) => text.normalize('NFD')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  [
    'upper-case headers',
    (text) => text.replace(/.+/, (header) => header.toUpperCase()),
  ],
  [
    'formatted codes',
    (text) => text.replace(/"?13113"?/, '"13,113"').replace(/,1,/g, ',1.0,'),
  ],
  ['Booleans as words', (text) => text.replace(',1,1943', ',TRUE,1943')],
])('files with %s give the same entries', async (_title, editText) => {
  expect(await readEntries(editText)).toEqual(await readEntries(String));
});

test('a file of several batches is written whole, and the last row of an id wins', async () => {
  const target = createImportTarget();
  const formatRow = (id, name) => `0,${id},,${name},えき,35,139,13,港区,0,NULL`;
  const rows = Array.from({ length: 1100 }, (_, id) => formatRow(id, '旧'));

  await importGazetteerText(target, [
    STATION_LINES[0],
    ...rows,
    formatRow(0, '新'),
  ]);

  const { gazetteerEntries } = target.context.store;
  expect(await gazetteerEntries.count({})).toBe(1100);
  expect(await gazetteerEntries.findOne({ id: 'station:0' })).toMatchObject({
    name: '新駅',
  });
});
