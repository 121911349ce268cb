import { describe, expect, test } from 'vitest';
import { requestJson } from '../../dev/createApiCaller';
import { TEST_LOGINS } from '../../dev/testData';
import { setUpTestServer } from './support/setUpTestServer';

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage, shouldSeed: true });

  test('a new member pays at the machine, earns points and gets a receipt', async () => {
    const user = await server.createUser();
    const lot = await server.createLot();
    const ticket = await server.addTicket(user);
    await server.parkCar(lot);
    const token = await user.call('issueQrToken', {
      body: { purpose: 'machinePay', ticketIds: [ticket.id] },
    });

    const transaction = await server.scanAtMachine(lot, token.qrPayload);

    expect(transaction).toMatchObject({
      status: 'succeeded',
      grossYen: 1100,
      netYen: 800,
    });
    expect(transaction).not.toHaveProperty('userId');
    const { payment } = await user.call('getTokenSeries', {
      params: { id: token.seriesId },
    });
    expect(payment).toMatchObject({ status: 'succeeded', pointsEarned: 8 });
    expect((await user.call('listPoints')).balance).toBe(8);
    expect(
      await user.call('getReceipt', { params: { paymentId: payment.id } })
    ).toMatchObject({ netYen: 800, invoice: { taxYen: 72 } });
  });

  test('the seeded member has a card, tickets, receipts and points', async () => {
    const member = await server.signIn(TEST_LOGINS.full.phone);

    expect((await member.call('listPaymentMethods')).items).toMatchObject([
      { brand: 'visa', isDefault: true },
    ]);
    expect((await member.call('listTickets')).items).toHaveLength(3);
    expect((await member.call('listReceipts')).items.length).toBeGreaterThan(
      10
    );
    expect((await member.call('listPoints')).balance).toBeGreaterThan(1000);
  });

  test('publishes the route table as an OpenAPI document', async () => {
    const { paths } = await requestJson(`${server.apiUrl}/openapi.json`);

    expect(paths['/machine/transactions/{transactionId}'].put.operationId).toBe(
      'payMachineTransaction'
    );
  });
});
