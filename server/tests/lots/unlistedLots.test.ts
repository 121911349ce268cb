import { describe, expect, test } from 'vitest';
import { importLotText } from '../support/importScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const POSITION = { lat: 34.7, lng: 135.5 };

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });

  async function importListing({ id }, cellText) {
    await importLotText(server, `id,地図掲載\n${id},${cellText}`);
    await server.advanceClock(0);
  }

  /** Returns the number of results of the map, Pay nearby and place search. */
  async function countSearchResults({ name }) {
    const pages = await Promise.all([
      server.visitor('searchLots', { query: { bbox: '135,34,136,35' } }),
      server.visitor('listNearbyLots', { query: POSITION }),
      server.visitor('geocode', { query: { q: name } }),
    ]);
    return pages.map(({ items }) => items.length);
  }

  test('no search returns an unlisted lot until it is listed again', async () => {
    const lot = await server.createLot({ ...POSITION, name: '梅田臨時' });

    await importListing(lot, '×');
    expect(await countSearchResults(lot)).toEqual([0, 0, 0]);

    await importListing(lot, '○');
    expect(await countSearchResults(lot)).toEqual([1, 1, 1]);
  });

  test('a car in an unlisted lot gets a quote', async () => {
    const lot = await server.createLot({ isListed: false });
    const { id, stallNo } = await server.parkCar(lot);
    const user = await server.createUser();

    expect(
      await user.call('createQuote', { body: { lotId: lot.id, stallNo } })
    ).toMatchObject({ sessionId: id });
  });

  test("a page of benefits skips an unlisted facility's, with or without a position", async () => {
    const user = await server.createUser();
    for (const [id, isListed] of Object.entries({
      a: false,
      b: false,
      c: true,
    })) {
      const facility = await server.createFacility({ isListed });
      await server.admin('saveBenefit', {
        params: { id },
        body: { name: id, lotId: facility.id },
      });
    }

    for (const origin of [{}, POSITION]) {
      expect(
        await user.call('listBenefits', { query: { ...origin, limit: 1 } })
      ).toMatchObject({ items: [{ id: 'c' }], nextCursor: null });
    }
  });
});
