import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { listFeedOverrides } from '@/domain/formula/sickDayFeeds';
import type { FeedCourse } from '@/domain/formula/types';
import { type Adherence, calculateAdherence } from '@/domain/medications/adherence';
import { createFoodResolver } from '@/domain/nutrition/foodResolver';
import { listSickPeriods } from '@/domain/sickDays/periods';
import type { CustomFood, FormulaPlan } from '@/types/records';
import { isInSpan } from '@/utils/dates';

import type { ReportOptions, ReportRecords } from './reportTypes';

export interface FormulaCourse {
  /** The last terms that were active by the end of the span. */
  plan: FormulaPlan;
  isStopped: boolean;
  /** False for the feed of a sick-day stage. */
  isStanding: boolean;
  adherence: Adherence;
}

export interface FormulaReport {
  courses: FormulaCourse[];
  /** The mixes with formula that were planned or taken in the span, as they are made now. */
  recipes: CustomFood[];
}

function listCourses(
  courses: readonly FeedCourse[],
  { span, now }: ReportOptions,
): FormulaCourse[] {
  return courses.flatMap((course) => {
    const startedPlans = course.prescriptions.filter((plan) => plan.effectiveFrom <= span.to);
    const plan = startedPlans.filter(({ isActive }) => isActive).at(-1);
    const isStopped = plan !== startedPlans.at(-1);
    const adherence = calculateAdherence(course, span.from, span.to, now);
    if (!plan || (isStopped && adherence.expectedCount === 0)) return [];
    return { plan, isStopped, adherence, isStanding: course.isStanding };
  });
}

export function createFormulaReport(records: ReportRecords, options: ReportOptions): FormulaReport {
  const feedCourses = buildFeedCourses({
    plans: records.formula_plan,
    logs: records.food_log.filter(
      (log) => log.feedOccurrence && isInSpan(log.feedOccurrence.date, options.span),
    ),
    skips: records.skipped_feed,
    overrides: listFeedOverrides(listSickPeriods(records.sick_day_event)),
  });
  const { renewPortion } = createFoodResolver({
    customFoods: records.custom_food,
    customServings: records.custom_serving,
    typedValues: records.typed_value,
  });
  const courses = listCourses(feedCourses, options).map((course) => ({
    ...course,
    plan: course.isStopped
      ? course.plan
      : { ...course.plan, portion: renewPortion(course.plan.portion) },
  }));
  const foodIds = new Set([
    ...courses.map(({ plan }) => plan.portion.foodId),
    ...records.food_log
      .filter((log) => log.snapshot.formulaProtein > 0 && isInSpan(log.localDate, options.span))
      .map((log) => log.foodId),
  ]);
  const recipes = records.custom_food.filter(
    (food) => foodIds.has(food.id) && food.ingredients.length > 0,
  );
  return { courses, recipes };
}
