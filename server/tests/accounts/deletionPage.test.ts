import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function fetchPage(query, options) {
  const response = await fetch(
    `${server.apiUrl}/account-deletion${query}`,
    options
  );
  const html = await response.text();
  return {
    html,
    status: response.status,
    title: /<h1>(.*?)</.exec(html)[1],
    error: /role="alert">(.*?)</.exec(html)?.[1],
    deletionToken: /name="deletionToken" value="(.*?)"/.exec(html)?.[1],
  };
}

const submitForm = (fields, headers) =>
  fetchPage('', { method: 'POST', headers, body: new URLSearchParams(fields) });

async function verifyPhone(phone) {
  await submitForm({ intent: 'send', phone });
  const [{ verificationCode }] = server.smsGateway.listMessages(phone);
  return submitForm({ intent: 'verify', phone, verificationCode });
}

test.each([
  ['', 'ja-JP', '退会（アカウント削除）'],
  ['', 'fr', 'Delete your account'],
  ['?lang=en', 'ja', 'Delete your account'],
  ['?lang=xx', 'ja', '退会（アカウント削除）'],
])(
  'the query %j with Accept-Language %s is titled %s',
  async (query, language, title) => {
    expect(
      await fetchPage(query, { headers: { 'accept-language': language } })
    ).toMatchObject({ status: 200, title });
  }
);

test('deletes the account only after the code and a confirmation of the consequences', async () => {
  const user = await server.createUser();

  const { html, deletionToken } = await verifyPhone(user.phone);
  expect(html).toMatch(/What is deleted.*What is kept/);
  expect((await user.call('getMe')).deletedAt).toBeNull();

  const page = await submitForm({
    intent: 'delete',
    phone: user.phone,
    deletionToken,
  });
  expect(page.title).toBe('Your account has been deleted');
  await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 });
});

test("a repeated confirmation succeeds and spares the number's next account", async () => {
  const { phone } = await server.signIn(generatePhone());
  const form = {
    intent: 'delete',
    phone,
    deletionToken: (await verifyPhone(phone)).deletionToken,
  };
  const pages = await Promise.all([submitForm(form), submitForm(form)]);
  const nextUser = await server.signIn(phone);

  pages.push(await submitForm(form));

  expect(pages.map(({ title }) => title)).toEqual(
    Array(3).fill('Your account has been deleted')
  );
  expect((await nextUser.call('getMe')).deletedAt).toBeNull();
});

test('creates no account for an unknown number', async () => {
  const phone = generatePhone();

  expect(await verifyPhone(phone)).toMatchObject({
    title: 'No account found',
    deletionToken: undefined,
  });
  expect(await server.context.store.users.count({ phone })).toBe(0);
});

test('shows a bad number again, as text, with its error', async () => {
  const page = await submitForm({ intent: 'send', phone: '"><script>' });

  expect(page).toMatchObject({
    status: 400,
    error: expect.stringContaining('Japanese mobile number'),
  });
  expect(page.html).toContain(
    'value="&quot;&gt;&lt;script&gt;" aria-invalid="true"'
  );
});

test.each([
  [{ intent: 'verify', verificationCode: '12' }, 'Enter the 6-digit code.'],
  [{ intent: 'resend' }, 'Wait 60 seconds before requesting another code.'],
  [{ intent: 'send' }, 'Wait 60 seconds before requesting another code.'],
])('keeps the code field after %j', async (fields, error) => {
  const phone = generatePhone();
  await submitForm({ intent: 'send', phone });

  expect(await submitForm({ ...fields, phone })).toMatchObject({
    title: 'Enter the code',
    error,
  });
});

test.each([
  ['missing', () => '', 0],
  ['expired', (token) => token, 600],
  ['extended', (token) => token.replace(/\.\d/, '.9'), 0],
  [
    "altered to another user's id",
    (token, other) => token.replace(/^[^.]+/, other.id),
    0,
  ],
])('refuses a token that is %s', async (_kind, alterToken, elapsedSeconds) => {
  const user = await server.signIn(generatePhone());
  const other = await server.signIn(generatePhone());
  const deletionToken = alterToken(
    (await verifyPhone(user.phone)).deletionToken,
    other
  );
  await server.advanceClock(elapsedSeconds);

  const page = await submitForm({
    intent: 'delete',
    phone: user.phone,
    deletionToken,
  });

  expect(page).toMatchObject({ status: 400, title: 'Delete your account' });
  expect(
    await server.context.store.users.count({
      id: { in: [user.id, other.id] },
      deletedAt: null,
    })
  ).toBe(2);
});

test('explains a pending payment and lets the user confirm again', async () => {
  const user = await server.createUser();
  server.processor.scriptedChargeOutcomes.push('pending');
  await server.payAtShop(user, await server.createShop(), 500);
  const { deletionToken } = await verifyPhone(user.phone);

  expect(
    await submitForm({ intent: 'delete', phone: user.phone, deletionToken })
  ).toMatchObject({
    status: 409,
    error: expect.stringContaining('payment is pending'),
    deletionToken,
  });
});

test('verifying here does not bypass the reassigned-number rule', async () => {
  const { phone } = await server.createUser();
  await server.advanceClock(61 * 86_400);

  await verifyPhone(phone);

  expect((await server.signIn(phone)).revokedMethodCount).toBe(1);
});

test("sends no message for another site's form", async () => {
  const phone = generatePhone();

  expect(
    (
      await submitForm(
        { intent: 'send', phone },
        { 'sec-fetch-site': 'cross-site' }
      )
    ).status
  ).toBe(403);
  expect(server.smsGateway.listMessages(phone)).toEqual([]);
});
