import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiCaller } from '../../../dev/createApiCaller';
import { startDevServer } from '../../../dev/server/startDevServer';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

/** Returns two instances with one database and one fake clock, because daily counts restart at midnight in Tokyo. */
function setUpInstances(config) {
  const first = setUpTestServer({ config });
  const second = {};
  beforeAll(async () => {
    const { databaseUrl, clock: baseClock } = first;
    Object.assign(
      second,
      await startDevServer({ databaseUrl, baseClock, config })
    );
  });
  afterAll(() => second.close());
  return [first, second];
}

/** Sends the requests at once, alternating between instances, and returns the sorted outcomes. */
async function sendCodes(instances, phones) {
  const outcomes = await Promise.all(
    phones.map((phone, index) =>
      createApiCaller(instances[index % 2].apiUrl)('sendSmsCode', {
        body: { phone },
      }).then(
        () => 'sent',
        ({ code }) => code
      )
    )
  );
  return outcomes.sort();
}

describe('for one number', () => {
  const instances = setUpInstances();

  test('the resend interval holds across instances', async () => {
    expect(await sendCodes(instances, Array(6).fill(generatePhone()))).toEqual([
      'sent',
      ...Array(5).fill('sms_resend_too_early'),
    ]);
  });

  test('the daily limit holds across instances', async () => {
    const phone = generatePhone();
    const outcomes = [];

    for (let attemptIndex = 0; attemptIndex < 11; attemptIndex += 1) {
      await instances[0].advanceClock(60);
      outcomes.push(
        ...(await sendCodes([instances[attemptIndex % 2]], [phone]))
      );
    }

    expect(outcomes).toEqual([...Array(10).fill('sent'), 'sms_limit_reached']);
  });
});

describe.each([
  { perIpAddress: 3, total: null },
  { perIpAddress: null, total: 3 },
])('with smsDailyLimits %j', (smsDailyLimits) => {
  const instances = setUpInstances({ smsDailyLimits });

  test('the limit holds across instances', async () => {
    expect(
      await sendCodes(instances, Array.from({ length: 8 }, generatePhone))
    ).toEqual([
      ...Array(3).fill('sent'),
      ...Array(5).fill('sms_limit_reached'),
    ]);
  });
});
