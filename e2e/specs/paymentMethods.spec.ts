import { DAY_MS, LANGUAGES, SECOND_MS } from '@komadome/core';
import { TEST_CARDS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';
import { expectErrorText, resumeApp } from '../support/parkingSteps';
import { verifyPhone } from '../support/verifyPhone';

async function openPaymentMethods(phone) {
  await phone.openTab('Settings');
  await phone.press(phone.t('paymentMethods.title'));
}

async function submitCard(phone, { number }) {
  for (const [field, text] of Object.entries({
    number,
    expiry: '1230',
    cvc: '123',
    name: 'Ichiro Sato',
  })) {
    await phone.getField(phone.t(`paymentMethods.card.${field}`)).fill(text);
  }
  await phone.press(phone.t('checkout.method.addCard'));
}

function getDecisionButton({ page }, decision) {
  return page
    .getByRole('dialog')
    .frameLocator('iframe')
    .locator(`button[value=${decision}]`);
}

test('acceptance check 2: a debit card is refused and no method is saved', async ({
  phone,
  server,
}) => {
  const user = await server.createUser({ card: null });
  await phone.launch({ user });
  await openPaymentMethods(phone);
  await phone.press('Add card');

  await submitCard(phone, TEST_CARDS.debit);

  await expect(
    phone.getText("Debit and prepaid cards can't be registered.")
  ).toBeVisible();
  expect((await user.call('listPaymentMethods')).items).toEqual([]);
});

for (const language of LANGUAGES) {
  test(`only an approved card or wallet is added, and can be made default or deleted (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser({ tier: 'light', card: null });
    await phone.launch({ language, user });
    const { t } = phone;
    await openPaymentMethods(phone);
    await expect(phone.getText(t('paymentMethods.empty.title'))).toBeVisible();
    await phone.auditScreen('payment-methods-empty');

    await phone.press(t('checkout.method.addCard'));
    await phone.auditScreen('add-card');
    await phone.press(t('checkout.method.addCard'));
    await expectErrorText(phone, 'card_cvc_invalid');
    await phone.auditScreen('add-card-errors');

    await submitCard(phone, TEST_CARDS.challenge);
    await getDecisionButton(phone, 'reject').click();
    await expectErrorText(phone, 'three_ds_failed');
    await phone.auditScreen('add-card-refused');
    await phone.press(t('checkout.method.addCard'));
    await phone.press(t('common.close'));
    await expectErrorText(phone, 'registration_cancelled');
    expect((await user.call('listPaymentMethods')).items).toEqual([]);
    await phone.press(t('checkout.method.addCard'));
    await getDecisionButton(phone, 'approve').click();

    await phone.press(t('checkout.method.linkWallet'));
    await phone.press('PayPay');
    await expect(getDecisionButton(phone, 'cancel')).toHaveText(
      t('common.cancel')
    );
    await getDecisionButton(phone, 'cancel').click();
    await expectErrorText(phone, 'registration_cancelled');
    await phone.press('au PAY');
    await getDecisionButton(phone, 'approve').click();
    await expect(phone.getButton('3220')).toContainText(
      t('paymentMethods.default')
    );
    await phone.auditScreen('payment-methods');

    await phone.press('au PAY');
    await phone.auditScreen('payment-method-actions');
    await phone.press(t('paymentMethods.setDefault'));
    await expect(phone.getButton('au PAY')).toContainText(
      t('paymentMethods.default')
    );
    await phone.press('au PAY');
    await phone.press(t('common.delete'));
    await phone.auditScreen('payment-method-deletion');
    await phone.press(t('common.delete'));
    await expect(phone.getButton('3220')).toContainText(
      t('paymentMethods.default')
    );
    expect((await user.call('listPaymentMethods')).items).toMatchObject([
      { last4: '3220' },
    ]);
  });

  test(`a revoked token leads to sign-in, where a new device after 60 days loses its methods (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser({ card: TEST_CARDS.jcb });
    await server.registerCard(user, TEST_CARDS.visa, {
      expMonth: 2,
      expYear: 2027,
    });
    await server.advanceClock((61 * DAY_MS) / SECOND_MS);
    await phone.launch({ language, user });
    const { t } = phone;
    await openPaymentMethods(phone);
    await expectErrorText(phone, 'method_expired');
    await phone.auditScreen('payment-methods-expired');

    await user.call('signOut');
    await resumeApp(phone);
    await expect(
      phone.getText(t('auth.signOutNotices.tokenRejected'))
    ).toBeVisible();
    await phone.auditScreen('welcome-signed-out');

    await phone.press(t('auth.signIn'));
    await verifyPhone(phone, server, user.phone);
    await expect(phone.getText(t('auth.revokedMethods.title'))).toBeVisible();
    await phone.auditScreen('methods-revoked-notice');
    await phone.press(t('auth.revokedMethods.confirm'));
    await openPaymentMethods(phone);
    await expect(phone.getButton('0505')).toContainText(
      t('checkout.method.revokedOnNewDevice')
    );
    await phone.auditScreen('payment-methods-revoked');
  });
}
