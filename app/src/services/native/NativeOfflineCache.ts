import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OfflineCache } from '../OfflineCache';

/** Uses the library's default store, which it excludes from iCloud backups. */
export class NativeOfflineCache implements OfflineCache {
  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(key, value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(key);
  }
}
