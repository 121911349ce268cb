import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTicketFixture } from './support/createParkingFixture';
import { advanceClockTo } from './support/reservationScenarios';
import { setUpTestServer } from './support/setUpTestServer';

const LOT_NAME = '=HYPERLINK("x"), 京橋';

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });
  let user;
  let parkingPayment;

  async function getCsv(month, language = 'en') {
    const { csv } = await user.call('getReceiptsCsv', {
      query: { month },
      headers: { 'accept-language': language },
    });
    return { csv, rows: parse(csv, { bom: true, columns: true }) };
  }

  beforeAll(async () => {
    const parking = await createTicketFixture(server, {
      lotFields: { name: LOT_NAME },
    });
    user = parking.user;
    parkingPayment = await parking.payFromPhone({
      ticketIds: parking.ticketIds,
    });
    await user.call('exportReceipt', {
      params: { paymentId: parkingPayment.id },
      body: { addressee: '＋あおば商事' },
    });
    const shop = await server.createShop();
    const { id } = await server.payAtShop(user, shop, 5000);
    await server.admin('refundPayment', { params: { id } });
    for (const [paidAt, amountYen] of [
      ['2027-02-28T23:59:59+09:00', 100],
      ['2027-03-01T00:00:00+09:00', 20],
      ['2027-05-01T08:00:00+09:00', 3],
    ]) {
      await advanceClockTo(server, paidAt);
      await server.payAtShop(user, shop, amountYen);
    }
  });

  test('months follow Asia/Tokyo, skip empty months and total without refunds', async () => {
    expect((await user.call('listReceiptMonths')).items).toEqual([
      { month: '2027-05', receiptCount: 1, totalYen: 3 },
      { month: '2027-03', receiptCount: 1, totalYen: 20 },
      { month: '2027-02', receiptCount: 3, totalYen: 900 },
    ]);
  });

  test("every page of a month carries the whole month's total", async () => {
    const query = { month: '2027-02', limit: 2 };
    const firstPage = await user.call('listReceipts', { query });
    const lastPage = await user.call('listReceipts', {
      query: { ...query, cursor: firstPage.nextCursor },
    });
    expect(firstPage).toMatchObject({
      items: [{ netYen: 100 }, {}],
      totalYen: 900,
    });
    expect(lastPage).toMatchObject({
      items: [{}],
      nextCursor: null,
      totalYen: 900,
    });
  });

  test('the CSV has a byte order mark and CRLF line endings, and an empty month has only its header', async () => {
    expect((await getCsv('2027-02')).csv).toMatch(/^\ufeff([^\r\n]+\r\n){4}$/);
    expect((await getCsv('2027-04')).csv).toMatch(/^\ufeff[^\r\n]+\r\n$/);
  });

  test('the CSV has Tokyo times and plain numbers, and keeps formulas as text', async () => {
    const { name, registrationNo } = server.context.config.issuer;
    expect((await getCsv('2027-02', 'ja')).rows).toContainEqual({
      支払日時: '2027-02-01 12:00:00',
      領収書番号: parkingPayment.receiptNo,
      種別: '駐車料金',
      '駐車場・店舗': `'${LOT_NAME}`,
      '支払額（税込）': '800',
      内消費税: '72',
      税率: '10%',
      料金: '1100',
      サービス券割引: '300',
      返金額: '0',
      返金日時: '',
      支払方法: 'Visa •••• 4242',
      車室番号: '12',
      利用開始: '2027-02-01 10:25:00',
      利用終了: '2027-02-01 12:00:00',
      発行事業者: name,
      登録番号: registrationNo,
      宛名: "'＋あおば商事",
    });
  });

  test("the CSV's amounts sum to the month's total, and a shop row claims no invoice", async () => {
    const { rows } = await getCsv('2027-02');
    expect(
      rows.reduce((total, row) => total + Number(row['Amount (JPY)']), 0)
    ).toBe(900);
    expect(rows.find((row) => row['Refunded at'])).toMatchObject({
      'Lot or shop': 'Komugi Bakery',
      'Amount (JPY)': '0',
      'Refund (JPY)': '5000',
      'Included tax (JPY)': '',
      'Registration no.': '',
    });
  });
});
