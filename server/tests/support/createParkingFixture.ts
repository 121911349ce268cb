import { randomUUID } from 'node:crypto';

const STALL_NO = '12';

export function issuePayToken(user, fields = {}) {
  return user.call('issueQrToken', {
    body: { purpose: 'machinePay', ...fields },
  });
}

export async function getPointsBalance(user) {
  return (await user.call('listPoints')).balance;
}

export async function listTicketStatuses(user) {
  return (await user.call('listTickets')).items.map(({ status }) => status);
}

/** Creates a user and a lot with one parked car, whose fee defaults to ¥1,100, and binds the common calls to them. */
export async function createParkingFixture(
  server,
  { userFields, lotFields, minutesAgo } = {}
) {
  const user = await server.createUser(userFields);
  const lot = await server.createLot(lotFields);
  const session = await server.parkCar(lot, { minutesAgo });

  const quoteFromPhone = (fields = {}, caller = user) =>
    caller.call('createQuote', {
      body: { lotId: lot.id, stallNo: STALL_NO, ...fields },
    });
  const scanToken = ({ qrPayload }, options) =>
    server.scanAtMachine(lot, qrPayload, options);

  /** Returns the processor's status of each charge for this lot, oldest first. */
  async function listChargeStatuses() {
    const payments = await server.context.store.payments.findMany({
      lotId: lot.id,
    });
    return server.processor.ledger
      .summariseCharges()
      .filter(({ paymentId }) => payments.some(({ id }) => id === paymentId))
      .map(({ status }) => status);
  }

  return {
    user,
    lot,
    session,
    quoteFromPhone,
    scanToken,
    listChargeStatuses,
    quoteAtMachine: (fields = {}) =>
      lot.call('createMachineQuote', {
        body: { stallNo: STALL_NO, ...fields },
      }),
    payFromPhone: async (fields) =>
      server.payQuote(user, await quoteFromPhone(), fields),
    payAtMachine: async ({ methodId, ticketIds, ...options } = {}) =>
      scanToken(await issuePayToken(user, { methodId, ticketIds }), options),
    payInCash: ({ sessionId = session.id, ...fields } = {}) =>
      lot.call('recordCashPayment', {
        params: { id: sessionId },
        body: {
          eventId: randomUUID(),
          occurredAt: server.getTimestamp(),
          grossYen: 1100,
          ...fields,
        },
      }),
    getPayment: (id) => user.call('getPayment', { params: { id } }),
    cancelPayment: (id) => user.call('cancelPayment', { params: { id } }),
    getSeries: ({ seriesId }) =>
      user.call('getTokenSeries', { params: { id: seriesId } }),
    getTransaction: (transactionId) =>
      lot.call('getMachineTransaction', { params: { transactionId } }),
    reverseTransaction: (transactionId) =>
      lot.call('reverseMachineTransaction', { params: { transactionId } }),
    getCurrentSession: async () =>
      (await lot.call('listMachineSessions')).items[0],
  };
}

/** The user also holds a ¥300 ticket, so a payment with ticketIds has a netYen of 800 and earns 8 points. */
export async function createTicketFixture(server, options) {
  const parking = await createParkingFixture(server, options);
  const ticket = await server.addTicket(parking.user);
  const getState = async () => ({
    session: (await parking.getCurrentSession())?.status,
    ticket: (await listTicketStatuses(parking.user))[0],
    points: await getPointsBalance(parking.user),
    charges: await parking.listChargeStatuses(),
  });
  return { ...parking, ticket, ticketIds: [ticket.id], getState };
}

export const PAID_STATE = {
  session: 'paid',
  ticket: 'used',
  points: 8,
  charges: ['succeeded'],
};
export const PAYING_STATE = { session: 'paying', ticket: 'applied', points: 0 };
export const UNPAID_STATE = { session: 'quoted', ticket: 'unused', points: 0 };
