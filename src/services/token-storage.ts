import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** Holds one secret string. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

const SESSION_KEY = 'session';
/** The iOS keychain survives an uninstall. This AsyncStorage key does not. */
const INSTALLATION_MARKER_KEY = 'has-stored-session';

/** iOS can launch the app while the device is locked. A backup never restores the item elsewhere. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Deletes a token that an earlier installation wrote, so that a reinstall starts signed out. */
async function readToken(): Promise<string | null> {
  const [token, marker] = await Promise.all([
    SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
    AsyncStorage.getItem(INSTALLATION_MARKER_KEY),
  ]);
  if (token === null || marker !== null) return token;
  await clearToken();
  return null;
}

async function writeToken(token: string): Promise<void> {
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  await SecureStore.setItemAsync(SESSION_KEY, token, KEYCHAIN_OPTIONS);
}

function clearToken(): Promise<void> {
  return SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
}

export const secureTokenStorage: TokenStorage = {
  read: readToken,
  write: writeToken,
  clear: clearToken,
};
