import { translateErrorCode, LANGUAGES } from '@komadome/core';
import { TEST_CARDS, TEST_LOGINS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';

const SHOP_LINK = 'komadome://shop/kissa-tsubame';

for (const language of LANGUAGES) {
  test(`acceptance check 3: Shop pay hides JCB, prompts for a method and resumes with the amount (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser({ card: TEST_CARDS.jcb });
    await phone.launch({ language, user, link: SHOP_LINK });
    const { t, page } = phone;
    const amountField = phone.getField(t('shopPayment.amount'));
    const payButton = phone.getButton(
      t('checkout.pay.submit', { amount: '¥1,250' })
    );

    await amountField.fill('12.5');
    await expect(
      phone.getText(translateErrorCode('shop_amount_invalid', language))
    ).toBeVisible();
    await phone.auditScreen('shop-pay-invalid-amount');

    await amountField.fill('１，２５０');
    await expect(payButton).toBeDisabled();
    await expect(
      phone.getText(t('checkout.method.noneEligible'))
    ).toBeVisible();
    await phone.press(t('checkout.method.add'));
    await expect(
      phone.getButton(t('checkout.method.linkWallet'))
    ).toBeVisible();
    await expect(phone.getText('JCB')).toHaveCount(0);
    await phone.press(t('checkout.method.linkWallet'));
    await phone.press('PayPay');
    const approveButton = page
      .frameLocator('iframe[title=PayPay]')
      .locator('button[value=approve]');
    await approveButton.click();

    await expect(
      phone.getText(t('checkout.pay.earnsPoints', { points: 12 }))
    ).toBeVisible();
    await expect(amountField).toHaveValue('１，２５０');
    await phone.auditScreen('shop-pay');
    await payButton.click();
    await approveButton.click();

    await expect(phone.getText(t('checkout.result.showCashier'))).toBeVisible();
    const { items: payments } = await user.call('listPayments');
    expect(payments).toMatchObject([
      { status: 'succeeded', netYen: 1250, pointsEarned: 12 },
    ]);
    await expect(phone.getText(payments[0].receiptNo)).toBeVisible();
    await phone.auditScreen('result-shop');

    await phone.openLink(`${SHOP_LINK}/500001`);
    await expect(phone.getText('¥500,001')).toBeVisible();
    await phone.auditScreen('shop-pay-invalid-preset');

    const shop = await server.createShop({
      name: '手づくり家具と暮らしの道具の店 木もれび工房 日本橋本店',
      nameEn: 'Komorebi Handmade Furniture and Homeware, Nihombashi Main Store',
    });
    await phone.openLink(`komadome://shop/${shop.id}/500000`);
    await expect(phone.getText(t('shopPayment.presetAmount'))).toBeVisible();
    await phone.auditScreen('shop-pay-preset');
  });
}

test('the simulated shop terminal confirms and refunds a payment, and Result follows @screens', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`${process.env.PAGES_URL}?api=${server.apiUrl}`);
  const app = page.frameLocator('iframe[title=Phone]');
  const terminal = page.getByRole('region', { name: 'Shop terminal' });
  await page.getByRole('button', { name: TEST_LOGINS.full.label }).click();
  await expect(app.getByRole('button', { name: 'Show QR' })).toBeVisible();
  await app
    .locator('body')
    .evaluate(
      (_body, link) => window.phoneControls.device.incomingLinks.emit(link),
      `${SHOP_LINK}/680`
    );
  await app.getByRole('button', { name: 'Pay ¥680' }).click();
  const receiptNo = await app.getByText(/^\d{6}-\w{5}-\w{5}$/).innerText();

  await page.getByRole('tab', { name: 'Facility and shop' }).click();
  await terminal.getByLabel('Receipt number').fill(receiptNo.toLowerCase());
  await terminal.getByRole('button', { name: 'Confirm payment' }).click();
  await expect(terminal.getByRole('status')).toHaveText(
    `${receiptNo}: ¥680, succeeded`
  );
  await terminal
    .getByRole('listitem')
    .filter({ hasText: receiptNo })
    .getByRole('button', { name: 'Refund' })
    .click();

  await expect(app.getByText('¥680 has been refunded.')).toBeVisible();
  await expect(app.getByText('The shop refunded this payment.')).toBeVisible();
  await page.screenshot({
    path: new URL('../screenshots/simulator/shop.png', import.meta.url)
      .pathname,
  });
});
