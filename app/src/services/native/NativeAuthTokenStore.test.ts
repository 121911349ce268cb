import { getGenericPassword } from 'react-native-keychain';
import { NativeAuthTokenStore } from './NativeAuthTokenStore';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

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
