import { formatQrPayload, translateErrorCode } from '@komadome/core';
import { expect } from '@playwright/test';

export async function enterStall(phone, stallNo) {
  await phone.getField(phone.t('parking.stall.label')).fill(stallNo);
  await phone.press(phone.t('parking.stall.submit'));
}

export function getPayButton(phone, amount) {
  return phone.getButton(phone.t('checkout.pay.submit', { amount }));
}

export function formatStallCode(lotId, stallNo = '12') {
  return formatQrPayload({ kind: 'stall', lotId, stallNo });
}

/** Waits for the camera, then shows it payload for three frames. */
export async function scanCode(phone, payload) {
  await expect(
    phone.page.getByRole('img', { name: phone.t('scanner.viewfinder') })
  ).toBeVisible();
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
    await phone.showCodeToCamera(payload);
  }
}

/** A resume refetches at once, which saves waiting for a poll. */
export async function resumeApp(phone) {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

export function expectText(phone, key, values) {
  return expect(
    phone.getText(phone.t(key, values), { exact: true })
  ).toBeVisible();
}

export function expectErrorText(phone, errorCode) {
  return expect(
    phone.getText(translateErrorCode(errorCode, phone.language), {
      exact: true,
    })
  ).toBeVisible();
}

/** Lists the processor's charges for user's payments, which leaves out those of the seed data. */
export async function listCharges(server, user) {
  const { items } = await user.call('listPayments', { query: {} });
  return server.processor.ledger
    .summariseCharges()
    .filter(({ paymentId }) => items.some(({ id }) => id === paymentId));
}
