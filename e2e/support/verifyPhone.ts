import { expect } from '@playwright/test';

/** Completes the phone number and SMS code steps. phoneNumber is E.164. */
export async function verifyPhone(phone, server, phoneNumber) {
  await phone.getField(phone.t('auth.phone.label')).fill(phoneNumber);
  await phone.press(phone.t('auth.phone.send'));
  const codeField = phone.getField(phone.t('auth.code.label'));
  await expect(codeField).toBeVisible();
  await codeField.fill(
    server.smsGateway.listMessages(phoneNumber)[0].verificationCode
  );
}
