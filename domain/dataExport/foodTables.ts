import type { CsvRow } from '@/domain/documents/csv';
import type { FavoriteFood, UncountedFood } from '@/types/records';

import { createTable, type ExportContext, findFoodName, sortByText } from './columns';
import { createCompositionColumns, createPortionColumns } from './nutrientColumns';

export function createFoodLogTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, labels } = context;
  return createTable(context, records.food_log, [
    [t('csv.date'), (log) => log.localDate],
    [t('csv.timeEaten'), (log) => log.localTime],
    [t('csv.meal'), (log) => labels.meals[log.meal]],
    ...createPortionColumns(context),
    [t('csv.loggedAt'), (log) => log.loggedAt],
  ]);
}

export function createCustomFoodTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, nutrients } = context;
  const listWeights = (items: [name: string, grams: number][]): string =>
    items.map(([name, grams]) => `${name} (${nutrients.formatGrams(grams)})`).join('; ');
  const foods = sortByText(records.custom_food, (food) => food.name);
  return createTable(context, foods, [
    [t('csv.food'), (food) => food.name],
    [t('csv.brand'), (food) => food.brand],
    ...createCompositionColumns(context),
    [
      t('csv.servings'),
      ({ servings }) => listWeights(servings.map(({ label, grams }) => [label, grams])),
    ],
    [
      t('csv.ingredients'),
      ({ ingredients }) =>
        listWeights(ingredients.map(({ snapshot, grams }) => [snapshot.name, grams])),
    ],
    [t('csv.finishedGrams'), (food) => food.finishedGrams],
    [t('csv.finishedMilliliters'), (food) => food.finishedMilliliters],
  ]);
}

/** One row for each portion. */
export function createSavedMealTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const portions = sortByText(records.saved_meal, (meal) => meal.name).flatMap((meal) =>
    meal.portions.map((portion) => ({ ...meal, ...portion })),
  );
  return createTable(context, portions, [
    [t('csv.meal'), (portion) => portion.name],
    ...createPortionColumns(context),
  ]);
}

export function createCustomServingTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.custom_serving, [
    [t('csv.food'), (serving) => findFoodName(context, serving.foodId)],
    [t('csv.serving'), (serving) => serving.label],
    [t('csv.grams'), (serving) => serving.grams],
  ]);
}

export function createFoodMarkerTable(
  context: ExportContext,
  markers: readonly (FavoriteFood | UncountedFood)[],
): Iterable<CsvRow> {
  return createTable(context, markers, [
    [context.t('csv.food'), (marker) => findFoodName(context, marker.foodId)],
  ]);
}

export function createTypedValueTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.typed_value, [
    [t('csv.food'), (value) => findFoodName(context, value.foodId)],
    [t('csv.aminoAcid'), (value) => t(`nutrition:nutrients.${value.nutrient}`)],
    [t('csv.milligramsPer100g'), (value) => value.milligrams],
  ]);
}

export function createBreastfeedTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.breastfeed, [
    [t('csv.date'), (feed) => feed.localDate],
    [t('csv.time'), (feed) => feed.localTime],
    [t('csv.minutes'), (feed) => feed.minutes],
    [t('csv.side'), ({ side }) => side && t(`nutrition:sides.${side}`)],
  ]);
}
