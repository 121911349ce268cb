import { toSinglePage } from '../../database/pagination';
import {
  listMethods,
  toPaymentMethod,
} from '../../modules/paymentMethods/paymentMethods';
import {
  deleteMethod,
  makeMethodDefault,
} from '../../workflows/paymentMethods/changeMethod';
import {
  followRegistration,
  registerMethod,
} from '../../workflows/paymentMethods/registerMethod';
import type { HandlerGroup } from '../RouteHandlers';

export const paymentMethodHandlers = {
  async listPaymentMethods({ caller }, { store, clock }) {
    const methods = await listMethods(store, caller.userId);
    return toSinglePage(
      methods.map((method) => toPaymentMethod(method, clock.now()))
    );
  },
  registerCard: ({ caller, body }, context) =>
    registerMethod(context, caller.userId, {
      kind: 'card',
      cardToken: body.cardToken,
    }),
  linkWallet: ({ caller, body }, context) =>
    registerMethod(context, caller.userId, body),
  getMethodRegistration: ({ caller, params }, context) =>
    followRegistration(context, { id: params.id, userId: caller.userId }),
  updatePaymentMethod: ({ caller, params }, context) =>
    makeMethodDefault(context, caller.userId, params.id),
  deletePaymentMethod: ({ caller, params }, context) =>
    deleteMethod(context, caller.userId, params.id).then(() => ({})),
} satisfies HandlerGroup;
