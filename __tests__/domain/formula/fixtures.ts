import { createBottle, createSampleFormulaPlan } from '@/dev/seed/formula';
import { createDailySchedule, createFirstRevision } from '@/dev/seed/medications';
import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { toInstant, toLocalTime } from '@/utils/dates';

import { createMetadata, getTime, MONDAY } from '../medications/fixtures';

export { EIGHT_TIMES } from '@/dev/seed/formula';

const PLAN_ID = 'plan';

export function createPlan(times, overrides = {}) {
  return {
    ...createMetadata(),
    ...createFirstRevision(MONDAY),
    planId: PLAN_ID,
    portion: createBottle(75),
    schedule: createDailySchedule(...times),
    ...overrides,
  };
}

export function createFeed(date, time, takenAt = getTime(date, time)) {
  const { data } = createSampleFormulaPlan(createBottle(75), []).createFeedEdit(date, time);
  return {
    ...createMetadata(),
    ...data,
    eatenAt: toInstant(takenAt),
    localTime: toLocalTime(takenAt),
    feedOccurrence: { planId: PLAN_ID, date, time },
  };
}

export function createCourses(plans, records = {}) {
  return buildFeedCourses({ plans, logs: [], skips: [], overrides: [], ...records });
}
