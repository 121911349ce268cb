import { HOUR_MS, MINUTE_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { waitForPersistence } from '../memberCard/launchMemberApp';
import {
  buildList,
  buildMethod,
  buildTicket,
  LIGHT_USER,
} from '../support/entities';
import {
  advanceTime,
  applyChange,
  press,
  setForeground,
} from '../support/renderApp';
import {
  getDisplayedPayload,
  getQrCodeProps,
  openQrScreen,
} from './openQrScreen';

test.each([0, 5 * HOUR_MS, -5 * HOUR_MS])(
  'changes the code exactly at 60 s with a device clock error of %i ms',
  async (deviceClockErrorMs) => {
    await openQrScreen({ deviceClockErrorMs });
    expect(screen.getByText('60 s')).toBeOnTheScreen();

    await advanceTime(59_999);
    expect(getDisplayedPayload()).toBe('series1:1');
    expect(screen.getByText('1 s')).toBeOnTheScreen();

    await advanceTime(1);
    expect(getDisplayedPayload()).toBe('series1:2');
    expect(screen.getByText('60 s')).toBeOnTheScreen();
  }
);

test('the countdown and the poll do not render the QR code again', async () => {
  await openQrScreen();
  const initialProps = getQrCodeProps();

  await advanceTime(18_000);

  expect(screen.getByText('42 s')).toBeOnTheScreen();
  expect(getQrCodeProps()).toBe(initialProps);
});

test('offline, it shows the prefetched code, never an expired one, and recovers on reconnection', async () => {
  const { device } = await openQrScreen();
  await advanceTime(4000);
  await applyChange(() => device.update({ isOnline: false }));

  await advanceTime(115_999);
  expect(getDisplayedPayload()).toBe('series1:2');
  expect(screen.getByText(/this code still works/)).toBeOnTheScreen();

  await advanceTime(1);
  expect(getDisplayedPayload()).toBeNull();
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();

  await applyChange(() => device.update({ isOnline: true }));
  expect(getDisplayedPayload()).toBe('series1:3');
});

test('shows no expired code after ten minutes of sleep, during which the monotonic clock stopped', async () => {
  const { api, device } = await openQrScreen();
  await applyChange(() => device.update({ isOnline: false }));
  await setForeground(false);
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  api.clockOffsetMs += 10 * MINUTE_MS;

  await setForeground(true);
  expect(getDisplayedPayload()).toBeNull();

  await applyChange(() => device.update({ isOnline: true }));
  expect(getDisplayedPayload()).toBe('series1:2');
  expect(screen.getByText('60 s')).toBeOnTheScreen();
});

test('starts a new series when the response with the current token was lost', async () => {
  const { api, device, seriesServer } = await openQrScreen();
  seriesServer.issueToken({ seriesId: 'series1' }, api.getTimeMs());
  await applyChange(() => device.update({ isOnline: false }));
  await advanceTime(70_000);

  await applyChange(() => device.update({ isOnline: true }));

  expect(getDisplayedPayload()).toBe('series2:1');
});

test('boosts brightness and keeps the display awake only while focused in the foreground', async () => {
  const { device, seriesServer } = await openQrScreen();
  expect(device.state).toMatchObject({
    isBrightnessBoosted: true,
    isKeptAwake: true,
  });

  await setForeground(false);
  expect(device.state).toMatchObject({
    isBrightnessBoosted: false,
    isKeptAwake: false,
  });
  expect(getDisplayedPayload()).toBeNull();

  await setForeground(true);
  expect(device.state).toMatchObject({
    isBrightnessBoosted: true,
    isKeptAwake: true,
  });

  await press('Back');
  expect(device.state).toMatchObject({
    isBrightnessBoosted: false,
    isKeptAwake: false,
  });
  expect(seriesServer.getLatestSeries().endedAt).not.toBeNull();
});

test('changing the method or the tickets starts a series that carries them, with at most 3 tickets', async () => {
  const tickets = [100, 200, 300, 400].map((valueYen) =>
    buildTicket({ id: `ticket-${valueYen}`, valueYen })
  );
  const wallet = buildMethod({
    id: 'method-paypay',
    kind: 'paypay',
    brand: null,
    last4: null,
    expMonth: null,
    expYear: null,
    isDefault: false,
  });
  const { seriesServer } = await openQrScreen({
    handlers: {
      listTickets: () => buildList(tickets),
      listPaymentMethods: () => buildList([buildMethod(), wallet]),
    },
  });

  await press(/Visa/);
  await press(/PayPay/, 'radio');
  await press(/No ticket selected/);
  for (const { valueYen } of tickets) {
    await press(new RegExp(`¥${valueYen} off`), 'checkbox');
  }
  await press('Done');

  expect(screen.getByText('3 tickets · ¥600 off')).toBeOnTheScreen();
  expect(seriesServer.getLatestSeries().body).toMatchObject({
    methodId: 'method-paypay',
    ticketIds: ['ticket-100', 'ticket-200', 'ticket-300'],
  });
  expect(getDisplayedPayload()).toBe(`series${seriesServer.seriesById.size}:1`);
});

test('a light user gets a code only with location, and each token carries the current position', async () => {
  const { api, device } = await openQrScreen({
    user: LIGHT_USER,
    deviceSettings: { permissions: { location: 'undetermined' } },
  });
  expect(screen.getByText('Turn on location to pay.')).toBeOnTheScreen();
  expect(screen.queryByText('No ticket selected')).toBeNull();

  await press('Turn on location');
  const firstPosition = device.state.position;
  const secondPosition = { lat: 35.68, lng: 139.77, accuracyMeters: 150 };
  await applyChange(() => device.update({ position: secondPosition }));
  await advanceTime(3500);

  expect(
    api.listRequests('issueQrToken').map(({ body }) => body.position)
  ).toEqual([firstPosition, secondPosition]);
  expect(screen.getByText(/location may be off/)).toBeOnTheScreen();
});

test('a series that another device ended shows no code until the user asks for a new one', async () => {
  const { seriesServer } = await openQrScreen();
  seriesServer.getLatestSeries().endedAt = '2027-02-01T05:20:01.000Z';

  await advanceTime(3500);
  expect(getDisplayedPayload()).toBeNull();

  await press('Show a new code');
  expect(getDisplayedPayload()).toBe('series2:1');
});

test('a series that the server deleted in the background is replaced on resume', async () => {
  const { api, seriesServer } = await openQrScreen();
  await setForeground(false);
  api.handlers.getTokenSeries = ({ params }) =>
    params.id === 'series1'
      ? 'not_found'
      : seriesServer.describeSeries(params.id);

  await setForeground(true);

  expect(getDisplayedPayload()).toBe('series2:1');
});

test('a delayed request for an earlier selection does not end the displayed series', async () => {
  const tickets = [100, 200].map((valueYen) =>
    buildTicket({ id: `ticket-${valueYen}`, valueYen })
  );
  const { api, seriesServer } = await openQrScreen({
    handlers: { listTickets: () => buildList(tickets) },
  });
  const delaysMs = [1000, 0];
  api.handlers.issueQrToken = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
    return seriesServer.handlers.issueQrToken(request, api);
  };

  await press(/No ticket selected/);
  await press(/¥100 off/, 'checkbox');
  await press(/¥200 off/, 'checkbox');
  await advanceTime(1500);

  const [seriesId] = getDisplayedPayload().split(':');
  expect(seriesServer.seriesById.get(seriesId)).toMatchObject({
    endedAt: null,
    body: { ticketIds: ['ticket-100', 'ticket-200'] },
  });
});

test('an out_of_range refusal under approximate location offers precise location', async () => {
  const { device, seriesServer } = await openQrScreen({
    user: LIGHT_USER,
    deviceSettings: { permissions: { location: 'approximate' } },
  });
  seriesServer.getLatestSeries().lastRejection = {
    code: 'out_of_range',
    at: '2027-02-01T05:20:01.000Z',
  };
  await advanceTime(3500);

  await press('Turn on precise location');

  expect(device.state.systemSettingsOpenCount).toBe(1);
});

test('an app killed while a new series waited for an earlier request shows a code at its next launch', async () => {
  const { api, seriesServer, relaunch } = await openQrScreen({
    handlers: {
      listTickets: () => buildList([buildTicket()]),
      issueQrToken: () => new Promise(() => {}),
    },
  });
  await press(/No ticket selected/);
  await press(/¥300 off/, 'checkbox');
  await waitForPersistence();
  api.handlers.issueQrToken = seriesServer.handlers.issueQrToken;

  await relaunch();
  await press('Show QR');

  expect(getDisplayedPayload()).toBe('series1:1');
});
