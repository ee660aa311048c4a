import { createMixComposition } from '@/domain/customFoods/mixComposition';
import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { listFeedOverrides } from '@/domain/formula/sickDayFeeds';
import type { FeedCourse } from '@/domain/formula/types';
import { type Adherence, calculateAdherence } from '@/domain/medications/adherence';
import { createFoodResolver, type FoodResolver } from '@/domain/nutrition/foodResolver';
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

export interface FormulaReport extends Pick<FoodResolver, 'renewPortion'> {
  courses: FormulaCourse[];
  /** The planned foods, and the profile's own formulas that were taken in the span. */
  foodIds: ReadonlySet<string>;
  /** The mixes among `foodIds`, as they are made now. */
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
  // A plan's next feed follows the food as it is now; a period that is over keeps the snapshot.
  const isOver = options.span.to < options.today;
  const courses = listCourses(feedCourses, options).map((course) => ({
    ...course,
    plan:
      course.isStopped || isOver
        ? course.plan
        : { ...course.plan, portion: renewPortion(course.plan.portion) },
  }));
  const customFoodIds = new Set(records.custom_food.map(({ id }) => id));
  const foodIds = new Set([
    ...courses.map(({ plan }) => plan.portion.foodId),
    ...records.food_log
      .filter((log) => log.snapshot.formulaProtein > 0 && isInSpan(log.localDate, options.span))
      .map((log) => log.foodId)
      .filter((foodId) => customFoodIds.has(foodId)),
  ]);
  const recipes = records.custom_food
    .filter((food) => foodIds.has(food.id) && food.ingredients.length > 0)
    .map((food) => ({ ...food, ingredients: food.ingredients.map(renewPortion) }))
    .map((mix) => ({ ...mix, ...createMixComposition(mix) }));
  return { courses, foodIds, recipes, renewPortion };
}
