import { fireEvent, screen } from '@testing-library/react-native';
import { ConnectionError } from '../../src/services/RequestError';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { buildList, buildMethod, buildPayment } from '../support/entities';
import { advanceTime, applyChange, press } from '../support/renderApp';
import {
  LOT,
  openReservations,
  resumeAt,
  toTimestamp,
} from './openReservations';

const getButton = (name) => screen.getByRole('button', { name });
const getRadio = (name) => screen.getByRole('radio', { name });

async function openTimeStep(options) {
  const app = await openReservations(options);
  await press('New reservation');
  await press(/Kajibashi/);
  return app;
}

async function openReviewStep(options) {
  const app = await openTimeStep(options);
  await press('16:00', 'radio');
  await press(/Continue/);
  return app;
}

test('a window ends where no single stall stays free', async () => {
  await openTimeStep({
    freeStallNos: { '01T16:00': ['1'], '01T17:30': ['2'] },
  });

  await press('16:00', 'radio');

  expect(screen.getByText('16:00–17:30')).toBeOnTheScreen();
  expect(getButton('End 30 minutes later')).toBeDisabled();
  expect(getRadio(/^2\sh/)).toBeDisabled();

  await press('17:30', 'radio');
  expect(screen.getByText('17:30–19:30')).toBeOnTheScreen();
});

test('a window crosses midnight up to 24 h, and is sent with its displayed price', async () => {
  const { paymentGateway } = await openTimeStep();
  await press('16:00', 'radio');
  await press(/^24\sh/, 'radio');
  expect(getButton('End 30 minutes later')).toBeDisabled();

  await press(/Continue/);
  await pressGuardedButton('Pay ¥14,400');

  expect(paymentGateway.calls[0][1]).toMatchObject({
    startAt: toTimestamp('01T16:00'),
    endAt: toTimestamp('02T16:00'),
    expectedPriceYen: 14_400,
  });
});

test('the calendar and the slots end 30 days ahead', async () => {
  await openTimeStep();
  await press('Open calendar');
  const picker = screen.getByTestId('DatePickerDialog');
  expect(picker.props).toMatchObject({
    minDate: '2027-02-01',
    maxDate: '2027-03-03',
  });

  await applyChange(() => fireEvent(picker, 'select', '2027-03-03'));
  await press('12–18', 'radio');

  expect(getRadio('14:00')).toBeEnabled();
  expect(getRadio('14:30')).toBeDisabled();
});

test("after today's last start the first day is tomorrow", async () => {
  await resumeAt(await openTimeStep(), '01T23:31');

  expect(screen.queryByRole('radio', { name: /^Mon 1\sFeb/ })).toBeNull();
  expect(getRadio(/^Tue 2\sFeb/)).toBeChecked();
});

test('a slot that is taken meanwhile blocks the window without shortening it', async () => {
  const freeStallNos = {};
  await openTimeStep({ freeStallNos });
  await press('16:00', 'radio');

  freeStallNos['01T17:00'] = [];
  await advanceTime(31_000);

  expect(getRadio('17:00')).toHaveTextContent('17:00Taken');
  expect(screen.getByText('16:00–18:00')).toBeOnTheScreen();
  expect(screen.getByText('Slot no longer available.')).toBeOnTheScreen();
  expect(getButton(/Continue/)).toBeDisabled();
});

