import { DEFAULT_METHOD_LIMITS } from '../../../server/src/defaultConfig';

const NOW = '2027-02-01T05:20:00.000Z';

export const CLIENT_CONFIG = {
  serverTime: NOW,
  cardTokenUrl: 'https://processor.test/tokens',
  paymentReturnUrl: 'https://api.test/payment-return',
  methodLimits: DEFAULT_METHOD_LIMITS,
  operatorName: '駒止パーキング株式会社',
};

export const FULL_MEMBER = {
  id: 'user-full',
  phone: '+819011112222',
  phoneVerifiedAt: NOW,
  tier: 'full',
  memberNo: '100023456782',
  nickname: null,
  name: '山田 花子',
  email: 'hanako@example.com',
  birthDate: '1990-04-01',
  createdAt: NOW,
  deletedAt: null,
};

export const LIGHT_USER = {
  ...FULL_MEMBER,
  id: 'user-light',
  tier: 'light',
  memberNo: null,
  nickname: 'たろう',
  name: null,
  email: null,
  birthDate: null,
};

export function buildMethod(fields = {}) {
  return {
    id: 'method-visa',
    userId: FULL_MEMBER.id,
    kind: 'card',
    brand: 'visa',
    last4: '4242',
    expMonth: 12,
    expYear: 2035,
    funding: 'credit',
    threeDSReady: true,
    providerRef: 'pm_1',
    isDefault: true,
    status: 'active',
    revocationReason: null,
    ...fields,
  };
}

export function buildTicket(fields = {}) {
  return {
    id: 'ticket-1',
    userId: FULL_MEMBER.id,
    ticketCode: 'ABCD1234EFGH',
    issuerFacility: '八重洲ブックス',
    issuerFacilityEn: 'Yaesu Books',
    valueMinutes: null,
    valueYen: 300,
    validUntil: '2027-03-01',
    appUsable: true,
    status: 'unused',
    ...fields,
  };
}

export function buildPayment(fields = {}) {
  return {
    id: 'payment-1',
    userId: FULL_MEMBER.id,
    context: 'parking',
    channel: 'machine',
    sessionId: 'session-1',
    shopId: null,
    reservationId: null,
    lotId: 'yaesu-2',
    methodId: 'method-visa',
    method: { kind: 'card', brand: 'visa', last4: '4242' },
    purchase: {
      payeeName: '八重洲2丁目',
      payeeNameEn: 'Yaesu 2-chome',
      stallNo: '12',
      startAt: '2027-02-01T03:45:00.000Z',
      endAt: NOW,
      feeLineItems: [],
    },
    grossYen: 1100,
    ticketDiscountYen: 0,
    netYen: 1100,
    pointsEarned: 11,
    status: 'succeeded',
    receiptNo: '270201-ABCDE-12345',
    createdAt: NOW,
    paidAt: NOW,
    exitDeadline: '2027-02-01T05:35:00.000Z',
    nextAction: null,
    failureCode: null,
    retryQuote: null,
    reversedAt: null,
    reversalReason: null,
    refundStatus: null,
    ...fields,
  };
}

export function buildList(items, fields = {}) {
  return { items, nextCursor: null, ...fields };
}
