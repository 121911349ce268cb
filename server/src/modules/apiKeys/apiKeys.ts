import type { ApiKeyRequest } from '@komadome/core';
import { createBatchedLookup } from '../../database/createBatchedLookup';
import type { Tables } from '../../database/Store';
import type { ApiKeyRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';
import {
  computeHash,
  generateId,
  generateSecret,
} from '../../support/identifiers';

export interface IssuedApiKey {
  id: string;
  apiKey: string;
}

const findByKeyHash = createBatchedLookup('apiKeys', 'keyHash');

export function generateApiKey(): string {
  return `kmk_${generateSecret()}`;
}

export async function insertApiKey(
  tables: Tables,
  request: ApiKeyRequest,
  apiKey: string,
  now: Date
): Promise<IssuedApiKey> {
  const id = generateId();
  await tables.apiKeys.insert({
    id,
    keyHash: computeHash(apiKey),
    lotId: null,
    shopId: null,
    ...request,
    createdAt: now,
    revokedAt: null,
  });
  return { id, apiKey };
}

export async function findApiKey(
  tables: Tables,
  apiKey: string
): Promise<ApiKeyRow | null> {
  const row = await findByKeyHash(tables, computeHash(apiKey));
  return row?.revokedAt === null ? row : null;
}

export function listApiKeys(tables: Tables): Promise<ApiKeyRow[]> {
  return tables.apiKeys.findMany({}, { orderBy: ['createdAt', 'id'] });
}

export async function markApiKeyRevoked(
  tables: Tables,
  id: string,
  now: Date
): Promise<void> {
  requireFound(await tables.apiKeys.findOne({ id }));
  await tables.apiKeys.update({ id, revokedAt: null }, { revokedAt: now });
}
