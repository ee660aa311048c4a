import type { KeyValueStore } from '@/types/services';

/** At most 600 KB in UTF-8. Android cannot read a value above about 2 MB. */
const MAX_VALUE_LENGTH = 200_000;
/** No JSON value starts with it, and no other key contains it. */
const CHUNK_MARKER = '#';

/** Never splits a surrogate pair, whose halves are not valid text on their own. */
function* splitValue(value: string): Iterable<string> {
  for (let start = 0; start < value.length;) {
    let end = start + MAX_VALUE_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    yield value.slice(start, end);
    start = end;
  }
}

function isChunkKey(key: string): boolean {
  return key.includes(CHUNK_MARKER);
}

function getOwnerKey(chunkKey: string): string {
  return chunkKey.slice(0, chunkKey.indexOf(CHUNK_MARKER));
}

/**
 * Splits a long value across several keys. Its own key is written last and lists them, so a
 * write stays atomic.
 */
export class ChunkedStore {
  /** Every stored chunk's key, including those that a crash left behind. */
  private chunkKeys: Set<string> | undefined;

  constructor(private readonly store: KeyValueStore) {}

  /**
   * The keys from `lowerKey` up to, but not including, `upperKey`. Also lists a key of which only
   * chunks are left, so that a wipe removes them.
   */
  async listKeys(lowerKey: string, upperKey: string): Promise<string[]> {
    const keys = (await this.store.getAllKeys()).filter((key) => key >= lowerKey && key < upperKey);
    return [...new Set(keys.map((key) => (isChunkKey(key) ? getOwnerKey(key) : key)))];
  }

  async getItem(key: string): Promise<string | null> {
    return this.joinChunks(key, await this.store.getItem(key));
  }

  async multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    const entries = [...(await this.store.multiGet(keys))];
    for (const [index, [key, value]] of entries.entries()) {
      if (value?.startsWith(CHUNK_MARKER))
        entries[index] = [key, await this.joinChunks(key, value)];
    }
    return entries;
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    const oldChunkKeys = await this.listChunkKeys(entries.map(([key]) => key));
    const heads: [string, string][] = [];
    for (const [key, value] of entries) {
      heads.push([
        key,
        value.length > MAX_VALUE_LENGTH ? await this.writeChunks(key, value) : value,
      ]);
    }
    await this.store.multiSet(heads);
    // The write has succeeded. The next one of this key removes any chunks that stay.
    await this.removeChunks(oldChunkKeys).catch(() => undefined);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    const chunkKeys = await this.listChunkKeys(keys);
    await this.store.multiRemove(keys);
    await this.removeChunks(chunkKeys);
  }

  private async joinChunks(key: string, value: string | null): Promise<string | null> {
    if (!value?.startsWith(CHUNK_MARKER)) return value;
    const suffixes = value.split(CHUNK_MARKER).slice(1);
    const chunks = await this.store.multiGet(suffixes.map((suffix) => key + CHUNK_MARKER + suffix));
    return chunks.map(([, chunk]) => chunk ?? CHUNK_MARKER).join('');
  }

  /** Returns the value that lists the chunks. */
  private async writeChunks(key: string, value: string): Promise<string> {
    let head = '';
    let number = 0;
    for (const chunk of splitValue(value)) {
      while (this.chunkKeys?.has(key + CHUNK_MARKER + number)) number += 1;
      this.chunkKeys?.add(key + CHUNK_MARKER + number);
      await this.store.setItem(key + CHUNK_MARKER + number, chunk);
      head += CHUNK_MARKER + number;
    }
    return head;
  }

  private async listChunkKeys(ownerKeys: readonly string[]): Promise<string[]> {
    const storedKeys = this.chunkKeys ? [] : await this.store.getAllKeys();
    this.chunkKeys ??= new Set(storedKeys.filter(isChunkKey));
    const owners = new Set(ownerKeys);
    return [...this.chunkKeys].filter((chunkKey) => owners.has(getOwnerKey(chunkKey)));
  }

  private async removeChunks(chunkKeys: readonly string[]): Promise<void> {
    if (chunkKeys.length === 0) return;
    await this.store.multiRemove(chunkKeys);
    for (const chunkKey of chunkKeys) this.chunkKeys?.delete(chunkKey);
  }
}
