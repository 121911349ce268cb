import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { LIGHT_USER } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
} from '../support/renderApp';
import { openSettings } from './openSettings';

function openDeletionDialog(deleteMe) {
  return openSettings(['Delete account', 'Delete account'], {
    handlers: { deleteMe },
  });
}

test('a failed profile save keeps the input, and a successful one shows in Settings', async () => {
  const { api } = await openSettings([/Profile/], {
    user: LIGHT_USER,
    handlers: {
      updateMe: () => Promise.reject(new TypeError('Network request failed')),
    },
  });
  await fillField('Nickname', ' じろう ');
  await press('Save');
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();

  api.handlers.updateMe = ({ body }) => {
    api.handlers.getMe = () => ({ ...LIGHT_USER, ...body });
    return api.handlers.getMe();
  };
  await press('Save');

  expect(screen.queryByLabelText('Nickname')).toBeNull();
  expect(screen.getByText('じろう')).toBeOnTheScreen();
});

test('the chosen language survives a relaunch, and can follow the device again', async () => {
  const { relaunch } = await openSettings([/Language/]);
  await press('日本語', 'radio');

  await relaunch();
  await press('設定', 'tab');
  await press(/言語/);
  await press('端末の設定に合わせる', 'radio');

  expect(screen.getByText('Follow the device')).toBeOnTheScreen();
});

test('signing out works offline and leaves no account data in storage', async () => {
  const { device, storage } = await openSettings(['Sign out']);
  await advanceTime(2000);
  expect([...storage.values()].join()).toContain('4242');
  await applyChange(() => device.update({ isOnline: false }));

  await press('Sign out');
  await advanceTime(2000);

  expect(screen.getByText('Browse map')).toBeOnTheScreen();
  expect([...storage.values()].join()).not.toMatch(
    /4242|山田|bearer-token|user-full/
  );
});

test('deletion is not offered until its consequences are loaded', async () => {
  const { api } = await openSettings(['Delete account'], {
    handlers: { listPayments: () => 'service_unavailable' },
  });
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();

  delete api.handlers.listPayments;
  await press('Retry');

  expect(screen.getByText('Your points: 1,284 pt')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});

test('a double tap on Delete account does not confirm the deletion', async () => {
  const { api } = await openDeletionDialog();

  await press('Delete permanently');

  expect(api.listRequests('deleteMe')).toEqual([]);
});

test('a refused deletion is explained and keeps the user signed in', async () => {
  await openDeletionDialog(() => 'deletion_blocked_by_payment');

  await pressGuardedButton('Delete permanently');

  expect(screen.getByText(/while a payment is pending/)).toBeOnTheScreen();
  expect(screen.queryByText('Browse map')).toBeNull();
});

test('a deletion with a revoked token is not reported as done', async () => {
  await openDeletionDialog(() => 'unauthenticated');

  await pressGuardedButton('Delete permanently');

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test('a deletion whose response was lost is reported once the token is rejected', async () => {
  await openDeletionDialog((_request, api) => {
    api.handlers.getMe = () => 'unauthenticated';
    throw new TypeError('Network request failed');
  });

  await pressGuardedButton('Delete permanently');

  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});
