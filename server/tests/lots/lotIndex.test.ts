import {
  calculateDistanceMeters,
  lotInputSchema,
  TOKYO_STATION,
} from '@komadome/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LotIndex } from '../../src/modules/lots/LotIndex';
import { createLotRow } from '../../src/modules/lots/lots';

const TYPES = ['hourly', 'reservable', 'partner', 'carshare'];
const WORLD = [-180, -90, 180, 90];
const BASE_ROW = createLotRow(
  'lot',
  lotInputSchema.parse({
    ...TOKYO_STATION,
    name: '京橋',
    type: 'hourly',
    capacity: 10,
    appPayable: false,
    reservable: false,
    feeRules: [],
  }),
  new Date(0)
);

/** Positions lie on a grid of 2^-10 of a cell, so that many fall on the edges of cells and of boxes. */
const generateGridValue = (origin) =>
  fc
    .noBias(fc.integer({ min: -300, max: 300 }))
    .map((step) => origin + (step * 360) / 2 ** 18);
const latitudes = generateGridValue(33.75);
const longitudes = generateGridValue(135);
const lotChanges = fc.record({
  id: fc.noBias(fc.nat(2500)).map(String),
  lat: latitudes,
  lng: longitudes,
  type: fc.constantFrom(...TYPES),
  available: fc.constantFrom(null, 0, 1, 9),
  reservable: fc.boolean(),
});
const boxes = fc
  .tuple(longitudes, longitudes, latitudes, latitudes)
  .map(([lng1, lng2, lat1, lat2]) => [
    Math.min(lng1, lng2),
    Math.min(lat1, lat2),
    Math.max(lng1, lng2),
    Math.max(lat1, lat2),
  ]);
const filters = fc.record(
  {
    type: fc.subarray(TYPES, { minLength: 1 }),
    availableNow: fc.boolean(),
    reservable: fc.boolean(),
  },
  { requiredKeys: [] }
);

const filterByBox = (rows, [west, south, east, north]) =>
  rows.filter(
    ({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north
  );
const listIds = (lots) => lots.map(({ id }) => id).sort();

function searchIndex(index, bbox, filter = {}) {
  const { serializedLots, clusters } = index.search(bbox, filter);
  const items = serializedLots.map((json) => JSON.parse(Buffer.from(json)));
  return { items, clusters };
}

function createIndex(changes) {
  const index = new LotIndex(() => {});
  const rowsById = new Map();
  const applyChange = (change) => {
    const version = (rowsById.get(change.id)?.version ?? 0) + 1;
    rowsById.set(change.id, { ...BASE_ROW, ...change, version });
    index.applyRow(rowsById.get(change.id));
  };
  changes.forEach(applyChange);
  return { index, applyChange, listRows: () => [...rowsById.values()] };
}

test('every match of a linear scan is in exactly one item or cluster, while lots change', () => {
  const { index, applyChange, listRows } = createIndex(
    fc.sample(lotChanges, { seed: 1, numRuns: 4000 })
  );
  let clusteredCount = 0;

  fc.assert(
    fc.property(
      fc.array(lotChanges),
      boxes,
      filters,
      (changes, bbox, filter) => {
        changes.forEach(applyChange);
        const expected = filterByBox(listRows(), bbox).filter(
          (row) =>
            (filter.type ?? TYPES).includes(row.type) &&
            (!filter.availableNow || row.available > 0) &&
            (!filter.reservable || row.reservable)
        );

        const { items, clusters } = searchIndex(index, bbox, filter);

        const clusteredRows = clusters.flatMap((cluster) => {
          const rows = filterByBox(expected, cluster.bbox);
          expect(cluster.count).toBe(rows.length);
          expect(cluster.count).toBeGreaterThan(1);
          for (const axis of ['lat', 'lng']) {
            const sum = rows.reduce((total, row) => total + row[axis], 0);
            expect(cluster[axis]).toBeCloseTo(sum / rows.length, 8);
          }
          return rows;
        });
        expect(listIds([...items, ...clusteredRows])).toEqual(
          listIds(expected)
        );
        expect(clusters.length > 0).toBe(expected.length > 150);
        expect(items.length + clusters.length).toBeLessThanOrEqual(
          clusters.length > 0 ? 81 : 150
        );
        clusteredCount += Number(clusters.length > 0);
      }
    ),
    { seed: 2, numRuns: 400 }
  );
  expect(clusteredCount).toBeGreaterThan(40);
});

test('listWithinRadius agrees with a linear scan and sorts by distance', () => {
  const { index, listRows } = createIndex(
    fc.sample(lotChanges, { seed: 3, numRuns: 2000 })
  );

  fc.assert(
    fc.property(fc.record({ lat: latitudes, lng: longitudes }), (center) => {
      const expected = listRows()
        .map((row) => calculateDistanceMeters(center, row))
        .filter((distanceMeters) => distanceMeters <= 5000)
        .sort((left, right) => left - right);
      expect(
        index.listWithinRadius(center, 5000).map((lot) => lot.distanceMeters)
      ).toEqual(expected);
    }),
    { seed: 4 }
  );
});

test('any number of lots at one position form one cluster, in a bbox of any size', () => {
  const { lat, lng } = TOKYO_STATION;
  const { index } = createIndex(
    Array.from({ length: 1000 }, (_, id) => ({ id: String(id) }))
  );

  for (const bbox of [WORLD, [lng, lat, lng, lat]]) {
    expect(searchIndex(index, bbox)).toMatchObject({
      items: [],
      clusters: [{ count: 1000, bbox: [lng, lat, lng, lat] }],
    });
  }
});

test('a repeated or older row changes nothing and is not announced', () => {
  const onChange = vi.fn();
  const index = new LotIndex(onChange);

  index.applyRow({ ...BASE_ROW, version: 2, available: 0 });
  index.applyRow({ ...BASE_ROW, version: 2, available: 0 });
  index.applyRow({ ...BASE_ROW, version: 1, available: 9 });

  expect(searchIndex(index, WORLD).items).toMatchObject([{ status: 'full' }]);
  expect(onChange).toHaveBeenCalledOnce();
});
