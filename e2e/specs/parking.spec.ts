import { LANGUAGES } from '@komadome/core';
import { TEST_CARDS } from '../../dev/testData';
import { TEST_LOT_POSITION } from '../../dev/testing/createScenarios';
import { expect, test } from '../support/fixtures';
import {
  enterStall,
  expectErrorText,
  expectText,
  formatStallCode,
  getPayButton,
  listCharges,
  resumeApp,
} from '../support/parkingSteps';

const DISTANT_POSITION = { lat: 35.62, lng: 139.78, accuracyMeters: 10 };

for (const language of LANGUAGES) {
  const getLotName = (lot) => (language === 'en' ? lot.nameEn : lot.name);

  test(`acceptance check 4: 95 minutes at ¥220 per 20 cost ¥1,100, and Home follows the stay until the car leaves (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser();
    const lot = await server.createLot({
      address: '東京都中央区京橋2丁目',
      addressEn: 'Kyobashi 2, Chuo-ku, Tokyo',
    });
    await phone.launch({ language, user });
    const { t } = phone;
    await expectText(phone, 'home.idle.enterStall');
    await phone.auditScreen('home-idle');

    await phone.press(getLotName(lot));
    await expect(phone.getField(t('parking.stall.label'))).toBeFocused();
    await enterStall(phone, '12345');
    await expectErrorText(phone, 'invalid_stall_no');
    await enterStall(phone, '12');
    await expectErrorText(phone, 'stall_empty');
    await phone.auditScreen('stall-entry-empty');

    await server.parkCar(lot);
    await enterStall(phone, '０１２');
    await expect(getPayButton(phone, '¥1,100')).toBeEnabled();
    await expectText(phone, 'checkout.pay.earnsPoints', { points: 11 });
    await phone.auditScreen('pay-parking');

    await phone.relaunch();
    await expectText(phone, 'parking.session.labels.accruing');
    await expect(phone.getText('¥1,100').first()).toBeVisible();
    await expect(phone.getText('¥1,320').first()).toBeVisible();
    await phone.auditScreen('home-parked');
    await phone.press(t('parking.session.payNow'));
    await getPayButton(phone, '¥1,100').click();
    await expectText(phone, 'checkout.result.paid');
    await phone.press(t('common.done'));
    await expectText(phone, 'parking.session.labels.paid');
    await phone.auditScreen('home-paid');

    // The distance tells the row of Pay nearby from the button that dismisses the session.
    await phone.press(new RegExp(`^${getLotName(lot)}\\s*\\d+\\sm`));
    await enterStall(phone, '12');
    await expectErrorText(phone, 'session_already_paid');
    await server.advanceClock(16 * 60);
    await phone.press(t('common.back'));
    await expectText(phone, 'parking.session.labels.overstay');
    await phone.auditScreen('home-overstay');
    await phone.press(t('parking.session.payNow'));
    await expectText(phone, 'parking.session.overstay');
    await expect(getPayButton(phone, '¥220')).toBeEnabled();
    await phone.auditScreen('pay-parking-overstay');

    await server.advanceClock(11 * 60);
    await resumeApp(phone);
    await expectText(phone, 'parking.pay.priceChanged', {
      previous: '¥220',
      amount: '¥440',
    });
    await phone.auditScreen('pay-parking-new-price');
    await getPayButton(phone, '¥440').click();
    await phone.press(t('common.done'));
    await expectText(phone, 'parking.session.labels.paid');
    await server.removeCar(lot);
    await resumeApp(phone);
    await expectText(phone, 'home.idle.title');
    expect(await listCharges(server, user)).toMatchObject([
      { amountYen: 1100, status: 'succeeded' },
      { amountYen: 440, status: 'succeeded' },
    ]);
  });

  test(`a light user confirms the lot under a poor fix, sees the fee from afar and pays only within 300 m (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser({ tier: 'light' });
    const lot = await server.createLot({
      name: '東京駅八重洲口グランドタワー地下第2駐車場',
      nameEn: 'Tokyo Station Yaesu Grand Tower Underground No. 2',
    });
    await server.parkCar(lot, { minutesAgo: 81 });
    await phone.launch({
      language,
      user,
      position: null,
      permissions: { location: 'undetermined' },
    });
    const { t } = phone;
    await expectText(phone, 'parking.nearby.permissionHint');
    await expectText(phone, 'home.idle.findParking');
    await phone.auditScreen('home-no-location');
    await phone.press(t('common.turnOnLocation'));
    await expectText(phone, 'parking.nearby.noFix');

    await phone.updateDevice({
      position: { ...TEST_LOT_POSITION, accuracyMeters: 150 },
    });
    await expectText(phone, 'parking.inaccurate.note');
    await phone.press(getLotName(lot));
    await enterStall(phone, '12');
    await expectText(phone, 'parking.inaccurate.confirm');
    await phone.auditScreen('stall-entry-confirm-lot');
    await phone.press(t('parking.inaccurate.confirm'));
    await expect(getPayButton(phone, '¥1,100')).toBeEnabled();

    await phone.setPermission('location', 'denied');
    await expectErrorText(phone, 'location_required');
    await expect(getPayButton(phone, '¥1,100')).toBeDisabled();
    await phone.updateDevice({ position: DISTANT_POSITION });
    await phone.setPermission('location', 'granted');
    await phone.press(t('common.back'));
    await expect(phone.getButton(t('parking.stall.submit'))).toBeDisabled();
    await phone.press(t('common.back'));
    await expectText(phone, 'parking.nearby.none');
    await phone.press(t('parking.session.payNow'));
    await expectErrorText(phone, 'out_of_range');
    await expectText(phone, 'parking.session.labels.accruing');
    await phone.auditScreen('pay-parking-out-of-range');

    await phone.updateDevice({ position: TEST_LOT_POSITION });
    server.processor.scriptedChargeOutcomes.push('pending');
    await getPayButton(phone, '¥1,100').click();
    await expectText(phone, 'checkout.result.processing');
    await server.advanceClock(11);
    await phone.press(t('checkout.result.checkLater'));
    await expectText(phone, 'home.viewPayment');
    await phone.auditScreen('home-paying');
    await phone.press(t('home.viewPayment'));
    const [{ paymentId }] = await listCharges(server, user);
    await server.processor.completeCharge(paymentId);
    await expectText(phone, 'checkout.result.paid');
  });
}

