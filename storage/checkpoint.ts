import { z } from 'zod';

import type { DateSpan } from '@/types/dates';

import { addressSchema } from './changes';
import { membershipSchema } from './memberships';

const conflictNoticeSchema = z.object({
  address: addressSchema,
  record: z.record(z.string(), z.unknown()),
  conflict: z.object({
    id: z.string(),
    resolvedAt: z.number(),
    keptBy: z.string().nullable(),
    keptValues: z.string().nullable(),
    lostBy: z.string().nullable(),
    lostValues: z.string().nullable(),
  }),
});

/** Every field has a default, so a release can add one without a migration. */
export const checkpointSchema = z.object({
  cursor: z.string().nullable().default(null),
  epoch: z.string().nullable().default(null),
  /** A partition was discarded, so the next pull starts over. */
  isRefetchNeeded: z.boolean().default(false),
  /** The changes after the cursor may come from format 1, and not name their earlier dates. */
  isCursorFromFormat1: z.boolean().default(false),
  /** When a pull last reached the end of the server's changes, in epoch milliseconds. */
  lastPulledAt: z.number().nullable().default(null),
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset: z.number().default(0),
  memberships: z.array(membershipSchema).default([]),
  /** By profile ID, each unfinished first download's `completeFrom`. */
  downloads: z.record(z.string(), z.string().nullable()).default({}),
  /**
   * The profiles that the phone has yet to upload to a restored server. Until the server time
   * `expiresAt`, each is kept, hidden, even if the server does not list it.
   */
  pendingRestores: z.array(z.object({ profileId: z.string(), expiresAt: z.number() })).default([]),
  conflictNotices: z.array(conflictNoticeSchema).default([]),
  dismissedConflictIds: z.array(z.string()).default([]),
});

/** The state of sync. It is stored after the records that its cursor covers. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const EMPTY_CHECKPOINT: Checkpoint = checkpointSchema.parse({});

/** Whether a profile's first download has reached `span`. Without one, whether it has ended. */
export function isDownloaded(
  downloads: Checkpoint['downloads'],
  profileId: string,
  span?: DateSpan,
): boolean {
  const completeFrom = downloads[profileId];
  if (completeFrom === undefined) return true;
  return completeFrom !== null && span !== undefined && span.from >= completeFrom;
}
