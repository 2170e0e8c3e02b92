import type { KeyValueStorage } from '@/services/key-value-storage';

/** An in-memory AsyncStorage. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While true, every write rejects, as on a full disk. */
  isFull = false;

  getItem = async (key: string): Promise<string | null> => this.values.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    if (this.isFull) throw new Error(`storage is full: cannot write key "${key}"`);
    this.values.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.values.delete(key);
  };

  getAllKeys = async (): Promise<string[]> => [...this.values.keys()];

  multiGet = async (keys: readonly string[]): Promise<[string, string | null][]> =>
    keys.map((key) => [key, this.values.get(key) ?? null]);

  multiRemove = async (keys: readonly string[]): Promise<void> => {
    keys.forEach((key) => this.values.delete(key));
  };
}
