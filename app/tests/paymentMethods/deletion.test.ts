import { screen } from '@testing-library/react-native';
import { openSettings } from '../settings/openSettings';
import { buildList } from '../support/entities';
import { press } from '../support/renderApp';

test('the dialog closes after a deletion whose response was lost', async () => {
  const { api } = await openSettings([/Payment methods/, /Expires/, 'Delete']);
  api.handlers.deletePaymentMethod = () => {
    api.handlers.listPaymentMethods = () => buildList([]);
    throw new TypeError('Network request failed');
  };

  await press('Delete');

  expect(screen.queryByText('Delete this payment method?')).toBeNull();
  expect(screen.getByText('No payment methods yet')).toBeOnTheScreen();
});

test('a deletion that has been sent cannot be cancelled', async () => {
  await openSettings([/Payment methods/, /Expires/, 'Delete', 'Delete'], {
    handlers: { deletePaymentMethod: () => new Promise(() => {}) },
  });

  await press('Close');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
