import { ApiError } from '../../support/ApiError';
import { getPaymentReturnUrl } from '../../workflows/payments/advancePayment';
import type { HandlerGroup } from '../RouteHandlers';

export const systemHandlers = {
  getHealth: () => ({ status: 'ok' }),
  async getReadiness(_request, { store }) {
    await store.apiKeys.findOne({}).catch((error: unknown) => {
      throw new ApiError('service_unavailable', { cause: error });
    });
    return { status: 'ok' };
  },
  getConfig: (_request, { clock, config }) => ({
    serverTime: clock.now().toISOString(),
    cardTokenUrl: config.cardTokenUrl,
    paymentReturnUrl: getPaymentReturnUrl(config),
    methodLimits: config.methodLimits,
    operatorName: config.issuer.name,
  }),
} satisfies HandlerGroup;
