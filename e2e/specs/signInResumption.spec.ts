import { formatQrPayload } from '@komadome/core';
import { generatePhone } from '../../dev/testing/createScenarios';
import { expect, test } from '../support/fixtures';
import { verifyPhone } from '../support/verifyPhone';

test("a visitor who signs up from a members' screen resumes there, above Home", async ({
  phone,
  server,
}) => {
  const shop = await server.createShop();
  await phone.launch({
    link: formatQrPayload({ kind: 'shop', shopId: shop.id, amountYen: 1250 }),
  });

  await phone.press('Sign in or sign up');
  await verifyPhone(phone, server, generatePhone());
  await phone.getField('Name').fill('高橋 健');
  await phone.getField('Birth date').fill('19851120');
  await phone.getField('Email').fill('ken@example.com');
  await phone.press('Become a full member');

  await expect(phone.getText(shop.nameEn)).toBeVisible();
  await phone.press('Back');
  await expect(phone.page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true'
  );
});
