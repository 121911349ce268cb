import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  getPointsBalance,
  issuePayToken,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function listAllEntries(user, cursor) {
  const { items, nextCursor } = await user.call('listPoints', {
    query: { limit: 2, cursor },
  });
  return nextCursor
    ? [...items, ...(await listAllEntries(user, nextCursor))]
    : items;
}

function scanPurchase(facility, user, amountYen) {
  return facility.call('scanMemberCard', {
    body: {
      transactionId: `${user.id}-${amountYen}`,
      scanPayload: user.memberNo,
      amountYen,
    },
  });
}

test('acceptance check 6: paying ¥1,250 credits 12 points', async () => {
  const { user, lot, payFromPhone } = await createParkingFixture(server, {
    lotFields: { feeRules: [{ ...TEST_FEE_RULE, unitYen: 250 }] },
  });

  const payment = await payFromPhone();

  expect(payment).toMatchObject({ netYen: 1250, pointsEarned: 12 });
  expect(await user.call('listPoints')).toMatchObject({
    balance: 12,
    items: [
      {
        delta: 12,
        reason: 'parking',
        sourceName: lot.name,
        paymentId: payment.id,
      },
    ],
  });
});

test('a lot with earnsPoints=false earns none', async () => {
  const { user, payFromPhone } = await createParkingFixture(server, {
    lotFields: { earnsPoints: false },
  });

  expect(await payFromPhone()).toMatchObject({
    status: 'succeeded',
    pointsEarned: 0,
  });
  expect(await user.call('listPoints')).toMatchObject({
    balance: 0,
    items: [],
  });
});

test('the history is newest first, and its months change at midnight in Tokyo', async () => {
  await server.clock.advance(
    Date.parse('2027-02-28T23:59:59+09:00') - server.clock.now()
  );
  const user = await server.createUser();
  const facility = await server.createFacility();
  for (const amountYen of [100, 200, 400]) {
    await scanPurchase(facility, user, amountYen);
    await server.advanceClock(1);
  }

  expect((await listAllEntries(user)).map(({ delta }) => delta)).toEqual([
    4, 2, 1,
  ]);
  expect((await user.call('listMonthlyPoints')).items.slice(-3)).toEqual([
    { month: '2027-01', delta: 0 },
    { month: '2027-02', delta: 1 },
    { month: '2027-03', delta: 6 },
  ]);
});

/** Each command calls the API and updates the member's model: paidYenById and scannedAmountsYen. */
const COMMANDS = {
  async payForParking({ lot, facility, member, quantity, index, isCharged }) {
    const stallNo = String(index + 1);
    await server.parkCar(lot, { stallNo, minutesAgo: quantity * 20 });
    const ticket = await server.addTicket(member, { valueYen: 150 }, facility);
    const { qrPayload } = await issuePayToken(member, {
      ticketIds: [ticket.id],
    });
    const { paymentId } = await server.scanAtMachine(lot, qrPayload, {
      stallNo,
    });
    if (isCharged) {
      member.paidYenById.set(paymentId, quantity * 220 - 150);
    }
  },
  async payAtShop({ shop, member, quantity, isCharged }) {
    const { id } = await server.payAtShop(member, shop, quantity * 99);
    if (isCharged) {
      member.paidYenById.set(id, quantity * 99);
    }
  },
  async scanAtFacility({ facility, member, quantity }) {
    await scanPurchase(facility, member, quantity * 75);
    member.scannedAmountsYen.add(quantity * 75);
  },
  async refundPayment({ member: { paidYenById }, quantity }) {
    const id = [...paidYenById.keys()][quantity % paidYenById.size];
    if (id) {
      await server.admin('refundPayment', { params: { id } });
      paidYenById.set(id, 0);
    }
  },
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS)),
  memberIndex: fc.nat(1),
  quantity: fc.integer({ min: 1, max: 6 }),
  outcome: fc.constantFrom(
    'succeeded',
    'declined',
    'response_lost',
    'request_lost'
  ),
});

async function expectModelBalance(member) {
  const expectedBalance = [
    ...member.paidYenById.values(),
    ...member.scannedAmountsYen,
  ].reduce((total, amountYen) => total + Math.floor(amountYen / 100), 0);
  const entries = await listAllEntries(member);

  expect(await getPointsBalance(member)).toBe(expectedBalance);
  expect(entries.reduce((total, { delta }) => total + delta, 0)).toBe(
    expectedBalance
  );
}

test('payments, facility scans and refunds keep every balance equal to a model and to its ledger', async () => {
  const shop = await server.createShop();
  const facility = await server.createFacility();
  const createMember = async () => ({
    ...(await server.createUser()),
    paidYenById: new Map(),
    scannedAmountsYen: new Set(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 12, maxLength: 24 }),
      async (commands) => {
        const lot = await server.createLot();
        const members = [await createMember(), await createMember()];
        for (const [
          index,
          { name, memberIndex, quantity, outcome },
        ] of commands.entries()) {
          server.processor.scriptedChargeOutcomes.splice(0, Infinity, outcome);
          await COMMANDS[name]({
            lot,
            shop,
            facility,
            index,
            quantity,
            member: members[memberIndex],
            isCharged: outcome !== 'declined',
          });
          await server.advanceClock(2);
          await Promise.all(members.map(expectModelBalance));
        }
      }
    ),
    { seed: 1250, numRuns: 10, endOnFailure: true }
  );
  await expectRecordsToAgree(server);
});
