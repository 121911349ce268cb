import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { requestJson } from '../../../dev/createApiCaller';
import { FAKE_PROCESSOR_CREDENTIALS } from '../../../dev/server/fakeProcessor/FakePaymentProcessor';
import {
  createTicketFixture,
  PAID_STATE,
  PAYING_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  holdCharge,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

const sendChargeEvent = (paymentId) =>
  server.processor.sendWebhook({ type: 'charge.updated', paymentId });

async function payWithOutcome(outcome) {
  const parking = await createTicketFixture(server);
  server.processor.scriptedChargeOutcomes.push(outcome);
  const { id } = await parking.payFromPhone({ ticketIds: parking.ticketIds });
  return { ...parking, paymentId: id };
}

test('duplicate webhooks settle a payment once', async () => {
  const { paymentId, getState } = await payWithOutcome('response_lost');

  const statuses = await Promise.all(
    Array(8).fill(paymentId).map(sendChargeEvent)
  );

  expect(statuses).toEqual(Array(8).fill(200));
  expect(await getState()).toEqual(PAID_STATE);
  await expectRecordsToAgree(server);
});

test.each([
  ['beforeCharge', PAYING_STATE],
  ['beforeResponse', PAID_STATE],
])(
  'a webhook that arrives at %s and the direct response settle a payment once',
  async (hookName, expectedState) => {
    const { ticketIds, payFromPhone, getState } =
      await createTicketFixture(server);
    const { paymentId, releaseCharge } = await holdCharge(
      server,
      hookName,
      () => payFromPhone({ ticketIds })
    );

    expect(await sendChargeEvent(paymentId)).toBe(200);
    expect(await getState()).toMatchObject(expectedState);

    expect((await releaseCharge()).status).toBe('succeeded');
    expect(await getState()).toEqual(PAID_STATE);
    await expectRecordsToAgree(server);
  }
);

test('a stale requires_action response does not reopen a payment that a webhook has settled', async () => {
  const { payFromPhone } = await createTicketFixture(server);
  server.processor.scriptedChargeOutcomes.push('requires_action');
  const { paymentId, releaseCharge } = await holdCharge(
    server,
    'beforeResponse',
    payFromPhone
  );

  await server.processor.completeCharge(paymentId);

  expect(await releaseCharge()).toMatchObject({
    status: 'succeeded',
    nextAction: null,
  });
  await expectRecordsToAgree(server);
});

test.each([
  ['another secret', { secret: `whsec_${btoa('another-secret')}` }],
  ['another body', { signedBody: '{}' }],
  ['a timestamp that is an hour old', { ageSeconds: 3600 }],
])(
  'a webhook signed with %s is refused and changes nothing',
  async (
    _fault,
    {
      secret = FAKE_PROCESSOR_CREDENTIALS.webhookSecret,
      signedBody,
      ageSeconds = 0,
    }
  ) => {
    const { paymentId, getState } = await payWithOutcome('response_lost');
    const body = { type: 'charge.updated', paymentId };
    const sentAtSeconds = Math.floor(Date.now() / 1000) - ageSeconds;
    const headers = {
      'webhook-id': 'event-1',
      'webhook-timestamp': String(sentAtSeconds),
      'webhook-signature': new Webhook(secret).sign(
        'event-1',
        new Date(sentAtSeconds * 1000),
        signedBody ?? JSON.stringify(body)
      ),
    };

    await expectRefusal(
      requestJson(server.processor.webhookUrl, {
        method: 'POST',
        headers,
        body,
      }),
      401,
      'unauthenticated'
    );

    expect(await getState()).toMatchObject(PAYING_STATE);
    await sendChargeEvent(paymentId);
    await expectRecordsToAgree(server);
  }
);

test('a webhook for an unknown payment or event type is acknowledged', async () => {
  expect(await sendChargeEvent(crypto.randomUUID())).toBe(200);
  expect(await server.processor.sendWebhook({ type: 'payout.created' })).toBe(
    200
  );
});
