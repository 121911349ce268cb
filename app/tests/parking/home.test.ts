import { MINUTE_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/appFakes/FakeDevice';
import { ProgressBar } from '../../src/components/common';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { buildList, buildPayment, LIGHT_USER } from '../support/entities';
import { advanceTime, applyChange, press } from '../support/renderApp';
import { renderParkedApp } from './FakeStallServer';
import { ManualGeolocationClient } from './ManualGeolocationClient';
import { suspendApp } from './suspendApp';

function getProgress() {
  return screen.UNSAFE_getByType(ProgressBar).props.fraction;
}

test('the fee so far goes up one millisecond after the unit ends, also offline and after a relaunch', async () => {
  const { device, relaunch } = await renderParkedApp();
  expect(screen.getByText('Goes up to ¥1,320 at 14:25')).toBeVisible();
  expect(getProgress()).toBeCloseTo(0.75);
  await applyChange(() => device.update({ isOnline: false }));

  await suspendApp(5 * MINUTE_MS);
  expect(screen.getAllByText('¥1,100')[0]).toBeVisible();
  expect(screen.getByText(/5 × ¥220/)).toBeVisible();
  await advanceTime(1);
  expect(screen.getByText('¥1,320')).toBeVisible();
  expect(getProgress()).toBe(0);

  await relaunch();
  expect(screen.getByText('Goes up to ¥1,540 at 14:45')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});

test('a cash payment and an exit each reach Home within one poll', async () => {
  const { stallServer } = await renderParkedApp();

  stallServer.recordCashPayment();
  await advanceTime(15_500);
  expect(screen.getByText('Leave by 14:35')).toBeVisible();
  expect(screen.queryByText('Pay now')).toBeNull();

  stallServer.recordExit();
  await advanceTime(15_500);
  expect(screen.getByText('Parked? Pay from here')).toBeVisible();
});

test('Home shows the fee as settled when the connection drops just after the payment', async () => {
  const { device, paymentGateway } = await renderParkedApp();
  await press('Pay now');
  paymentGateway.paymentResults.push(buildPayment({ channel: 'app' }));
  device.state.isOnline = false;

  await pressGuardedButton('Pay ¥1,100');
  await pressGuardedButton('Done');

  expect(screen.getByText('Fee settled')).toBeVisible();
  expect(screen.getByText('Leave by 14:35')).toBeVisible();
  expect(screen.queryAllByText(/Pay now|Goes up/)).toHaveLength(0);
});

test('a nearby lot takes a stall number without waiting for a request', async () => {
  await renderParkedApp({ handlers: { getLot: () => new Promise(() => {}) } });

  await press(/¥220/);

  expect(screen.getByLabelText('Stall number')).toBeVisible();
});

test('Home does not poll while another screen covers it', async () => {
  const { api } = await renderParkedApp();
  await press('Tickets');
  const requestCount = api.listRequests('listSessions').length;

  await advanceTime(20_000);

  expect(api.listRequests('listSessions')).toHaveLength(requestCount);
});

test('Pay nearby offers a retry after an error', async () => {
  const { api, stallServer } = await renderParkedApp({
    handlers: { listNearbyLots: () => 'service_unavailable' },
  });
  api.handlers.listNearbyLots = stallServer.handlers.listNearbyLots;

  await press(/Tap to try again/);

  expect(screen.getByText('40 m · ¥220 / 20 min')).toBeVisible();
});

test('after a long pause, Home does not offer the lots of the earlier position', async () => {
  const geolocationClient = new ManualGeolocationClient();
  const { api } = await renderParkedApp({
    handlers: { listSessions: () => buildList([]) },
    serviceOverrides: { geolocationClient },
  });
  await geolocationClient.reportPosition(DEFAULT_POSITION);
  await suspendApp(MINUTE_MS / 2);
  expect(screen.getByText('Enter stall number')).toBeVisible();

  api.handlers.listNearbyLots = () => new Promise(() => {});
  await suspendApp(10 * MINUTE_MS);
  expect(screen.queryAllByText('Yaesu 2-chome')).toHaveLength(0);

  await geolocationClient.reportPosition({ ...DEFAULT_POSITION, lat: 35.7 });
  expect(screen.queryAllByText('Yaesu 2-chome')).toHaveLength(0);
  expect(screen.getByText('Looking for lots near you…')).toBeVisible();
});

test('a light user sees no tickets, reservations, shop pay or points', async () => {
  const memberTextPattern = /ticket|reserve|shop|point|\bpt\b/i;
  await renderParkedApp({ user: LIGHT_USER });
  expect(screen.queryAllByText(memberTextPattern)).toHaveLength(0);

  await press('Pay now');

  expect(screen.getByRole('button', { name: 'Pay ¥1,100' })).toBeEnabled();
  expect(screen.queryAllByText(memberTextPattern)).toHaveLength(0);
});
