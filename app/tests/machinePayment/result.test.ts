import { MINUTE_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { suspendApp } from '../parking/suspendApp';
import { buildList, buildPayment, buildTicket } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
} from '../support/renderApp';
import { getDisplayedPayload, openQrScreen } from './openQrScreen';

const PENDING_FIELDS = {
  status: 'pending',
  paidAt: null,
  exitDeadline: null,
  pointsEarned: 0,
};

const REVERSED_FIELDS = {
  status: 'refunded',
  reversedAt: '2027-02-01T05:21:00.000Z',
  reversalReason: 'machine',
  exitDeadline: null,
};

const UNPAID_SESSION = { status: 'quoted', endedAt: null };

function countPaidResults() {
  return screen.queryAllByText('Paid', { includeHiddenElements: true }).length;
}

function publishPayment({ liveUpdates, seriesServer }, fields) {
  const payment = buildPayment(fields);
  seriesServer.getLatestSeries().payment = payment;
  return applyChange(() => liveUpdates.emit('payment:update', payment));
}

test('polls the series every 3 s although the socket is connected, and opens Result', async () => {
  const { api, seriesServer } = await openQrScreen();
  await advanceTime(9500);
  expect(api.listRequests('getTokenSeries')).toHaveLength(3);

  seriesServer.getLatestSeries().payment = buildPayment();
  await advanceTime(3000);

  expect(countPaidResults()).toBe(1);
});

test('payment:update opens Result at once, and further events and polls do not open it again', async () => {
  const { liveUpdates, seriesServer } = await openQrScreen();
  seriesServer.getLatestSeries().payment = buildPayment();
  const emitUpdate = () =>
    liveUpdates.emit('payment:update', {
      id: 'payment-1',
      status: 'succeeded',
    });

  await applyChange(() => [emitUpdate(), emitUpdate()]);
  expect(countPaidResults()).toBe(1);

  await pressGuardedButton('Done');
  await applyChange(emitUpdate);
  await advanceTime(10_000);
  expect(countPaidResults()).toBe(0);
});

test('a poll that hangs is not overlapped by another', async () => {
  const { api } = await openQrScreen({
    handlers: { getTokenSeries: () => new Promise(() => {}) },
  });

  await advanceTime(17_000);

  expect(api.listRequests('getTokenSeries')).toHaveLength(1);
});

test('a scan at 59.9 s reaches Result although the code has changed', async () => {
  const { seriesServer } = await openQrScreen();
  await advanceTime(59_900);

  seriesServer.getLatestSeries().payment = buildPayment();
  await advanceTime(3200);

  expect(countPaidResults()).toBe(1);
});

test('an app killed after the scan shows the result at its next launch, and only then', async () => {
  const { seriesServer, relaunch } = await openQrScreen();
  seriesServer.getLatestSeries().payment = buildPayment();

  await relaunch();
  expect(countPaidResults()).toBe(1);

  await relaunch();
  expect(countPaidResults()).toBe(0);
});

test('a scan that the user left offline is shown on reconnection', async () => {
  const { device, seriesServer } = await openQrScreen();
  await applyChange(() => device.update({ isOnline: false }));
  seriesServer.getLatestSeries().payment = buildPayment();
  await press('Back');
  expect(countPaidResults()).toBe(0);

  await applyChange(() => device.update({ isOnline: true }));

  expect(countPaidResults()).toBe(1);
});

test('a slow payment shows lot and amount, can be left, and comes back with its outcome', async () => {
  const { seriesServer } = await openQrScreen();
  const series = seriesServer.getLatestSeries();
  series.payment = buildPayment(PENDING_FIELDS);
  await advanceTime(3500);
  expect(screen.getByText('Code scanned')).toBeOnTheScreen();
  expect(screen.getByText('Yaesu 2-chome · Stall 12')).toBeOnTheScreen();

  await advanceTime(7000);
  expect(
    screen.getByText('This is taking longer than usual')
  ).toBeOnTheScreen();
  await press('Close and tell me later');
  await advanceTime(7000);
  expect(screen.queryByText('Code scanned')).toBeNull();

  series.payment = buildPayment();
  await advanceTime(3500);
  expect(countPaidResults()).toBe(1);
});

test('a payment that awaits approval can be left while offline', async () => {
  const app = await openQrScreen();
  await publishPayment(app, {
    ...PENDING_FIELDS,
    status: 'authorising',
    nextAction: { url: 'https://issuer.test/challenge' },
  });
  await applyChange(() => app.device.update({ isOnline: false }));
  await press('Close');

  await press('Close and tell me later');

  expect(screen.getByText('Pay nearby')).toBeVisible();
});

test('Retry after a decline starts a new series', async () => {
  const { seriesServer } = await openQrScreen();
  seriesServer.getLatestSeries().payment = buildPayment({
    ...PENDING_FIELDS,
    status: 'failed',
    failureCode: 'payment_declined',
  });
  await advanceTime(3500);

  await pressGuardedButton('Retry');

  expect(getDisplayedPayload()).toBe('series2:1');
});

