import { expect, test } from '../support/fixtures';

for (const storage of ['postgres', 'memory']) {
  test.describe(`on the ${storage} store`, () => {
    test.use({
      storage,
      viewport: { width: 1360, height: 900 },
      deviceScaleFactor: 1,
      contextOptions: { reducedMotion: 'no-preference' },
    });

    test('a newcomer signs up, adds a card, pays at the simulated machine and sees the points @screens', async ({
      page,
      server,
    }) => {
      await page.goto(`${process.env.PAGES_URL}?api=${server.apiUrl}`);
      const app = page.frameLocator('iframe[title=Phone]');
      const press = (name) => app.getByRole('button', { name }).last().click();
      const saveScreenshot = (name) =>
        page.screenshot({
          path: new URL(`../screenshots/simulator/${name}.png`, import.meta.url)
            .pathname,
        });

      await press('Full member sign-up');
      await app.getByLabel('Mobile number').fill('０９０ １２３４ ５６７８');
      await press('Send code');
      const verificationCode = await page
        .getByRole('region', { name: 'SMS inbox' })
        .getByText(/^\d{6}$/)
        .innerText();
      await saveScreenshot('account');
      await app.getByLabel('6-digit code').fill(verificationCode);
      await app.getByLabel('Name').fill('鈴木 大輔');
      await app.getByLabel('Birth date').fill('1985/4/9');
      await app.getByLabel('Email').fill('daisuke@example.com');
      await press('Become a full member');

      await press('Show QR');
      await press('Add card');
      await app.getByLabel('Card number').fill('4242424242424242');
      await app.getByLabel('Expiry').fill('12/35');
      await app.getByLabel('CVC').fill('123');
      await app.getByLabel('Name on card').fill('Daisuke Suzuki');
      await press('Add card');
      await expect(
        app.getByRole('img', { name: 'Payment QR code' })
      ).toBeVisible();

      await page.getByRole('tab', { name: 'Machine' }).click();
      await saveScreenshot('machine');
      await page
        .getByRole('button', { name: "Scan the phone's QR code" })
        .click();

      await expect(app.getByRole('heading', { name: 'Paid' })).toBeVisible();
      await expect(app.getByText('+11 points')).toBeVisible();
      await expect(
        page.getByText('Last transaction: ¥1,100, succeeded')
      ).toBeVisible();
      await press('Done');
      await app.getByRole('tab', { name: 'Card' }).click();
      await expect(app.getByText('Points balance').locator('..')).toHaveText(
        /\D11\s?pt$/
      );
    });
  });
}
