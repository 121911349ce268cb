import { beforeAll, expect, test } from 'vitest';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const ORIGIN = { lat: 35.7, lng: 139.7 };
/** Five facilities without a benefit are nearest, and the last one is 1,500 km away. */
const FACILITIES = [
  ...Array(5).fill([ORIGIN, []]),
  [{ lat: 35.71, lng: 139.7 }, ['near-1', 'near-2', 'near-3']],
  [{ lat: 35.7, lng: 139.9 }, ['middle']],
  [{ lat: 26.2, lng: 127.7 }, ['far']],
];

const server = setUpPaymentServer();
let user;

beforeAll(async () => {
  const saveBenefit = (id, lotId) =>
    server.admin('saveBenefit', { params: { id }, body: { name: id, lotId } });
  for (const [position, benefitIds] of FACILITIES) {
    const facility = await server.createFacility(position);
    await Promise.all(benefitIds.map((id) => saveBenefit(id, facility.id)));
  }
  await saveBenefit('general', null);
  user = await server.createUser({ card: null });
});

async function listIdsByPage(query) {
  const { items, nextCursor } = await user.call('listBenefits', {
    query: { ...query, limit: 2 },
  });
  return [
    items.map(({ id }) => id),
    ...(nextCursor
      ? await listIdsByPage({ ...query, cursor: nextCursor })
      : []),
  ];
}

test('pages hold each benefit once, nearest first, and those without a facility last', async () => {
  expect(await listIdsByPage(ORIGIN)).toEqual([
    ['near-1', 'near-2'],
    ['near-3', 'middle'],
    ['far', 'general'],
  ]);
});

test('without a position, pages hold each benefit once in the order of its id', async () => {
  expect(await listIdsByPage({})).toEqual([
    ['far', 'general'],
    ['middle', 'near-1'],
    ['near-2', 'near-3'],
  ]);
});

test('a position on the other side of the earth still gets every benefit', async () => {
  expect((await listIdsByPage({ lat: -35.7, lng: -40.3 })).flat()).toHaveLength(
    6
  );
});

test('refuses a cursor that no page returned', async () => {
  await expectRefusal(
    user.call('listBenefits', { query: { cursor: '-1' } }),
    400,
    'invalid_cursor'
  );
});
