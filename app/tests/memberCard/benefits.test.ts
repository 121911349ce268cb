import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { DEFAULT_POSITION } from '../../../dev/appFakes/FakeDevice';
import { buildList } from '../support/entities';
import { applyChange, press } from '../support/renderApp';
import { launchMemberApp } from './launchMemberApp';

const BENEFIT = {
  id: 'books',
  lotId: 'yaesu-books',
  name: '文具 5%引き',
  nameEn: '5% off stationery',
  description: null,
  facilityName: '八重洲ブックス',
  facilityNameEn: 'Yaesu Books',
};

test('lists benefits without location, sorts by the first fix and opens the facility', async () => {
  const { api, device } = await launchMemberApp({
    deviceSettings: { permissions: { location: 'undetermined' } },
    handlers: {
      listBenefits: ({ query }) =>
        buildList([{ ...BENEFIT, distanceMeters: query.lat ? 120 : null }]),
      getLot: () => 'service_unavailable',
    },
  });
  await press('Card', 'tab');
  await press(/Benefits/);
  expect(screen.getByText('5% off stationery')).toBeOnTheScreen();
  expect(screen.queryByText('Nearest first')).toBeNull();

  await press(/Turn on location/);
  await applyChange(() =>
    device.update({ position: { ...DEFAULT_POSITION, lat: 35.7 } })
  );
  expect(screen.getByText('Nearest first')).toBeOnTheScreen();
  expect(screen.getByText('120 m')).toBeOnTheScreen();
  expect(
    api.listRequests('listBenefits').map(({ query }) => query.lat)
  ).toEqual([undefined, String(DEFAULT_POSITION.lat)]);

  await press(/Yaesu Books/);
  expect(api.listRequests('getLot').at(-1).params.id).toBe(BENEFIT.lotId);
});

test('the end of the list appends the second page, sorted from the same position as the first', async () => {
  const { api, device } = await launchMemberApp({
    handlers: {
      listBenefits: ({ query }) =>
        query.cursor
          ? buildList([
              {
                ...BENEFIT,
                id: 'tea',
                nameEn: 'Free tea',
                distanceMeters: 900,
              },
            ])
          : buildList([{ ...BENEFIT, distanceMeters: 120 }], {
              nextCursor: 'page-2',
            }),
    },
  });
  await press('Card', 'tab');
  await press(/Benefits/);
  await applyChange(() =>
    device.update({ position: { ...DEFAULT_POSITION, lat: 35.7 } })
  );
  expect(screen.getByText('Show more')).toBeOnTheScreen();

  await applyChange(screen.UNSAFE_getByType(FlatList).props.onEndReached);

  expect(api.listRequests('listBenefits').at(-1).query).toEqual({
    cursor: 'page-2',
    lat: String(DEFAULT_POSITION.lat),
    lng: String(DEFAULT_POSITION.lng),
  });
  expect(
    screen.getAllByText(/stationery|tea/).map(({ props }) => props.children)
  ).toEqual(['5% off stationery', 'Free tea']);
  expect(screen.queryByText('Show more')).toBeNull();
});
