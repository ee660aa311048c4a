import type { DateSpan } from '@/types/dates';
import type { MedDose } from '@/types/records';
import {
  addDays,
  isInSpan,
  listDates,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { listSlots } from './doseSlots';
import { getDoseDate, sortDoses } from './histories';
import { toMinuteOfDay } from './occurrences';
import { getDaySchedule } from './schedule';
import type { Course, DoseData, MedicationHistory, Revision, Slot, SlotRecord } from './types';

const MAX_RECENT_MINUTES = 4 * MINUTES_PER_HOUR;
/** Without a schedule, doses a few hours apart are usual, and only nearer ones are flagged. */
const UNSCHEDULED_DOUBLE_MINUTES = MINUTES_PER_HOUR;

export interface DoseConflict {
  reason: 'sameOccurrence' | 'recent';
  dose: MedDose;
}

type DoseTime = Pick<SlotRecord, 'takenAt' | 'localDate'>;

const indexTakenDoses = memoizeByIdentity(({ doses, relatedDoses }: MedicationHistory) =>
  groupBy(
    [...doses, ...relatedDoses].filter((dose) => dose.status === 'taken'),
    (dose) => dose.localDate,
  ),
);

/** Half the shortest gap between the day's times, so that on-time doses are never near. */
function getHalfGapMinutes(course: Course, dose: DoseTime): number | null {
  const minutes = getDaySchedule(course.prescriptions, dose.localDate)?.times.map(toMinuteOfDay);
  if (!minutes?.length) return null;
  const gaps = minutes.map(
    (minute, index) => (minutes[index + 1] ?? Math.min(...minutes) + MINUTES_PER_DAY) - minute,
  );
  return Math.min(MAX_RECENT_MINUTES, Math.min(...gaps) / 2);
}

/** The taken doses of the same ingredient less than `maxMinutes` from `dose`, oldest first. */
function listNearDoses(history: MedicationHistory, dose: DoseTime, maxMinutes: number): MedDose[] {
  const time = Date.parse(dose.takenAt);
  // Phones in different time zones can file one dose under two dates.
  const nearDates = [-1, 0, 1].map((dayCount) => addDays(dose.localDate, dayCount));
  const candidates = nearDates.flatMap((date) => indexTakenDoses(history).get(date) ?? []);
  return sortDoses(
    candidates.filter(
      (other) => Math.abs(Date.parse(other.takenAt) - time) < maxMinutes * MILLISECONDS_PER_MINUTE,
    ),
  );
}

/** The recorded dose that the user must be shown before `candidate` is saved, if any. */
export function findDoseConflict(
  history: MedicationHistory,
  candidate: DoseData,
  now: number,
): DoseConflict | null {
  if (candidate.status === 'skipped') return null;
  const occurrence = candidate.scheduledOccurrence;
  const slots = occurrence === null ? [] : listSlots(history, occurrence.date, now);
  const sameDose = slots.find((slot) => slot.time === occurrence?.time)?.takenDoses.at(-1);
  if (sameDose) return { reason: 'sameOccurrence', dose: sameDose };

  const maxMinutes = getHalfGapMinutes(history, candidate) ?? MAX_RECENT_MINUTES;
  const recentDose = listNearDoses(history, candidate, maxMinutes).at(-1);
  return recentDose ? { reason: 'recent', dose: recentDose } : null;
}

/**
 * The other records that make `dose` a possible double: those of its slot and, for a medication,
 * those taken near it. Feeds close together are usual.
 */
function listTwins(
  course: Course | MedicationHistory,
  dose: SlotRecord,
  now: number,
): SlotRecord[] {
  if (dose.status === 'skipped') return [];
  const slot = listSlots<Revision, SlotRecord>(course, getDoseDate(dose), now).find(
    ({ takenDoses }) => takenDoses.some(({ id }) => id === dose.id),
  );
  const maxMinutes = getHalfGapMinutes(course, dose) ?? UNSCHEDULED_DOUBLE_MINUTES;
  const nearDoses = 'medication' in course ? listNearDoses(course, dose, maxMinutes) : [];
  return [...(slot?.takenDoses ?? []), ...nearDoses].filter(({ id }) => id !== dose.id);
}

export function isPossibleDoubleDose(
  course: Course | MedicationHistory,
  dose: SlotRecord,
  now: number,
): boolean {
  return listTwins(course, dose, now).length > 0;
}

/** Among `doses` (oldest first) and their neighbors, those within `MAX_RECENT_MINUTES` of another. */
function listNearDoseIds(history: MedicationHistory, doses: readonly SlotRecord[]): string[] {
  const [first, last] = [doses[0], doses.at(-1)];
  if (!first || !last) return [];
  // Each end can be a day off in another time zone, and so can its neighbor.
  const moments = listDates(addDays(first.localDate, -2), addDays(last.localDate, 2))
    .flatMap((date) => indexTakenDoses(history).get(date) ?? [])
    .map(({ id, takenAt }) => ({ id, minute: Date.parse(takenAt) / MILLISECONDS_PER_MINUTE }))
    .sort((left, right) => left.minute - right.minute);
  const nearMoments = moments.filter(
    ({ minute }, index) =>
      minute - (moments[index - 1]?.minute ?? -Infinity) < MAX_RECENT_MINUTES ||
      (moments[index + 1]?.minute ?? Infinity) - minute < MAX_RECENT_MINUTES,
  );
  return nearMoments.map(({ id }) => id);
}

/**
 * A flagged pair counts once: as its later dose, or as the one that `course` has of the two.
 * `slots` are those of `span`.
 */
export function countDoubleDoses(
  course: Course | MedicationHistory,
  span: DateSpan,
  slots: readonly Slot[],
  now: number,
): number {
  const doses = course.doses.filter((dose) => isInSpan(getDoseDate(dose), span));
  // `listTwins` is slow, and only these doses can have one.
  const candidateIds = new Set([
    ...slots
      .flatMap(({ takenDoses }) => (takenDoses.length > 1 ? takenDoses : []))
      .map(({ id }) => id),
    ...('medication' in course ? listNearDoseIds(course, doses) : []),
  ]);
  const indexes = new Map(course.doses.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: SlotRecord): number => indexes.get(id) ?? -1;
  return doses.filter(
    (dose) =>
      candidateIds.has(dose.id) &&
      listTwins(course, dose, now).some((twin) => getIndex(twin) < getIndex(dose)),
  ).length;
}
