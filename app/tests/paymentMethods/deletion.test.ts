import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { openSettings } from '../settings/openSettings';
import { buildList } from '../support/entities';
import { advanceTime, press } from '../support/renderApp';

function openDeletion(deletePaymentMethod) {
  return openSettings([/Payment methods/, /Expires/, 'Delete'], {
    handlers: { deletePaymentMethod },
  });
}

test('the dialog closes after a deletion whose response was lost', async () => {
  await openDeletion((_request, api) => {
    api.handlers.listPaymentMethods = () => buildList([]);
    throw new TypeError('Network request failed');
  });

  await pressGuardedButton('Delete');

  expect(screen.queryByText('Delete this payment method?')).toBeNull();
  expect(screen.getByText('No payment methods yet')).toBeOnTheScreen();
});

test('a deletion that has been sent cannot be cancelled', async () => {
  await openDeletion(() => new Promise(() => {}));
  await pressGuardedButton('Delete');

  await press('Close');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('the second tap of a double tap on Delete does not confirm the deletion', async () => {
  const { api } = await openDeletion();
  await advanceTime(300);

  await press('Delete');

  expect(api.listRequests('deletePaymentMethod')).toEqual([]);
});
