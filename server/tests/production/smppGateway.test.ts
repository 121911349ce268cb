import { setImmediate } from 'node:timers/promises';
import smpp from 'smpp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  SMPP_CREDENTIALS,
  startSmppServer,
} from '../../../dev/testing/startSmppServer';
import {
  ENQUIRE_LINK_INTERVAL_MS,
  REBIND_DELAY_MS,
  RESPONSE_TIMEOUT_MS,
  SmppSmsGateway,
} from '../../src/integrations/sms/SmppSmsGateway';

const PHONE = '+819012345678';
let carrier;
let gateway;
let settings;
let connectionErrors;

beforeEach(async () => {
  carrier = await startSmppServer();
  connectionErrors = [];
  settings = {
    ...SMPP_CREDENTIALS,
    url: carrier.url,
    sourceAddress: 'Komadome',
  };
  gateway = new SmppSmsGateway(settings, ({ message }) =>
    connectionErrors.push(message)
  );
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
});

afterEach(async () => {
  await gateway.close();
  await carrier.close();
  vi.useRealTimers();
});

const listPdus = (command) =>
  carrier.receivedPdus.filter((pdu) => pdu.command === command);

/** Unlike vi.waitFor, this does not advance the fake timers. */
async function waitForPdus(command, pduCount) {
  while (listPdus(command).length < pduCount) {
    await setImmediate();
  }
}

test('binds once as SMPP 3.4 and submits concurrent messages as UCS-2', async () => {
  const texts = ['認証コードは 123456 です。', 'Your code is 123456.'];

  await Promise.all(texts.map((text) => gateway.sendMessage(PHONE, text)));

  expect(listPdus('bind_transmitter')).toMatchObject([
    { interface_version: 0x34 },
  ]);
  expect(listPdus('submit_sm')).toMatchObject(
    texts.map((message) => ({
      destination_addr: '819012345678',
      dest_addr_ton: 1,
      dest_addr_npi: 1,
      data_coding: 8,
      short_message: { message },
    }))
  );
});

test.each([
  ['Komadome', 'Komadome', 5],
  ['+81312345678', '81312345678', 1],
  ['0120123456', '0120123456', 0],
])(
  'sends the source %s as %s with type of number %i',
  async (sourceAddress, address, typeOfNumber) => {
    settings.sourceAddress = sourceAddress;

    await gateway.sendMessage(PHONE, 'text');

    expect(listPdus('submit_sm')).toMatchObject([
      { source_addr: address, source_addr_ton: typeOfNumber },
    ]);
  }
);

test('rejects a refused message with its status and keeps the session', async () => {
  carrier.scriptedStatuses.set('submit_sm', smpp.errors.ESME_RTHROTTLED);

  await expect(gateway.sendMessage(PHONE, 'text')).rejects.toThrow(
    'ESME_RTHROTTLED'
  );

  expect(gateway.isBound).toBe(true);
});

test('times out an unanswered message, does not repeat it, and rebinds for the next', async () => {
  carrier.scriptedStatuses.set('submit_sm', null);
  const result = gateway.sendMessage(PHONE, 'first');
  await waitForPdus('submit_sm', 1);

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  await expect(result).rejects.toThrow('submit_sm timed out');
  carrier.scriptedStatuses.clear();
  await gateway.sendMessage(PHONE, 'second');
  expect(listPdus('submit_sm')).toHaveLength(2);
  expect(listPdus('bind_transmitter')).toHaveLength(2);
});

test('rejects a message in progress when the connection drops', async () => {
  carrier.scriptedStatuses.set('submit_sm', null);
  const result = gateway.sendMessage(PHONE, 'text');
  await waitForPdus('submit_sm', 1);

  carrier.sessions[0].destroy();

  await expect(result).rejects.toThrow('closed the SMPP connection');
});

test('repeats a refused bind only after the rebind delay', async () => {
  carrier.scriptedStatuses.set('bind_transmitter', smpp.errors.ESME_RBINDFAIL);
  await expect(gateway.sendMessage(PHONE, 'first')).rejects.toThrow(
    'ESME_RBINDFAIL'
  );
  carrier.scriptedStatuses.clear();
  await expect(gateway.sendMessage(PHONE, 'second')).rejects.toThrow(
    'ESME_RBINDFAIL'
  );

  vi.advanceTimersByTime(REBIND_DELAY_MS);
  await gateway.sendMessage(PHONE, 'third');

  expect(carrier.inbox.listMessages()).toMatchObject([{ text: 'third' }]);
  expect(connectionErrors).toHaveLength(1);
});

test('closes the session after an unanswered enquire_link, and rebinds at the next interval', async () => {
  carrier.scriptedStatuses.set('enquire_link', null);
  gateway.start();
  await waitForPdus('enquire_link', 1);
  carrier.scriptedStatuses.clear();

  vi.advanceTimersByTime(ENQUIRE_LINK_INTERVAL_MS);

  await waitForPdus('enquire_link', 2);
  expect(listPdus('bind_transmitter')).toHaveLength(2);
  expect(connectionErrors).toEqual([
    expect.stringContaining('enquire_link timed out'),
  ]);
});

test("answers the carrier's enquire_link and unbind, then rebinds", async () => {
  await gateway.sendMessage(PHONE, 'first');

  for (const command of ['enquire_link', 'unbind']) {
    carrier.sessions[0].send(new smpp.PDU(command));
    await waitForPdus(`${command}_resp`, 1);
  }
  await gateway.sendMessage(PHONE, 'second');

  expect(listPdus('bind_transmitter')).toHaveLength(2);
});
