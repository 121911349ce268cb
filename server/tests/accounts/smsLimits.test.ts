import smpp from 'smpp';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import {
  SMPP_CREDENTIALS,
  startSmppServer,
} from '../../../dev/testing/startSmppServer';
import { SmppSmsGateway } from '../../src/integrations/sms/SmppSmsGateway';
import { setUpTestServer } from '../support/setUpTestServer';

const LIMIT_ERROR = { status: 429, code: 'sms_limit_reached' };
const DELIVERY_ERROR = { status: 503, code: 'sms_delivery_failed' };

const server = setUpTestServer({
  config: {
    smsDailyLimits: { perIpAddress: 3, total: 15 },
    trustedProxies: ['127.0.0.1'],
  },
});

let addressCount = 0;
function sendCode({
  phone = generatePhone(),
  ipAddress = `192.0.2.${(addressCount += 1)}`,
} = {}) {
  return server.visitor('sendSmsCode', {
    body: { phone },
    headers: { 'x-forwarded-for': ipAddress },
  });
}

beforeEach(() => server.advanceClock(86_400));
afterEach(() => vi.restoreAllMocks());

test('a number gets 10 messages a day', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 10; index += 1) {
    await sendCode({ phone });
    await server.advanceClock(60);
  }

  await expect(sendCode({ phone })).rejects.toMatchObject(LIMIT_ERROR);
  await server.advanceClock(86_400);
  await sendCode({ phone });
  expect(server.smsGateway.listMessages(phone)).toHaveLength(11);
});

test.each([
  ['an IPv4 address', () => '198.51.100.7'],
  ['an IPv6 /64', (index) => `2001:db8:0:1::${index}`],
])('%s has its own daily limit', async (_subject, getAddress) => {
  for (const index of [1, 2, 3]) {
    await sendCode({ ipAddress: getAddress(index) });
  }

  await expect(sendCode({ ipAddress: getAddress(4) })).rejects.toMatchObject(
    LIMIT_ERROR
  );
  await expect(sendCode()).resolves.toHaveProperty('expiresAt');
});

test('the total limit holds under concurrent requests', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => sendCode())
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(5).fill(LIMIT_ERROR.code)
  );
});

test('a gateway outage uses up neither the limits nor the resend delay', async () => {
  const request = { phone: generatePhone(), ipAddress: '198.51.100.8' };
  const sendMessage = vi
    .spyOn(server.smsGateway, 'sendMessage')
    .mockRejectedValue(new Error('SMPP bind failed'));
  for (let index = 0; index < 16; index += 1) {
    await expect(sendCode(request)).rejects.toMatchObject(DELIVERY_ERROR);
  }
  sendMessage.mockRestore();

  await sendCode(request);

  expect(server.smsGateway.listMessages(request.phone)).toHaveLength(1);
});

test('an undelivered code that someone has tried still counts', async () => {
  const phone = generatePhone();
  vi.spyOn(server.smsGateway, 'sendMessage').mockImplementation(
    (_phone, text) =>
      server.visitor('verifySmsCode', {
        body: {
          phone,
          verificationCode: text.includes('000000') ? '000001' : '000000',
          device: { installationId: 'phone-1' },
        },
      })
  );

  await expect(sendCode({ phone })).rejects.toMatchObject(DELIVERY_ERROR);
  await expect(sendCode({ phone })).rejects.toMatchObject({
    code: 'sms_resend_too_early',
  });
});

test.each([
  ['is unanswered', null, 'sms_resend_too_early'],
  ['is refused', smpp.errors.ESME_RTHROTTLED, 'sms_delivery_failed'],
])(
  'when submit_sm %s (command_status %s), the next request gets %s',
  async (_outcome, commandStatus, code) => {
    const carrier = await startSmppServer();
    const gateway = new SmppSmsGateway(
      { ...SMPP_CREDENTIALS, url: carrier.url, sourceAddress: 'Komadome' },
      () => {}
    );
    onTestFinished(() => gateway.close().then(carrier.close));
    await gateway.sendMessage(generatePhone(), 'Binds the session');
    carrier.scriptedStatuses.set('submit_sm', commandStatus);
    const [session] = carrier.sessions;
    if (commandStatus === null) {
      session.once('submit_sm', () => session.destroy());
    }
    vi.spyOn(server.smsGateway, 'sendMessage').mockImplementation(
      (phone, text) => gateway.sendMessage(phone, text)
    );
    const phone = generatePhone();

    await expect(sendCode({ phone })).rejects.toMatchObject(DELIVERY_ERROR);

    await expect(sendCode({ phone })).rejects.toMatchObject({ code });
  }
);
