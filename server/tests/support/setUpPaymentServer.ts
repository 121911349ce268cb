import { EventEmitter, once } from 'node:events';
import { afterEach, expect, onTestFinished } from 'vitest';
import { setUpTestServer } from './setUpTestServer';

/** A test server whose processor scripts and hooks last for one test. */
export function setUpPaymentServer(options) {
  const server = setUpTestServer(options);
  afterEach(() => {
    server.processor.scriptedChargeOutcomes.length = 0;
    server.processor.scriptedRefundStatuses.length = 0;
    server.processor.chargeHooks = {};
  });
  return server;
}

/**
 * Calls startPayment and holds its create call at hookName: beforeCharge or beforeResponse.
 * releaseCharge lets the call continue and returns the result of startPayment.
 */
export async function holdCharge({ processor }, hookName, startPayment) {
  const signals = new EventEmitter();
  const arrival = once(signals, 'arrival');
  const release = once(signals, 'release');
  onTestFinished(() => signals.emit('release'));
  processor.chargeHooks[hookName] = (paymentId) => {
    delete processor.chargeHooks[hookName];
    signals.emit('arrival', paymentId);
    return release;
  };
  const response = startPayment();
  const [paymentId] = await Promise.race([
    arrival,
    response.then(() => arrival),
  ]);
  function releaseCharge() {
    signals.emit('release');
    return response;
  }
  return { paymentId, response, releaseCharge };
}

export function expectRefusal(request, status, code) {
  return expect(request).rejects.toMatchObject({ status, code });
}

/** Counts the responses by their status field and the refusals by their error code. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const { value, reason } of await Promise.allSettled(requests)) {
    const outcome = value?.status ?? reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
