import * as SecureStore from 'expo-secure-store';

/** Holds one secret string. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

const SESSION_KEY = 'session';

/** iOS can launch the app while the device is locked. A backup never restores the item elsewhere. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
