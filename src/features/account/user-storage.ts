import type { KeyValueStorage } from '@/services/key-value-storage';

/** Every storage key that holds one account's data starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

export async function eraseUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  const keyPrefix = getUserKeyPrefix(userId);
  const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  if (userKeys.length > 0) await storage.multiRemove(userKeys);
}
