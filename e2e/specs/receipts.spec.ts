import { LANGUAGES } from '@komadome/core';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PDFParse } from 'pdf-parse';
import { TEST_LOGINS } from '../../dev/testData';
import { expect, test } from '../support/fixtures';

const EXPECTED_PDF_TEXTS = {
  en: [
    'Receipt',
    '1 Feb 2027',
    'Kyobashi 2-chome',
    'Issued to 株式会社あおば商事',
    'Consumption tax included ¥72',
  ],
  ja: [
    '領収書',
    '2027年2月1日',
    '京橋2丁目',
    '株式会社あおば商事 様',
    '内消費税 ¥72',
  ],
};

async function payForParking(server, user, lotFields, paymentFields) {
  const lot = await server.createLot(lotFields);
  const { stallNo } = await server.parkCar(lot, { minutesAgo: 85 });
  const quote = await user.call('createQuote', {
    body: { lotId: lot.id, stallNo },
  });
  return server.payQuote(user, quote, paymentFields);
}

/** Presses the button and returns the file that reaches the fake share sheet, which downloads it. */
async function pressToShare(phone, name) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 90_000 }),
    phone.press(name, { exact: true }),
  ]);
  return download;
}

async function extractPdfText(download) {
  const parser = new PDFParse({ data: await readFile(await download.path()) });
  const { text, total: pageCount } = await parser.getText();
  await parser.destroy();
  expect(pageCount).toBe(1);
  return text.normalize('NFKC').replace(/\s+/g, ' ');
}

for (const language of LANGUAGES) {
  test(`acceptance check 8: Export PDF shares a PDF with the receipt number, date, lot, amount and method (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.signIn(TEST_LOGINS.full.phone);
    const [method] = (await user.call('listPaymentMethods')).items;
    const ticket = await server.addTicket(user);
    const { receiptNo } = await payForParking(
      server,
      user,
      {},
      { methodId: method.id, ticketIds: [ticket.id] }
    );
    await phone.launch({ language, user });
    const { t, page } = phone;
    await phone.openTab('Receipts');
    await phone.press(t('receipts.exportPdf'));
    await phone
      .getField(t('receipts.form.addressee'))
      .fill('株式会社あおば商事');
    await phone.auditScreen('receipt-export');
    const download = await pressToShare(phone, t('receipts.form.submit'));

    expect((await phone.getDeviceState()).sharedFiles).toMatchObject([
      { fileName: `receipt-${receiptNo}.pdf`, mimeType: 'application/pdf' },
    ]);
    await download.saveAs(
      fileURLToPath(
        new URL(`../screenshots/receipt-${language}.pdf`, import.meta.url)
      )
    );
    const text = await extractPdfText(download);
    for (const expectedText of [
      ...EXPECTED_PDF_TEXTS[language],
      receiptNo,
      '¥800',
      'Visa •••• 4242',
      server.context.config.issuer.registrationNo,
    ]) {
      expect(text).toContain(expectedText);
    }
    expect(text).not.toContain('再発行');
    await expect(
      page.getByRole('img', { name: t('receipts.pdfLabel') })
    ).toBeVisible();
    await phone.auditScreen('receipt-pdf');

    await phone.press(t('common.back'));
    await phone.press('¥800');
    await expect(phone.getText(t('receipts.document.reissued'))).toBeVisible();
    await phone.auditScreen('receipt-detail');

    await phone.press(t('common.back'));
    await phone.press(t('receipts.month.earlier'));
    await expect(phone.getButton('¥1,480')).toBeVisible();
    await phone.auditScreen('receipts');
    await phone.press(/2027/);
    await phone.auditScreen('receipts-months');
  });
}

test('markup and formulas stay text in a reissued Japanese PDF and in the CSV @screens', async ({
  phone,
  server,
}) => {
  const lotName = '=1+1 <b>京橋</b> &amp; "$t(common.done)"';
  const addressee = '@SUM(A1) <img src=x> {{date}} 御中';
  const user = await server.createUser();
  await phone.launch({ user });
  await phone.openTab('Receipts');
  await expect(phone.getText('No receipts yet')).toBeVisible();
  await phone.auditScreen('receipts-empty');

  const payment = await payForParking(server, user, {
    name: lotName,
    nameEn: null,
  });
  await user.call('exportReceipt', {
    params: { paymentId: payment.id },
    body: { addressee },
  });
  await server.admin('refundPayment', { params: { id: payment.id } });
  await phone.relaunch();
  await phone.openTab('Receipts');
  await expect(phone.getText('1 payment · total after refunds')).toBeVisible();
  await phone.auditScreen('receipts-refunded');

  const csvDownload = await pressToShare(phone, 'Export CSV');
  const csv = await readFile(await csvDownload.path(), 'utf8');
  expect(csvDownload.suggestedFilename()).toBe('komadome-receipts-2027-02.csv');
  expect(csv).toMatch(/^\ufeffPaid at,/);
  expect(csv).toContain(`,"'=1+1 <b>京橋</b> &amp; ""$t(common.done)""",`);
  expect(csv).toContain(`,'${addressee}\r\n`);

  await phone.press('Export PDF');
  await phone.page.getByRole('radio', { name: '日本語' }).click();
  await expect(phone.getField('Addressee (optional)')).toBeHidden();
  const download = await pressToShare(phone, 'Export and share');
  const text = await extractPdfText(download);
  for (const expectedText of [lotName, addressee, '再発行', '返金済み']) {
    expect(text).toContain(expectedText);
  }
  expect(text).not.toContain('様');
});
