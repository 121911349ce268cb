import { z } from 'zod';
import {
  createListSchema,
  emptyResponseSchema,
  externalIdSchema,
  idParamsSchema,
  USER_TIERS,
  type RouteGroup,
} from '../schema';
import {
  methodRegistrationSchema,
  paymentMethodSchema,
  walletKindSchema,
} from './schemas';

export const paymentMethodRoutes = {
  listPaymentMethods: {
    method: 'GET',
    path: '/payment-methods',
    summary: 'List cards and wallets',
    roles: USER_TIERS,
    response: createListSchema(paymentMethodSchema),
  },
  registerCard: {
    method: 'POST',
    path: '/payment-methods/cards',
    summary: 'Register a tokenised card',
    roles: USER_TIERS,
    body: z.object({
      cardToken: externalIdSchema.describe(
        "The token from the processor's cardTokenUrl, which GET /config names"
      ),
    }),
    response: methodRegistrationSchema,
  },
  linkWallet: {
    method: 'POST',
    path: '/payment-methods/wallets',
    summary: 'Start linking a wallet',
    roles: USER_TIERS,
    body: z.object({ kind: walletKindSchema }),
    response: methodRegistrationSchema,
  },
  getMethodRegistration: {
    method: 'GET',
    path: '/payment-methods/registrations/:id',
    summary: 'Follow a card registration or wallet link',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: methodRegistrationSchema,
  },
  updatePaymentMethod: {
    method: 'PATCH',
    path: '/payment-methods/:id',
    summary: 'Make a method the default',
    roles: USER_TIERS,
    params: idParamsSchema,
    body: z.object({ isDefault: z.literal(true) }),
    response: paymentMethodSchema,
  },
  deletePaymentMethod: {
    method: 'DELETE',
    path: '/payment-methods/:id',
    summary: 'Delete a method',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteGroup;
