import { afterEach, expect, test, vi } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import { decideAction } from '../../../dev/testing/createScenarios';
import { findStoredValues } from '../support/findStoredValues';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const createUser = () => server.createUser({ tier: 'light', card: null });

async function expectCardRefused(card, expectedError, overrides) {
  const user = await createUser();
  await expect(
    server.registerCard(user, card, overrides)
  ).rejects.toMatchObject(expectedError);
  expect((await user.call('listPaymentMethods')).items).toEqual([]);
}

/** Overrides fields of the processor's next registration, and returns the spy. */
function overrideRegistration({ card, ...fields }) {
  const { paymentProcessor } = server.context;
  const createRegistration =
    paymentProcessor.createRegistration.bind(paymentProcessor);
  return vi
    .spyOn(paymentProcessor, 'createRegistration')
    .mockImplementationOnce(async (...args) => {
      const registration = await createRegistration(...args);
      return {
        ...registration,
        ...fields,
        card: { ...registration.card, ...card },
      };
    });
}

afterEach(() => vi.restoreAllMocks());

test.each(['visa', 'mastercard', 'jcb', 'amex', 'diners'])(
  'registers a %s card without storing its number',
  async (brand) => {
    const { number } = TEST_CARDS[brand];

    expect(
      await server.registerCard(await createUser(), { number })
    ).toMatchObject({
      status: 'succeeded',
      nextAction: null,
      method: {
        kind: 'card',
        brand,
        last4: number.slice(-4),
        funding: 'credit',
        threeDSReady: true,
        isDefault: true,
        status: 'active',
      },
    });
    expect(await findStoredValues(server, [number])).toEqual([]);
  }
);

test.each(['debit', 'prepaid'])(
  'acceptance check 2: refuses a %s card and saves no method',
  (funding) =>
    expectCardRefused(TEST_CARDS[funding], {
      status: 422,
      message: "Debit and prepaid cards can't be registered.",
    })
);

test.each([
  ['three_ds_failed', TEST_CARDS.threeDSecureFailure],
  ['three_ds_not_enrolled', TEST_CARDS.notEnrolled],
  ['three_ds_unavailable', TEST_CARDS.threeDSecureUnavailable],
  ['card_brand_unsupported', { number: '6011111111111117' }],
  ['card_number_invalid', { number: '4242424242424241' }],
])('refuses with %s', (code, card) => expectCardRefused(card, { code }));

test('refuses a card that expired last month', () =>
  expectCardRefused(
    TEST_CARDS.visa,
    { code: 'card_expiry_invalid' },
    { expMonth: 1, expYear: 2027 }
  ));

test.each([
  [{ transStatus: 'A' }, 'three_ds_not_enrolled'],
  [{ transStatus: 'N', transStatusReason: '13' }, 'three_ds_not_enrolled'],
  [{ transStatus: 'R' }, 'three_ds_failed'],
  [{ transStatus: null }, 'three_ds_failed'],
  [{ card: { funding: 'unknown' } }, 'card_funding_unknown'],
  [{ card: { expYear: 2026 } }, 'card_expiry_invalid'],
  [{ status: 'failed', failureCode: 'declined' }, 'registration_declined'],
])(
  'refuses the registration %j with %s, and retries its removal at the processor',
  async (fields, code) => {
    const createRegistration = overrideRegistration(fields);
    vi.spyOn(
      server.context.paymentProcessor,
      'removeMethod'
    ).mockRejectedValueOnce(new Error('Status 503'));

    await expectCardRefused(TEST_CARDS.visa, { code });

    await server.advanceClock(30);
    await server.advanceClock(30);
    const { method } = await createRegistration.mock.results[0].value;
    expect(server.processor.vault.methods.get(method.providerRef).state).toBe(
      'removed'
    );
  }
);

test.each([
  ['approve', 'succeeded', null, 1],
  ['reject', 'failed', 'three_ds_failed', 0],
  ['cancel', 'failed', 'registration_cancelled', 0],
])(
  'a challenge answered with %s ends as %s',
  async (decision, status, failureCode, methodCount) => {
    const user = await createUser();
    const { id, nextAction, ...registration } = await server.registerCard(
      user,
      TEST_CARDS.challenge
    );
    expect(registration).toMatchObject({ status: 'authorising', method: null });

    await decideAction(nextAction, decision);

    expect(
      await user.call('getMethodRegistration', { params: { id } })
    ).toMatchObject({ status, failureCode, nextAction: null });
    expect((await user.call('listPaymentMethods')).items).toHaveLength(
      methodCount
    );
  }
);

test("refuses an unknown cardToken and another user's providerRef", async () => {
  const { providerRef } = await server.addCard(
    await createUser(),
    TEST_CARDS.visa
  );
  const user = await createUser();

  for (const cardToken of ['unknown', providerRef]) {
    await expect(
      user.call('registerCard', { body: { cardToken } })
    ).rejects.toMatchObject({ code: 'card_token_invalid' });
  }
  expect(server.processor.vault.methods.get(providerRef).state).toBe('active');
});
