import type { KeyValueStorage } from '@/services/key-value-storage';
import type { TokenStorage } from '@/services/token-storage';

const TOKEN_KEY = 'dev/token';

/** Stores the token unencrypted, where expo-secure-store is unavailable. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    read: () => storage.getItem(TOKEN_KEY),
    write: (value) => storage.setItem(TOKEN_KEY, value),
    clear: () => storage.removeItem(TOKEN_KEY),
  };
}
