import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/createTemporaryDatabase';
import { createScenarios } from '../../../dev/testing/createScenarios';
import { startDeployment } from '../../../dev/testing/startDeployment';
import { systemClock } from '../../src/support/Clock';

/** Returns the production build for the enclosing suite, on its own database. Each instance has the scenario builders. */
export function setUpDeployment({
  instanceCount = 0,
  shouldPrepareDatabase = true,
} = {}) {
  const deployment = {};
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    const { startInstance, ...fields } = await startDeployment(
      database.databaseUrl
    );
    Object.assign(deployment, fields);
    deployment.startInstance = async (overrides) => {
      const instance = await startInstance(overrides);
      const scenarios = createScenarios({
        apiUrl: instance.apiUrl,
        clock: systemClock,
        smsGateway: deployment.smppServer.inbox,
      });
      return { ...instance, ...scenarios };
    };
    if (shouldPrepareDatabase) {
      await deployment.prepareDatabase();
    }
    deployment.instances = await Promise.all(
      Array.from({ length: instanceCount }, () => deployment.startInstance())
    );
  });
  afterAll(async () => {
    await deployment.close?.();
    await database?.drop();
  });
  return deployment;
}

/** Repeats assertion until it passes, for state that another process changes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 60_000, interval: 50 });
}

/** Returns a connected socket, and the events and disconnect reasons that it receives. */
export async function connectSocket({ apiUrl }, token) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 100,
  });
  onTestFinished(() => socket.close());
  const client = { socket, events: [], disconnectReasons: [], errors: [] };
  socket.onAny((name, payload) =>
    client.events.push({ event: name, ...payload })
  );
  socket.on('disconnect', (reason) => client.disconnectReasons.push(reason));
  socket.on('connect_error', ({ message }) => client.errors.push(message));
  await new Promise((resolve) => socket.once('connect', resolve));
  return client;
}

/** Asserts that a command exited with 1 and printed message without a stack trace. */
export function expectFailure({ exitCode, stderr }, message) {
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(exitCode).toBe(1);
}
