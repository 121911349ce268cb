import { ERRORS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ConnectionError } from '../../src/services/RequestError';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import {
  buildList,
  buildMethod,
  buildPayment,
  CLIENT_CONFIG,
  FULL_MEMBER,
  LIGHT_USER,
} from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../support/renderApp';

const AMOUNT_LABEL = 'Amount (yen)';
const SHOP = {
  id: 'kissa',
  name: '喫茶つばめ',
  nameEn: 'Kissa Tsubame',
  address: '東京都中央区京橋2丁目',
  addressEn: 'Kyobashi 2, Chuo-ku, Tokyo',
};
const WALLET = buildMethod({
  id: 'method-paypay',
  kind: 'paypay',
  brand: null,
  last4: null,
  isDefault: false,
});
const DECLINED_PAYMENT = buildPayment({
  context: 'shop',
  channel: 'app',
  shopId: SHOP.id,
  status: 'failed',
  failureCode: 'payment_declined',
  paidAt: null,
});

function openShop({ path = '', handlers, ...options } = {}) {
  return renderApp({
    ...options,
    launchUrl: `komadome://shop/kissa${path}`,
    handlers: {
      getShop: () => SHOP,
      getPayment: () => DECLINED_PAYMENT,
      ...handlers,
    },
  });
}

const getPayButton = () => screen.getByRole('button', { name: /^Pay( ¥.*)?$/ });

test.each(['１，２５０', '¥1,250'])('%s pays 1250 yen', async (text) => {
  const { paymentGateway } = await openShop();
  await fillField(AMOUNT_LABEL, text);
  expect(screen.getByText(SHOP.addressEn)).toBeOnTheScreen();
  expect(screen.getByText('Earns 12 points')).toBeOnTheScreen();

  await pressGuardedButton('Pay ¥1,250');

  expect(paymentGateway.calls[0][1]).toEqual({
    context: 'shop',
    shopId: 'kissa',
    amountYen: 1250,
    methodId: 'method-visa',
  });
});

test('an invalid amount stays as typed, shows the valid range and disables Pay', async () => {
  await openShop();

  for (const text of ['0', '500001', '12.5', '1,25', '-5']) {
    await fillField(AMOUNT_LABEL, text);

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(text);
    expect(
      screen.getByText('Enter a whole amount from ¥1 to ¥500,000.')
    ).toBeOnTheScreen();
    expect(getPayButton()).toBeDisabled();
  }
});

test.each([
  ['/0', /The code asks for ¥0,/],
  ['/500001', /The code asks for ¥500,001,/],
])('the preset amount %s is refused with its reason', async (path, message) => {
  await openShop({ path });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Pay with')).toBeNull();
});

test('an unknown shop offers another scan', async () => {
  await openShop({ handlers: { getShop: () => 'shop_not_found' } });
  expect(screen.getByText("We couldn't find that shop.")).toBeOnTheScreen();

  await press('Scan another code');

  expect(screen.getByTestId('CodeScannerView')).toBeOnTheScreen();
  expect(screen.queryByText(/stall/i)).toBeNull();
});

