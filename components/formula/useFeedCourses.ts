import { useMemo } from 'react';

import { buildFeedCourses, listFeedChecklist } from '@/domain/formula/feedCourses';
import type { FeedCourse, FeedOverride, FeedSlot } from '@/domain/formula/types';
import { getDoseSpan } from '@/domain/medications/histories';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

const NO_OVERRIDES: readonly FeedOverride[] = [];

/** The active profile's formula plans, with the feeds that calculations for `from` to `to` need. */
export function useFeedCourses(from: LocalDate, to: LocalDate): FeedCourse[] {
  const span = getDoseSpan({ from, to });
  const plans = useRecords('formula_plan');
  const logs = useRecordsInRange('food_log', span.from, span.to);
  const skips = useRecordsInRange('skipped_feed', span.from, span.to);
  const overrides = NO_OVERRIDES;
  return useMemo(
    () => buildFeedCourses({ plans, logs, skips, overrides }),
    [plans, logs, skips, overrides],
  );
}

/** The scheduled feeds that the checklist of `date` shows, in time order. */
export function useFeedSlots(
  date: LocalDate,
  now: number,
): { courses: FeedCourse[]; slots: FeedSlot[] } {
  const courses = useFeedCourses(date, date);
  return useMemo(
    () => ({ courses, slots: listFeedChecklist(courses, date, now) }),
    [courses, date, now],
  );
}
