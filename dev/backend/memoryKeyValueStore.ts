import type { KeyValueStore } from '@/types/services';

/** AsyncStorage in memory. As on iOS, a call with several keys is not atomic. */
export class MemoryKeyValueStore implements KeyValueStore {
  /** While true, every write rejects; removals still work. */
  isFull = false;
  writtenByteCount = 0;
  /** Runs before each key is written or removed. If it throws, the call stops there. */
  beforeMutation: (key: string) => void = () => undefined;

  constructor(readonly entries = new Map<string, string>()) {}

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) {
      if (this.isFull) throw new Error('database or disk is full');
      this.beforeMutation(key);
      this.entries.set(key, value);
      this.writtenByteCount += Buffer.byteLength(key) + Buffer.byteLength(value);
    }
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.beforeMutation(key);
      this.entries.delete(key);
    }
  }
}
