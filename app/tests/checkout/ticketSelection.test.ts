import { screen } from '@testing-library/react-native';
import { openQrScreen } from '../machinePayment/openQrScreen';
import { buildList, buildTicket } from '../support/entities';
import { applyChange, press, setForeground } from '../support/renderApp';

function openWithTickets(tickets) {
  return openQrScreen({ handlers: { listTickets: () => buildList(tickets) } });
}

test.each([
  [true, /1 ticket/],
  [false, /No ticket selected/],
])(
  'a ticket with appUsable %s that is added during checkout gives %s',
  async (appUsable, expectedText) => {
    const tickets = [buildTicket()];
    await openWithTickets(tickets);

    await setForeground(false);
    tickets.push(buildTicket({ id: 'ticket-2', appUsable }));
    await setForeground(true);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

test('a ticket that only the cached list lacked is not selected', async () => {
  const tickets = [buildTicket()];
  await openWithTickets(tickets);
  await press('Back');

  tickets.push(buildTicket({ id: 'ticket-2' }));
  await press('Show QR');

  expect(screen.getByText('No ticket selected')).toBeOnTheScreen();
  expect(screen.getByText(/2 available/)).toBeOnTheScreen();
});

test('a ticket that only the cached list lacked is not selected after a failed refetch either', async () => {
  const tickets = [buildTicket()];
  const { device } = await openWithTickets(tickets);
  await press('Back');
  tickets.push(buildTicket({ id: 'ticket-2' }));

  await applyChange(() => device.update({ isOnline: false }));
  await press('Show QR');
  await applyChange(() => device.update({ isOnline: true }));

  expect(screen.getByText(/2 available/)).toBeOnTheScreen();
});
