import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { nativeStorage } from '../storage';
import { nativeTokenStorage } from '../tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only the native side is replaced, so the library's own validation checks every call.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value: string, key: string) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('reading entries leaves out a key without a value', async () => {
  await nativeStorage.setEntries([['a', '1']]);

  await expect(nativeStorage.getEntries(['a', 'b'])).resolves.toEqual([['a', '1']]);
});

test('a removed key is no longer listed', async () => {
  await nativeStorage.setEntries([
    ['a', '1'],
    ['b', '2'],
  ]);

  await nativeStorage.removeKeys(['a']);

  await expect(nativeStorage.getAllKeys()).resolves.toEqual(['b']);
});

test.each([
  ['getEntries', 'multiGet'],
  ['setEntries', 'multiSet'],
  ['removeKeys', 'multiRemove'],
] as const)('%s keeps an empty list from %s, which rejects it', async (method, libraryMethod) => {
  await nativeStorage[method]([]);

  expect(AsyncStorage[libraryMethod]).not.toHaveBeenCalled();
});

test('a written token is read back', async () => {
  await nativeTokenStorage.writeToken('secret');

  await expect(nativeTokenStorage.readToken()).resolves.toBe('secret');
});

test('a deleted token reads as null', async () => {
  await nativeTokenStorage.writeToken('secret');

  await nativeTokenStorage.deleteToken();

  await expect(nativeTokenStorage.readToken()).resolves.toBeNull();
});

test('the token is readable while the phone is locked, and never leaves the phone', async () => {
  await nativeTokenStorage.writeToken('secret');

  const { setValueWithKeyAsync } = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  expect(setValueWithKeyAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
