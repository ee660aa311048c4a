import { z } from 'zod';

import type { Change } from '@/types/sync';

import { changeSchema, getRecordKey, type RecordAddress } from './changes';
import { OUTBOX_PREFIX } from './keys';
import { parseStoredJson, type ScopedStore } from './scopedStore';

const entrySchema = z.object({
  changes: z.array(changeSchema),
  /** The profile that these changes create. The server does not list it until they upload. */
  createdProfileId: z.string().nullable(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;

function getSequenceNumber(key: string): number {
  return Number(key.slice(OUTBOX_PREFIX.length));
}

/** The writes that the server has not answered. One save is one key, which makes it atomic. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  /** By write ID, in the order of saving. */
  private readonly pendingChanges = new Map<string, Change>();
  private readonly latestChanges = new Map<string, Change>();
  private nextSequenceNumber = 1;

  constructor(private readonly store: ScopedStore) {}

  get pendingCount(): number {
    return this.pendingChanges.size;
  }

  /** Returns the keys whose value is corrupt. */
  async loadEntries(keys: readonly string[]): Promise<string[]> {
    const storedEntries = await this.store.readEntries(keys);
    storedEntries.sort(([left], [right]) => getSequenceNumber(left) - getSequenceNumber(right));
    const corruptKeys: string[] = [];
    for (const [key, text] of storedEntries) {
      const entry = parseStoredJson(text, entrySchema);
      if (!entry) corruptKeys.push(key);
      this.indexEntry(key, entry ?? { changes: [], createdProfileId: null });
      this.nextSequenceNumber = getSequenceNumber(key) + 1;
    }
    return corruptKeys;
  }

  async appendEntry(entry: OutboxEntry): Promise<void> {
    const key = `${OUTBOX_PREFIX}${this.nextSequenceNumber}`;
    await this.store.writeJson(key, entry);
    this.nextSequenceNumber += 1;
    this.indexEntry(key, entry);
  }

  listPendingChanges(): Change[] {
    return [...this.pendingChanges.values()];
  }

  getPendingChange(writeId: string): Change | undefined {
    return this.pendingChanges.get(writeId);
  }

  getLatestChange(address: RecordAddress): Change | undefined {
    return this.latestChanges.get(getRecordKey(address));
  }

  listUnsentProfileIds(): string[] {
    return [...this.entries.values()].flatMap((entry) =>
      entry.createdProfileId && !this.isEntrySettled(entry) ? [entry.createdProfileId] : [],
    );
  }

  /** Takes `change` out of the queue. Its key stays stored until `removeSettledEntries`. */
  settleChange(change: Change): void {
    this.pendingChanges.delete(change.writeId);
    if (this.getLatestChange(change) === change) this.latestChanges.delete(getRecordKey(change));
  }

  async removeSettledEntries(): Promise<void> {
    const keys = [...this.entries]
      .filter(([, entry]) => this.isEntrySettled(entry))
      .map(([key]) => key);
    await this.store.removeKeys(keys);
    for (const key of keys) this.entries.delete(key);
  }

  private isEntrySettled(entry: OutboxEntry): boolean {
    return !entry.changes.some((change) => this.pendingChanges.has(change.writeId));
  }

  private indexEntry(key: string, entry: OutboxEntry): void {
    this.entries.set(key, entry);
    for (const change of entry.changes) {
      this.pendingChanges.set(change.writeId, change);
      this.latestChanges.set(getRecordKey(change), change);
    }
  }
}
