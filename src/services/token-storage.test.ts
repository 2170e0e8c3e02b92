import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from './token-storage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

it('reads the value that this installation wrote', async () => {
  await secureTokenStorage.write('secret');

  expect(await secureTokenStorage.read()).toBe('secret');
});

it('discards the value that the keychain kept from an earlier installation', async () => {
  await secureTokenStorage.write('secret');
  await AsyncStorage.clear();

  expect(await secureTokenStorage.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
