import { LANGUAGES } from '@komadome/core';
import { TEST_LOGINS } from '../../dev/testData';
import { bookStall } from '../support/bookStall';
import { expect, test } from '../support/fixtures';
import { expectErrorText, resumeApp } from '../support/parkingSteps';
import { verifyPhone } from '../support/verifyPhone';

async function listNotificationTitles(phone) {
  return (await phone.getDeviceState()).scheduledNotifications.map(
    ({ title }) => title
  );
}

for (const language of LANGUAGES) {
  test(`a visitor reads the notices, signs in, changes number and upgrades (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    await phone.launch({
      language,
      permissions: { location: 'approximate', camera: 'undetermined' },
    });
    const { t, page } = phone;
    await phone.press(t('auth.browseMap'));
    await phone.openTab('Settings');
    await phone.auditScreen('settings-visitor');

    await phone.press(t('settings.permissions.title'));
    await expect(
      phone.getText(t('settings.permissions.location.approximate'))
    ).toBeVisible();
    await phone.auditScreen('permissions');
    await phone.press(t('settings.permissions.camera.allow'));
    await phone.press(t('common.openSettings'));
    await phone.setPermission('location', 'denied');
    await expect(
      phone.getText(t('settings.permissions.location.denied'))
    ).toBeVisible();
    expect(await phone.getDeviceState()).toMatchObject({
      permissions: { camera: 'granted' },
      systemSettingsOpenCount: 1,
    });
    await phone.press(t('common.back'));

    await phone.press(t('settings.privacy.title'));
    await expect(
      phone.getText(t('settings.privacy.recipients.text'))
    ).toContainText('Yandex');
    await phone.auditScreen('privacy');
    await phone.press(t('common.back'));

    await phone.press(t('settings.licences.title'));
    await expect(phone.getText('Geolonia 住所データ')).toBeVisible();
    await phone.auditScreen('licences');
    await phone.press('BIZ UDPGothic');
    await expect(
      phone.getText('Copyright 2022 The BIZ UDGothic')
    ).toBeVisible();
    await phone.auditScreen('licence-notice');
    await phone.press(t('common.close'));
    await phone.press(t('common.back'), { exact: true });

    await phone.press(t('auth.signInPrompt.action'));
    await verifyPhone(phone, server, TEST_LOGINS.light.phone);
    await expect(phone.getText('Mastercard •••• 4444')).toBeVisible();
    await phone.auditScreen('settings-light');

    await phone.press('090-0000-0001');
    await phone.getField(t('auth.phone.label')).fill(TEST_LOGINS.light.phone);
    await expect(phone.getText(t('settings.phone.unchanged'))).toBeVisible();
    await verifyPhone(phone, server, TEST_LOGINS.full.phone);
    await expectErrorText(phone, 'phone_in_use');
    await phone.auditScreen('change-phone');
    await verifyPhone(phone, server, '+818055556666');
    await expect(phone.getText(t('settings.phone.changed'))).toBeVisible();
    await phone.auditScreen('change-phone-done');
    await phone.press(t('common.done'));
    await expect(phone.getButton('080-5555-6666')).toBeVisible();

    await phone.press(t('auth.upgrade.title'));
    await phone.getField(t('auth.profile.name')).fill('鈴木 太郎');
    await phone.getField(t('auth.profile.birthDate')).fill('1992年3月8日');
    await phone.getField(t('auth.profile.email')).fill('taro@example.com');
    await phone.auditScreen('upgrade');
    await phone.press(t('auth.profile.becomeMember'));
    await expect(
      page.getByRole('tab', { name: t('common.tabs.Card') })
    ).toHaveAttribute('aria-selected', 'true');

    await phone.openTab('Settings');
    await phone.press('taro@example.com');
    await expect(phone.getField(t('auth.profile.birthDate'))).toHaveValue(
      '1992/03/08'
    );
    await phone
      .getField(t('auth.profile.name'))
      .fill('Wolfeschlegelsteinhausenbergerdorff Hubert Blaine');
    await phone.auditScreen('edit-profile');
    await phone.press(t('common.save'));
    await expect(phone.getText('Hubert Blaine').last()).toBeVisible();
    await phone.auditScreen('settings-long-name');
    await phone.press(t('settings.language.title'));
    await phone.auditScreen('language');
  });

  test(`a member's reminders end with the account, which a pending payment keeps open (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser();
    const lot = await server.createLot();
    await server.parkCar(lot);
    const { qrPayload } = await user.call('issueQrToken', {
      body: { purpose: 'machinePay' },
    });
    await server.scanAtMachine(lot, qrPayload);
    await bookStall(user, '01T15:00', '01T16:00');
    await bookStall(user, '01T18:00', '01T20:00');
    await phone.launch({
      language,
      user,
      permissions: { notifications: 'denied' },
    });
    const { t } = phone;
    await phone.openTab('Settings');
    await expect(phone.getButton('Visa •••• 4242')).toBeVisible();
    await phone.auditScreen('settings-member');

    await phone.press(t('reminders.blocked'));
    await phone.auditScreen('reminders-denied');
    await phone.setPermission('notifications', 'granted');
    await expect.poll(() => listNotificationTitles(phone)).toHaveLength(2);
    await phone.auditScreen('reminders');
    await server.removeCar(lot);
    await resumeApp(phone);
    await expect
      .poll(() => listNotificationTitles(phone))
      .toEqual([t('reminders.freeCancellation.title', { time: '17:00' })]);
    await phone.press(t('common.back'));

    server.processor.scriptedChargeOutcomes.push('requires_action');
    const payment = await server.payAtShop(
      user,
      await server.createShop(),
      500
    );
    await phone.press(t('settings.deletion.title'));
    await expectErrorText(phone, 'deletion_blocked_by_payment');
    await expect(phone.getButton(t('settings.deletion.action'))).toBeDisabled();
    await phone.auditScreen('delete-account-blocked');
    await user.call('cancelPayment', { params: { id: payment.id } });
    await expect(phone.getButton(t('settings.deletion.action'))).toBeEnabled();
    await phone.auditScreen('delete-account');

    await phone.press(t('settings.deletion.action'));
    await phone.auditScreen('delete-account-confirmation');
    await phone.press(t('settings.deletion.confirm'));
    await expect(
      phone.getText(t('auth.signOutNotices.accountDeleted'))
    ).toBeVisible();
    await expect.poll(() => listNotificationTitles(phone)).toEqual([]);
    await expect(user.call('getMe')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
}
