import { LANGUAGES } from '@komadome/core';
import { TEST_LOGINS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';
import { expectErrorText, expectText } from '../support/parkingSteps';

for (const language of LANGUAGES) {
  test(`a member pays with a ticket after a decline, and the machine reverses it (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const lot = await server.createKeyCaller({
      role: 'machine',
      lotId: 'yaesu-2',
    });
    await phone.launch({
      language,
      user: await server.signIn(TEST_LOGINS.full.phone),
    });
    const { t, page } = phone;
    await phone.press(t('home.shortcuts.MachinePayment'));
    const firstPayload = await phone.readDisplayedCode();

    await phone.press(t('checkout.tickets.none'));
    await page.getByRole('checkbox', { name: '¥300' }).click();
    await expect(page.getByRole('checkbox', { name: '¥500' })).toBeDisabled();
    await phone.auditScreen('ticket-picker');
    await phone.press(t('common.done'));
    const payload = await phone.readDisplayedCode('QRCode', firstPayload);
    await phone.auditScreen('machine-qr');

    await expect(
      server.scanAtMachine(lot, await phone.readDisplayedCode(), {
        ticketCodes: ['AAAAAAAAAAAA'],
      })
    ).rejects.toMatchObject({ code: 'ticket_not_found' });
    await expectErrorText(phone, 'ticket_not_found');
    await phone.auditScreen('machine-qr-refused');

    server.processor.scriptedChargeOutcomes.push('declined');
    await server.scanAtMachine(lot, await phone.readDisplayedCode());
    await expectErrorText(phone, 'payment_declined');
    await phone.auditScreen('result-declined');

    await phone.press(t('checkout.result.retry'));
    const { transactionId, netYen } = await server.scanAtMachine(
      lot,
      await phone.readDisplayedCode('QRCode', payload)
    );
    expect(netYen).toBe(800);
    await expectText(phone, 'checkout.result.paid');
    await expect(
      phone.getText(t('checkout.result.balance', { balance: '' }))
    ).toBeVisible();
    await phone.auditScreen('result-paid');

    await lot.call('reverseMachineTransaction', { params: { transactionId } });
    await expect(
      phone.getText(t('checkout.refund.succeeded', { amount: '¥800' }))
    ).toBeVisible();
    await phone.auditScreen('result-reversed');
  });

  test(`a user links a wallet from the QR screen and approves its payment (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const lot = await server.createKeyCaller({
      role: 'machine',
      lotId: 'yaesu-2',
    });
    await phone.launch({
      language,
      user: await server.createUser({ card: null }),
    });
    const { t, page } = phone;
    const approveButton = page
      .frameLocator('iframe[title=PayPay]')
      .locator('button[value=approve]');
    await phone.press(t('home.shortcuts.MachinePayment'));
    await expect(
      phone.getText(t('machinePayment.noMethod.title'))
    ).toBeVisible();
    await phone.auditScreen('machine-qr-no-method');

    await phone.press(t('checkout.method.add'));
    await phone.press(t('checkout.method.linkWallet'));
    await phone.auditScreen('link-wallet');
    await phone.press('PayPay');
    await approveButton.click();

    await server.scanAtMachine(lot, await phone.readDisplayedCode());
    await expect(approveButton).toBeVisible();
    await phone.auditScreen('wallet-approval');
    await phone.press(t('common.close'));
    await expect(
      phone.getButton(t('checkout.result.continueApproval'))
    ).toBeEnabled();
    await phone.auditScreen('result-approval');

    await phone.press(t('checkout.result.continueApproval'));
    await approveButton.click();
    await expectText(phone, 'checkout.result.paid');
  });
}
