import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@komadome/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../src/createServer';
import { JobScheduler } from '../../src/jobs/JobScheduler';
import { BackgroundTasks } from '../../src/support/BackgroundTasks';
import { createLogger } from '../../src/support/createLogger';
import { setUpTestServer } from '../support/setUpTestServer';

async function payAtMachine(server, user, lot, stallNo) {
  await server.parkCar(lot, { stallNo });
  const { qrPayload } = await user.call('issueQrToken', {
    body: { purpose: 'machinePay' },
  });
  return server.scanAtMachine(lot, qrPayload, { stallNo });
}

describe('when two instances run the jobs at once', () => {
  const server = setUpTestServer();
  const stallNos = ['1', '2', '3', '4', '5', '6', '7', '8'];

  async function runJobsOnTwoInstances(elapsedMs) {
    const second = await createServer(server.context);
    await server.clock.advance(elapsedMs);
    await Promise.all(
      [server, second].map(({ jobScheduler }) => jobScheduler.runAllJobs())
    );
    await second.app.close();
  }

  async function payForStalls(outcome) {
    const user = await server.createUser();
    const lot = await server.createLot();
    const paymentIds = [];
    for (const stallNo of stallNos) {
      server.processor.scriptedChargeOutcomes.push(outcome);
      paymentIds.push(
        (await payAtMachine(server, user, lot, stallNo)).paymentId
      );
    }
    return { user, lot, paymentIds };
  }

  test('each lost response is queried once and earns its points once', async () => {
    const { user, paymentIds } = await payForStalls('response_lost');
    const getCharge = vi.spyOn(server.context.paymentProcessor, 'getCharge');

    await runJobsOnTwoInstances(MINUTE_MS);

    expect(getCharge.mock.calls.map(([id]) => id).sort()).toEqual(
      paymentIds.sort()
    );
    expect((await user.call('listPoints')).balance).toBe(11 * stallNos.length);
  });

  test('each car past its exit deadline gets one follow-on session', async () => {
    const { lot } = await payForStalls('succeeded');

    await runJobsOnTwoInstances(16 * MINUTE_MS);

    expect(
      await server.context.store.parkingSessions.count({ lotId: lot.id })
    ).toBe(2 * stallNos.length);
  });

  test('each failed refund is retried once', async () => {
    const { paymentIds } = await payForStalls('succeeded');
    for (const id of paymentIds) {
      server.processor.scriptedRefundStatuses.push('failed');
      await server.admin('refundPayment', { params: { id } });
    }
    const refundCharge = vi.spyOn(
      server.context.paymentProcessor,
      'refundCharge'
    );

    await runJobsOnTwoInstances(DAY_MS);

    expect(refundCharge.mock.calls.map(([id]) => id).sort()).toEqual(
      paymentIds.sort()
    );
  });
});

describe('deleteExpiredRecords', () => {
  const server = setUpTestServer();

  test('deletes each kind of record after its retention, and keeps payments', async () => {
    const { store } = server.context;
    const user = await server.createUser();
    await server.requestSmsCode('+819012345678');
    await payAtMachine(server, user, await server.createLot(), '1');
    for (const purpose of ['machinePay', 'memberCard']) {
      await user.call('issueQrToken', { body: { purpose } });
    }
    const startTime = server.clock.now();
    const { expiresAt } = await store.authSessions.findOne({});

    for (const [tableName, where, keptUntilMs, deletedAtMs] of [
      ['smsCodes', {}, 5 * MINUTE_MS, 6 * MINUTE_MS],
      ['qrTokens', { purpose: 'machinePay' }, HOUR_MS, 62 * MINUTE_MS],
      ['tokenSeries', { paymentId: null }, DAY_MS, DAY_MS + SECOND_MS],
      ['quotes', {}, DAY_MS + 10 * MINUTE_MS, 25 * HOUR_MS],
      ['qrTokens', { purpose: 'memberCard' }, 26 * HOUR_MS, 27 * HOUR_MS],
      ['smsCounters', {}, 35 * HOUR_MS, 2 * DAY_MS],
      ['tokenSeries', {}, 30 * DAY_MS, 31 * DAY_MS],
      [
        'authSessions',
        {},
        expiresAt - startTime,
        expiresAt - startTime + SECOND_MS,
      ],
    ]) {
      const hasRows = [];
      for (const elapsedMs of [keptUntilMs, deletedAtMs]) {
        await server.advanceClock(
          (elapsedMs - (server.clock.now() - startTime)) / SECOND_MS
        );
        hasRows.push((await store[tableName].count(where)) > 0);
      }
      expect({ tableName, hasRows }).toEqual({
        tableName,
        hasRows: [true, false],
      });
    }
    expect(await store.methodRegistrations.count({})).toBe(0);
    for (const tableName of ['payments', 'receipts', 'paymentMethods']) {
      expect(await store[tableName].count({})).toBe(1);
    }
  });
});

test('JobScheduler repeats a job after a failure, until it is stopped', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const run = vi.fn().mockRejectedValue(new Error('Connection terminated'));
  const backgroundTasks = new BackgroundTasks(createLogger('silent'));
  const scheduler = new JobScheduler({ backgroundTasks }, [
    { run, intervalMs: SECOND_MS },
  ]);

  scheduler.start();
  await vi.advanceTimersByTimeAsync(2.5 * SECOND_MS);
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(run).toHaveBeenCalledTimes(3);
});
