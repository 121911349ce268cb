import type { Language, User } from '@komadome/core';
import uuid from 'react-native-uuid';
import type { AppServices } from '../services/AppServices';
import { CACHE_KEYS, readCachedJson } from '../services/OfflineCache';

export interface LaunchState {
  installationId: string;
  user: User | null;
  /** null follows the device. */
  preferredLanguage: Language | null;
}

async function loadInstallationId({
  offlineCache,
  authTokenStore,
}: AppServices): Promise<string> {
  const storedId = await offlineCache.getItem(CACHE_KEYS.installationId);
  if (storedId) {
    return storedId;
  }
  // This is the first run, and the iOS keychain survives an uninstall.
  await authTokenStore.deleteToken();
  const installationId = uuid.v4();
  await offlineCache.setItem(CACHE_KEYS.installationId, installationId);
  return installationId;
}

/** Reads only local storage, so the app opens without a connection. Sets the API client's bearer token and the server clock. */
export async function loadLaunchState(
  services: AppServices
): Promise<LaunchState> {
  const { offlineCache, authTokenStore, apiClient, serverClock } = services;
  const installationId = await loadInstallationId(services);
  const [token, user, preferredLanguage, clockErrorMs] = await Promise.all([
    authTokenStore.readToken(),
    readCachedJson<User>(offlineCache, CACHE_KEYS.user),
    readCachedJson<Language>(offlineCache, CACHE_KEYS.language),
    readCachedJson<number>(offlineCache, CACHE_KEYS.deviceClockErrorMs),
  ]);
  serverClock.restoreDeviceClockError(clockErrorMs ?? 0);
  apiClient.bearerToken = user && token;
  return { installationId, user: token ? user : null, preferredLanguage };
}
