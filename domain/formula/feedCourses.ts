import { isCarriedOver, listSlots } from '@/domain/medications/doseSlots';
import { buildCourse, createCourseResolver, getDoseDate } from '@/domain/medications/histories';
import { WEEKDAYS } from '@/domain/medications/medicationFormatter';
import { compareOccurrences } from '@/domain/medications/occurrences';
import type { RevisionKind } from '@/domain/medications/revisionEdits';
import type { Occurrence } from '@/domain/medications/types';
import type { LocalDate } from '@/types/dates';
import type { EntityData, FoodLog, FormulaPlan, Portion, SkippedFeed } from '@/types/records';
import { addDays, toInstant, toLocalDate, toWallClockInstant } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

import type { Feed, FeedCourse, FeedOverride, FeedSlot } from './types';

export const FORMULA_PLAN_KIND: RevisionKind<EntityData['formula_plan']> = {
  pickAmount: ({ portion }) => ({ portion }),
  pickTerms: ({ planId, portion, schedule, isActive, endDate }) => ({
    planId,
    portion,
    schedule,
    isActive,
    endDate,
  }),
};

const resolvePlans = createCourseResolver<FormulaPlan>(
  (plan) => plan.planId,
  FORMULA_PLAN_KIND.pickAmount,
);

export interface FeedRecords {
  plans: readonly FormulaPlan[];
  /** Only a log with a `feedOccurrence` answers a feed. */
  logs: readonly FoodLog[];
  skips: readonly SkippedFeed[];
  /** In order of starting. */
  overrides: readonly FeedOverride[];
}

function listFeeds({ logs, skips }: FeedRecords): { planId: string; feed: Feed }[] {
  const taken = logs.flatMap((log) => {
    if (!log.feedOccurrence) return [];
    const { planId, date, time } = log.feedOccurrence;
    const feed: Feed = {
      id: log.id,
      enteredBy: log.enteredBy,
      status: 'taken',
      takenAt: log.eatenAt ?? log.loggedAt,
      localDate: log.localDate,
      localTime: log.localTime ?? time,
      scheduledOccurrence: { date, time },
      log,
      skip: null,
    };
    return { planId, feed };
  });
  const skipped = skips.map((skip) => {
    const { id, enteredBy, planId, localDate, localTime } = skip;
    const feed: Feed = {
      id,
      enteredBy,
      status: 'skipped',
      takenAt: toWallClockInstant(localDate, localTime),
      localDate,
      localTime,
      scheduledOccurrence: { date: localDate, time: localTime },
      log: null,
      skip,
    };
    return { planId, feed };
  });
  return [...taken, ...skipped];
}

/** Each feed of an override as a plan that starts and stops with it. */
function listOverridePlans(overrides: readonly FeedOverride[]): FormulaPlan[] {
  return overrides.flatMap(({ start, end, feeds }, overrideIndex) =>
    feeds.flatMap(({ id, portion, times }) =>
      (end ? [start, end] : [start]).map(({ date, time }: Occurrence, edgeIndex): FormulaPlan => {
        // Orders a stop before a start of the same minute.
        const sequence = 2 * overrideIndex + edgeIndex;
        return {
          id: `${id}/${sequence}`,
          profileId: '',
          updatedAt: 0,
          enteredBy: null,
          enteredAt: toInstant(sequence),
          planId: id,
          portion,
          schedule: { kind: 'weekly', weekdays: WEEKDAYS, times: [...times] },
          isActive: edgeIndex === 0,
          effectiveFrom: date,
          effectiveTime: time,
          endDate: null,
          changedTerms: null,
          basisIds: null,
        };
      }),
    ),
  );
}

/** One course per formula plan, then one per feed of an override. */
export function buildFeedCourses(records: FeedRecords): FeedCourse[] {
  const feedGroups = groupBy(listFeeds(records), (item) => item.planId);

  function buildCourses(plans: readonly FormulaPlan[], isStanding: boolean): FeedCourse[] {
    return [...resolvePlans(plans)].map(([planId, revisions]) => {
      const feeds = feedGroups.get(planId)?.map((item) => item.feed) ?? [];
      const course = buildCourse<FormulaPlan, Feed>(revisions, feeds);
      const pauses = isStanding ? records.overrides : [];
      return { ...course, planId, isStanding, pauses, logs: records.logs };
    });
  }

  return [
    ...buildCourses(records.plans, true),
    ...buildCourses(listOverridePlans(records.overrides), false),
  ].filter((course) => course.prescriptions.length > 0);
}

/** The scheduled feeds of `date`, in time order. */
export function listFeedSlots(
  courses: readonly FeedCourse[],
  date: LocalDate,
  now: number,
): FeedSlot[] {
  return courses
    .flatMap((course) =>
      listSlots(course, date, now).map((slot) => ({ ...slot, planId: course.planId })),
    )
    .sort(compareOccurrences);
}

/** The portion that was scheduled for each taken feed of `courses`, keyed by log ID. */
export function mapScheduledPortions(courses: readonly FeedCourse[]): Map<string, Portion> {
  const portions = new Map<string, Portion>();
  for (const course of courses) {
    for (const feed of course.doses) {
      const slot = listSlots(course, getDoseDate(feed), Date.parse(feed.takenAt)).find(
        ({ takenDoses }) => takenDoses.includes(feed),
      );
      if (slot) portions.set(feed.id, slot.prescription.portion);
    }
  }
  return portions;
}

/** Today's list also has last night's open feeds, and those due just after midnight. */
export function listFeedChecklist(
  courses: readonly FeedCourse[],
  date: LocalDate,
  now: number,
): FeedSlot[] {
  const ownSlots = listFeedSlots(courses, date, now);
  if (date !== toLocalDate(now)) return ownSlots;
  return [
    ...listFeedSlots(courses, addDays(date, -1), now).filter((slot) => isCarriedOver(slot, date)),
    ...ownSlots,
    ...listFeedSlots(courses, addDays(date, 1), now).filter((slot) => slot.state !== 'upcoming'),
  ];
}