test('the exit deadline counts down and then warns of further fees', async () => {
  const { seriesServer } = await openQrScreen();
  seriesServer.getLatestSeries().payment = buildPayment({
    exitDeadline: '2027-02-01T05:21:30.000Z',
  });
  await advanceTime(4000);
  expect(screen.getByText('Leave by 14:21')).toBeOnTheScreen();
  expect(screen.getByText('2 min left')).toBeOnTheScreen();

  await advanceTime(56_000);
  expect(screen.getByText('30 s left')).toBeOnTheScreen();

  await advanceTime(30_000);
  expect(screen.getByText(/time to leave has passed/)).toBeOnTheScreen();
});

test('a tap just after Result appears does not close it', async () => {
  await publishPayment(await openQrScreen());
  await advanceTime(300);

  await press('Done');

  expect(countPaidResults()).toBe(1);
});

test('a reversed payment stops asking for the fee once it is paid in cash', async () => {
  const session = { ...UNPAID_SESSION };
  const app = await openQrScreen({ handlers: { getSession: () => session } });
  await publishPayment(app, REVERSED_FIELDS);
  expect(screen.getAllByText(/still unpaid|Retry/)).toHaveLength(2);

  session.status = 'paid';
  await advanceTime(3500);

  expect(screen.getByText('Payment reversed')).toBeOnTheScreen();
  expect(screen.queryAllByText(/still unpaid|Retry/)).toHaveLength(0);
});

describe('a machine reversal after Done', () => {
  async function payAndPressDone(session = UNPAID_SESSION) {
    const app = await openQrScreen({ handlers: { getSession: () => session } });
    await publishPayment(app);
    await pressGuardedButton('Done');
    return app;
  }

  test.each([
    ['payment:update', (app) => publishPayment(app, REVERSED_FIELDS)],
    ['the next poll', () => advanceTime(3000)],
    ['a resume after exitDeadline', () => suspendApp(20 * MINUTE_MS)],
    ['the next launch', (app) => app.relaunch()],
  ])('opens Result once, on %s', async (_trigger, runTrigger) => {
    const app = await payAndPressDone();
    app.seriesServer.getLatestSeries().payment = buildPayment(REVERSED_FIELDS);

    await runTrigger(app);
    expect(screen.getByText(/fee is still unpaid/)).toBeOnTheScreen();

    await pressGuardedButton('Close');
    await runTrigger(app);
    expect(screen.queryByText('Payment reversed')).toBeNull();
  });

  test.each([
    { status: 'paying' },
    { status: 'paid' },
    { endedAt: '2027-02-01T05:22:00.000Z' },
  ])('opens nothing once the parking session has %j', async (fields) => {
    const { api, seriesServer } = await payAndPressDone({
      ...UNPAID_SESSION,
      ...fields,
    });
    seriesServer.getLatestSeries().payment = buildPayment(REVERSED_FIELDS);

    await advanceTime(6500);

    expect(screen.queryByText('Payment reversed')).toBeNull();
    expect(api.listRequests('getSession')).toHaveLength(1);
  });

  test('is not polled for after exitDeadline', async () => {
    const { api } = await payAndPressDone();
    await suspendApp(15 * MINUTE_MS);
    const requestCount = api.listRequests('getPayment').length;

    await advanceTime(3500);

    expect(api.listRequests('getPayment')).toHaveLength(requestCount);
    expect(countPaidResults()).toBe(0);
  });
});

test('an outcome that interrupts Shop pay returns to its typed amount', async () => {
  const app = await openQrScreen({
    handlers: { getShop: ({ params }) => ({ id: params.id, name: 'Tsubame' }) },
  });
  await publishPayment(app, {
    ...PENDING_FIELDS,
    createdAt: '2027-02-01T05:19:00.000Z',
  });
  await press('Close and tell me later');
  await applyChange(() =>
    app.device.incomingLinks.emit('komadome://shop/tsubame')
  );
  await fillField('Amount (yen)', '980');

  await publishPayment(app);
  await advanceTime(3000);
  await pressGuardedButton('Done');

  expect(screen.getByRole('button', { name: 'Pay ¥980' })).toBeEnabled();
});

test('Retry after a cancelled approval starts no series without the ticket', async () => {
  const ticket = buildTicket();
  const app = await openQrScreen({
    handlers: { listTickets: () => buildList([ticket]) },
  });
  await press(/No ticket selected/);
  await press(/¥300 off/, 'checkbox');
  await press('Done');
  // The refetched tickets arrive before the poll that opens Result.
  ticket.status = 'applied';
  app.api.handlers.getTokenSeries = async ({ params }) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return app.seriesServer.describeSeries(params.id);
  };
  const scannedSeries = app.seriesServer.getLatestSeries();
  await publishPayment(app, { ...PENDING_FIELDS, status: 'authorising' });
  await advanceTime(100);
  ticket.status = 'unused';
  scannedSeries.payment = buildPayment({
    ...PENDING_FIELDS,
    status: 'failed',
    failureCode: 'payment_cancelled',
  });
  await advanceTime(3000);
  const seriesCount = app.seriesServer.seriesById.size;

  await pressGuardedButton('Retry');

  expect(
    [...app.seriesServer.seriesById.values()]
      .slice(seriesCount)
      .map(({ body }) => body.ticketIds)
  ).toEqual([[ticket.id]]);
});
