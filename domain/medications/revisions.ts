import type { Instant } from '@/types/dates';
import type { Schedule } from '@/types/records';
import { addDays, toInstant } from '@/utils/dates';
import { isJsonEqual } from '@/utils/isJsonEqual';
import { compareText } from '@/utils/text';

import { compareOccurrences, START_OF_DAY } from './occurrences';
import { getStart } from './prescriptions';
import type { Resolved, Revision, RevisionData, Term } from './types';

const TERMS: readonly Term[] = ['amount', 'schedule', 'isActive', 'endDate'];

/** Picks the fields that make up the amount: a dose and its unit, or a feed's portion. */
export type AmountPicker<Data> = (data: Data) => Partial<Data>;

/** A revision from before `enteredAt` existed was never edited, so its last write is its entry. */
export function getEnteredAt(revision: Revision): Instant {
  return revision.enteredAt ?? toInstant(revision.updatedAt);
}

function normalizeSchedule(schedule: Schedule): Schedule {
  if (schedule.kind === 'as_needed') return schedule;
  const times = [...schedule.times].sort();
  return schedule.kind === 'weekly'
    ? { ...schedule, times, weekdays: [...schedule.weekdays].sort() }
    : { ...schedule, times };
}

export function pickTerm<Data extends RevisionData>(
  data: Data,
  term: Term,
  pickAmount: AmountPicker<Data>,
): Partial<Data> {
  if (term === 'amount') return pickAmount(data);
  const value = term === 'schedule' ? normalizeSchedule(data.schedule) : data[term];
  return { [term]: value } as Partial<Data>;
}

export function listDifferentTerms<Data extends RevisionData>(
  left: Data,
  right: Data,
  pickAmount: AmountPicker<Data>,
): Term[] {
  return TERMS.filter(
    (term) => !isJsonEqual(pickTerm(left, term, pickAmount), pickTerm(right, term, pickAmount)),
  );
}

/** Ties end on the ID, so that every phone has the same order. */
function compareRevisions(left: Revision, right: Revision): number {
  return (
    compareOccurrences(getStart(left), getStart(right)) ||
    compareText(getEnteredAt(left), getEnteredAt(right)) ||
    compareText(left.id, right.id)
  );
}

/** `stored` on top of `previous`. It never starts before `previous`, which may be the first. */
function applyRevision<R extends Revision>(
  previous: Resolved<R>,
  stored: R,
  terms: readonly Term[],
  pickAmount: AmountPicker<R>,
): Resolved<R> {
  const resolved: Resolved<R> = { ...stored, stored, terms, sourceIds: previous.sourceIds };
  for (const term of TERMS) {
    if (terms.includes(term)) resolved.sourceIds = { ...resolved.sourceIds, [term]: stored.id };
    else Object.assign(resolved, pickTerm<R>(previous, term, pickAmount));
  }
  if (compareOccurrences(getStart(stored), getStart(previous)) < 0) {
    resolved.effectiveFrom = previous.effectiveFrom;
    resolved.effectiveTime = previous.effectiveTime;
  }
  if (resolved.endDate !== null && resolved.endDate < resolved.effectiveFrom) {
    resolved.endDate = null;
  }
  return resolved;
}

/** The stop at the midnight after the end date of `last`, unless `next` leaves no gap. */
function listCourseEnd<R extends Revision>(last: Resolved<R>, next?: R): Resolved<R>[] {
  const { isActive, endDate } = last;
  if (!isActive || endDate === null) return [];
  if (next && next.effectiveFrom <= addDays(endDate, isExtension(last, next) ? 1 : 0)) return [];
  return [
    {
      ...last,
      id: `${last.id}/end`,
      stored: null,
      terms: ['isActive'],
      isActive: false,
      endDate: null,
      effectiveFrom: addDays(endDate, 1),
      effectiveTime: START_OF_DAY,
    },
  ];
}

/** True when the author of `next` saw the course running, and replaced the end date of `last`. */
function isExtension<R extends Revision>(last: Resolved<R>, next: R): boolean {
  const hasSeenEndDate = next.basisIds?.includes(last.sourceIds.endDate) ?? false;
  return hasSeenEndDate && next.isActive && (next.changedTerms?.includes('endDate') ?? false);
}

/** True when `next` resumes the course, but its author had not seen `stop`. */
function isStaleResumption(stop: Revision | undefined, next: Revision): boolean {
  return next.isActive && stop !== undefined && next.basisIds?.includes(stop.id) === false;
}

/**
 * The terms in force from each revision on, in order. A revision sets only the terms that its
 * author changed, so one made on a stale phone cannot restore an old amount or undo a stop. The
 * result is empty until the revision that began the course has synced, and after its deletion.
 */
export function resolveRevisions<R extends Revision>(
  revisions: readonly R[],
  pickAmount: AmountPicker<R>,
): Resolved<R>[] {
  const sorted = [...revisions].sort(compareRevisions);
  const first = sorted.find((revision) => revision.changedTerms === null);
  if (first === undefined) return [];

  const { id } = first;
  const sourceIds = { amount: id, schedule: id, isActive: id, endDate: id };
  let last: Resolved<R> = { ...first, stored: first, terms: TERMS, sourceIds };
  let lastComplete = first;
  let stop: R | undefined;
  const resolved = [last];
  for (const stored of sorted.filter((revision) => revision !== first)) {
    // Without `changedTerms`, a revision changed what differs from the last one of its kind.
    const terms = (
      stored.changedTerms ?? listDifferentTerms(lastComplete, stored, pickAmount)
    ).filter((term) => term !== 'isActive' || !isStaleResumption(stop, stored));
    if (terms.includes('isActive')) stop = stored.isActive ? undefined : stored;
    if (stored.changedTerms === null) lastComplete = stored;
    const courseEnd = listCourseEnd(last, stored);
    const previous = isExtension(last, stored) ? last : (courseEnd[0] ?? last);
    last = applyRevision(previous, stored, terms, pickAmount);
    resolved.push(...courseEnd, last);
  }
  return [...resolved, ...listCourseEnd(last)];
}
