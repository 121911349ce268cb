import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { findStoredValues } from '../support/findStoredValues';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const sendCode = (phone, headers) =>
  server.visitor('sendSmsCode', { body: { phone }, headers });
const verifyCode = (phone, verificationCode) =>
  server.visitor('verifySmsCode', {
    body: { phone, verificationCode, device: { installationId: 'phone-1' } },
  });
const getOutcome = (request) =>
  request.then(
    () => 'accepted',
    (error) => error.code
  );

async function startSignIn() {
  const phone = generatePhone();
  const code = await server.requestSmsCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('a new number becomes a light user, however the number and code are typed', async () => {
  await sendCode('０９０－１２３４－５６７８');
  const [{ verificationCode }] =
    server.smsGateway.listMessages('+819012345678');

  const { user } = await verifyCode(
    '+81 90 1234 5678',
    verificationCode.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])
  );

  expect(user).toMatchObject({
    phone: '+819012345678',
    tier: 'light',
    memberNo: null,
    nickname: null,
  });
});

test('a known number gets the same answer as an unknown one, and its own account', async () => {
  const { id, phone } = await server.createUser({ card: null });
  const expected = {
    expiresAt: server.getTimestamp(-5),
    resendAt: server.getTimestamp(-1),
  };

  expect(await sendCode(phone)).toEqual(expected);
  expect(await sendCode(generatePhone())).toEqual(expected);
  await server.advanceClock(60);
  expect(await server.signIn(phone)).toMatchObject({ id, tier: 'full' });
});

test.each(['03-1234-5678', '050-1234-5678', '0800-123-4567', ''])(
  'sends nothing to %j',
  async (phone) => {
    const messageCount = server.smsGateway.listMessages().length;

    await expect(sendCode(phone)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_phone',
    });
    expect(server.smsGateway.listMessages()).toHaveLength(messageCount);
  }
);

test.each([
  ['ja', '認証コード'],
  ['en', 'code'],
])(
  'the %s message fits one segment and holds no URL',
  async (language, expectedWord) => {
    const phone = generatePhone();
    await sendCode(phone, { 'accept-language': language });

    const [{ text }] = server.smsGateway.listMessages(phone);
    expect(text).toContain(expectedWord);
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text).not.toMatch(/:\/\/|\w\.\w/);
  }
);

test.each([
  [4, 'accepted'],
  [5, 'sms_attempts_exceeded'],
])(
  'after %i wrong codes the right one is %s',
  async (attemptCount, expected) => {
    const { phone, code, wrongCode } = await startSignIn();
    for (let index = 0; index < attemptCount; index += 1) {
      expect(await getOutcome(verifyCode(phone, wrongCode))).toBe(
        'sms_code_incorrect'
      );
    }

    expect(await getOutcome(verifyCode(phone, '12345'))).toBe(
      'sms_code_malformed'
    );
    expect(await getOutcome(verifyCode(phone, code))).toBe(expected);
  }
);

test.each([
  [299, 'accepted'],
  [300, 'sms_code_expired'],
])('after %i s a code is %s', async (elapsedSeconds, expected) => {
  const { phone, code } = await startSignIn();
  await server.advanceClock(elapsedSeconds);

  expect(await getOutcome(verifyCode(phone, code))).toBe(expected);
});

test('checks only 5 of 30 concurrent guesses', async () => {
  const { phone, wrongCode } = await startSignIn();

  const outcomes = await Promise.all(
    Array.from({ length: 30 }, () => getOutcome(verifyCode(phone, wrongCode)))
  );

  expect(outcomes.toSorted()).toEqual([
    ...Array(25).fill('sms_attempts_exceeded'),
    ...Array(5).fill('sms_code_incorrect'),
  ]);
});

test('a code works once, even when it is sent concurrently', async () => {
  const { phone, code } = await startSignIn();

  const outcomes = await Promise.all(
    [1, 2, 3].map(() => getOutcome(verifyCode(phone, code)))
  );

  expect(outcomes.toSorted()).toEqual([
    'accepted',
    'sms_code_expired',
    'sms_code_expired',
  ]);
});

test('a code does not sign in another number', async () => {
  const { code } = await startSignIn();

  expect(await getOutcome(verifyCode(generatePhone(), code))).toBe(
    'sms_code_expired'
  );
});

test('refuses a resend within 60 s and keeps the first code', async () => {
  const { phone, code } = await startSignIn();
  await server.advanceClock(59);

  await expect(sendCode(phone)).rejects.toMatchObject({
    status: 429,
    code: 'sms_resend_too_early',
  });
  expect(await getOutcome(verifyCode(phone, code))).toBe('accepted');
});

test('concurrent requests send one message', async () => {
  const phone = generatePhone();

  await Promise.allSettled(Array.from({ length: 10 }, () => sendCode(phone)));

  expect(server.smsGateway.listMessages(phone)).toHaveLength(1);
});

test('a resend invalidates the earlier code', async () => {
  const { phone, code } = await startSignIn();
  let newCode = code;
  while (newCode === code) {
    await server.advanceClock(60);
    newCode = await server.requestSmsCode(phone);
  }

  expect(await getOutcome(verifyCode(phone, code))).toBe('sms_code_incorrect');
  expect(await getOutcome(verifyCode(phone, newCode))).toBe('accepted');
});

test('stores no unverified number, code, bearer token or API key in clear', async () => {
  const { phone, code } = await startSignIn();
  const { token } = await server.signIn(generatePhone());
  const { apiKey } = await server.createKeyCaller({ role: 'admin' });

  expect(
    await findStoredValues(server, [phone.slice(3), token, apiKey])
  ).toEqual([]);
  expect(
    JSON.stringify(await server.context.store.smsCodes.findMany({}))
  ).not.toContain(code);
});
