import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { startSmppServer } from '../../../dev/testing/startSmppServer';
import { setUpDeployment } from './setUpDeployment';

/** Self-signed for 127.0.0.1 with PRIVATE_KEY. */
const CERTIFICATE_PATH = join(import.meta.dirname, 'smppCertificate.pem');
/** The Ed25519 key whose seed is 32 zero bytes, after its PKCS #8 header. */
const PRIVATE_KEY = createPrivateKey({
  key: Buffer.from(`302e020100300506032b657004220420${'00'.repeat(32)}`, 'hex'),
  format: 'der',
  type: 'pkcs8',
});

const deployment = setUpDeployment();
let carrier;

beforeEach(async () => {
  carrier = await startSmppServer({
    key: PRIVATE_KEY.export({ format: 'pem', type: 'pkcs8' }),
    cert: await readFile(CERTIFICATE_PATH),
  });
  return carrier.close;
});

async function sendCode(overrides) {
  const { visitor } = await deployment.startInstance({
    SMPP_URL: carrier.url,
    ...overrides,
  });
  return visitor('sendSmsCode', { body: { phone: generatePhone() } });
}

test('sends over TLS to a carrier whose certificate is trusted', async () => {
  await sendCode({ NODE_EXTRA_CA_CERTS: CERTIFICATE_PATH });

  expect(carrier.inbox.listMessages()).toHaveLength(1);
});

test('sends no password to a carrier whose certificate is not trusted', async () => {
  await expect(sendCode()).rejects.toMatchObject({
    code: 'sms_delivery_failed',
  });

  expect(carrier.receivedPdus).toEqual([]);
});
