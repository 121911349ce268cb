import { DAY_MS, formatInteger, LANGUAGES } from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../../dev/testData';
import { TEST_FEE_RULE } from '../../dev/testing/createScenarios';
import { expect, test } from '../support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

function scanCard(facility, scanPayload, amountYen) {
  return facility.call('scanMemberCard', {
    body: { transactionId: randomUUID(), scanPayload, amountYen },
  });
}

function expectBalance(page, balance) {
  return expect(
    page
      .getByTestId('points-balance')
      .getByText(formatInteger(balance), { exact: true })
      .filter({ visible: true })
  ).toBeVisible();
}

test('acceptance check 6: paying ¥1,250 credits 12 points, and the Card tab shows the balance', async ({
  phone,
  server,
}) => {
  const lot = await server.createLot({
    feeRules: [{ ...TEST_FEE_RULE, unitYen: 250 }],
  });
  await server.parkCar(lot, { minutesAgo: 81 });
  const user = await server.createUser();
  await phone.launch({ user });
  await phone.openTab('Card');
  await expectBalance(phone.page, 0);

  await phone.openTab('Home');
  await phone.press(phone.t('home.shortcuts.MachinePayment'));
  await expect(
    phone.page.getByRole('img', { name: 'Payment QR code' })
  ).toBeVisible();
  const { netYen } = await server.scanAtMachine(
    lot,
    await phone.readDisplayedCode()
  );
  expect(netYen).toBe(1250);
  await expect(phone.getText('+12 points')).toBeVisible();
  await phone.press('Done');

  await phone.openTab('Card');
  await expectBalance(phone.page, 12);
  await phone.press('Points history');
  await phone.press(/Kyobashi 2-chome.*\+12\spt/);
  await expect(phone.getButton('Export PDF')).toBeVisible();
  await expect(phone.getText('¥1,250').first()).toBeVisible();
});

for (const deviceScaleFactor of [1, 2]) {
  test.describe(`at a device scale factor of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('both codes decode from screenshots at 320 and 390 px, on the card and enlarged', async ({
      phone,
      server,
    }) => {
      const user = await server.createUser();
      await phone.launch({ user });
      await phone.openTab('Card');
      const qrPayload = await phone.readDisplayedCode();
      const codes = [
        ['Enlarge QR code', 'QRCode', qrPayload],
        ['Enlarge barcode', 'Code128', user.memberNo],
      ];

      for (const viewport of VIEWPORTS) {
        await phone.page.setViewportSize(viewport);
        for (const [buttonName, format, expectedText] of codes) {
          expect(await phone.readDisplayedCode(format)).toBe(expectedText);
          await phone.press(buttonName);
          await expect(phone.getButton('Close')).toBeVisible();
          expect(await phone.readDisplayedCode(format)).toBe(expectedText);
          await phone.press('Close');
        }
      }
      await scanCard(await server.createFacility(), qrPayload, 500);
      await expectBalance(phone.page, 5);
    });
  });
}

for (const language of LANGUAGES) {
  test(`a member earns points at a facility, browses history and benefits, and shows the card offline (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const facility = await server.createKeyCaller({
      role: 'facility',
      lotId: 'yaesu-books',
    });
    const user = await server.signIn(TEST_LOGINS.full.phone);
    const { balance } = await user.call('listPoints');
    await phone.launch({ language, user });
    const { t, page } = phone;
    await phone.openTab('Card');
    const qrPayload = await phone.readDisplayedCode();
    await expectBalance(page, balance);
    await phone.auditScreen('member-card');

    await phone.press(t('memberCard.enlarge.barcode'));
    await phone.auditScreen('member-card-barcode');
    await scanCard(facility, await phone.readDisplayedCode('Code128'), 3800);
    await expect(page.getByRole('status').getByText('+38 pt')).toBeVisible();
    await expectBalance(page, balance + 38);
    await phone.auditScreen('member-card-earned');

    await phone.press(t('memberCard.history.title'));
    await expect(page.getByRole('img', { name: /\+38\spt/ })).toBeVisible();
    await expect(
      phone.getText(t('memberCard.history.reasons.facility')).first()
    ).toBeVisible();
    await phone.auditScreen('points-history');
    await phone.press(t('common.back'));

    await phone.press(t('memberCard.benefits.title'));
    await expect(
      phone.getText(t('memberCard.benefits.nearestFirst'))
    ).toBeVisible();
    await phone.auditScreen('benefits');
    await phone.press(t('memberCard.benefits.showCard'));

    await phone.updateDevice({ isOnline: false });
    await phone.relaunch();
    await phone.openTab('Card');
    expect(await phone.readDisplayedCode()).toBe(qrPayload);
    await expectBalance(page, balance + 38);
    await phone.auditScreen('member-card-offline');

    await page.clock.setSystemTime(Date.now() + DAY_MS);
    await phone.relaunch();
    await phone.openTab('Card');
    await expect(
      page.getByRole('heading', { name: t('common.connectionNeeded') })
    ).toBeVisible();
    await phone.auditScreen('member-card-expired');
  });
}

test.describe('in the simulator', () => {
  test.use({ viewport: { width: 1360, height: 900 }, deviceScaleFactor: 1 });

  test('the facility terminal scans the displayed codes and issues a ticket', async ({
    page,
    server,
  }) => {
    await page.goto(`${process.env.PAGES_URL}?api=${server.apiUrl}`);
    const app = page.frameLocator('iframe[title=Phone]');
    const panel = page.getByRole('region', { name: 'Facility terminal' });
    const press = (name) => panel.getByRole('button', { name }).click();
    await page.getByRole('button', { name: TEST_LOGINS.full.label }).click();
    await expect(app.getByRole('tab', { name: 'Card' })).toBeVisible();
    await page.getByRole('tab', { name: 'Facility and shop' }).click();
    await press('Scan the barcode');
    await expect(panel).toContainText('The phone is not showing a barcode.');

    await app.getByRole('tab', { name: 'Card' }).click();
    await expect(
      app.getByRole('button', { name: 'Enlarge QR code' })
    ).toBeVisible();
    await press('Scan the QR code');
    await expect(app.getByText('Today +24 pt')).toBeVisible();
    await panel.getByLabel('Purchase in yen').fill('￥１，０５０');
    await app.getByRole('button', { name: 'Enlarge barcode' }).click();
    await expect(
      app
        .getByRole('dialog')
        .getByRole('img', { name: 'Member barcode' })
        .locator('path')
    ).toBeVisible();
    await press('Scan the barcode');
    await expect(app.getByText('Today +10 pt')).toBeVisible();
    await expect(panel).toContainText('5% off stationery and gifts');

    await press('Issue a ticket');
    const ticketCode = await panel.locator('strong').innerText();
    const user = await server.createUser();
    expect(
      await user.call('claimTicket', { body: { ticketCode } })
    ).toMatchObject({
      valueYen: 300,
      issuerFacilityEn: 'Yaesu Books',
    });
  });
});
