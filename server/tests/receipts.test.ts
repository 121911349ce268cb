import { describe, expect, test } from 'vitest';
import { TEST_LOT_POSITION } from '../../dev/testing/createScenarios';
import {
  createParkingFixture,
  createTicketFixture,
} from './support/createParkingFixture';
import { createBooking } from './support/reservationScenarios';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

const getReceipt = (user, { id }) =>
  user.call('getReceipt', { params: { paymentId: id } });
const exportReceipt = (user, { id }, addressee) =>
  user.call('exportReceipt', {
    params: { paymentId: id },
    body: { addressee },
  });

async function createPaidFixture() {
  const parking = await createParkingFixture(server);
  return { ...parking, payment: await parking.payFromPhone() };
}

describe('contents', () => {
  test('a parking receipt has every field of a 適格簡易請求書, with the tax rounded down', async () => {
    const { user, session, ticketIds, payFromPhone } =
      await createTicketFixture(server);
    const payment = await payFromPhone({ ticketIds });
    const { name, registrationNo } = server.context.config.issuer;

    expect(await getReceipt(user, payment)).toMatchObject({
      issuerName: name,
      invoice: { registrationNo, taxPercent: 10, taxYen: 72 },
      receiptNo: payment.receiptNo,
      paidAt: server.getTimestamp(),
      purchase: {
        payeeName: '京橋2丁目',
        stallNo: '12',
        startAt: session.entryAt,
        endAt: server.getTimestamp(),
      },
      grossYen: 1100,
      ticketDiscountYen: 300,
      netYen: 800,
      method: { kind: 'card', brand: 'visa', last4: '4242' },
      refundedAt: null,
    });
  });

  test('a reservation receipt is an invoice for the booked window', async () => {
    const { user, payment, window } = await createBooking(server);
    expect(await getReceipt(user, payment)).toMatchObject({
      context: 'reservation',
      purchase: window,
      netYen: 660,
      invoice: { taxYen: 60 },
    });
  });

  test('a shop receipt is not an invoice', async () => {
    const user = await server.createUser();
    const payment = await server.payAtShop(
      user,
      await server.createShop(),
      1480
    );
    expect(await getReceipt(user, payment)).toMatchObject({
      netYen: 1480,
      invoice: null,
    });
  });

  test('a fee that tickets cover has a receipt with no method and no tax', async () => {
    const { user, ticketIds, payFromPhone } = await createTicketFixture(
      server,
      { minutesAgo: 10 }
    );
    expect(
      await getReceipt(user, await payFromPhone({ ticketIds }))
    ).toMatchObject({
      netYen: 0,
      method: null,
      invoice: { taxYen: 0 },
    });
  });

  test('renaming the lot and deleting the card change no receipt', async () => {
    const { user, lot, payment } = await createPaidFixture();
    const receipt = await getReceipt(user, payment);
    const { type, lat, lng, capacity, appPayable, reservable, feeRules } = lot;

    await server.admin('saveLot', {
      params: { id: lot.id },
      body: {
        name: '新名称',
        type,
        lat,
        lng,
        capacity,
        appPayable,
        reservable,
        feeRules,
      },
    });
    await user.call('deletePaymentMethod', { params: { id: user.methodId } });

    expect(await getReceipt(user, payment)).toEqual(receipt);
  });

  test('a refund marks the receipt and keeps its amount', async () => {
    const { user, payment } = await createPaidFixture();
    await server.admin('refundPayment', { params: { id: payment.id } });
    expect(await exportReceipt(user, payment)).toMatchObject({
      netYen: 1100,
      refundedAt: server.getTimestamp(),
    });
  });
});

describe('access', () => {
  test('a light user gets receipts', async () => {
    const { user, quoteFromPhone } = await createParkingFixture(server, {
      userFields: { tier: 'light' },
    });
    const fields = { position: TEST_LOT_POSITION };
    const payment = await server.payQuote(
      user,
      await quoteFromPhone(fields),
      fields
    );
    expect((await user.call('listReceipts')).items).toMatchObject([
      { paymentId: payment.id },
    ]);
  });

  test('a declined payment has no receipt', async () => {
    server.processor.scriptedChargeOutcomes.push('declined');
    const { user, payment } = await createPaidFixture();
    expect(payment.status).toBe('failed');
    await expect(getReceipt(user, payment)).rejects.toMatchObject({
      status: 404,
    });
  });

  test("another user can neither read, export nor list a user's receipt", async () => {
    const { user, payment } = await createPaidFixture();
    const otherUser = await server.createUser();

    for (const requestReceipt of [getReceipt, exportReceipt]) {
      await expect(requestReceipt(otherUser, payment)).rejects.toMatchObject({
        status: 404,
      });
    }
    for (const routeName of ['listReceipts', 'listReceiptMonths']) {
      expect((await otherUser.call(routeName)).items).toEqual([]);
    }
    const { csv } = await otherUser.call('getReceiptsCsv', {
      query: { month: '2027-02' },
    });
    expect(csv).not.toContain(payment.receiptNo);
    expect((await getReceipt(user, payment)).exportCount).toBe(0);
  });
});

describe('exports', () => {
  test('a preview and a CSV change nothing', async () => {
    const { user, payment } = await createPaidFixture();
    await getReceipt(user, payment);
    await user.call('getReceiptsCsv', { query: { month: '2027-02' } });
    expect((await exportReceipt(user, payment)).exportCount).toBe(1);
  });

  test.each([
    ['　株式会社あおば ', '株式会社あおば'],
    ['　', null],
    [undefined, null],
  ])(
    'a first export with the addressee %j fixes it as %j',
    async (typedAddressee, addressee) => {
      const { user, payment } = await createPaidFixture();
      expect(await exportReceipt(user, payment, typedAddressee)).toMatchObject({
        addressee,
        exportCount: 1,
      });
      expect(await exportReceipt(user, payment, '別の会社')).toMatchObject({
        addressee,
        exportCount: 2,
      });
    }
  );

  test.each([
    ['text_too_long', 'あ'.repeat(61)],
    ['text_invalid_characters', '株式会社\u0000あおば'],
  ])(
    'an export refused with %s leaves the first copy available',
    async (code, addressee) => {
      const { user, payment } = await createPaidFixture();
      await expect(
        exportReceipt(user, payment, addressee)
      ).rejects.toMatchObject({ code });
      expect((await getReceipt(user, payment)).exportCount).toBe(0);
    }
  );

  test('simultaneous exports yield one first copy and one addressee', async () => {
    const { user, payment } = await createPaidFixture();
    const copies = await Promise.all(
      [...'ABCDE'].map((addressee) => exportReceipt(user, payment, addressee))
    );
    expect(copies.map(({ exportCount }) => exportCount).sort()).toEqual([
      1, 2, 3, 4, 5,
    ]);
    expect(new Set(copies.map(({ addressee }) => addressee)).size).toBe(1);
  });
});
