import type { MethodRegistration, Payment, WalletKind } from '@komadome/core';
import type { ApiClient } from './ApiClient';
import type {
  CardDetails,
  PaymentGateway,
  PaymentOrder,
} from './PaymentGateway';

export class HttpPaymentGateway implements PaymentGateway {
  constructor(private readonly apiClient: ApiClient) {}

  /** The number and CVC go straight to the processor; the Komadome server receives only a token. */
  async addCard(card: CardDetails): Promise<MethodRegistration> {
    const { cardTokenUrl } = await this.apiClient.request('getConfig', {});
    const { cardToken } = await this.apiClient.requestJson<{
      cardToken: string;
    }>(cardTokenUrl, { method: 'POST', body: card });
    return this.apiClient.request('registerCard', { body: { cardToken } });
  }

  linkWallet(kind: WalletKind): Promise<MethodRegistration> {
    return this.apiClient.request('linkWallet', { body: { kind } });
  }

  async pay(order: PaymentOrder, idempotencyKey: string): Promise<Payment> {
    const headers = { 'idempotency-key': idempotencyKey };
    return order.context === 'reservation'
      ? (
          await this.apiClient.request('createReservation', {
            headers,
            body: order,
          })
        ).payment
      : this.apiClient.request('createPayment', { headers, body: order });
  }
}
