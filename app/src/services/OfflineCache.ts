/** Key-value storage that survives a restart but not an uninstall. */
export interface OfflineCache {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The entries that are read before the first screen. */
export const CACHE_KEYS = {
  installationId: 'installationId',
  user: 'user',
  queries: 'queries',
  language: 'language',
  deviceClockErrorMs: 'deviceClockErrorMs',
};

export async function readCachedJson<Value>(
  cache: OfflineCache,
  key: string
): Promise<Value | null> {
  return JSON.parse((await cache.getItem(key)) ?? 'null') as Value | null;
}
