import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { KeyValueStorage } from '@/services/key-value-storage';

/** Stores each key in its own file, as AsyncStorage stores large values on iOS. */
export function createFileStorage(directory: string): KeyValueStorage {
  const getPath = (key: string): string => path.join(directory, encodeURIComponent(key));
  const getItem = (key: string): Promise<string | null> =>
    readFile(getPath(key), 'utf8').catch(() => null);
  const removeItem = (key: string): Promise<void> => rm(getPath(key), { force: true });

  return {
    getItem,
    removeItem,
    setItem: (key, value) => writeFile(getPath(key), value),
    getAllKeys: async () => (await readdir(directory)).map(decodeURIComponent),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    multiRemove: async (keys) => void (await Promise.all(keys.map(removeItem))),
  };
}
