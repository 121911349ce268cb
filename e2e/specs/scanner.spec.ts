import { LANGUAGES } from '@komadome/core';
import { TEST_LOGINS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';
import {
  enterStall,
  expectErrorText,
  expectText,
  formatStallCode,
  getPayButton,
  scanCode,
} from '../support/parkingSteps';

for (const language of LANGUAGES) {
  test(`acceptance check 9: without the camera permission, Scan QR explains it, opens Settings and takes a typed stall (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    await phone.launch({
      language,
      user: await server.signIn(TEST_LOGINS.full.phone),
      permissions: { camera: 'denied' },
    });
    const { t, page } = phone;
    const openScanner = () =>
      phone.press(t('home.shortcuts.ScanCode'), { exact: true });
    const secondLot = page.getByRole('radio', { name: /Kyobashi East|京橋東/ });
    await phone.press(t('home.shop.title'));
    await expectText(phone, 'scanner.camera.denied.shopMessage');
    await phone.auditScreen('shop-pay-camera-denied');
    await phone.press(t('common.back'));

    await openScanner();
    await expectText(phone, 'scanner.camera.denied.message');
    await expect(secondLot).toBeVisible();
    await phone.auditScreen('scan-camera-denied');
    await phone.press(t('common.openSettings'));
    expect((await phone.getDeviceState()).systemSettingsOpenCount).toBe(1);

    await secondLot.click();
    await enterStall(phone, '3');
    await expect(getPayButton(phone, '¥660')).toBeEnabled();
    await page.getByRole('checkbox', { name: /^60/ }).click();
    await expectText(phone, 'parking.pay.timeTicketValue', {
      minutes: 60,
      amount: '¥1,320',
    });
    await expectText(phone, 'parking.pay.forfeited', { amount: '¥660' });
    await phone.auditScreen('pay-parking-value-lost');
    await phone.press(t('common.back'));

    await phone.setPermission('camera', 'granted');
    await scanCode(phone, 'https://example.com/pay');
    await expectText(phone, 'scanner.rejections.foreign');
    await phone.auditScreen('scan-foreign-code');
    expect((await phone.getDeviceState()).openedUrls).toEqual([]);

    await scanCode(phone, formatStallCode('yaesu-2', '24'));
    await expectErrorText(phone, 'stall_empty');
    await expectText(phone, 'parking.pay.otherStall');
    await phone.auditScreen('pay-parking-empty-stall');
    await phone.press(t('parking.pay.otherStall'));
    await expect(phone.getField(t('parking.stall.label'))).toBeVisible();
    await phone.press(t('common.back'));

    await openScanner();
    await scanCode(phone, formatStallCode('yaesu-2'));
    await page.getByRole('checkbox', { name: '¥300' }).click();
    await expect(getPayButton(phone, '¥800')).toBeEnabled();
    await phone.auditScreen('pay-parking-ticket');
    await phone.press(t('common.back'));

    await expectText(phone, 'home.otherSessions');
    await phone.updateDevice({ isOnline: false });
    await expectText(phone, 'home.offline');
    await phone.auditScreen('home-offline');
    await phone.updateDevice({ isOnline: true });
    await phone.press(t('home.dismiss.confirm'));
    await expectText(phone, 'home.dismiss.message');
    await phone.auditScreen('home-dismiss');
    await phone.press(t('home.dismiss.confirm'), { exact: true });
    await expect(phone.getText(t('home.otherSessions'))).toBeHidden();
    await expect(phone.getText('¥660').first()).toBeVisible();
  });
}

test("the simulator's codes reach the app through its camera and as links", async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`${process.env.PAGES_URL}?api=${server.apiUrl}`);
  const app = page.frameLocator('iframe[title=Phone]');
  const panel = page.getByRole('region', { name: 'Codes to scan' });
  const getButton = (parent, name) =>
    parent.getByRole('button', { name, exact: true });
  await page.getByRole('button', { name: TEST_LOGINS.full.label }).click();
  await getButton(app, 'Scan').click();
  await expect(app.getByRole('img', { name: 'Camera preview' })).toBeVisible();
  await page.getByRole('tab', { name: 'Codes to scan' }).click();

  await getButton(panel, 'Foreign code').click();
  await expect(app.getByText("isn't a Komadome code")).toBeVisible();
  await getButton(panel, 'Stall code').click();
  await expect(getButton(app, 'Pay ¥1,100')).toBeEnabled();

  await panel.getByLabel('Read with').selectOption({ index: 1 });
  await getButton(panel, 'New ticket').click();
  await getButton(app, 'Add ticket').click();
  await expect(app.getByText('Tickets · 1 of 3')).toBeVisible();
  await getButton(panel, 'Shop code for ¥1,250').click();
  await expect(getButton(app, 'Pay ¥1,250')).toBeEnabled();
});
