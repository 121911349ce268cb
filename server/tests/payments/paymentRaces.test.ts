import { expect, test } from 'vitest';
import {
  createParkingFixture,
  createTicketFixture,
  issuePayToken,
  PAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  countOutcomes,
  expectRefusal,
  holdCharge,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();
const REQUEST_COUNT = 50;

const repeatRequest = (sendRequest) =>
  Array.from({ length: REQUEST_COUNT }, sendRequest);

async function expectOneSessionPayment(requests) {
  const {
    succeeded,
    payment_in_progress: blockedCount = 0,
    session_already_paid: lateCount = 0,
  } = await countOutcomes(requests);
  expect([succeeded, blockedCount + lateCount]).toEqual([
    1,
    requests.length - 1,
  ]);
}

test('50 simultaneous scans of one token make one charge, even for different stalls', async () => {
  const { user, lot, quoteAtMachine, scanToken, listChargeStatuses } =
    await createParkingFixture(server);
  await server.parkCar(lot, { stallNo: '13' });
  const quotes = [
    await quoteAtMachine(),
    await quoteAtMachine({ stallNo: '13' }),
  ];
  const token = await issuePayToken(user);

  const outcomes = await countOutcomes(
    repeatRequest((_value, index) =>
      scanToken(token, { quote: quotes[index % 2] })
    )
  );

  expect(outcomes).toEqual({ succeeded: 1, qr_token_used: 49 });
  expect(await listChargeStatuses()).toEqual(['succeeded']);
  await expectRecordsToAgree(server);
});

test("50 simultaneous scans of different users' tokens for one session make one charge", async () => {
  const { quoteAtMachine, scanToken, listChargeStatuses } =
    await createParkingFixture(server);
  const quote = await quoteAtMachine();
  const tokens = [];
  while (tokens.length < REQUEST_COUNT) {
    tokens.push(await issuePayToken(await server.createUser()));
  }

  await expectOneSessionPayment(
    tokens.map((token) => scanToken(token, { quote }))
  );

  expect(await listChargeStatuses()).toEqual(['succeeded']);
  await expectRecordsToAgree(server);
});

test('50 simultaneous repeats of one machine transaction return one payment', async () => {
  const { user, ticketIds, quoteAtMachine, scanToken, getState } =
    await createTicketFixture(server);
  const options = {
    quote: await quoteAtMachine(),
    transactionId: 'transaction-1',
  };
  const token = await issuePayToken(user, { ticketIds });

  const transactions = await Promise.all(
    repeatRequest(() => scanToken(token, options))
  );

  expect(new Set(transactions.map(({ paymentId }) => paymentId)).size).toBe(1);
  expect(await getState()).toEqual(PAID_STATE);
});

test('50 simultaneous repeats of one idempotency key return one payment', async () => {
  const { user, ticketIds, quoteFromPhone, getState } =
    await createTicketFixture(server);
  const quote = await quoteFromPhone();

  const payments = await Promise.all(
    repeatRequest(() => server.payQuote(user, quote, { ticketIds }))
  );

  expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
  expect(await getState()).toEqual(PAID_STATE);
});

test('two quote versions, another phone and the machine racing make one charge', async () => {
  const {
    user,
    quoteFromPhone,
    quoteAtMachine,
    scanToken,
    listChargeStatuses,
  } = await createParkingFixture(server);
  const payers = [user, user, await server.createUser()];
  const phoneQuotes = await Promise.all(
    payers.map((payer) => quoteFromPhone({}, payer))
  );
  const quote = await quoteAtMachine();
  const token = await issuePayToken(await server.createUser());

  await expectOneSessionPayment([
    scanToken(token, { quote }),
    ...payers.map((payer, index) => server.payQuote(payer, phoneQuotes[index])),
  ]);

  expect(await listChargeStatuses()).toEqual(['succeeded']);
  await expectRecordsToAgree(server);
});

test.each([
  ['payFromPhone', 'payAtMachine'],
  ['payAtMachine', 'payFromPhone'],
])(
  'while the charge of %s is in flight, %s is refused',
  async (firstCallName, secondCallName) => {
    const parking = await createParkingFixture(server);
    const { releaseCharge } = await holdCharge(
      server,
      'beforeCharge',
      parking[firstCallName]
    );

    await expectRefusal(parking[secondCallName](), 409, 'payment_in_progress');

    expect((await releaseCharge()).status).toBe('succeeded');
    await expectRecordsToAgree(server);
  }
);

test('simultaneous payments that read the same tickets in different orders use them once', async () => {
  const ticketCodes = await Promise.all(
    [1, 2, 3].map(() => server.issueTicket())
  );
  const fixtures = await Promise.all(
    [1, 2, 3, 4].map(() => createParkingFixture(server))
  );

  const {
    succeeded,
    ticket_applied: appliedCount = 0,
    ticket_used: usedCount = 0,
  } = await countOutcomes(
    fixtures.map(({ payAtMachine }, index) =>
      payAtMachine({
        ticketCodes: index % 2 ? ticketCodes : ticketCodes.toReversed(),
      })
    )
  );

  expect([succeeded, appliedCount + usedCount]).toEqual([1, 3]);
  await expectRecordsToAgree(server);
});
