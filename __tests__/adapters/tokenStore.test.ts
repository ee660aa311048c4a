import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '@/adapters/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

test('returns the stored token', async () => {
  await tokenStore.setToken('token');

  expect(await tokenStore.getToken()).toBe('token');
});

test('returns null after the token is deleted', async () => {
  await tokenStore.setToken('token');
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('keeps the token out of keychain backups', async () => {
  await tokenStore.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'this-device-only',
  });
});
