import type { KeyValueStorage } from '@/services/key-value-storage';

/** The part of the device's storage whose keys start with one prefix. */
export class ScopedStorage {
  /** Cleared when the session ends, so that a late write cannot restore an erased account. */
  isWritable = true;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readEntries(keys: string[]): Promise<[key: string, text: string][]> {
    const entries = await this.storage.multiGet(keys.map((key) => this.keyPrefix + key));
    return entries.flatMap(([key, text]) =>
      text === null ? [] : [[key.slice(this.keyPrefix.length), text]],
    );
  }

  /** Stores `text` under `key`, or removes the key when `text` is null. */
  async write(key: string, text: string | null): Promise<void> {
    if (!this.isWritable) {
      throw new Error(`Cannot write key "${key}": the session has ended.`);
    }
    const fullKey = this.keyPrefix + key;
    await (text === null ? this.storage.removeItem(fullKey) : this.storage.setItem(fullKey, text));
  }
}
