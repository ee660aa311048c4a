import { z } from 'zod';

import type { EntityName } from '@/types/records';
import type { Change } from '@/types/sync';

import { isEntityName } from './entities';

export interface RecordAddress {
  profileId: string;
  entity: EntityName;
  id: string;
}

type Version = Pick<Change, 'updatedAt' | 'writeId'>;

const envelopeSchema = z.object({
  entity: z.custom(isEntityName),
  profileId: z.string(),
  id: z.string(),
  writeId: z.string(),
  updatedAt: z.number(),
  enteredBy: z.string().nullable(),
  data: z.object({}).nullable(),
});

/** Checks the envelope. The rules for each entity's `data` are the server's. */
export const changeSchema = z.custom<Change>((value) => envelopeSchema.safeParse(value).success);

export function getRecordKey({ profileId, entity, id }: RecordAddress): string {
  return `${profileId}/${entity}/${id}`;
}

/** Last writer wins, by `(updatedAt, writeId)`, as on the server. */
export function isNewerVersion(candidate: Version, current: Version): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.writeId > current.writeId
    : candidate.updatedAt > current.updatedAt;
}
