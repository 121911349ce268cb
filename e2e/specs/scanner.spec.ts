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
    await expect(phone.getText('¥660')).toBeVisible();
  });
}
