import { toSinglePage } from '../../database/pagination';
import {
  getMachineTransaction,
  toMachineTransaction,
} from '../../modules/machineTransactions/machineTransactions';
import {
  getPayment,
  omitExpiredRetryQuote,
} from '../../modules/payments/payments';
import { payAtMachine } from '../../workflows/machine/payAtMachine';
import { recordCashPayment } from '../../workflows/machine/recordCashPayment';
import {
  recordEntry,
  recordExit,
} from '../../workflows/machine/recordStallEvent';
import { reverseMachineTransaction } from '../../workflows/machine/reverseMachineTransaction';
import { createMachineQuote } from '../../workflows/parking/createQuote';
import {
  describeCurrentSessions,
  describeSession,
} from '../../workflows/parking/priceSession';
import type { HandlerGroup } from '../RouteHandlers';

export const machineHandlers = {
  recordEntry: async ({ caller, body }, context) =>
    describeSession(context, await recordEntry(context, caller.lotId, body)),
  async recordExit({ caller, body }, context) {
    const session = await recordExit(context, caller.lotId, body);
    return session && describeSession(context, session);
  },
  listMachineSessions: async ({ caller }, context) =>
    toSinglePage(await describeCurrentSessions(context, caller.lotId)),
  recordCashPayment: async ({ caller, params, body }, context) =>
    describeSession(
      context,
      await recordCashPayment(
        context,
        { id: params.id, lotId: caller.lotId },
        body
      )
    ),
  createMachineQuote: ({ caller, body }, context) =>
    createMachineQuote(context, caller.lotId, body),
  payMachineTransaction: async ({ caller, params, body }, context) =>
    omitExpiredRetryQuote(
      await payAtMachine(context, { lotId: caller.lotId, ...params }, body),
      context.clock.now()
    ),
  async getMachineTransaction({ caller, params }, { store, clock }) {
    const machineTransaction = await getMachineTransaction(store, {
      lotId: caller.lotId,
      ...params,
    });
    const { paymentId } = machineTransaction;
    const payment = paymentId
      ? await getPayment(store, { id: paymentId })
      : null;
    return omitExpiredRetryQuote(
      toMachineTransaction(machineTransaction, payment),
      clock.now()
    );
  },
  reverseMachineTransaction: async ({ caller, params }, context) =>
    omitExpiredRetryQuote(
      await reverseMachineTransaction(context, {
        lotId: caller.lotId,
        ...params,
      }),
      context.clock.now()
    ),
} satisfies HandlerGroup;
