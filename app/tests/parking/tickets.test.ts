import { HOUR_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { buildList, buildTicket } from '../support/entities';
import { advanceTime, press, renderApp } from '../support/renderApp';
import { suspendApp } from './suspendApp';

async function openTickets(ticket) {
  const app = await renderApp({
    handlers: { listTickets: () => buildList([ticket]) },
  });
  await press('Tickets');
  return app;
}

test('a displayed code closes, and the brightness returns, once the machine has used the ticket', async () => {
  const ticket = buildTicket({ appUsable: false });
  const { device } = await openTickets(ticket);
  await press(/¥300 off/);
  expect(screen.getByText('ABCD-1234-EFGH')).toBeVisible();

  ticket.status = 'used';
  await advanceTime(3500);

  expect(screen.queryByText('ABCD-1234-EFGH')).toBeNull();
  expect(device.state.isBrightnessBoosted).toBe(false);
});

test('a ticket moves to the expired ones after the end of validUntil in Tokyo', async () => {
  await openTickets(buildTicket({ validUntil: '2027-02-01' }));
  await suspendApp(9 * HOUR_MS);
  expect(screen.getByText('Expires today')).toBeVisible();

  await suspendApp(HOUR_MS);
  await press('Used or expired', 'radio');

  expect(screen.getByText('Expired')).toBeVisible();
});
