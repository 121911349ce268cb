import { randomUUID } from 'node:crypto';
import { DEV_ADMIN_API_KEY } from '../../../dev/testData';
import { createBooking } from './reservationScenarios';

/** Creates a member, a lot, a facility and a shop that between them own one resource of every kind. */
export async function createRouteFixture(server) {
  const { user, lot, reservation } = await createBooking(server);
  const facility = await server.createFacility();
  const shop = await server.createShop();
  const payment = await server.payAtShop(user, shop, 500);
  const registration = await user.call('linkWallet', {
    body: { kind: 'paypay' },
  });
  const benefit = await server.admin('saveBenefit', {
    params: { id: randomUUID() },
    body: { name: '10% off' },
  });
  const session = await server.parkCar(lot);
  await user.call('createQuote', { body: { lotId: lot.id, stallNo: '12' } });
  await server.parkCar(lot, { stallNo: '13' });
  const token = await user.call('issueQrToken', {
    body: { purpose: 'machinePay' },
  });
  const { transactionId } = await server.scanAtMachine(lot, token.qrPayload, {
    stallNo: '13',
  });
  return {
    server,
    user,
    lot,
    facility,
    shop,
    credentialsByRole: {
      full: user.token,
      machine: lot.apiKey,
      facility: facility.apiKey,
      shop: shop.apiKey,
      admin: DEV_ADMIN_API_KEY,
    },
    /** The key is the path segment before a path parameter. */
    idsByCollection: {
      'api-keys': shop.apiKeyId,
      benefits: benefit.id,
      lots: lot.id,
      'payment-methods': user.methodId,
      payments: payment.id,
      receipts: payment.id,
      registrations: registration.id,
      reservations: reservation.id,
      series: token.seriesId,
      sessions: session.id,
      shops: shop.id,
      transactions: transactionId,
    },
  };
}
