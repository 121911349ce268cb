import { ROUTES } from '@komadome/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRouteFixture } from '../support/routeFixture';
import { buildValidRequest, sendRequest } from '../support/routeRequests';
import { setUpTestServer } from '../support/setUpTestServer';

/** Who may call a path, stated independently of the route table. The first match applies. */
const ROLES_BY_PATH = [
  [/^\/(health|ready|config|auth\/sms|lots|geocode|stations)\b/, 'public'],
  [/^\/operator\//, ['admin']],
  [/^\/machine\//, ['machine']],
  [/^\/facility\//, ['facility']],
  [/^\/shop-terminal\//, ['shop']],
  [/^\/(points|benefits|shops|tickets|reservations)\b/, ['full']],
  [/^\//, ['light', 'full']],
];
/** Every member may read a shop, and each lot has its own transaction ids. */
const ROUTES_WITHOUT_OWNER = [
  'getShop',
  'payMachineTransaction',
  'reverseMachineTransaction',
];

const server = setUpTestServer();
let otherOwners;
let revokedCredentials;

beforeAll(async () => {
  otherOwners = await createRouteFixture(server);
  const user = await server.createUser();
  await user.call('signOut');
  const { apiKeyId, apiKey } = await server.createKeyCaller({ role: 'admin' });
  await server.admin('revokeApiKey', { params: { id: apiKeyId } });
  revokedCredentials = [user.token, apiKey];
});

describe.each(Object.entries(ROUTES))('%s', (routeName, { path }) => {
  const [, roles] = ROLES_BY_PATH.find(([pattern]) => pattern.test(path));
  let request;
  let credentialsByRole;
  const sendAs = (credential) =>
    sendRequest(server, { ...request, credential });

  beforeAll(async () => {
    request = await buildValidRequest(
      await createRouteFixture(server),
      routeName
    );
    const { token } = await server.createUser({ tier: 'light', card: null });
    credentialsByRole = { ...otherOwners.credentialsByRole, light: token };
  });

  if (roles !== 'public') {
    test('is 401 for a visitor and for an unknown or revoked credential', async () => {
      for (const credential of [
        null,
        'kmu_unknown',
        'unknown',
        ...revokedCredentials,
      ]) {
        expect(await sendAs(credential)).toMatchObject({
          status: 401,
          error: { code: 'unauthenticated' },
        });
      }
    });

    test(`is 403 for every role but ${roles.join(' and ')}`, async () => {
      for (const [role, credential] of Object.entries(credentialsByRole)) {
        if (!roles.includes(role)) {
          const needsUpgrade = role === 'light' && roles.includes('full');
          expect(await sendAs(credential)).toMatchObject({
            status: 403,
            error: {
              code: needsUpgrade ? 'full_membership_required' : 'forbidden',
            },
          });
        }
      }
    });

    if (
      path.includes(':') &&
      roles[0] !== 'admin' &&
      !ROUTES_WITHOUT_OWNER.includes(routeName)
    ) {
      test("is 404 for another owner's resource", async () => {
        for (const role of roles) {
          expect((await sendAs(credentialsByRole[role])).status).toBe(404);
        }
      });
    }
  }

  test(`succeeds for ${roles === 'public' ? 'a visitor' : 'the owner'}`, async () => {
    expect(await sendRequest(server, request)).toMatchObject({
      status: 200,
      error: undefined,
    });
  });

  if (roles === 'public' || roles.includes('light')) {
    test(`admits ${roles === 'public' ? 'every role' : 'a light user'}`, async () => {
      // An empty body, because a light user may not send the sample's tickets.
      const body = request.body && {};
      for (const role of roles === 'public'
        ? Object.keys(credentialsByRole)
        : ['light']) {
        const { status } = await sendRequest(server, {
          ...request,
          body,
          credential: credentialsByRole[role],
        });
        expect([200, 400, 404]).toContain(status);
      }
    });
  }
});

test.each([
  ['createPayment', 'methodId'],
  ['createPayment', 'ticketIds'],
  ['issueQrToken', 'methodId'],
  ['issueQrToken', 'ticketIds'],
  ['createReservation', 'methodId'],
  ['payMachineTransaction', 'sessionId'],
])("%s is 404 for another owner's %s", async (routeName, field) => {
  const request = await buildValidRequest(
    await createRouteFixture(server),
    routeName
  );
  const { body } = await buildValidRequest(otherOwners, routeName);

  expect(
    await sendRequest(server, {
      ...request,
      body: { ...request.body, [field]: body[field] },
    })
  ).toMatchObject({ status: 404 });
});

test("reversing another lot's transaction id leaves that lot's payment", async () => {
  const { lot, idsByCollection } = await createRouteFixture(server);
  const request = { params: { transactionId: idsByCollection.transactions } };

  await otherOwners.lot.call('reverseMachineTransaction', request);

  expect(await lot.call('getMachineTransaction', request)).toMatchObject({
    status: 'succeeded',
    reversedAt: null,
  });
});
