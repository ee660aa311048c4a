/** Format 2 queues edits with the values that they were based on, and keeps refused ones too. */
import { z } from 'zod';

import { parseStoredJson, type StoredEntry } from './scopedStore';

const changeSchema = z.object({
  entity: z.string(),
  profileId: z.string(),
  id: z.string(),
  writeId: z.string(),
  updatedAt: z.number(),
  data: z.looseObject({}).nullable(),
});
const outboxEntrySchema = z.object({
  changes: z.array(changeSchema),
  createdProfileId: z.string().nullable(),
});
const checkpointSchema = z.looseObject({
  cursor: z.string().nullable(),
  lastPulledAt: z.number().nullable(),
  memberships: z.array(z.looseObject({ id: z.string() })),
  refusals: z.array(z.object({ code: z.string(), change: changeSchema.nullable() })),
});

type Format1Change = z.infer<typeof changeSchema>;

const USER_KEY_PATTERN = /^user\/([^/]+)\/(checkpoint|outbox\/(\d+))$/;

/** Rewrites one user's checkpoint and outbox in `values`. A corrupt value stays as it is. */
function migrateUser(values: Map<string, string>, userId: string, numbers: number[]): void {
  const prefix = `user/${userId}/`;
  const partitions = [...values].filter(
    ([key]) => key.startsWith(prefix) && key.includes('dated/'),
  );
  const queuedChanges = new Map<string, Format1Change>();

  function findPrevious({ profileId, entity, id }: Format1Change): Format1Change | undefined {
    const suffix = `${profileId}/${entity}`;
    return (
      queuedChanges.get(`${suffix}/${id}`) ??
      partitions
        .filter(([key, text]) => key.endsWith(suffix) && text.includes(id))
        .flatMap(([, text]) => parseStoredJson(text, z.array(changeSchema)) ?? [])
        .find((change) => change.id === id)
    );
  }

  /** A write of format 1 was a whole record, based on the version that the phone showed. */
  function toEdit(change: Format1Change): object {
    const { writeId: editId, updatedAt: madeAt, ...record } = change;
    const previous = findPrevious(change);
    const base = previous && previous.updatedAt < madeAt ? previous.data : null;
    const seenEditId = previous?.writeId;
    return { ...record, editId, userId, madeAt, base, isUpdate: base !== null, seenEditId };
  }

  const checkpoint = parseStoredJson(values.get(`${prefix}checkpoint`) ?? null, checkpointSchema);
  if (checkpoint) {
    const { refusals, ...fields } = checkpoint;
    const downloads = Object.fromEntries(fields.memberships.map(({ id }) => [id, null]));
    const isPartlyDownloaded = fields.lastPulledAt === null && fields.cursor !== null;
    const download = isPartlyDownloaded && { cursor: null, downloads };
    const migrated = { ...fields, ...download, isCursorFromFormat1: true };
    values.set(`${prefix}checkpoint`, JSON.stringify(migrated));
    for (const [index, { code, change }] of refusals.entries()) {
      const entry = change && [{ ...toEdit(change), refusalCode: code }];
      values.set(`${prefix}outbox/${(numbers.at(-1) ?? 0) + index + 1}`, JSON.stringify(entry));
    }
  }

  for (const key of numbers.map((number) => `${prefix}outbox/${number}`)) {
    const entry = parseStoredJson(values.get(key) ?? null, outboxEntrySchema);
    const edits = entry?.changes.map((change) => {
      const createsProfile = change.entity === 'profile' && change.id === entry.createdProfileId;
      const edit = { ...toEdit(change), createsProfile };
      queuedChanges.set(`${change.profileId}/${change.entity}/${change.id}`, change);
      return edit;
    });
    if (edits) values.set(key, JSON.stringify(edits));
  }
}

export function migrateToFormat2(entries: StoredEntry[]): StoredEntry[] {
  const values = new Map(entries);
  const outboxNumbersByUser = new Map<string, number[]>();
  for (const [key] of entries) {
    const [, userId, , number] = USER_KEY_PATTERN.exec(key) ?? [];
    if (!userId) continue;
    const numbers = outboxNumbersByUser.get(userId) ?? [];
    if (number) numbers.push(Number(number));
    outboxNumbersByUser.set(userId, numbers);
  }
  for (const [userId, numbers] of outboxNumbersByUser) {
    migrateUser(
      values,
      userId,
      numbers.sort((left, right) => left - right),
    );
  }
  return [...values];
}
