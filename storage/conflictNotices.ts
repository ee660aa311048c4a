import { z } from 'zod';

import type { RecordEdit } from '@/types/records';
import type { Change, Conflict, ConflictNotice, Fields } from '@/types/sync';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import type { Checkpoint } from './checkpoint';
import { getMergeRules } from './entities';
import { parseStoredJson } from './scopedStore';

/** A first download skips older conflicts, which the user has seen on another phone. */
const MAX_DOWNLOADED_CONFLICT_AGE_MS = 30 * MILLISECONDS_PER_DAY;

const valuesSchema = z.record(z.string(), z.unknown());

/** One side of a conflict; null for a deletion. */
export function parseValues(text: string | null): Fields | null {
  return text === null ? null : (parseStoredJson(text, valuesSchema) ?? {});
}

/** The edit that puts a conflict's lost values back, and the record too if it has been deleted. */
export function createRestoringEdit(
  { address: { entity, id }, conflict, record }: ConflictNotice,
  current: Change | undefined,
): RecordEdit {
  const lostValues = parseValues(conflict.lostValues);
  const data = lostValues && { ...(current?.data ?? record), ...lostValues };
  return { entity, id, data } as RecordEdit;
}

/** The conflicts of `change` that `userId` must be told about. */
export function listUserConflicts({ entity, history }: Change, userId: string): Conflict[] {
  const tellsBoth = getMergeRules(entity).conflictAudience === 'both';
  return (history?.conflicts ?? []).filter(
    ({ lostBy, keptBy }) => lostBy === userId || (tellsBoth && keptBy === userId),
  );
}

export function addConflictNotice(
  checkpoint: Checkpoint,
  { profileId, entity, id, data }: Change,
  conflict: Conflict,
  time: number,
): Checkpoint {
  const { conflictNotices, dismissedConflictIds, downloads } = checkpoint;
  if (dismissedConflictIds.includes(conflict.id)) return checkpoint;
  if (conflictNotices.some((notice) => notice.conflict.id === conflict.id)) return checkpoint;
  if (profileId in downloads && conflict.resolvedAt < time - MAX_DOWNLOADED_CONFLICT_AGE_MS) {
    return dismissConflictNotice(checkpoint, conflict.id);
  }
  const record = (data as Fields | null) ?? parseValues(conflict.lostValues) ?? {};
  const notice = { address: { profileId, entity, id }, conflict, record };
  return { ...checkpoint, conflictNotices: [...conflictNotices, notice] };
}

export function dismissConflictNotice(checkpoint: Checkpoint, conflictId: string): Checkpoint {
  return {
    ...checkpoint,
    conflictNotices: checkpoint.conflictNotices.filter(
      ({ conflict }) => conflict.id !== conflictId,
    ),
    dismissedConflictIds: [...checkpoint.dismissedConflictIds, conflictId],
  };
}
