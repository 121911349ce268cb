import { ApiClient, type FetchFunction } from './ApiClient';
import { HttpPaymentGateway } from './HttpPaymentGateway';
import type { LiveUpdates } from './LiveUpdates';
import type { PaymentGateway } from './PaymentGateway';
import { ServerClock } from './ServerClock';
import { SocketLiveUpdates } from './SocketLiveUpdates';

export interface BackendServices {
  apiClient: ApiClient;
  serverClock: ServerClock;
  paymentGateway: PaymentGateway;
  liveUpdates: LiveUpdates;
}

export function createBackendServices(
  apiUrl: string,
  fetchResponse: FetchFunction
): BackendServices {
  const serverClock = new ServerClock();
  const apiClient = new ApiClient(apiUrl, serverClock, fetchResponse);
  return {
    apiClient,
    serverClock,
    paymentGateway: new HttpPaymentGateway(apiClient),
    liveUpdates: new SocketLiveUpdates(apiUrl),
  };
}
