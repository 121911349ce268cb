import { ERRORS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { openSettings } from '../settings/openSettings';
import { FULL_MEMBER, LIGHT_USER } from '../support/entities';
import { applyChange, fillField, press } from '../support/renderApp';

const UPGRADED_USER = { ...FULL_MEMBER, id: LIGHT_USER.id };

async function submitUpgrade(handlers, fields) {
  const app = await openSettings(['Upgrade to full member'], {
    user: LIGHT_USER,
    handlers,
  });
  for (const [label, text] of Object.entries({
    Name: '山田 太郎',
    'Birth date': '19900101',
    Email: 'taro@example.com',
    ...fields,
  })) {
    await fillField(label, text);
  }
  await press('Become a full member');
  return app;
}

test('a future birth date and a bad email are shown together', async () => {
  const { api } = await submitUpgrade(
    {},
    {
      'Birth date': '20300101',
      Email: 'taro@',
    }
  );

  expect(screen.getByText(ERRORS.invalid_birth_date.en)).toBeOnTheScreen();
  expect(screen.getByText(ERRORS.invalid_email.en)).toBeOnTheScreen();
  expect(api.listRequests('upgradeMe')).toEqual([]);
});

test('a pending upgrade can be neither repeated with the return key nor discarded', async () => {
  const { api } = await submitUpgrade({
    upgradeMe: () => new Promise(() => {}),
  });

  await applyChange(screen.getByLabelText('Email').props.onSubmitEditing);
  await press('Back');

  expect(api.listRequests('upgradeMe')).toHaveLength(1);
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('an upgrade whose response was lost still shows in Settings', async () => {
  await submitUpgrade({
    upgradeMe(_request, api) {
      api.handlers.getMe = () => UPGRADED_USER;
      throw new TypeError('Network request failed');
    },
  });

  await press('Back');
  await pressGuardedButton('Discard');

  expect(screen.getByText('Full member')).toBeOnTheScreen();
});

test('a getMe response that predates the upgrade does not undo it', async () => {
  const resolvers = [];
  await submitUpgrade({
    getMe: () => new Promise((resolve) => resolvers.push(resolve)),
    upgradeMe: () => UPGRADED_USER,
  });

  await applyChange(() => resolvers[0](LIGHT_USER));
  await press('Settings', 'tab');

  expect(screen.getByText('Full member')).toBeOnTheScreen();
});
