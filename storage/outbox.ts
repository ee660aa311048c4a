import { z } from 'zod';

import type { Edit, RecordAddress, Refusal } from '@/types/sync';

import { addressSchema, getRecordKey } from './changes';
import { OUTBOX_PREFIX } from './keys';
import { parseStoredJson, type ScopedStore, type StoredEntry } from './scopedStore';

const MAX_EDITS_PER_KEY = 500;
/** Exists while a save of several keys is being written, and holds the first key's number. */
const INCOMPLETE_SAVE_KEY = `${OUTBOX_PREFIX}incomplete`;

const fieldsSchema = z.record(z.string(), z.unknown()).nullable();
const entrySchema: z.ZodType<Edit[]> = z.array(
  addressSchema.extend({
    editId: z.string(),
    userId: z.string(),
    madeAt: z.number(),
    base: fieldsSchema,
    data: fieldsSchema,
    isUpdate: z.boolean(),
    isUndo: z.boolean().optional(),
    seenEditId: z.string().optional(),
    createsProfile: z.boolean().optional(),
    refusalCode: z.string().optional(),
  }),
);

function getSequenceNumber(key: string): number {
  return Number(key.slice(OUTBOX_PREFIX.length));
}

/** The edits that the server has not accepted: pending ones, and refused ones until discarded. */
export class Outbox {
  /** By key, then by edit ID. */
  private readonly entries = new Map<string, Map<string, Edit>>();
  private readonly keysByEditId = new Map<string, string>();
  private readonly dirtyKeys = new Set<string>();
  /** In the order of saving. */
  private readonly pendingEdits = new Set<Edit>();
  private readonly pendingEditsByRecord = new Map<string, Edit[]>();
  private readonly refusals = new Map<string, Refusal>();
  private readonly unsentProfileIds = new Set<string>();
  private refusalList: readonly Refusal[] | undefined;
  private nextSequenceNumber = 1;
  private hasIncompleteSave = false;

  constructor(private readonly store: ScopedStore) {}

  get pendingCount(): number {
    return this.pendingEdits.size;
  }

  async loadEntries(keys: readonly string[]): Promise<void> {
    const texts = new Map(await this.store.readEntries(keys));
    const firstIncompleteNumber = Number(texts.get(INCOMPLETE_SAVE_KEY) ?? Infinity);
    this.hasIncompleteSave = texts.delete(INCOMPLETE_SAVE_KEY);
    const sequenceNumbers = [...texts.keys()].map(getSequenceNumber).sort((a, b) => a - b);
    for (const number of sequenceNumbers.filter((other) => other < firstIncompleteNumber)) {
      const key = `${OUTBOX_PREFIX}${number}`;
      const edits = parseStoredJson(texts.get(key) ?? null, entrySchema);
      this.indexEntry(key, edits ?? []);
      if (!edits) this.refusals.set(key, { id: key, code: 'unreadable_write', edit: null });
      this.nextSequenceNumber = number + 1;
    }
  }

  /** Stores all of `edits` or, if it rejects, none of them. */
  async appendEdits(edits: readonly Edit[]): Promise<void> {
    await this.removeIncompleteSave();
    const parts = new Map<string, Edit[]>();
    for (let start = 0; start < edits.length; start += MAX_EDITS_PER_KEY) {
      const key = `${OUTBOX_PREFIX}${this.nextSequenceNumber + parts.size}`;
      parts.set(key, edits.slice(start, start + MAX_EDITS_PER_KEY));
    }
    this.hasIncompleteSave = parts.size > 1;
    try {
      if (parts.size > 1) await this.store.writeJson(INCOMPLETE_SAVE_KEY, this.nextSequenceNumber);
      for (const [key, part] of parts) await this.store.writeJson(key, part);
      if (parts.size > 1) await this.store.removeKeys([INCOMPLETE_SAVE_KEY]);
    } catch (error) {
      await this.removeIncompleteSave();
      throw error;
    }
    this.hasIncompleteSave = false;
    this.nextSequenceNumber += parts.size;
    for (const [key, part] of parts) this.indexEntry(key, part);
  }

  /** In the order of saving. */
  getPendingEdits(): Iterable<Edit> {
    return this.pendingEdits;
  }

  listRecordEdits(address: RecordAddress): readonly Edit[] {
    return this.pendingEditsByRecord.get(getRecordKey(address)) ?? [];
  }

  /** The list keeps its identity until a refusal changes. */
  listRefusals(): readonly Refusal[] {
    return (this.refusalList ??= [...this.refusals.values()]);
  }

  /** The profiles that were created on this phone and have yet to upload. */
  listUnsentProfileIds(): string[] {
    return [...this.unsentProfileIds];
  }

  /** Marks an edit as refused or, without a code, as pending again. */
  setRefusalCode(edit: Edit, refusalCode: string | undefined): void {
    const key = this.keysByEditId.get(edit.editId);
    if (key === undefined) return;
    this.removeEdit(edit.editId);
    this.indexEdit(key, { ...edit, refusalCode });
  }

  /** `id` is an edit's or a refusal's. Its key stays stored until `flushEntries`. */
  removeEdit(id: string): void {
    const key = this.keysByEditId.get(id) ?? id;
    const edit = this.entries.get(key)?.get(id);
    if (this.entries.has(key)) this.dirtyKeys.add(key);
    if (this.refusals.delete(id)) this.refusalList = undefined;
    if (!edit) return;
    this.entries.get(key)?.delete(id);
    this.keysByEditId.delete(id);
    this.pendingEdits.delete(edit);
    if (edit.createsProfile) this.unsentProfileIds.delete(edit.profileId);
    const otherEdits = this.listRecordEdits(edit).filter((other) => other !== edit);
    if (otherEdits.length > 0) this.pendingEditsByRecord.set(getRecordKey(edit), otherEdits);
    else this.pendingEditsByRecord.delete(getRecordKey(edit));
  }

  async flushEntries(): Promise<void> {
    const entries: StoredEntry[] = [];
    const emptyKeys: string[] = [];
    for (const key of this.dirtyKeys) {
      const edits = [...(this.entries.get(key)?.values() ?? [])];
      if (edits.length > 0) entries.push([key, JSON.stringify(edits)]);
      else emptyKeys.push(key);
    }
    await this.store.removeKeys(emptyKeys);
    await this.store.writeEntries(entries);
    for (const key of emptyKeys) this.entries.delete(key);
    this.dirtyKeys.clear();
  }

  private async removeIncompleteSave(): Promise<void> {
    if (!this.hasIncompleteSave) return;
    const keys = await this.store.listKeys(OUTBOX_PREFIX, INCOMPLETE_SAVE_KEY);
    await this.store.removeKeys(keys.filter((key) => !this.entries.has(key)));
    await this.store.removeKeys([INCOMPLETE_SAVE_KEY]);
    this.hasIncompleteSave = false;
  }

  private indexEntry(key: string, edits: readonly Edit[]): void {
    this.entries.set(key, new Map());
    for (const edit of edits) this.indexEdit(key, edit);
  }

  private indexEdit(key: string, edit: Edit): void {
    const { editId, refusalCode } = edit;
    this.entries.get(key)?.set(editId, edit);
    this.keysByEditId.set(editId, key);
    if (refusalCode !== undefined) {
      this.refusals.set(editId, { id: editId, code: refusalCode, edit });
      this.refusalList = undefined;
      return;
    }
    this.pendingEdits.add(edit);
    this.pendingEditsByRecord.set(getRecordKey(edit), [...this.listRecordEdits(edit), edit]);
    if (edit.createsProfile) this.unsentProfileIds.add(edit.profileId);
  }
}
