import { getMixGrams } from '@/domain/customFoods/mixComposition';
import type { FeedCourse } from '@/domain/formula/types';
import { isOutcomeUnknown, listSlots } from '@/domain/medications/doseSlots';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { Course, MedicationHistory } from '@/domain/medications/types';
import { getMilliliters } from '@/domain/nutrition/portionUnits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { CustomFood, Portion } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

export interface SupplyUse {
  time: LocalTime;
  amount: number;
  unit: string;
}

/** A medication, or a product that formula plans use. */
export interface SupplyItem {
  id: string;
  name: string;
  entity: 'prescription' | 'formula_plan';
  /** The medications or plans that use it. */
  courseIds: string[];
  /** The unit that it is used in now. */
  unit: string;
  /** True when every course that uses it has stopped or has a last day. */
  isFinite: boolean;
  /** A dose counts as it was recorded, or else as scheduled. A feed is made even if it is skipped. */
  listUses(date: LocalDate): SupplyUse[];
}

export interface SupplyFoods {
  customFoods: readonly CustomFood[];
  renewPortion(portion: Portion): Portion;
}

function isFiniteCourse({ prescriptions }: Course): boolean {
  return prescriptions.at(-1)?.isActive === false;
}

export function createMedicationItem(history: MedicationHistory, now: number): SupplyItem {
  const { id, name } = history.medication;
  return {
    id,
    name,
    entity: 'prescription',
    courseIds: [id],
    unit: getPrescriptionStatus(history.prescriptions, toOccurrence(now))?.current.unit ?? '',
    isFinite: isFiniteCourse(history),
    listUses: (date) => [
      ...listSlots(history, date, now)
        .filter((slot) => isOutcomeUnknown(slot) || !['skipped', 'taken'].includes(slot.state))
        .map(({ time, prescription: { dose, unit } }) => ({ time, amount: dose, unit })),
      ...(history.dosesByDate.get(date) ?? [])
        .filter((dose) => dose.status === 'taken' && !dose.needsUpdate)
        .map(({ localDate, localTime, scheduledOccurrence, amount, unit }) => ({
          time: localDate === date ? localTime : (scheduledOccurrence?.time ?? localTime),
          amount,
          unit,
        })),
    ],
  };
}

/** The bought products in `portion`: itself, or its share of each ingredient of a mix. */
function listProducts(portion: Portion, foods: SupplyFoods, mixIds: string[] = []): Portion[] {
  const mix = foods.customFoods.find(({ id }) => id === portion.foodId);
  if (!mix?.ingredients.length || mixIds.includes(mix.id)) return [portion];
  const ingredients = mix.ingredients.map(foods.renewPortion);
  const share = portion.grams / getMixGrams({ ...mix, ingredients });
  return ingredients
    .filter(({ snapshot }) => snapshot.isFormula || snapshot.per100g.kcal !== 0)
    .flatMap((item) =>
      listProducts({ ...item, grams: item.grams * share }, foods, [...mixIds, mix.id]),
    );
}

function measureProduct(product: Portion): Omit<SupplyUse, 'time'> {
  const milliliters = getMilliliters(product);
  return milliliters === null
    ? { amount: product.grams, unit: 'g' }
    : { amount: milliliters, unit: 'mL' };
}

/** One item for each product of the current and planned feeds. Water is not one. */
export function listFormulaItems(
  courses: readonly FeedCourse[],
  foods: SupplyFoods,
  now: number,
): SupplyItem[] {
  const getProducts = memoizeByIdentity((portion: Portion) =>
    listProducts(foods.renewPortion(portion), foods),
  );
  const uses = courses.flatMap((course) => {
    const status = getPrescriptionStatus(course.prescriptions, toOccurrence(now));
    return (status ? [status.current, ...status.planned] : [])
      .flatMap(({ portion }) => getProducts(portion))
      .map((product) => ({ course, product }));
  });

  return [...groupBy(uses, ({ product }) => product.foodId)].flatMap(([id, group]) => {
    const [first] = group;
    if (!first) return [];
    const users = [...new Set(group.map(({ course }) => course))];
    return {
      id,
      name: first.product.snapshot.name,
      entity: 'formula_plan',
      courseIds: users.map((course) => course.planId),
      unit: measureProduct(first.product).unit,
      isFinite: users.every(isFiniteCourse),
      listUses: (date) =>
        courses
          .flatMap((course) => listSlots(course, date, now))
          .flatMap(({ time, prescription }) =>
            getProducts(prescription.portion)
              .filter((product) => product.foodId === id)
              .map((product) => ({ time, ...measureProduct(product) })),
          ),
    };
  });
}
