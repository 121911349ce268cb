import { LANGUAGES } from '@komadome/core';
import { TEST_CARDS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';
import { expectText } from '../support/parkingSteps';

async function showQrCode(
  { phone, server },
  { userOptions, ...deviceSettings } = {}
) {
  const lot = await server.createLot();
  await server.parkCar(lot, { minutesAgo: 85 });
  await phone.launch({
    user: await server.createUser(userOptions),
    ...deviceSettings,
  });
  await phone.press(phone.t('home.shortcuts.MachinePayment'));
  return { lot, qrPayload: await phone.readDisplayedCode() };
}

for (const [storage, width] of [
  ['postgres', 390],
  ['memory', 320],
]) {
  test.describe(`on the ${storage} store at ${width} px`, () => {
    test.use({
      storage,
      viewport: { width, height: 568 },
      deviceScaleFactor: 1,
    });

    test('acceptance check 7: after 61 s a new code is shown and the old token is rejected', async ({
      phone,
      server,
    }) => {
      const { lot, qrPayload } = await showQrCode({ phone, server });

      await server.advanceClock(61);
      const newPayload = await phone.readDisplayedCode('QRCode', qrPayload);

      await expect(server.scanAtMachine(lot, qrPayload)).rejects.toMatchObject({
        code: 'qr_token_expired',
      });
      await expect(
        phone.getText('That code had expired. Show the current one.')
      ).toBeVisible();
      expect(await server.scanAtMachine(lot, newPayload)).toMatchObject({
        status: 'succeeded',
        netYen: 1100,
      });
      await expectText(phone, 'checkout.result.paid');
    });
  });
}

for (const language of LANGUAGES) {
  test(`with the socket blocked, polling alone shows a slow payment, its result and a reversal after Done (${language}) @screens`, async ({
    page,
    phone,
    server,
  }) => {
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    const { lot, qrPayload } = await showQrCode(
      { phone, server },
      { language }
    );
    server.processor.scriptedChargeOutcomes.push('pending');

    const { paymentId, transactionId } = await server.scanAtMachine(
      lot,
      qrPayload
    );
    await expectText(phone, 'checkout.result.scanned');
    await server.advanceClock(10);
    await expectText(phone, 'checkout.result.slowTitle');
    await phone.auditScreen('result-slow');

    await server.processor.completeCharge(paymentId);
    await expectText(phone, 'checkout.result.paid');

    await phone.press(phone.t('common.done'));
    await expectText(phone, 'parking.session.labels.paid');
    await lot.call('reverseMachineTransaction', { params: { transactionId } });
    await expectText(phone, 'checkout.result.reversed');
  });

  test(`a scan while offline is approved with 3-D Secure after the app is killed and relaunched (${language}) @screens`, async ({
    page,
    phone,
    server,
  }) => {
    const { lot } = await showQrCode(
      { phone, server },
      { language, userOptions: { card: TEST_CARDS.challenge } }
    );
    await phone.updateDevice({ isOnline: false });
    expect(
      await server.scanAtMachine(lot, await phone.readDisplayedCode())
    ).toMatchObject({ status: 'authorising' });
    await expectText(phone, 'machinePayment.offlineWithCode');
    await phone.auditScreen('machine-qr-offline');

    await phone.relaunch();
    await expectText(phone, 'home.offline');
    await phone.updateDevice({ isOnline: true });
    const approveButton = page
      .frameLocator(`iframe[title="${phone.t('checkout.action.cardTitle')}"]`)
      .locator('button[value=approve]');
    await expect(approveButton).toBeVisible();
    await phone.auditScreen('three-d-secure');
    await approveButton.click();

    await expectText(phone, 'checkout.result.paid');
  });
}

test("a light user's code is refused 1 km from the machine and accepted once they are there", async ({
  phone,
  server,
}) => {
  const position = { lat: 35.6801, lng: 139.7583, accuracyMeters: 12 };
  const { lot, qrPayload } = await showQrCode(
    { phone, server },
    { userOptions: { tier: 'light' }, position }
  );

  await expect(server.scanAtMachine(lot, qrPayload)).rejects.toMatchObject({
    code: 'out_of_range',
  });
  await expect(
    phone.getText('You need to be within 300 m of the lot to pay.')
  ).toBeVisible();
  await phone.updateDevice({
    position: { ...position, lat: lot.lat, lng: lot.lng },
  });
  await phone.press('Update my location');
  await server.scanAtMachine(
    lot,
    await phone.readDisplayedCode('QRCode', qrPayload)
  );

  await expectText(phone, 'checkout.result.paid');
  await expect(phone.getText(/points/)).toHaveCount(0);
});
