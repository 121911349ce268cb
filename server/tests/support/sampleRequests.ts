import { buildParkingIdempotencyKey, toTokyoDate } from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../../../dev/testData';
import {
  generatePhone,
  TEST_FEE_RULE,
  TEST_LOT_POSITION,
} from '../../../dev/testing/createScenarios';
import { buildWindow } from './reservationScenarios';

const { lat, lng } = TEST_LOT_POSITION;
const BBOX = '139.7,35.6,139.8,35.7';
const PROFILE = {
  name: '山田 花子',
  birthDate: '1990-04-01',
  email: 'hanako@example.com',
};

/** Returns 1, 2, 3, ... for each fixture, so that every request gets its own stall or window. */
function getNextIndex(fixture) {
  fixture.requestCount = (fixture.requestCount ?? 0) + 1;
  return fixture.requestCount;
}

const getNextStallNo = (fixture) => String(100 + getNextIndex(fixture));
const parkNextCar = (fixture) =>
  fixture.server.parkCar(fixture.lot, { stallNo: getNextStallNo(fixture) });
const buildEvent = ({ server }) => ({
  eventId: randomUUID(),
  occurredAt: server.getTimestamp(),
});
const issueTicket = ({ server, facility }) => server.issueTicket({}, facility);

async function quoteNextCar(fixture, caller, routeName) {
  const { lotId, stallNo } = await parkNextCar(fixture);
  const { sessionId, quoteVersion } = await caller.call(routeName, {
    body: { lotId, stallNo },
  });
  return { sessionId, quoteVersion };
}

async function buildVerification({ server }) {
  const phone = generatePhone();
  return { phone, verificationCode: await server.requestSmsCode(phone) };
}

async function buildCheckout({ server, user, facility }) {
  const ticket = await server.addTicket(user, {}, facility);
  return {
    methodId: user.methodId,
    ticketIds: [ticket.id],
    position: TEST_LOT_POSITION,
  };
}

/** The parts of a request that succeeds, by route name. A route with no required query or body needs no entry. */
export const SAMPLE_REQUEST_BUILDERS = {
  sendSmsCode: () => ({ body: { phone: generatePhone() } }),
  verifySmsCode: async (fixture) => ({
    body: {
      ...(await buildVerification(fixture)),
      device: { installationId: 'phone-1', model: 'Pixel 9' },
    },
  }),
  upgradeMe: () => ({ body: PROFILE }),
  changePhone: async (fixture) => ({ body: await buildVerification(fixture) }),
  searchLots: () => ({ query: { bbox: BBOX } }),
  listStations: () => ({ query: { bbox: BBOX } }),
  listNearbyLots: () => ({ query: { lat, lng } }),
  listBenefits: () => ({ query: { lat, lng } }),
  geocode: () => ({ query: { q: '京橋', lat, lng } }),
  estimateFee: ({ server }) => ({
    query: { entryAt: server.getTimestamp(95), exitAt: server.getTimestamp() },
  }),
  listFreeSlots: ({ server }) => ({
    query: { date: toTokyoDate(server.clock.now()) },
  }),
  createQuote: ({ lot }) => ({
    body: { lotId: lot.id, stallNo: '12', position: TEST_LOT_POSITION },
  }),
  async registerCard({ server: { processor, clock } }) {
    const card = {
      ...TEST_CARDS.mastercard,
      expMonth: 1,
      expYear: 2040,
      cvc: '123',
    };
    return {
      body: {
        cardToken: await processor.vault.tokeniseCard(card, clock.now()),
      },
    };
  },
  linkWallet: () => ({ body: { kind: 'dpay' } }),
  updatePaymentMethod: () => ({ body: { isDefault: true } }),
  async createPayment(fixture) {
    const quote = await quoteNextCar(fixture, fixture.user, 'createQuote');
    return {
      headers: { 'idempotency-key': buildParkingIdempotencyKey(quote) },
      body: { context: 'parking', ...quote, ...(await buildCheckout(fixture)) },
    };
  },
  issueQrToken: async (fixture) => ({
    body: { purpose: 'machinePay', ...(await buildCheckout(fixture)) },
  }),
  getReceiptsCsv: () => ({ query: { month: '2027-02' } }),
  claimTicket: async (fixture) => ({
    body: { ticketCode: await issueTicket(fixture) },
  }),
  createReservation: (fixture) => ({
    body: {
      lotId: fixture.lot.id,
      methodId: fixture.user.methodId,
      ...buildWindow(fixture.server, 10 + getNextIndex(fixture)),
    },
  }),
  recordEntry: (fixture) => ({
    body: { ...buildEvent(fixture), stallNo: getNextStallNo(fixture) },
  }),
  recordExit: async (fixture) => ({
    body: {
      ...buildEvent(fixture),
      stallNo: (await parkNextCar(fixture)).stallNo,
    },
  }),
  recordCashPayment: async (fixture) => ({
    params: { id: (await parkNextCar(fixture)).id },
    body: {
      ...buildEvent(fixture),
      grossYen: 1100,
      ticketCodes: [await issueTicket(fixture)],
    },
  }),
  createMachineQuote: async (fixture) => ({
    body: { stallNo: '12', ticketCodes: [await issueTicket(fixture)] },
  }),
  async payMachineTransaction(fixture) {
    const { qrPayload } = await fixture.user.call('issueQrToken', {
      body: { purpose: 'machinePay' },
    });
    return {
      params: { transactionId: randomUUID() },
      body: {
        qrPayload,
        ...(await quoteNextCar(fixture, fixture.lot, 'createMachineQuote')),
      },
    };
  },
  scanMemberCard: ({ user }) => ({
    body: {
      transactionId: randomUUID(),
      scanPayload: user.memberNo,
      amountYen: 1000,
    },
  }),
  issueTicket: ({ server }) => ({
    body: {
      valueYen: 300,
      validUntil: toTokyoDate(server.clock.now()),
      appUsable: true,
    },
  }),
  saveLot: () => ({
    body: {
      name: '京橋2丁目',
      type: 'hourly',
      lat,
      lng,
      appPayable: true,
      reservable: true,
      reservableStallNos: ['1'],
      feeRules: [
        { ...TEST_FEE_RULE, maxYen: 2000, maxWindowHours: 12, dayType: null },
      ],
      sessionFeeCap: { maxYen: 3000, periodHours: 24, isRecurring: true },
      ticketOffers: [{ valueYen: 300, appUsable: true, minPurchaseYen: 0 }],
    },
  }),
  saveShop: () => ({ body: { name: 'ベーカリーこむぎ' } }),
  saveBenefit: ({ facility }) => ({
    body: { name: '10% off', lotId: facility.id },
  }),
  createApiKey: ({ lot }) => ({ body: { role: 'machine', lotId: lot.id } }),
};

/** Further requests for the routes whose body is a union. */
export const ALTERNATIVE_REQUEST_BUILDERS = {
  createPayment: ({ user, shop }) => ({
    body: {
      context: 'shop',
      shopId: shop.id,
      amountYen: 500,
      methodId: user.methodId,
    },
  }),
  createApiKey: ({ shop }) => ({ body: { role: 'shop', shopId: shop.id } }),
};
