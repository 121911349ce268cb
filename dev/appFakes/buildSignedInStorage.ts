import type { User } from '@komadome/core';
import { CACHE_KEYS } from '../../app/src/services/OfflineCache';
import { FAKE_KEYCHAIN_KEY } from './createFakeDeviceServices';

/** Returns the storage entries with which the app launches signed in. */
export function buildSignedInStorage(
  token: string,
  user: User
): Record<string, string> {
  return {
    [FAKE_KEYCHAIN_KEY]: token,
    [CACHE_KEYS.installationId]: 'simulator',
    [CACHE_KEYS.user]: JSON.stringify(user),
  };
}
