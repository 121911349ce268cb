import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { AuthTokenStore } from '../AuthTokenStore';

const KEYCHAIN_ITEM = { service: 'jp.komadome.app.authToken' };

export class NativeAuthTokenStore implements AuthTokenStore {
  /** An item that cannot be decrypted, as after a reset of Android's keystore, means a new sign-in. */
  async readToken(): Promise<string | null> {
    const item = await getGenericPassword(KEYCHAIN_ITEM).catch(() => null);
    return item ? item.password : null;
  }

  async writeToken(token: string): Promise<void> {
    await setGenericPassword('bearer', token, {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  async deleteToken(): Promise<void> {
    await resetGenericPassword(KEYCHAIN_ITEM);
  }
}
