import smpp from 'smpp';
import { expect, test } from 'vitest';
import { TEST_LOT_POSITION } from '../../../dev/testing/createScenarios';
import { connectSocket, setUpDeployment } from './setUpDeployment';

const deployment = setUpDeployment();

test('the most verbose log holds no token, code, phone number, position or secret, even for failures', async () => {
  const { smppServer, environment, pool } = deployment;
  const instance = await deployment.startInstance({ LOG_LEVEL: 'trace' });
  const { lat, lng } = TEST_LOT_POSITION;
  const user = await instance.createUser({
    tier: 'light',
    phone: '+819087654321',
  });
  const lot = await instance.createLot();
  const ticketCode = await instance.issueTicket();
  (await connectSocket(instance, user.token)).socket.close();
  await instance.parkCar(lot);
  await fetch(`${instance.apiUrl}/lots/nearby?lat=${lat}&lng=${lng}`);
  const qrToken = await user.call('issueQrToken', {
    body: { purpose: 'machinePay', position: TEST_LOT_POSITION },
  });
  await instance.scanAtMachine(lot, qrToken.qrPayload, {
    ticketCodes: [ticketCode],
  });

  await fetch(`${instance.apiUrl}/unknown/${user.token}?lat=${lat}`);
  await fetch(`${instance.apiUrl}/lots/%E0${user.token}`);
  // PostgreSQL quotes the failing row, with its phone number, in the error's detail.
  await pool.query(
    'alter table users add constraint refuse_all check (false) not valid'
  );
  await expect(instance.signIn('+818087654321')).rejects.toMatchObject({
    status: 500,
  });
  smppServer.scriptedStatuses.set('submit_sm', smpp.errors.ESME_RINVDSTADR);
  await expect(instance.signIn('+817087654321')).rejects.toMatchObject({
    code: 'sms_delivery_failed',
  });
  await instance.stop();

  // A six-digit code can occur by chance in these fields.
  const log = instance.logLines
    .map((line) =>
      JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' })
    )
    .join('\n');
  for (const expectedText of [
    '"route":"/lots/nearby"',
    'refuse_all',
    'ESME_RINVDSTADR',
  ]) {
    expect(log).toContain(expectedText);
  }
  const sensitiveValues = [
    '87654321',
    ...smppServer.inbox.listMessages().map((sms) => sms.verificationCode),
    user.token,
    lot.apiKey,
    qrToken.token,
    ticketCode,
    String(lat),
    String(lng),
    environment.SECRET_KEY,
    environment.SMPP_PASSWORD,
    environment.PROCESSOR_API_KEY,
    environment.DATABASE_URL,
  ];
  expect(sensitiveValues.filter((value) => log.includes(value))).toEqual([]);
});