test('a retry after a wallet cancel succeeds at the quoted price, although the fee has gone up', async ({
  phone,
  server,
}) => {
  const user = await server.createUser({ card: null });
  await server.linkWallet(user);
  await server.addTicket(user);
  const lot = await server.createLot();
  await server.parkCar(lot);
  await phone.launch({ user, link: formatStallCode(lot.id) });
  const walletPage = phone.page.frameLocator('iframe[title=PayPay]');

  await phone.page.getByRole('checkbox', { name: '¥300' }).click();
  await getPayButton(phone, '¥800').click();
  await walletPage.locator('button[value=cancel]').click();
  await expectText(phone, 'checkout.result.cancelled');
  await server.advanceClock(5 * 60);
  await phone.press('Retry');
  await expectText(phone, 'parking.pay.increaseAfterHold', {
    amount: '¥1,320',
  });
  await getPayButton(phone, '¥800').click();
  await walletPage.locator('button[value=approve]').click();

  await expectText(phone, 'checkout.result.paid');
  const charges = await listCharges(server, user);
  expect(charges).toHaveLength(2);
  expect(charges.filter(({ status }) => status === 'succeeded')).toMatchObject([
    { amountYen: 800 },
  ]);
});

test('an app that is killed during 3-D Secure returns to that payment, and charges once', async ({
  phone,
  server,
}) => {
  const user = await server.createUser({ card: TEST_CARDS.challenge });
  await phone.launch({ user });
  const approveButton = phone.page
    .frameLocator('iframe[title="3D Secure"]')
    .locator('button[value=approve]');
  await phone.press('Enter stall number');
  await enterStall(phone, '12');
  await getPayButton(phone, '¥1,100').click();
  await expect(approveButton).toBeVisible();

  await phone.relaunch();
  await approveButton.click();

  await expectText(phone, 'checkout.result.paid');
  expect(await listCharges(server, user)).toMatchObject([
    { amountYen: 1100, status: 'succeeded' },
  ]);
});
