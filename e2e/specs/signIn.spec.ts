import { LANGUAGES } from '@komadome/core';
import { TEST_LOGINS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';
import { expectErrorText } from '../support/parkingSteps';
import { verifyPhone } from '../support/verifyPhone';

for (const language of LANGUAGES) {
  test(`a light sign-up explains each mistake and ends on Home (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    await phone.launch({ language });
    const { t } = phone;
    await expect(phone.getButton(t('auth.lightSignUp'))).toBeVisible();
    await phone.auditScreen('welcome');

    await phone.press(t('auth.lightSignUp'));
    await phone.getField(t('auth.phone.label')).fill('03-1234-5678');
    await phone.press(t('auth.phone.send'));
    await expectErrorText(phone, 'invalid_phone');
    await phone.getField(t('auth.phone.label')).fill('+81 80 1234 5678');
    await expect(phone.getField(t('auth.phone.label'))).toHaveValue(
      '080-1234-5678'
    );
    await phone.auditScreen('phone-number');

    await phone.press(t('auth.phone.send'));
    await expect(phone.getField(t('auth.code.label'))).toBeVisible();
    const { verificationCode } =
      server.smsGateway.listMessages('+818012345678')[0];
    await phone
      .getField(t('auth.code.label'))
      .fill(verificationCode === '123456' ? '654321' : '123456');
    await expectErrorText(phone, 'sms_code_incorrect');
    await phone.auditScreen('sms-code');

    await phone.getField(t('auth.code.label')).fill(verificationCode);
    await phone.page
      .getByRole('radio', { name: t('auth.profile.full') })
      .click();
    await phone.getField(t('auth.profile.birthDate')).fill('2999/01/01');
    await phone.press(t('auth.profile.becomeMember'));
    await expectErrorText(phone, 'invalid_email');
    await phone.auditScreen('profile-full');

    await phone.page
      .getByRole('radio', { name: t('auth.profile.light') })
      .click();
    await phone.getField(t('auth.profile.nickname')).fill('けん');
    await phone.auditScreen('profile-light');
    await phone.press(t('auth.profile.finish'));
    await expect(
      phone.page.getByRole('tab', { name: t('common.tabs.Home') })
    ).toHaveAttribute('aria-selected', 'true');
  });
}

test('an existing account skips profile setup and stays signed in after a relaunch', async ({
  phone,
  server,
}) => {
  await phone.launch();
  await phone.press('Sign in');
  await verifyPhone(phone, server, TEST_LOGINS.full.phone);
  await expect(phone.getButton('Show QR')).toBeVisible();

  await phone.relaunch();

  await expect(phone.getButton('Show QR')).toBeVisible();
});
