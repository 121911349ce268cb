import { describe, expect, test } from 'vitest';
import { importLotText } from '../support/importScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const DAY_RULE = {
  fromTime: '08:00',
  toTime: '22:00',
  unitMinutes: 20,
  unitYen: 220,
  maxYen: 2400,
  maxWindowHours: null,
};

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });
  const importLines = (...lines) => importLotText(server, lines);
  const getRow = ({ id }) => server.context.store.lots.findOne({ id });
  const countLots = (name) => server.context.store.lots.count({ name });

  test('every error is listed once, and no lot is imported', async () => {
    const error = await importLines(
      'name,lat,lng,capacity',
      '有効,35,139,5',
      '甲,north,139,many',
      '乙,35,,5'
    ).catch((reason) => reason);

    expect(error.message.split('\n').map((line) => line.split(':')[0])).toEqual(
      [
        'Row 3, column lat',
        'Row 3, column capacity',
        'Row 4, column lng',
        '3 errors. Nothing was imported.',
      ]
    );
    expect(await countLots('有効')).toBe(0);
  });

  test('a failure after the first batch is written rolls the import back', async () => {
    const rows = Array.from(
      { length: 600 },
      (_, index) => `r${index},中断,35,139`
    );
    const onProgress = (stage, count) => {
      if (stage === 'written' && count === 600) {
        throw new Error('interrupted');
      }
    };

    await expect(
      importLotText(server, ['id,name,lat,lng', ...rows], { onProgress })
    ).rejects.toThrow('interrupted');
    expect(await countLots('中断')).toBe(0);
  });

  test('a repeated import changes nothing, and the lot can be geocoded', async () => {
    const lines = [
      'name,lat,lng,unit_minutes,unit_yen,session_max_yen',
      '反復,35,139,20,220,900',
    ];
    await importLines(...lines);

    expect(await importLines(...lines)).toMatchObject({
      lotCount: 1,
      changes: [],
    });
    expect(
      await server.visitor('geocode', { query: { q: '反復' } })
    ).toMatchObject({ items: [{ kind: 'lot' }] });
  });

  test('without ids, corrected coordinates update a lot and a distant lot of that name is another', async () => {
    await importLines('name,lat,lng', '駅前,35,139');

    const { changes } = await importLines(
      'name,lat,lng',
      '駅前,36,139',
      '駅前,35.0002,139'
    );

    expect(changes).toMatchObject([
      { changedFields: null },
      { changedFields: ['lat'] },
    ]);
    expect(await countLots('駅前')).toBe(2);
  });

  test('an id that lost its leading zeros is refused instead of duplicating the lot', async () => {
    await importLines('id,name,lat,lng', '007,零,35,139');

    await expect(importLines('id,name,lat,lng', '7,零,35,139')).rejects.toThrow(
      /Row 2, column id: .* stored as 007/
    );
  });

  test('a column that the file lacks keeps its stored value, in the tariff too', async () => {
    const lot = await server.createLot({
      feeRules: [DAY_RULE],
      appPayable: false,
      earnsPoints: false,
      graceMinutes: 10,
      sessionFeeCap: { maxYen: 3000, periodHours: 12, isRecurring: false },
    });
    const before = await getRow(lot);

    await importLines('id,unit_yen,session_max_yen', `${lot.id},330,3500`);

    expect(await getRow(lot)).toEqual({
      ...before,
      version: before.version + 1,
      feeRules: [{ ...DAY_RULE, unitYen: 330 }],
      sessionFeeCap: { ...before.sessionFeeCap, maxYen: 3500 },
    });
  });

  test('a new time window is refused when it would drop a cap that the file has no column for', async () => {
    const lot = await server.createLot({ feeRules: [DAY_RULE] });

    await expect(
      importLines(
        'id,from_time,to_time,unit_minutes,unit_yen',
        `${lot.id},7:00,22:00,20,220`
      )
    ).rejects.toThrow(/Row 2, column max_yen: The file lacks this column/);
  });

  test('a blank cell clears its value', async () => {
    const lot = await server.createLot();

    await importLines('id,name_en,unit_minutes,unit_yen', `${lot.id},,,`);

    expect(await getRow(lot)).toMatchObject({
      nameEn: null,
      feeRules: [],
      appPayable: false,
    });
  });

  test('a row that ends before its last cell clears that value too', async () => {
    const lot = await server.createLot({ feeRules: [DAY_RULE] });

    await importLines('id,unit_yen,max_yen', `${lot.id},330`);

    expect((await getRow(lot)).feeRules).toEqual([
      { ...DAY_RULE, unitYen: 330, maxYen: null },
    ]);
  });

  test('a listed lot becomes payable when it gets a tariff', async () => {
    await importLines('id,name,lat,lng', 'later,後日,35,139');
    await importLines('id,unit_minutes,unit_yen', 'later,30,100');

    expect(await getRow({ id: 'later' })).toMatchObject({
      name: '後日',
      appPayable: true,
    });
  });

  test('a new capacity is counted against the parked cars', async () => {
    const lot = await server.createLot();
    await server.parkCar(lot);

    await importLines('id,capacity', `${lot.id},5`);

    expect(await getRow(lot)).toMatchObject({
      available: 4,
      feeRules: lot.feeRules,
    });
  });
});
