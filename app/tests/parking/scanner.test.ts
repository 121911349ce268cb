import { PAYMENT_RETURN_LINK } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { buildTicket, LIGHT_USER } from '../support/entities';
import { applyChange, press } from '../support/renderApp';
import { renderParkedApp } from './FakeStallServer';
import { suspendApp } from './suspendApp';

const STALL_CODE = 'komadome://stall/yaesu-2/12';
const TICKET_CODE = 'komadome://ticket/ABCD1234EFGH';

async function openScanner(options) {
  const app = await renderParkedApp(options);
  await press('Scan');
  return app;
}

function scanFrames(...payloads) {
  const { onCodeScanned } = screen.getByTestId('CodeScannerView').props;
  return applyChange(() =>
    payloads.forEach((payload) => onCodeScanned(payload))
  );
}

test('repeated frames and a second stall code in view request one quote', async () => {
  const { api } = await openScanner();

  await scanFrames(STALL_CODE, STALL_CODE, 'komadome://stall/yaesu-2/13');

  expect(api.listRequests('createQuote')).toMatchObject([
    { body: { stallNo: '12' } },
  ]);
});

test.each([
  ['komadome://stall/yaesu-2/12345', /isn't a Komadome code/],
  ['KMD1:P:ABC123', /This is a payment code/],
  ['KMD1:M:100023456782:ABC123', /This is a member card/],
])('%s is explained and causes no request', async (payload, message) => {
  const { api, device } = await openScanner();
  const requestCount = api.requests.length;

  await scanFrames(payload);

  expect(screen.getByText(message)).toBeVisible();
  expect(api.requests).toHaveLength(requestCount);
  expect(device.state.openedUrls).toEqual([]);
});

test("a shop's code opens Shop pay with its preset amount and pays nothing", async () => {
  const { paymentGateway } = await openScanner({
    handlers: { getShop: ({ params }) => ({ id: params.id, name: 'Tsubame' }) },
  });

  await scanFrames('komadome://shop/kissa-tsubame/1250');

  expect(screen.getByRole('button', { name: 'Pay ¥1,250' })).toBeEnabled();
  expect(paymentGateway.calls).toEqual([]);
});

test("a light user who scans a shop's code is asked to upgrade", async () => {
  await openScanner({ user: LIGHT_USER });

  await scanFrames('komadome://shop/kissa-tsubame');

  expect(screen.getByText('Upgrade to full member')).toBeVisible();
});

test('the camera starts only once the user allows it, and a failed camera leaves manual entry', async () => {
  await openScanner({
    deviceSettings: { permissions: { camera: 'undetermined' } },
  });
  expect(screen.queryByTestId('CodeScannerView')).toBeNull();

  await press('Turn on camera');
  await applyChange(screen.getByTestId('CodeScannerView').props.onUnavailable);

  expect(screen.getByText("The camera isn't available")).toBeVisible();
  expect(screen.getByLabelText('Stall number')).toBeVisible();
});

test('Pay at a shop never offers stall entry, and scans once the denied camera is allowed', async () => {
  const { device } = await renderParkedApp({
    deviceSettings: { permissions: { camera: 'denied' } },
    handlers: { getShop: ({ params }) => ({ id: params.id, name: 'Tsubame' }) },
  });
  await press(/Pay at a shop/);
  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(screen.queryAllByText(/stall|number|fee/i)).toHaveLength(0);

  await press('Open Settings');
  expect(device.state.systemSettingsOpenCount).toBe(1);
  device.setPermission('camera', 'granted');
  await suspendApp(1000);
  expect(screen.queryAllByText(/stall/i)).toHaveLength(0);

  await scanFrames('komadome://shop/kissa-tsubame/1250');
  expect(screen.getByRole('button', { name: 'Pay ¥1,250' })).toBeEnabled();
});

test('a scanned ticket is claimed after confirmation, and Tickets opens', async () => {
  const { api } = await openScanner({
    handlers: { claimTicket: () => buildTicket() },
  });
  await scanFrames(TICKET_CODE);
  expect(api.listRequests('claimTicket')).toEqual([]);

  await press('Add ticket');

  expect(api.listRequests('claimTicket')).toMatchObject([
    { body: { ticketCode: 'ABCD1234EFGH' } },
  ]);
  expect(screen.getByText('Used or expired')).toBeVisible();
});

test('Add a ticket sends a refused code once while it stays in view, and rejects other kinds of code', async () => {
  const { api } = await renderParkedApp({
    handlers: { claimTicket: () => 'ticket_expired' },
  });
  await press('Tickets');
  await press('Add a ticket');

  await scanFrames(TICKET_CODE);
  await scanFrames(TICKET_CODE);
  await scanFrames(STALL_CODE, TICKET_CODE);

  expect(api.listRequests('claimTicket')).toHaveLength(1);
  expect(screen.getByText('This ticket has expired.')).toBeVisible();
  expect(screen.getByText(/isn't the code of a Komadome/)).toBeVisible();
});

test('the launch URL opens Pay parking once, and not again after a sign-out', async () => {
  const { api, paymentGateway } = await renderParkedApp({
    launchUrl: STALL_CODE,
  });
  expect(screen.getByText('To pay')).toBeVisible();

  api.handlers.getMe = () => 'unauthenticated';
  await suspendApp(1000);

  expect(screen.getByText('Browse map')).toBeVisible();
  expect(paymentGateway.calls).toEqual([]);
});

test('a repeated link opens one screen, and the payment return link opens none', async () => {
  const { device } = await renderParkedApp();

  for (const url of [STALL_CODE, STALL_CODE, PAYMENT_RETURN_LINK]) {
    await applyChange(() => device.incomingLinks.emit(url));
  }
  await press('Back');

  expect(screen.getByText('Pay nearby')).toBeVisible();
});