test('a light user reaches neither the form nor the shop route', async () => {
  const { api } = await openShop({ user: LIGHT_USER });

  expect(screen.getByRole('button', { name: /Upgrade/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();
  expect(api.listRequests('getShop')).toEqual([]);
});

test('going offline disables Pay and keeps the amount', async () => {
  const { device } = await openShop();
  await fillField(AMOUNT_LABEL, '980');

  await applyChange(() => device.update({ isOnline: false }));
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
  expect(getPayButton()).toBeDisabled();

  await applyChange(() => device.update({ isOnline: true }));
  expect(screen.getByRole('button', { name: 'Pay ¥980' })).toBeEnabled();
});

test("an amount above the only method's limit names that limit as the reason", async () => {
  const methodLimits = {
    ...CLIENT_CONFIG.methodLimits,
    paypay: { minYen: 1, maxYen: 1000 },
  };
  await openShop({
    path: '/1001',
    handlers: {
      getConfig: () => ({ ...CLIENT_CONFIG, methodLimits }),
      listPaymentMethods: () =>
        buildList([buildMethod({ kind: 'paypay', brand: null })]),
    },
  });

  expect(getPayButton()).toBeDisabled();
  expect(
    screen.getByText(ERRORS.amount_above_method_maximum.en)
  ).toBeOnTheScreen();
});

test('a second attempt after a timeout reuses the idempotency key', async () => {
  const { paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(
    new ConnectionError('timeout'),
    DECLINED_PAYMENT
  );

  await pressGuardedButton('Pay ¥1,100');
  await pressGuardedButton('Pay ¥1,100');

  expect(paymentGateway.calls[1]).toEqual(paymentGateway.calls[0]);
});

test('rescanning after a timeout reuses the unresolved idempotency key', async () => {
  const { device, paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(
    new ConnectionError('timeout'),
    DECLINED_PAYMENT
  );
  await pressGuardedButton('Pay ¥1,100');
  await press('Back');

  await applyChange(() =>
    device.incomingLinks.emit('komadome://shop/kissa/1100')
  );
  await pressGuardedButton('Pay ¥1,100');

  expect(paymentGateway.calls[1]).toEqual(paymentGateway.calls[0]);
});

test('rescanning while the request is in flight reuses its idempotency key', async () => {
  const { device, paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(new Promise(() => {}), DECLINED_PAYMENT);
  await pressGuardedButton('Pay ¥1,100');

  await applyChange(() =>
    device.incomingLinks.emit('komadome://shop/kissa/1100')
  );
  await pressGuardedButton('Pay ¥1,100');

  expect(paymentGateway.calls[1]).toEqual(paymentGateway.calls[0]);
  expect(screen.getByText('Not paid')).toBeOnTheScreen();
});

test("the screen pays with its own key once a reservation's unresolved key has been presented", async () => {
  const reservationKey = randomUUID();
  const reservationPayment = buildPayment({
    id: 'payment-2',
    context: 'reservation',
    channel: 'app',
  });
  const { api, paymentGateway, storage, relaunch } = await openShop({
    path: '/1100',
    handlers: { getPayment: () => reservationPayment },
  });
  storage.set(
    `paymentReferences:${FULL_MEMBER.id}`,
    JSON.stringify([{ kind: 'idempotencyKey', id: reservationKey }])
  );
  await relaunch();
  api.handlers.listPayments = () => buildList([reservationPayment]);
  paymentGateway.paymentResults.push(
    'idempotency_conflict',
    new Promise(() => {})
  );

  await pressGuardedButton('Pay ¥1,100');
  await pressGuardedButton('Done');
  await pressGuardedButton('Pay ¥1,100');

  expect(
    paymentGateway.calls.map(([, , key]) => key === reservationKey)
  ).toEqual([true, false]);
});

test('Back is blocked while the payment request is in flight', async () => {
  const { paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(new Promise(() => {}));
  await pressGuardedButton('Pay ¥1,100');

  await press('Back');

  expect(getPayButton()).toBeBusy();
});

test('Retry refills a typed amount', async () => {
  const { paymentGateway } = await openShop();
  paymentGateway.paymentResults.push(DECLINED_PAYMENT);
  await fillField(AMOUNT_LABEL, '1100');
  await pressGuardedButton('Pay ¥1,100');

  await pressGuardedButton('Retry');

  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1100');
});

test('Retry keeps a preset amount fixed, also for a payment that was recovered on Home', async () => {
  const { api, paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(new ConnectionError('timeout'));
  await pressGuardedButton('Pay ¥1,100');
  await press('Back');
  api.handlers.listPayments = () => buildList([DECLINED_PAYMENT]);
  await advanceTime(3000);

  await pressGuardedButton('Retry');

  expect(screen.getByRole('button', { name: 'Pay ¥1,100' })).toBeEnabled();
  expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();
});

test('Retry keeps the method of the failed payment instead of the default', async () => {
  const payment = { ...DECLINED_PAYMENT, methodId: WALLET.id };
  const { paymentGateway } = await openShop({
    handlers: {
      listPaymentMethods: () => buildList([buildMethod(), WALLET]),
      getPayment: () => payment,
    },
  });
  paymentGateway.paymentResults.push(payment, payment);
  await fillField(AMOUNT_LABEL, '1100');
  await press(/Visa/);
  await press(/PayPay/, 'radio');
  await pressGuardedButton('Pay ¥1,100');

  await pressGuardedButton('Retry');
  await pressGuardedButton('Pay ¥1,100');

  expect(paymentGateway.calls.map(([, order]) => order.methodId)).toEqual([
    WALLET.id,
    WALLET.id,
  ]);
});

test('a refusal of a revoked wallet names it, because another method is selected afterwards', async () => {
  let wallet = { ...WALLET, isDefault: true };
  const { paymentGateway } = await openShop({
    path: '/1100',
    handlers: {
      listPaymentMethods: () =>
        buildList([wallet, buildMethod({ isDefault: false })]),
    },
  });
  wallet = { ...wallet, status: 'revoked' };
  paymentGateway.paymentResults.push('method_revoked');

  await pressGuardedButton('Pay ¥1,100');

  expect(screen.getByRole('button', { name: /Visa/ })).toBeOnTheScreen();
  expect(screen.getByText('PayPay')).toBeOnTheScreen();
  expect(screen.getByText(ERRORS.method_revoked.en)).toBeOnTheScreen();
});

test('a lost response is explained as unconfirmed, not as a missing connection', async () => {
  const { paymentGateway } = await openShop({ path: '/1100' });
  paymentGateway.paymentResults.push(new ConnectionError('unreachable'));

  await pressGuardedButton('Pay ¥1,100');

  expect(screen.getByText(/won't charge you twice/)).toBeOnTheScreen();
  expect(screen.queryByText('Connection needed.')).toBeNull();
});
