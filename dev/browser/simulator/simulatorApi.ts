import {
  DAY_MS,
  toTokyoDate,
  type ApiKeyRequest,
  type RouteResponse,
  type TicketRequest,
} from '@komadome/core';
import {
  createApiCaller,
  requestJson,
  type ApiCaller,
} from '../../createApiCaller';
import { DEV_ADMIN_API_KEY } from '../../testData';
import { API_URL } from '../apiUrl';

export const TICKET_VALIDITY_DAYS = 30;

const callAsAdmin = createApiCaller(API_URL, DEV_ADMIN_API_KEY);

const apiKeys = new Map<string, string>();

/** Returns a caller for a machine, facility or shop. Its API key is created on first use. */
export function createTerminalCaller(terminal: ApiKeyRequest): ApiCaller {
  const cacheKey = JSON.stringify(terminal);
  return async (name, request) => {
    const apiKey =
      apiKeys.get(cacheKey) ??
      (await callAsAdmin('createApiKey', { body: terminal })).apiKey;
    apiKeys.set(cacheKey, apiKey);
    return createApiCaller(API_URL, apiKey)(name, request);
  };
}

/** Sends a GET, or with body a POST, to /dev/path. */
export function callDevRoute<Result>(
  path: string,
  body?: object
): Promise<Result> {
  return requestJson(`${API_URL}/dev/${path}`, {
    method: body ? 'POST' : 'GET',
    body,
  });
}

export async function getServerTimeMs(): Promise<number> {
  return Date.parse((await callAsAdmin('getConfig')).serverTime);
}

export type TicketValue = Omit<TicketRequest, 'validUntil'>;

export async function issueFacilityTicket(
  lotId: string,
  value: TicketValue
): Promise<RouteResponse<'issueTicket'>> {
  const validUntil = toTokyoDate(
    (await getServerTimeMs()) + TICKET_VALIDITY_DAYS * DAY_MS
  );
  const callAsFacility = createTerminalCaller({ role: 'facility', lotId });
  return callAsFacility('issueTicket', { body: { ...value, validUntil } });
}
