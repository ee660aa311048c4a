import { isFormulaName } from '@/domain/foodSearch/specialtyProducts';
import { createFoodLog, type EntrySlot, getDefaultMeal } from '@/domain/nutrition/portions';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { Composition, Meal, Portion } from '@/types/records';
import { memoizeByValue } from '@/utils/memoizeByValue';

import {
  createNominalAmount,
  readAmount,
  readComposition,
  type RowAmount,
  UNKNOWN_COMPOSITION,
} from './foodValues';
import { DAILY_TOTAL_FOOD_ID, getImportedFoodId, NOT_LOGGED_FOOD_ID } from './importedFoodIds';
import { type KeyedRecord, UnreadableError } from './importTypes';
import type { RowConverter, RowReader } from './rowReader';
import { isSummaryName } from './summaryNames';

const MEAL_NAMES: [Meal, RegExp][] = [
  ['snack', /snack/i],
  ['breakfast', /breakfast|frühstück|desayuno|petit.déjeuner/i],
  ['lunch', /lunch|mittag|almuerzo|déjeuner/i],
  ['dinner', /dinner|supper|abend|cena|dîner/i],
];

function createPortion(
  food: { foodId: string; name: string; description: string },
  { grams, serving }: RowAmount,
  composition: Composition,
): Portion {
  const { foodId, name, description } = food;
  return {
    foodId,
    grams,
    serving,
    snapshot: { ...composition, name, description, isCounted: true },
  };
}

function createLogRecord(portion: Portion, slot: EntrySlot): KeyedRecord {
  const { localDate, localTime, meal } = slot;
  const data = createFoodLog(portion, slot, `${localDate}T12:00:00.000Z`);
  const quantity = portion.serving?.quantity ?? portion.grams;
  data.loggedAt = data.eatenAt ?? data.loggedAt;
  return {
    entity: 'food_log',
    data,
    key: [localDate, localTime, meal, quantity, portion.foodId].join('/'),
  };
}

/** A day that the file calls incomplete gets one entry of unknown values, so its total has a "+". */
function createGapReader(reader: RowReader): (localDate: LocalDate) => KeyedRecord[] {
  const markedDates = new Set<LocalDate>();
  const name = reader.context.entryNames.notLogged;
  const food = { foodId: NOT_LOGGED_FOOD_ID, name, description: '' };
  const portion = createPortion(food, createNominalAmount(), UNKNOWN_COMPOSITION);
  return (localDate) => {
    if (!reader.readFlag('isIncomplete') || markedDates.has(localDate)) return [];
    markedDates.add(localDate);
    return [createLogRecord(portion, { localDate, localTime: null, meal: 'snack' })];
  };
}

function readNote(reader: RowReader): string {
  return reader.readText('note', API_LIMITS.maxDescriptionLength);
}

export function createDiaryConverter(reader: RowReader): RowConverter {
  const readGap = createGapReader(reader);
  const isSummaryRow = memoizeByValue(isSummaryName);
  const isFormulaFood = memoizeByValue(isFormulaName);
  const findMeal = memoizeByValue(
    (name: string) => MEAL_NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? null,
  );
  return () => {
    const name = reader.readName('food');
    if (isSummaryRow(name)) throw reader.createError('subtotal', reader.findColumn('food'));
    const [localDate, localTime] = [reader.readDate(), reader.readTime()];
    const mealName = reader.getCell(reader.findColumn('meal'));
    const meal = findMeal(mealName) ?? (localTime ? getDefaultMeal(localTime) : 'snack');
    const isFormula = isFormulaFood(name);
    const amount = readAmount(reader) ?? createNominalAmount();
    const portion = createPortion(
      { foodId: getImportedFoodId(name), name, description: readNote(reader) },
      amount,
      readComposition(reader, amount, { isFormula, containsAspartame: false }),
    );
    return [createLogRecord(portion, { localDate, localTime, meal }), ...readGap(localDate)];
  };
}

export function createTotalsConverter(reader: RowReader): RowConverter {
  const readGap = createGapReader(reader);
  const readDates = new Set<LocalDate>();
  const amount = createNominalAmount('1 day');
  return () => {
    const localDate = reader.readDate();
    const traits = { isFormula: false, containsAspartame: false };
    const composition = readComposition(reader, amount, traits);
    if (composition.provenance.protein === 'unknown' && composition.per100g.kcal === null) {
      throw new UnreadableError('noValues');
    }
    // A spreadsheet's sum gives 0 for a day that was not logged, which is a gap.
    if (!Object.values(composition.per100g).some(Boolean)) throw new UnreadableError('zeroTotal');
    if (readDates.has(localDate))
      throw reader.createError('secondTotal', reader.findColumn('date'));
    const name = reader.context.entryNames.dailyTotal;
    const food = { foodId: DAILY_TOTAL_FOOD_ID, name, description: readNote(reader) };
    const slot = { localDate, localTime: null, meal: 'snack' } as const;
    const records = [
      createLogRecord(createPortion(food, amount, composition), slot),
      ...readGap(localDate),
    ];
    readDates.add(localDate);
    return records;
  };
}
