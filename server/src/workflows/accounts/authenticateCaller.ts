import type { UserTier } from '@komadome/core';
import { findApiKey } from '../../modules/apiKeys/apiKeys';
import {
  findAuthSession,
  isUserBearerToken,
} from '../../modules/authSessions/authSessions';
import type { ServerContext } from '../../ServerContext';
import { requireFound } from '../../support/ApiError';

/** credentialId is the id of the auth session or API key. */
export interface UserCaller {
  role: UserTier;
  credentialId: string;
  userId: string;
}

export interface CallerByRole {
  light: UserCaller;
  full: UserCaller;
  machine: { role: 'machine'; credentialId: string; lotId: string };
  facility: { role: 'facility'; credentialId: string; lotId: string };
  shop: { role: 'shop'; credentialId: string; shopId: string };
  admin: { role: 'admin'; credentialId: string };
}

export type Caller = CallerByRole[keyof CallerByRole];

/** credential is a user's bearer token or an API key. */
export async function authenticateCaller(
  { store, clock }: ServerContext,
  credential: string
): Promise<Caller> {
  if (isUserBearerToken(credential)) {
    const { id, tier, userId } = requireFound(
      await findAuthSession(store, credential, clock.now()),
      'unauthenticated'
    );
    return { role: tier, credentialId: id, userId };
  }
  const { id, role, lotId, shopId } = requireFound(
    await findApiKey(store, credential),
    'unauthenticated'
  );
  // Check constraints on api_keys guarantee the lotId or shopId of each role.
  return { role, credentialId: id, lotId, shopId } as Caller;
}
