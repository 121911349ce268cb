import { describe, expect, onTestFinished, test } from 'vitest';
import { connectSocket, setUpDeployment, waitUntil } from './setUpDeployment';

const deployment = setUpDeployment();

async function startInstance(overrides) {
  const instance = await deployment.startInstance(overrides);
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

const getStatus = async (url, init) => (await fetch(url, init)).status;

describe('a running instance', () => {
  test('has no /dev route', async () => {
    const { apiUrl } = await startInstance();

    expect(await getStatus(`${apiUrl}/ready`)).toBe(200);
    expect(await getStatus(`${apiUrl}/dev/sms`)).toBe(404);
    expect(await getStatus(`${apiUrl}/dev/sign-in`, { method: 'POST' })).toBe(
      404
    );
  });

  test('serves metrics by route pattern, and only on the metrics port', async () => {
    const { apiUrl, metricsUrl, visitor, createLot } = await startInstance();
    const lot = await createLot();
    await visitor('getLot', { params: { id: lot.id } });

    expect(await getStatus(`${apiUrl}/metrics`)).toBe(404);
    await waitUntil(async () => {
      const metrics = await (await fetch(metricsUrl)).text();
      expect(metrics.split('\n')).toEqual(
        expect.arrayContaining([
          'komadome_http_request_duration_seconds_count{method="GET",route="/lots/:id",status_code="200"} 1',
          'komadome_payments_outstanding 0',
          'komadome_payments_overdue 0',
          'komadome_refunds_failed 0',
          'komadome_database_queue_length 0',
          'komadome_smpp_bound 1',
        ])
      );
      expect(metrics).not.toContain(lot.id);
    });
  });

  test("limits requests by the client's address behind a trusted proxy", async () => {
    const { apiUrl } = await startInstance({ REQUESTS_PER_MINUTE_PER_IP: '2' });
    const statuses = [];

    for (const lastOctet of [1, 1, 1, 2]) {
      const headers = { 'x-forwarded-for': `192.0.2.${lastOctet}` };
      statuses.push(await getStatus(`${apiUrl}/config`, { headers }));
    }

    expect(statuses).toEqual([200, 200, 429, 200]);
  });

  test('stays ready while the carrier refuses the bind', async () => {
    const { visitor } = await startInstance({ SMPP_PASSWORD: 'wrong' });

    await expect(
      visitor('sendSmsCode', { body: { phone: '090-1234-5678' } })
    ).rejects.toMatchObject({ code: 'sms_delivery_failed' });
    expect(await visitor('getReadiness')).toEqual({ status: 'ok' });
  });

  test('makes a second instance on its port exit with the cause', async () => {
    const { port } = new URL((await startInstance()).apiUrl);

    await expect(startInstance({ PORT: port })).rejects.toThrow(
      /code 1:\nerror: listen EADDRINUSE[^\n]*$/
    );
  });
});

describe('on SIGTERM', () => {
  test('reports not ready and keeps serving during the drain period', async () => {
    const { apiUrl, stop } = await startInstance({
      SHUTDOWN_DRAIN_SECONDS: '300',
    });

    void stop();

    await waitUntil(async () =>
      expect(await getStatus(`${apiUrl}/ready`)).toBe(503)
    );
    expect(await getStatus(`${apiUrl}/health`)).toBe(200);
    expect(await getStatus(`${apiUrl}/config`)).toBe(200);
  });

  test('finishes a payment in progress, lets sockets reconnect, unbinds and exits with 0', async () => {
    const instance = await startInstance();
    const user = await instance.createUser();
    const shop = await instance.createShop();
    const client = await connectSocket(instance, user.token);
    client.socket.io.reconnection(false);
    deployment.processor.chargeHooks.beforeResponse = async () => {
      void instance.stop();
      await waitUntil(() => expect(client.socket.connected).toBe(false));
    };

    const { id } = await instance.payAtShop(user, shop, 800);

    expect(await instance.exitCode).toBe(0);
    expect(await deployment.store.payments.findOne({ id })).toMatchObject({
      status: 'succeeded',
    });
    expect(client.disconnectReasons).toEqual(['transport close']);
    expect(deployment.smppServer.receivedPdus.at(-1).command).toBe('unbind');
  });
});
