import {
  buildParkingIdempotencyKey,
  DAY_MS,
  MINUTE_MS,
  toIsoTimestamp,
  toTokyoDate,
} from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { createApiCaller, requestJson } from '../createApiCaller';
import { DEV_ADMIN_API_KEY, TEST_CARDS } from '../testData';

export const TEST_LOT_POSITION = {
  lat: 35.67905,
  lng: 139.76935,
  accuracyMeters: 10,
};

/** ¥220 per 20 minutes with no cap: the 95 minutes that parkCar defaults to cost ¥1,100. */
export const TEST_FEE_RULE = {
  fromTime: '00:00',
  toTime: '00:00',
  unitMinutes: 20,
  unitYen: 220,
};

let lastSubscriberNo = 20_000_000;

/** Never repeats a number within the process. */
export function generatePhone() {
  lastSubscriberNo += 1;
  return `+8170${lastSubscriberNo}`;
}

/** Submits a decision (approve, reject or cancel) on the fake processor's 3-D Secure or wallet page. */
export async function decideAction(nextAction, decision) {
  await fetch(nextAction.url, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
}

/** Test data builders that use only the HTTP API of devServer. API and end-to-end tests share them. */
export function createScenarios(devServer) {
  const { apiUrl, clock, smsGateway } = devServer;
  const visitor = createApiCaller(apiUrl);
  const admin = createApiCaller(apiUrl, DEV_ADMIN_API_KEY);
  const getTimestamp = (minutesAgo = 0) =>
    toIsoTimestamp(clock.now() - minutesAgo * MINUTE_MS);

  async function createKeyCaller(body) {
    const { id, apiKey } = await admin('createApiKey', { body });
    return { apiKeyId: id, apiKey, call: createApiCaller(apiUrl, apiKey) };
  }

  async function requestSmsCode(phone) {
    await visitor('sendSmsCode', { body: { phone } });
    return smsGateway.listMessages(phone)[0].verificationCode;
  }

  async function signIn(phone, installationId = randomUUID()) {
    const body = {
      phone,
      verificationCode: await requestSmsCode(phone),
      device: { installationId },
    };
    const { token, user, revokedMethodCount } = await visitor('verifySmsCode', {
      body,
    });
    return {
      ...user,
      token,
      installationId,
      revokedMethodCount,
      call: createApiCaller(apiUrl, token),
    };
  }

  async function registerCard(user, { number }, overrides = {}) {
    const body = {
      number,
      expMonth: 12,
      expYear: clock.now().getFullYear() + 5,
      cvc: number.length === 15 ? '1234' : '123',
      name: 'TEST USER',
      ...overrides,
    };
    const { cardTokenUrl } = await visitor('getConfig');
    return user.call('registerCard', {
      body: await requestJson(cardTokenUrl, { method: 'POST', body }),
    });
  }

  /** Approves the registration's action, if it has one, and returns the method. */
  async function completeRegistration(user, { id, nextAction }) {
    if (nextAction) {
      await decideAction(nextAction, 'approve');
    }
    return (await user.call('getMethodRegistration', { params: { id } }))
      .method;
  }

  const addCard = async (user, card) =>
    completeRegistration(user, await registerCard(user, card));
  const linkWallet = async (user, kind = 'paypay') =>
    completeRegistration(
      user,
      await user.call('linkWallet', { body: { kind } })
    );

  /** Returns the user with token, call and methodId. Pass card: null for a user without a method. */
  async function createUser({
    tier = 'full',
    card = TEST_CARDS.visa,
    phone = generatePhone(),
    name = '佐藤 一郎',
  } = {}) {
    const user = await signIn(phone);
    const profile =
      tier === 'full'
        ? await user.call('upgradeMe', {
            body: {
              name,
              birthDate: '1988-06-15',
              email: 'ichiro@example.com',
            },
          })
        : await user.call('updateMe', { body: { nickname: 'いちろう' } });
    return {
      ...user,
      ...profile,
      methodId: card ? (await addCard(user, card)).id : undefined,
    };
  }

  /** Returns the lot with its machine's apiKey and call. */
  async function createLot(fields = {}) {
    const { lat, lng } = TEST_LOT_POSITION;
    const body = {
      name: '京橋2丁目',
      nameEn: 'Kyobashi 2-chome',
      type: 'hourly',
      lat,
      lng,
      capacity: 20,
      appPayable: true,
      reservable: false,
      feeRules: [TEST_FEE_RULE],
      ...fields,
    };
    const lot = await admin('saveLot', {
      params: { id: `lot-${randomUUID()}` },
      body,
    });
    return {
      ...lot,
      ...(await createKeyCaller({
        role: lot.type === 'partner' ? 'facility' : 'machine',
        lotId: lot.id,
      })),
    };
  }

  const createFacility = (fields = {}) =>
    createLot({
      name: '京橋ギャラリー',
      nameEn: 'Kyobashi Gallery',
      type: 'partner',
      capacity: null,
      appPayable: false,
      feeRules: [],
      ...fields,
    });

  async function createShop(fields = {}) {
    const shop = await admin('saveShop', {
      params: { id: `shop-${randomUUID()}` },
      body: { name: 'ベーカリーこむぎ', nameEn: 'Komugi Bakery', ...fields },
    });
    return {
      ...shop,
      ...(await createKeyCaller({ role: 'shop', shopId: shop.id })),
    };
  }

  const parkCar = (lot, { stallNo = '12', minutesAgo = 95 } = {}) =>
    lot.call('recordEntry', {
      body: {
        eventId: randomUUID(),
        stallNo,
        occurredAt: getTimestamp(minutesAgo),
      },
    });
  const removeCar = (lot, { stallNo = '12', minutesAgo = 0 } = {}) =>
    lot.call('recordExit', {
      body: {
        eventId: randomUUID(),
        stallNo,
        occurredAt: getTimestamp(minutesAgo),
      },
    });

  /** Returns the code of an unclaimed ticket, worth ¥300 unless fields give a value. */
  async function issueTicket(fields = {}, facility = null) {
    const body = {
      valueYen: fields.valueMinutes ? null : 300,
      validUntil: toTokyoDate(clock.now().getTime() + 30 * DAY_MS),
      appUsable: true,
      ...fields,
    };
    return (
      await (facility ?? (await createFacility())).call('issueTicket', { body })
    ).ticketCode;
  }

  const addTicket = async (user, fields, facility) =>
    user.call('claimTicket', {
      body: { ticketCode: await issueTicket(fields, facility) },
    });

  /** Quotes the stall at the machine, unless quote is given, and pays with qrPayload. */
  async function scanAtMachine(
    lot,
    qrPayload,
    {
      stallNo = '12',
      quote = null,
      transactionId = randomUUID(),
      ticketCodes = [],
    } = {}
  ) {
    const { sessionId, quoteVersion } =
      quote ?? (await lot.call('createMachineQuote', { body: { stallNo } }));
    return lot.call('payMachineTransaction', {
      params: { transactionId },
      body: { qrPayload, sessionId, quoteVersion, ticketCodes },
    });
  }

  const payQuote = (user, quote, fields = {}) =>
    user.call('createPayment', {
      headers: { 'idempotency-key': buildParkingIdempotencyKey(quote) },
      body: {
        context: 'parking',
        sessionId: quote.sessionId,
        quoteVersion: quote.quoteVersion,
        methodId: user.methodId,
        ...fields,
      },
    });

  const payAtShop = (
    user,
    shop,
    amountYen,
    { idempotencyKey = randomUUID(), ...fields } = {}
  ) =>
    user.call('createPayment', {
      headers: { 'idempotency-key': idempotencyKey },
      body: {
        context: 'shop',
        shopId: shop.id,
        amountYen,
        methodId: user.methodId,
        ...fields,
      },
    });

  /** Moves the server's clock and runs every job once. */
  const advanceClock = (advanceSeconds) =>
    requestJson(`${apiUrl}/dev/clock`, {
      method: 'POST',
      body: { advanceSeconds },
    });

  return {
    visitor,
    admin,
    getTimestamp,
    createKeyCaller,
    requestSmsCode,
    signIn,
    registerCard,
    addCard,
    linkWallet,
    createUser,
    createLot,
    createFacility,
    createShop,
    parkCar,
    removeCar,
    issueTicket,
    addTicket,
    scanAtMachine,
    payQuote,
    payAtShop,
    advanceClock,
  };
}
