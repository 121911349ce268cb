import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { NativeAuthTokenStore } from './NativeAuthTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noBiometrics' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test.each([
  ['a stored', 'token', async () => ({ password: 'token' })],
  ['a missing', null, async () => false],
  [
    'an undecryptable',
    null,
    () => Promise.reject(new Error('E_INTERNAL_ERROR')),
  ],
])('%s keychain item reads as %p', async (_kind, expected, readItem) => {
  jest.mocked(getGenericPassword).mockImplementation(readItem);
  expect(await new NativeAuthTokenStore().readToken()).toBe(expected);
});

test('writes the token for this device only, and reads and deletes the same item', async () => {
  const service = 'jp.komadome.app.authToken';
  const store = new NativeAuthTokenStore();
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  await store.writeToken('token');
  await store.readToken();
  await store.deleteToken();

  expect(setGenericPassword).toHaveBeenCalledWith('bearer', 'token', {
    service,
    accessible: 'thisDeviceOnly',
    storage: 'noBiometrics',
  });
  expect(getGenericPassword).toHaveBeenLastCalledWith({ service });
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