test('the review follows the end of free cancellation and the start time', async () => {
  const app = await openReviewStep();
  await resumeAt(app, '01T15:00');
  expect(screen.getByText(/Free to cancel until 15:00/)).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.getByText(/no refund if you cancel/)).toBeOnTheScreen();

  await resumeAt(app, '01T16:00');
  await advanceTime(500);
  expect(screen.getByText('That start time has passed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay ¥/ })).toBeNull();
});

test('a changed price is shown before it can be paid', async () => {
  const { api, paymentGateway } = await openReviewStep();
  paymentGateway.paymentResults.push('reservation_price_changed');
  api.handlers.estimateFee = () => ({ feeYen: 1600, feeLineItems: [] });

  await pressGuardedButton('Pay ¥1,200');
  expect(screen.getByText(/The price has changed/)).toBeOnTheScreen();
  await pressGuardedButton('Pay ¥1,600');

  expect(
    paymentGateway.calls.map(([, order]) => order.expectedPriceYen)
  ).toEqual([1200, 1600]);
});

test("after a lost response, the user's own hold does not block a repeat with the same key", async () => {
  const freeStallNos = {};
  const { paymentGateway } = await openReviewStep({ freeStallNos });
  paymentGateway.paymentResults.push(new ConnectionError('timeout'));
  await pressGuardedButton('Pay ¥1,200');

  freeStallNos['01T16:00'] = [];
  await advanceTime(31_000);
  await pressGuardedButton('Pay ¥1,200');

  expect(paymentGateway.calls[1]).toEqual(paymentGateway.calls[0]);
});

test('American Express is hidden, and the review prompts for a method', async () => {
  await openReviewStep({
    handlers: {
      listPaymentMethods: () => buildList([buildMethod({ brand: 'amex' })]),
    },
  });

  expect(screen.queryByText(/4242/)).toBeNull();
  expect(getButton(/Add a payment method/)).toBeEnabled();
  expect(getButton('Pay ¥1,200')).toBeDisabled();
});

test('Back returns one step at a time and keeps the window', async () => {
  await openReviewStep();

  await press('Back');
  expect(getRadio('16:00')).toBeChecked();
  await press('Back');
  expect(screen.getByText('Reservable lots near you')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('No upcoming reservations')).toBeOnTheScreen();
});

test('Back is blocked during the request, and Result then opens once', async () => {
  const payment = buildPayment({ context: 'reservation', exitDeadline: null });
  const { api, paymentGateway } = await openReviewStep({
    handlers: { getPayment: () => payment },
  });
  paymentGateway.paymentResults.push(
    new Promise((resolve) => setTimeout(resolve, 1000, payment))
  );
  await pressGuardedButton('Pay ¥1,200');

  await press('Back');
  expect(getButton('Pay ¥1,200')).toBeBusy();
  await advanceTime(1500);

  expect(screen.getByText('Your stall is 12')).toBeOnTheScreen();
  expect(api.listRequests('getPayment')).toHaveLength(1);
});

test('after Retry, Back leads from the review to the time and then to the list', async () => {
  const payment = buildPayment({
    context: 'reservation',
    channel: 'app',
    status: 'failed',
    failureCode: 'payment_declined',
    lotId: LOT.id,
    purchase: {
      ...buildPayment().purchase,
      startAt: toTimestamp('01T16:00'),
      endAt: toTimestamp('01T18:00'),
    },
  });
  const { paymentGateway } = await openReviewStep({
    handlers: { getPayment: () => payment },
  });
  paymentGateway.paymentResults.push(payment);
  await pressGuardedButton('Pay ¥1,200');
  await pressGuardedButton('Retry');

  await press('Back');
  expect(getRadio('16:00')).toBeChecked();
  await press(/^Tue 2\sFeb/, 'radio');
  await press('Back');

  expect(screen.getByText('No upcoming reservations')).toBeOnTheScreen();
});

test('changing the time keeps the selected method', async () => {
  const mastercard = buildMethod({
    id: 'method-2',
    brand: 'mastercard',
    isDefault: false,
  });
  await openReviewStep({
    handlers: {
      listPaymentMethods: () => buildList([buildMethod(), mastercard]),
    },
  });
  await press(/Visa/);
  await press(/Mastercard/, 'radio');

  await press('16:00–18:00');
  await press('End 30 minutes earlier');
  await press(/Continue/);

  expect(getButton(/Mastercard/)).toHaveTextContent(/Earns 9 points/);
});

test('a clustered search repeats in a smaller area until it lists lots', async () => {
  await openReservations({
    handlers: {
      searchLots({ query }) {
        const [west, , east] = query.bbox.split(',').map(Number);
        return east - west > 0.05
          ? buildList([], { clusters: [{ count: 200 }] })
          : buildList([LOT], { clusters: [] });
      },
    },
  });

  await press('New reservation');

  expect(getButton(/Kajibashi/)).toBeOnTheScreen();
});
