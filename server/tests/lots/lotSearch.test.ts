import { lotSearchResultSchema } from '@komadome/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import { importLotText } from '../support/importScenarios';
import { setUpTestServer, TEST_START_TIME } from '../support/setUpTestServer';

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });
  const searchLots = (query) => server.visitor('searchLots', { query });

  describe('GET /lots', () => {
    const bbox = '135,34,136,35';
    const position = { lat: 34.7, lng: 135.5 };

    beforeAll(async () => {
      const createLot = (name, fields) =>
        server.createLot({ ...position, name, ...fields });
      await server.parkCar(await createLot('vacant'));
      await server.parkCar(await createLot('full', { capacity: 1 }));
      await createLot('bookable', { reservable: true });
      await createLot('outside', { lat: 35.0001 });
      await server.createFacility({ ...position, name: 'partner' });
      await server.createFacility({
        ...position,
        name: 'carshare',
        type: 'carshare',
      });
    });

    test.each([
      [{}, 'bookable carshare full partner vacant'],
      [
        { availableNow: false, reservable: false },
        'bookable carshare full partner vacant',
      ],
      [{ type: 'hourly' }, 'bookable full vacant'],
      [{ type: 'partner,carshare' }, 'carshare partner'],
      [{ availableNow: true }, 'vacant'],
      [{ reservable: true }, 'bookable'],
      [{ availableNow: true, reservable: true }, ''],
    ])('the filter %j returns "%s"', async (filter, expected) => {
      const { items } = await searchLots({ bbox, ...filter });

      expect(
        items
          .map(({ name }) => name)
          .sort()
          .join(' ')
      ).toBe(expected);
    });

    test('the cached JSON has exactly the fields of the response schema and of GET /lots/:id', async () => {
      const response = await fetch(`${server.apiUrl}/lots?bbox=${bbox}`);
      const result = await response.json();

      expect(response.headers.get('content-type')).toMatch(
        /^application\/json/
      );
      expect(lotSearchResultSchema.parse(result)).toEqual(result);
      expect(result).toMatchObject({
        nextCursor: null,
        generatedAt: TEST_START_TIME.toISOString(),
      });
      for (const lot of result.items) {
        expect(await server.visitor('getLot', { params: lot })).toEqual(lot);
      }
    });

    test('markup and JSON syntax in a name stay text', async () => {
      const name = '<b>"]},\\ 𠮷</b>';
      await server.createLot({ name, lat: 26, lng: 127 });

      expect((await searchLots({ bbox: '127,26,127,26' })).items).toMatchObject(
        [{ name }]
      );
    });

    test('more than 150 matches are clustered, and a lot on its own stays an item', async () => {
      const rows = Array.from(
        { length: 150 },
        (_, index) => `札幌${index},${43 + index / 1e4},141.3`
      );
      await importLotText(server, ['name,lat,lng', '稚内,45.4,141.7', ...rows]);
      await server.jobScheduler.runAllJobs();

      const { items, clusters } = await searchLots({ bbox: '139,41,146,46' });

      expect(items).toMatchObject([{ name: '稚内' }]);
      expect(clusters).toMatchObject([{ count: 150 }]);
      const zoomed = await searchLots({ bbox: clusters[0].bbox.join() });
      expect(zoomed.items).toHaveLength(150);
    });

    test.each([
      '136,34,135,35',
      '135,35,136,34',
      'a,b,c,d',
      '135,34,136',
      '135,,136,35',
      '135,34,181,35',
      '135,34,Infinity,35',
      '',
      undefined,
    ])('the bbox %j is refused', async (invalidBbox) => {
      await expect(searchLots({ bbox: invalidBbox })).rejects.toMatchObject({
        status: 400,
        code: 'invalid_bbox',
      });
    });

    test('an unknown type is refused with the known types', async () => {
      await expect(
        searchLots({ bbox, type: 'hourly,monthly' })
      ).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining('carshare'),
      });
    });
  });

  test('GET /lots/nearby lists app-payable lots within 300 m by distance on the ground', async () => {
    const query = { lat: 38, lng: 140 };
    await server.createLot({ name: 'north', lat: 38.0025, lng: 140 });
    await server.createLot({ name: 'east', lat: 38, lng: 140.003 });
    await server.createLot({ name: 'corner', lat: 38.0025, lng: 140.003 });
    await server.createLot({ name: 'cash only', ...query, appPayable: false });

    const { items } = await server.visitor('listNearbyLots', { query });

    expect(
      items.map((lot) => [lot.name, Math.round(lot.distanceMeters)])
    ).toEqual([
      ['east', 263],
      ['north', 278],
    ]);
  });

  describe('GET /lots/:id/estimate', () => {
    const estimateFee = (params, exitAt) =>
      server.visitor('estimateFee', {
        params,
        query: { entryAt: '2026-03-01T10:00:00+09:00', exitAt },
      });

    test('prices a past stay, with line items', async () => {
      expect(
        await estimateFee(await server.createLot(), '2026-03-01T02:35:00Z')
      ).toMatchObject({
        feeYen: 1100,
        feeLineItems: [{ unitCount: 5, amountYen: 1100 }],
      });
    });

    test('reads an offset whose plus sign was not percent-encoded', async () => {
      expect(
        await estimateFee(await server.createLot(), '2026-03-01T11:35:00 09:00')
      ).toMatchObject({ feeYen: 1100 });
    });

    test('prices exactly 31 days, under the lot’s cap', async () => {
      const lot = await server.createLot({
        sessionFeeCap: { maxYen: 1000, periodHours: 24, isRecurring: true },
      });

      expect(await estimateFee(lot, '2026-04-01T10:00:00+09:00')).toMatchObject(
        { feeYen: 31_000 }
      );
    });

    test.each([
      ['2026-04-01T10:00:01+09:00', 'estimate_too_long'],
      ['2026-03-01T09:59:59+09:00', 'exit_before_entry'],
      ['tomorrow', 'invalid_request'],
    ])('refuses exitAt %s with %s', async (exitAt, code) => {
      await expect(
        estimateFee(await server.createLot(), exitAt)
      ).rejects.toMatchObject({ status: 400, code });
    });

    test('refuses an unknown lot, and a lot without a tariff instead of calling it free', async () => {
      const exitAt = '2026-03-01T11:00:00+09:00';

      await expect(estimateFee({ id: 'none' }, exitAt)).rejects.toMatchObject({
        status: 404,
      });
      await expect(
        estimateFee(await server.createFacility(), exitAt)
      ).rejects.toMatchObject({ status: 409, code: 'tariff_unknown' });
    });
  });

  test.each([
    [
      'fee_rules_overlap',
      { feeRules: [TEST_FEE_RULE, { ...TEST_FEE_RULE, toTime: '08:00' }] },
    ],
    ['fee_rules_required', { feeRules: [] }],
    ['lot_type_not_reservable', { type: 'partner', reservable: true }],
  ])('PUT /operator/lots/:id refuses with %s', async (code, fields) => {
    await expect(server.createLot(fields)).rejects.toMatchObject({
      status: 400,
      code,
    });
  });
});
