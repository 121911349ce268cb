import { applyReceiptExport } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { buildList, buildPayment } from '../support/entities';
import { applyChange, fillField, press, renderApp } from '../support/renderApp';

const ADDRESSEE_LABEL = 'Addressee (optional)';

/** Opens the Receipts tab on a server that holds one receipt. A fake PDF is { html }. */
async function openReceipts(fields = {}) {
  const receipt = {
    ...buildPayment(),
    paymentId: 'payment-1',
    issuerName: '駒止パーキング株式会社',
    invoice: { registrationNo: 'T9234567890123', taxPercent: 10, taxYen: 100 },
    refundedAt: null,
    addressee: null,
    exportCount: 0,
    ...fields,
  };
  const documentExporter = {
    createPdf: jest.fn(async (html) => ({ html })),
    createCsv: jest.fn(),
    shareFile: jest.fn(async () => {}),
  };
  const app = await renderApp({
    serviceOverrides: { documentExporter },
    handlers: {
      listReceiptMonths: () =>
        buildList([{ month: '2027-02', receiptCount: 1, totalYen: 1100 }]),
      listReceipts: () => buildList([receipt]),
      getReceipt: () => receipt,
      exportReceipt: ({ body }) =>
        Object.assign(receipt, applyReceiptExport(receipt, body.addressee)),
    },
  });
  await press('Receipts', 'tab');
  const getSharedHtml = () => documentExporter.shareFile.mock.lastCall[0].html;
  return { ...app, ...documentExporter, receipt, getSharedHtml };
}

async function exportPdf(addressee) {
  await press(/^Export PDF/);
  if (addressee) {
    await fillField(ADDRESSEE_LABEL, addressee);
  }
  await press('Export and share');
}

test('a failure to create the PDF is shown, records no export and keeps the addressee', async () => {
  const { receipt, createPdf, getSharedHtml } = await openReceipts();
  createPdf.mockRejectedValueOnce(new Error('ENOSPC'));

  await exportPdf('Aoba Ltd');
  expect(screen.getByText(/The PDF couldn't be created/)).toBeOnTheScreen();
  expect(receipt.exportCount).toBe(0);

  await exportPdf();
  expect(getSharedHtml()).toContain('Issued to Aoba Ltd');
  expect(getSharedHtml()).not.toContain('再発行');
  expect(receipt.exportCount).toBe(1);
});

test('a retry after a lost response delivers the recorded first copy', async () => {
  const { api, receipt, shareFile, getSharedHtml } = await openReceipts();
  const { exportReceipt } = api.handlers;
  api.handlers.exportReceipt = (request) => {
    exportReceipt(request);
    throw new TypeError('Network request failed');
  };

  await exportPdf('Aoba Ltd');
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();

  await exportPdf();
  expect(getSharedHtml()).toContain('Issued to Aoba Ltd');
  expect(getSharedHtml()).not.toContain('再発行');
  expect(receipt.exportCount).toBe(1);
});

test('the PDF shows the copy that the server issued when another device exports first', async () => {
  const { receipt, createPdf, getSharedHtml } = await openReceipts();
  createPdf.mockImplementationOnce(async (html) => {
    Object.assign(receipt, applyReceiptExport(receipt, 'Wakaba Ltd'));
    return { html };
  });

  await exportPdf('Aoba Ltd');

  expect(getSharedHtml()).toContain('Issued to Wakaba Ltd');
  expect(getSharedHtml()).toContain('再発行');
});

test('sharing again after a failure of the share sheet is not a reissue', async () => {
  const { receipt, shareFile } = await openReceipts();
  shareFile.mockRejectedValueOnce(new Error('No activity'));

  await exportPdf();
  expect(screen.getByText(/share sheet couldn't be opened/)).toBeOnTheScreen();
  await press('Share PDF');

  const { file } = screen.getByTestId('PdfView').props;
  expect(shareFile.mock.calls).toEqual([[file], [file]]);
  expect(receipt.exportCount).toBe(1);
});

test('an addressee over 60 characters is refused beside its field, and is not discarded without a question', async () => {
  const { createPdf } = await openReceipts();

  await exportPdf('あ'.repeat(61));
  expect(screen.getByText('This is too long.')).toBeOnTheScreen();
  expect(createPdf).not.toHaveBeenCalled();

  await press('Close');
  await press('Back');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('a shop payment exports a 利用明細 without tax or a registration number', async () => {
  const { getSharedHtml } = await openReceipts({
    context: 'shop',
    invoice: null,
    purchase: {
      payeeName: '喫茶つばめ',
      stallNo: null,
      startAt: null,
      endAt: null,
    },
  });

  await press(/^Export PDF/);
  await press('日本語', 'radio');
  await press('Export and share');

  expect(getSharedHtml()).toMatch(
    /lang="ja".*<h1>利用明細.*適格請求書ではありません.*喫茶つばめ/s
  );
  expect(getSharedHtml()).not.toMatch(/登録番号|消費税|車室/);
});

test('a failure to write the CSV is shown', async () => {
  const { createCsv, shareFile } = await openReceipts();
  createCsv.mockRejectedValueOnce(new Error('ENOSPC'));

  await press('Export CSV');

  expect(screen.getByText(/The CSV couldn't be exported/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('the list shows a refund on return to the tab, and stays readable offline', async () => {
  const { device, receipt } = await openReceipts();
  await press('Home', 'tab');
  receipt.refundedAt = receipt.paidAt;

  await press('Receipts', 'tab');
  await applyChange(() => device.update({ isOnline: false }));

  expect(screen.getByText('Today 14:20 · Refunded')).toBeOnTheScreen();
  expect(screen.getByText(/Newer receipts may be missing/)).toBeOnTheScreen();
});

test('Back is blocked during an export, so that the recorded copy is delivered', async () => {
  const { createPdf, getSharedHtml } = await openReceipts();
  let finishPdf;
  createPdf.mockImplementationOnce(
    (html) => new Promise((resolve) => (finishPdf = () => resolve({ html })))
  );
  await exportPdf('Aoba Ltd');

  await press('Back');
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
  await applyChange(finishPdf);

  expect(getSharedHtml()).toContain('Issued to Aoba Ltd');
});

test("the CSV export's connection error is cleared on reconnection", async () => {
  const { device } = await openReceipts();
  await applyChange(() => device.update({ isOnline: false }));
  await press('Export CSV');
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();

  await applyChange(() => device.update({ isOnline: true }));

  expect(screen.queryByText('Connection needed.')).toBeNull();
});
