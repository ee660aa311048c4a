import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

import { compareOccurrences } from './occurrences';
import type { Slot } from './types';

const MAX_UPCOMING_COUNT = 3;
/** A recorded row stays this long, so that the next one does not move under the finger. */
const RECORDED_MINUTES = 15;

interface UpNextCandidate {
  slot: Slot;
  /** Equal for the slots of one medication or formula plan. */
  courseId: string;
  isFlagged: boolean;
}

function isJustRecorded({ takenDoses }: Slot, now: number): boolean {
  return takenDoses.some(
    (dose) => Math.abs(now - Date.parse(dose.takenAt)) < RECORDED_MINUTES * MILLISECONDS_PER_MINUTE,
  );
}

/**
 * What Today lists, in time order: everything due, overdue, flagged or just recorded, and the next
 * slot of each course that has nothing due.
 */
export function selectUpNext<Item extends UpNextCandidate>(
  candidates: readonly Item[],
  now: number,
): Item[] {
  const items = [...candidates].sort((a, b) => compareOccurrences(a.slot, b.slot));
  const isDue = ({ slot }: Item): boolean => slot.state === 'due' || slot.state === 'overdue';
  const findNext = (courseId: string): Item | undefined =>
    items.find(
      (item) => item.courseId === courseId && (isDue(item) || item.slot.state === 'upcoming'),
    );
  const upcoming = items
    .filter((item) => item.slot.state === 'upcoming' && findNext(item.courseId) === item)
    .slice(0, MAX_UPCOMING_COUNT);
  return items.filter(
    (item) =>
      isDue(item) || item.isFlagged || isJustRecorded(item.slot, now) || upcoming.includes(item),
  );
}
