import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/types/services';

import { ChunkedStore } from './chunkedStore';
import { StorageError } from './errors';

export type StoredEntry = readonly [key: string, value: string];

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** The keys of a key-value store under one prefix. Failed writes reject with `StorageError`. */
export class ScopedStore {
  private readonly store: ChunkedStore;

  constructor(
    store: KeyValueStore | ChunkedStore,
    private readonly prefix: string = '',
  ) {
    this.store = store instanceof ChunkedStore ? store : new ChunkedStore(store);
  }

  createScope(prefix: string): ScopedStore {
    return new ScopedStore(this.store, this.prefix + prefix);
  }

  /** Lists the keys, which are ASCII, that sort from `lowerBound` up to, but not including, `upperBound`. */
  async listKeys(lowerBound = '', upperBound = '\x7f'): Promise<string[]> {
    const keys = await this.store.listKeys(this.prefix + lowerBound, this.prefix + upperBound);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  readValue(key: string): Promise<string | null> {
    return this.store.getItem(this.prefix + key);
  }

  async readEntries(keys: readonly string[]): Promise<StoredEntry[]> {
    if (keys.length === 0) return [];
    const entries = await this.store.multiGet(keys.map((key) => this.prefix + key));
    return entries.flatMap(([key, value]): StoredEntry[] =>
      value === null ? [] : [[key.slice(this.prefix.length), value]],
    );
  }

  writeJson(key: string, value: unknown): Promise<void> {
    return this.writeEntries([[key, JSON.stringify(value)]]);
  }

  /** Not atomic: a crash can leave any subset of `entries` written. */
  async writeEntries(entries: readonly StoredEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.store
      .multiSet(entries.map(([key, value]) => [this.prefix + key, value]))
      .catch(throwStorageError);
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.multiRemove(keys.map((key) => this.prefix + key)).catch(throwStorageError);
  }
}

/** Returns undefined if `text` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<T>(text: string | null, schema: ZodType<T>): T | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
