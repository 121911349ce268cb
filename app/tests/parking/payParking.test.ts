import { translateErrorCode, MINUTE_MS } from '@komadome/core';
import { screen, userEvent } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/appFakes/FakeDevice';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { buildList, buildTicket, LIGHT_USER } from '../support/entities';
import { advanceTime, applyChange, press } from '../support/renderApp';
import { renderParkedApp } from './FakeStallServer';
import { ManualGeolocationClient } from './ManualGeolocationClient';
import { suspendApp } from './suspendApp';

async function openPayParking(options) {
  const app = await renderParkedApp(options);
  await press('Pay now');
  return app;
}

function queryPayButton(amount = '¥') {
  return screen.queryByRole('button', { name: new RegExp(`^Pay ${amount}`) });
}

function getErrorText(errorCode) {
  return screen.getByText(translateErrorCode(errorCode, 'en'));
}

test('a quote holds its price for 10 minutes, then its successor is shown and nothing is charged', async () => {
  const { api, paymentGateway } = await openPayParking();

  await suspendApp(10 * MINUTE_MS - 1000);
  expect(screen.getByText('This price holds for 0:01')).toBeVisible();
  expect(queryPayButton('¥1,100')).toBeEnabled();

  await advanceTime(1000);
  expect(screen.getByText(/from ¥1,100 to ¥1,320/)).toBeVisible();
  expect(queryPayButton('¥1,320')).toBeEnabled();
  expect(api.listRequests('createQuote')).toHaveLength(2);
  expect(paymentGateway.calls).toEqual([]);
});

test('a payment refused with quote_expired shows the new price and is not sent again', async () => {
  const { api, paymentGateway } = await openPayParking();
  api.clockOffsetMs += 11 * MINUTE_MS;
  paymentGateway.paymentResults.push('quote_expired');

  await pressGuardedButton('Pay ¥1,100');

  expect(queryPayButton('¥1,320')).toBeEnabled();
  expect(paymentGateway.calls).toHaveLength(1);
});

test('a quote that expires offline cannot be paid, and is renewed when the connection returns', async () => {
  const { device } = await openPayParking();
  await applyChange(() => device.update({ isOnline: false }));
  expect(queryPayButton()).toBeDisabled();

  await suspendApp(11 * MINUTE_MS);
  expect(queryPayButton()).toBeNull();

  await applyChange(() => device.update({ isOnline: true }));
  expect(queryPayButton('¥1,320')).toBeEnabled();
});

test('an expired quote is not renewed after the car left, because the stall can hold another car', async () => {
  const { api, stallServer } = await openPayParking();
  stallServer.recordExit();

  await suspendApp(30 * MINUTE_MS);

  expect(getErrorText('session_ended')).toBeVisible();
  expect(api.listRequests('createQuote')).toHaveLength(1);
});

test('Pay now on an outdated Home does not quote the next car in the stall', async () => {
  const { api, stallServer } = await renderParkedApp();
  stallServer.recordExit();

  await press('Pay now');

  expect(getErrorText('session_ended')).toBeVisible();
  expect(api.listRequests('createQuote')).toEqual([]);
});

test('no quote is requested while the parking session cannot be checked', async () => {
  const { api, stallServer } = await renderParkedApp({
    handlers: { getSession: () => 'service_unavailable' },
  });
  stallServer.recordExit();
  await press('Pay now');
  expect(api.listRequests('createQuote')).toEqual([]);

  api.handlers.getSession = stallServer.handlers.getSession;
  await press('Retry');

  expect(getErrorText('session_ended')).toBeVisible();
});

test('a light user is not told about the 300 m limit while the first fix is pending', async () => {
  const geolocationClient = new ManualGeolocationClient();
  await renderParkedApp({
    user: LIGHT_USER,
    launchUrl: 'komadome://stall/yaesu-2/12',
    serviceOverrides: { geolocationClient },
  });
  expect(screen.queryByText(/300 m/)).toBeNull();

  await geolocationClient.reportPosition(DEFAULT_POSITION);

  expect(queryPayButton('¥1,100')).toBeEnabled();
});

test('a cash payment at the machine removes the Pay button', async () => {
  const { stallServer } = await openPayParking();
  stallServer.recordCashPayment();

  await advanceTime(15_500);

  expect(getErrorText('session_already_paid')).toBeVisible();
  expect(queryPayButton()).toBeNull();
});

test('a fourth, an expired and a machine-only ticket cannot be selected', async () => {
  const tickets = [
    ...[101, 102, 103, 104].map((valueYen) => ({ valueYen })),
    { valueYen: 105, validUntil: '2027-01-31' },
    { valueYen: 106, appUsable: false },
  ].map((fields) =>
    buildTicket({ ...fields, id: `ticket-${fields.valueYen}` })
  );
  await openPayParking({ handlers: { listTickets: () => buildList(tickets) } });

  for (const valueYen of [105, 106, 101, 102, 103, 104]) {
    await press(new RegExp(`¥${valueYen} off`), 'checkbox');
  }

  expect(queryPayButton('¥794')).toBeEnabled();
  expect(getErrorText('too_many_tickets')).toBeVisible();
  expect(getErrorText('ticket_expired')).toBeVisible();
});

test('tickets and method cannot change while the payment is in flight', async () => {
  const { paymentGateway } = await openPayParking({
    handlers: { listTickets: () => buildList([buildTicket()]) },
  });
  paymentGateway.paymentResults.push(new Promise(() => {}));
  await pressGuardedButton('Pay ¥1,100');

  await press(/¥300 off/, 'checkbox');

  expect(queryPayButton('¥1,100')).toBeBusy();
  expect(screen.getByRole('button', { name: /Visa/ })).toBeDisabled();
});

test('a failed request for the first quote can be retried', async () => {
  const { api, stallServer } = await openPayParking({
    handlers: { createQuote: () => 'service_unavailable' },
  });
  api.handlers.createQuote = stallServer.handlers.createQuote;

  await pressGuardedButton('Retry');

  expect(queryPayButton('¥1,100')).toBeEnabled();
});

test('the second tap of a double tap that opened the screen does not pay', async () => {
  const { paymentGateway } = await openPayParking();
  await advanceTime(300);

  // fireEvent would call PayButton's own onPress prop, which is outside the guard.
  await userEvent.press(queryPayButton());

  expect(paymentGateway.calls).toEqual([]);
});

test('a payment refused because the stall was paid in cash removes Pay without waiting for a poll', async () => {
  const { paymentGateway, stallServer } = await openPayParking();
  stallServer.recordCashPayment();
  paymentGateway.paymentResults.push('session_already_paid');

  await pressGuardedButton('Pay ¥1,100');

  expect(getErrorText('session_already_paid')).toBeVisible();
  expect(queryPayButton()).toBeNull();
});
