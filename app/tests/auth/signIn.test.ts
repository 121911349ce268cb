import { ERRORS, toIsoTimestamp } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { FAKE_KEYCHAIN_KEY } from '../../../dev/appFakes/createFakeDeviceServices';
import { openSettings } from '../settings/openSettings';
import { buildList, buildMethod, FULL_MEMBER } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
  setForeground,
} from '../support/renderApp';

const SIGN_OUT_NOTICE = 'You were signed out. Please sign in again.';

const loseResponse = () =>
  Promise.reject(new TypeError('Network request failed'));

async function requestCode(handlers) {
  const app = await renderApp({
    user: null,
    handlers: {
      getMe: () => FULL_MEMBER,
      sendSmsCode: (_request, api) => ({
        resendAt: toIsoTimestamp(api.getTimeMs() + 60_000),
        expiresAt: toIsoTimestamp(api.getTimeMs() + 300_000),
      }),
      ...handlers,
    },
  });
  await press('Sign in');
  await fillField('Mobile number', '09011112222');
  await press('Send code');
  return app;
}

test('Resend becomes available after 60 s, and clears the code field', async () => {
  const { api } = await requestCode();
  await fillField('6-digit code', '123');

  await advanceTime(59_000);
  expect(screen.getByRole('button', { name: 'Resend in 1 s' })).toBeDisabled();
  await advanceTime(1000);
  await press('Resend');

  expect(api.listRequests('sendSmsCode')).toHaveLength(2);
  expect(screen.getByText('Resend in 60 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that expires in the background is reported on resume', async () => {
  await requestCode();

  await setForeground(false);
  await applyChange(() => jest.advanceTimersByTime(300_000));
  await setForeground(true);

  expect(screen.getByText(ERRORS.sms_code_expired.en)).toBeOnTheScreen();
});

test('confirming the same number within 60 s returns to its code', async () => {
  const { api } = await requestCode();
  api.handlers.sendSmsCode = () => 'sms_resend_too_early';

  await press('Change number');
  await press('Send code');

  expect(screen.getByText('We sent it to 090-1111-2222.')).toBeOnTheScreen();
});

test('a code that was sent before going back keeps its countdowns', async () => {
  const { api } = await requestCode();
  api.handlers.sendSmsCode = () => 'sms_resend_too_early';
  await advanceTime(5000);
  await press('Back');
  await press(/^Full member sign-up/);

  await fillField('Mobile number', '09011112222');
  await press('Send code');

  expect(screen.getByText('Valid for 4:55')).toBeOnTheScreen();
  expect(screen.getByText('Resend in 55 s')).toBeOnTheScreen();
});

test('a repeat after a lost response leads to code entry', async () => {
  const { api } = await requestCode({ sendSmsCode: loseResponse });
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
  api.handlers.sendSmsCode = () => 'sms_resend_too_early';

  await press('Send code');

  expect(screen.getByText('Valid for 4:00')).toBeOnTheScreen();
  expect(screen.getByText('Resend in 60 s')).toBeOnTheScreen();
});

test("a resent code whose response was lost does not take the earlier code's expiry", async () => {
  const { api } = await requestCode();
  api.clockOffsetMs += 300_000;
  api.handlers.sendSmsCode = loseResponse;
  await advanceTime(60_000);
  await press('Resend');
  api.handlers.sendSmsCode = () => 'sms_resend_too_early';

  await press('Resend');

  expect(screen.getByText('Valid for 4:00')).toBeOnTheScreen();
});

test('Back and Change number are blocked while the code is being verified', async () => {
  let sendResponse;
  await requestCode({
    verifySmsCode: () => new Promise((resolve) => (sendResponse = resolve)),
  });
  await fillField('6-digit code', '123456');

  await press('Back');
  expect(screen.getByRole('button', { name: 'Change number' })).toBeDisabled();
  await applyChange(() =>
    sendResponse({ token: 'token', user: FULL_MEMBER, revokedMethodCount: 1 })
  );
  await press('Continue');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a rejected token is deleted and leads to Welcome with a notice', async () => {
  const { api, storage } = await renderApp();
  api.handlers.getMe = () => 'unauthenticated';

  await setForeground(false);
  await setForeground(true);

  expect(screen.getByText(SIGN_OUT_NOTICE)).toBeOnTheScreen();
  expect(storage.has(FAKE_KEYCHAIN_KEY)).toBe(false);
});

test.each([
  ['no connection', { deviceSettings: { isOnline: false } }],
  ['a server error', { handlers: { getMe: () => 'internal_error' } }],
  ['a timeout', { handlers: { getMe: () => new Promise(() => {}) } }],
])('%s keeps the user signed in', async (_failure, options) => {
  const { storage } = await renderApp(options);

  await advanceTime(16_000);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(storage.get(FAKE_KEYCHAIN_KEY)).toBe('bearer-token');
});

test('a request times out at 15 s and offers Retry', async () => {
  const { api } = await openSettings([/Payment methods/], {
    handlers: { listPaymentMethods: () => new Promise(() => {}) },
  });
  await advanceTime(14_500);
  expect(screen.queryByText(/taking too long/)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  api.handlers.listPaymentMethods = () => buildList([buildMethod()]);
  await press('Retry');

  expect(screen.getByText('Expires 12/35')).toBeOnTheScreen();
});
