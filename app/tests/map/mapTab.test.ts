import { getBoxCenter, TOKYO_STATION } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { buildList } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  setForeground,
} from '../support/renderApp';
import { buildLot, getSearchedBox, openMap } from './openMap';

const OSAKA = { lat: 34.7025, lng: 135.4959, accuracyMeters: 10 };
const FULL_LOT = buildLot({ available: 0, status: 'full' });

const countSearches = (api) => api.listRequests('searchLots').length;
const getLastBox = (api) =>
  getSearchedBox(api.listRequests('searchLots').at(-1));

function expectCenter(api, { lat, lng }) {
  expect(getBoxCenter(getLastBox(api))).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
}

/** Each argument lists the [x, y] of every touch at one moment. */
function performGesture(...moments) {
  const [start, ...moves] = moments.map((points) => ({
    nativeEvent: {
      touches: points.map(([pageX, pageY]) => ({ pageX, pageY })),
    },
  }));
  const { props } = screen.getByTestId('map-canvas');
  return applyChange(() => {
    props.onStartShouldSetResponderCapture(start);
    moves.forEach(props.onResponderMove);
    props.onResponderRelease();
  });
}

test('polls every 3 s only while the socket is down and the map is active', async () => {
  const { api, liveUpdates, lots } = await openMap();
  const connectedCount = countSearches(api);
  await advanceTime(9000);
  expect(countSearches(api)).toBe(connectedCount);

  await applyChange(() => liveUpdates.setConnected(false));
  const disconnectedCount = countSearches(api);
  lots[0] = FULL_LOT;
  await advanceTime(9000);
  expect(countSearches(api)).toBe(disconnectedCount + 3);
  expect(screen.getByLabelText(/^Yaesu · Full/)).toBeTruthy();

  await setForeground(false);
  const backgroundCount = countSearches(api);
  await advanceTime(9000);
  expect(countSearches(api)).toBe(backgroundCount);
  expect(liveUpdates.lotArea).toBeNull();
});

test('a lot:update to full removes the pin under "Available now"', async () => {
  const { api, liveUpdates } = await openMap();
  await press('Available now', 'switch');
  expect(liveUpdates.lotArea).toEqual(getLastBox(api));
  expect(screen.getByLabelText(/^Yaesu · Space/)).toBeTruthy();
  await applyChange(() => liveUpdates.emit('lot:update', FULL_LOT));
  expect(screen.queryByLabelText(/^Yaesu ·/)).toBeNull();
});

test('Lot detail stays subscribed while it loads, and repeats a request that predates a lot:update', async () => {
  const { api, liveUpdates, lots } = await openMap();
  const { getLot } = api.handlers;
  let sendResponse;
  api.handlers.getLot = () =>
    new Promise((resolve) => (sendResponse = resolve));
  await press(/^Yaesu · Space/);
  expect(liveUpdates.lotArea).not.toBeNull();

  lots[0] = FULL_LOT;
  api.handlers.getLot = getLot;
  await applyChange(() => liveUpdates.emit('lot:update', FULL_LOT));
  await applyChange(() => sendResponse(buildLot()));

  expect(screen.getByText('Full')).toBeTruthy();
});

test('an unchanged area keeps its subscription when the lot changes', async () => {
  const { liveUpdates } = await openMap();
  await press(/^Yaesu · Space/);
  const setLotArea = jest.spyOn(liveUpdates, 'setLotArea');

  await applyChange(() => liveUpdates.emit('lot:update', FULL_LOT));

  expect(screen.getByText('Full')).toBeTruthy();
  expect(setLotArea).not.toHaveBeenCalled();
});

test('marks the pins as outdated while the server fails', async () => {
  const { api, liveUpdates } = await openMap();
  const { searchLots } = api.handlers;
  api.handlers.searchLots = () => 'service_unavailable';
  await applyChange(() => liveUpdates.setConnected(false));
  expect(screen.getByText('Not updating · data as of 14:20')).toBeTruthy();
  expect(screen.getByLabelText(/^Yaesu · Space/)).toBeTruthy();

  api.handlers.searchLots = searchLots;
  await advanceTime(3500);
  expect(screen.queryByText(/data as of/)).toBeNull();
});

test('retries a failed search after 3 s while the socket is connected', async () => {
  const { api } = await openMap();
  const { searchLots } = api.handlers;
  api.handlers.searchLots = () => 'service_unavailable';
  await press('Zoom out');
  expect(screen.getByText(/^Not updating/)).toBeTruthy();

  api.handlers.searchLots = searchLots;
  await advanceTime(3500);
  expect(screen.queryByText(/^Not updating/)).toBeNull();

  const recoveredCount = countSearches(api);
  await advanceTime(9000);
  expect(countSearches(api)).toBe(recoveredCount);
});

test('stores only the last search, and offers its pins offline in another area', async () => {
  const { device, storage, relaunch } = await openMap({
    lots: [buildLot(), buildLot({ id: 'umeda', name: 'Umeda', ...OSAKA })],
  });
  const { position } = device.state;
  await applyChange(() => device.update({ position: OSAKA }));
  await press('Show my location');
  await advanceTime(3000);
  expect(storage.get('queries')).toContain('umeda');
  expect(storage.get('queries')).not.toContain('yaesu-2');

  await applyChange(() => device.update({ position, isOnline: false }));
  await relaunch();
  await press('Browse map');
  await press('Show saved pins');
  expect(screen.getByLabelText(/^Umeda · Space/)).toBeTruthy();
});

test('asks for location on first use and centres on a late first position', async () => {
  const { api, device } = await openMap({
    deviceSettings: {
      position: null,
      permissions: { location: 'undetermined' },
    },
  });
  expect(device.state.permissions.location).toBe('granted');
  expectCenter(api, TOKYO_STATION);
  await applyChange(() => device.update({ position: OSAKA }));
  expectCenter(api, OSAKA);
});

test('a late first position does not move a map that the user has panned', async () => {
  const { api, device } = await openMap({ deviceSettings: { position: null } });
  await performGesture([[100, 100]], [[200, 200]]);
  const pannedBox = getLastBox(api);
  await applyChange(() => device.update({ position: OSAKA }));
  expect(getLastBox(api)).toEqual(pannedBox);
});

test('doubling the distance between two touches halves the searched width', async () => {
  const { api } = await openMap();
  const getWidth = () => getLastBox(api)[2] - getLastBox(api)[0];
  const initialWidth = getWidth();
  const listTouches = (spreadPx) => [
    [200 - spreadPx / 2, 300],
    [200 + spreadPx / 2, 300],
  ];
  await performGesture(...[100, 150, 200].map(listTouches));
  expect(getWidth() / initialWidth).toBeCloseTo(0.5, 2);
});

test('geocodes once typing pauses, and shows the region of same-named places', async () => {
  const buildResult = (regionEn, position) => ({
    ...position,
    id: regionEn,
    kind: 'station',
    name: '日本橋駅',
    regionEn,
    lotId: null,
  });
  const { api } = await openMap({
    handlers: {
      geocode: () =>
        buildList([
          buildResult('Tokyo', TOKYO_STATION),
          buildResult('Osaka', OSAKA),
        ]),
    },
  });
  const label = 'Station, address or lot';
  await applyChange(screen.getByLabelText(label).props.onFocus);
  for (const text of ['日', '日本', '日本橋　']) {
    await fillField(label, text);
  }
  await advanceTime(500);
  expect(api.listRequests('geocode').map(({ query }) => query.q)).toEqual([
    '日',
    '日本橋',
  ]);
  await press(/Station · Osaka/);
  expectCenter(api, OSAKA);
});
