import type { ApiKeyRequest } from '@komadome/core';
import {
  generateApiKey,
  insertApiKey,
  markApiKeyRevoked,
  type IssuedApiKey,
} from '../../modules/apiKeys/apiKeys';
import { getFacility, getLot } from '../../modules/lots/lots';
import { getShop } from '../../modules/shops/shops';
import type { ServerContext } from '../../ServerContext';

export async function createApiKey(
  { store, clock }: Pick<ServerContext, 'store' | 'clock'>,
  request: ApiKeyRequest
): Promise<IssuedApiKey> {
  if (request.role === 'machine') {
    await getLot(store, request.lotId);
  } else if (request.role === 'facility') {
    await getFacility(store, request.lotId);
  } else if (request.role === 'shop') {
    await getShop(store, request.shopId);
  }
  return insertApiKey(store, request, generateApiKey(), clock.now());
}

export async function revokeApiKey(
  { store, clock, events }: Pick<ServerContext, 'store' | 'clock' | 'events'>,
  id: string
): Promise<void> {
  await markApiKeyRevoked(store, id, clock.now());
  events.disconnectCredential(id);
}
