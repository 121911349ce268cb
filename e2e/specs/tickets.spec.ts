import { formatQrPayload, LANGUAGES } from '@komadome/core';
import { TEST_FEE_RULE } from '../../dev/testing/createScenarios';
import { expect, test } from '../support/fixtures';
import {
  expectErrorText,
  expectText,
  formatStallCode,
  getPayButton,
  listCharges,
  scanCode,
} from '../support/parkingSteps';

for (const language of LANGUAGES) {
  test(`acceptance check 5: a ¥300 ticket covers a ¥300 fee with no charge, and a machine-only ticket shows its code (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser({ card: null });
    const lot = await server.createLot({
      feeRules: [{ ...TEST_FEE_RULE, unitMinutes: 60, unitYen: 300 }],
    });
    await server.parkCar(lot, { minutesAgo: 30 });
    const otherUsersTicket = await server.addTicket(await server.createUser());
    const machineOnlyCode = await server.issueTicket({
      valueYen: 200,
      appUsable: false,
    });
    await phone.launch({ language, user });
    const { t, page } = phone;
    async function typeTicketCode(ticketCode) {
      await phone.getField(t('tickets.add.label')).fill(ticketCode);
      await phone.press(t('tickets.add.submit'), { exact: true });
    }

    await phone.press(t('home.shortcuts.Tickets'));
    await expectText(phone, 'tickets.groups.current.emptyTitle');
    await phone.auditScreen('tickets-empty');
    await phone.press(t('checkout.tickets.add'));
    await typeTicketCode('ABC');
    await expectErrorText(phone, 'ticket_code_malformed');
    await typeTicketCode(otherUsersTicket.ticketCode);
    await expectErrorText(phone, 'ticket_already_claimed');
    await phone.auditScreen('add-ticket');
    await typeTicketCode(` ${machineOnlyCode.toLowerCase()} `);
    await expectText(phone, 'checkout.tickets.machineOnly');

    await phone.openLink(
      formatQrPayload({
        kind: 'ticket',
        ticketCode: await server.issueTicket({ valueMinutes: 60 }),
      })
    );
    await expectText(phone, 'tickets.add.question');
    await phone.auditScreen('add-ticket-confirm');
    expect((await user.call('listTickets')).items).toHaveLength(1);
    await phone.press(t('tickets.add.submit'), { exact: true });
    await expectText(phone, 'tickets.states.appUsable');
    await phone.auditScreen('tickets');

    await phone.press('¥200');
    const machineQuote = await lot.call('createMachineQuote', {
      body: { stallNo: '12', ticketCodes: [await phone.readDisplayedCode()] },
    });
    expect(machineQuote.ticketDiscountYen).toBe(200);
    expect((await phone.getDeviceState()).isBrightnessBoosted).toBe(true);
    await phone.auditScreen('ticket-code');
    await phone.press(t('common.close'));

    await phone.openLink(formatStallCode(lot.id));
    await expect(getPayButton(phone, '¥300')).toBeDisabled();
    await expect(page.getByRole('checkbox', { name: '¥200' })).toBeDisabled();
    expect((await phone.getDeviceState()).isBrightnessBoosted).toBe(false);
    await phone.press(t('checkout.tickets.add'));
    await scanCode(
      phone,
      formatQrPayload({
        kind: 'ticket',
        ticketCode: await server.issueTicket(),
      })
    );
    await expect(page.getByRole('checkbox', { name: '¥300' })).toBeChecked();
    await phone.press(t('checkout.pay.submitFree'));
    await expectText(phone, 'checkout.result.paid');

    expect(
      (await user.call('listPayments', { query: {} })).items
    ).toMatchObject([{ grossYen: 300, netYen: 0, status: 'succeeded' }]);
    expect((await user.call('listSessions')).items).toMatchObject([
      { status: 'paid' },
    ]);
    expect(await listCharges(server, user)).toEqual([]);

    await phone.press(t('common.done'));
    await phone.press(t('home.shortcuts.Tickets'));
    await page
      .getByRole('radio', { name: t('tickets.groups.past.label') })
      .click();
    await expectText(phone, 'tickets.states.used');
    await phone.auditScreen('tickets-used');
  });
}
