import { z } from 'zod';

import type { EntityName } from '@/types/records';
import type { Change, Membership, Refusal } from '@/types/sync';

import { changeSchema } from './changes';
import { isEntityName } from './entities';
import { membershipSchema } from './memberships';

const MAX_REFUSAL_COUNT = 50;

/** A profile whose records the phone has yet to upload to a restored server. */
export interface PendingRestore {
  profileId: string;
  /** Until this server time, the profile is kept, hidden, even if the server does not list it. */
  expiresAt: number;
}

/** The state of sync. It is stored after the records that its cursor covers. */
export interface Checkpoint {
  cursor: string | null;
  epoch: string | null;
  /** When a pull last reached the end of the server's changes, in epoch milliseconds. */
  lastPulledAt: number | null;
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset: number;
  memberships: Membership[];
  pendingRestores: PendingRestore[];
  refusals: Refusal[];
}

export const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: null,
  epoch: null,
  lastPulledAt: null,
  clockOffset: 0,
  memberships: [],
  pendingRestores: [],
  refusals: [],
};

const refusalSchema = z.object({
  writeId: z.string(),
  code: z.string(),
  refusedAt: z.number(),
  entity: z.custom<EntityName>(isEntityName).nullable(),
  change: changeSchema.nullable(),
});

export const checkpointSchema: z.ZodType<Checkpoint> = z.object({
  cursor: z.string().nullable(),
  epoch: z.string().nullable(),
  lastPulledAt: z.number().nullable(),
  clockOffset: z.number(),
  memberships: z.array(membershipSchema),
  pendingRestores: z.array(z.object({ profileId: z.string(), expiresAt: z.number() })),
  refusals: z.array(refusalSchema),
});

export function createRefusal(change: Change, code: string, refusedAt: number): Refusal {
  return { writeId: change.writeId, code, refusedAt, entity: change.entity, change };
}

/** A write that is resent after a crash is refused twice, and listed once. */
export function addRefusal(checkpoint: Checkpoint, refusal: Refusal): Checkpoint {
  const otherRefusals = checkpoint.refusals.filter(({ writeId }) => writeId !== refusal.writeId);
  return { ...checkpoint, refusals: [...otherRefusals, refusal].slice(-MAX_REFUSAL_COUNT) };
}

export function redactRefusals(checkpoint: Checkpoint, profileId: string): Checkpoint {
  const refusals = checkpoint.refusals.map((refusal) =>
    refusal.change?.profileId === profileId ? { ...refusal, change: null } : refusal,
  );
  return { ...checkpoint, refusals };
}
