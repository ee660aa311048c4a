import { randomUUID } from 'node:crypto';

import { listTimesAroundClock } from '@/domain/medications/scheduleForm';
import { createFoodLog, getDefaultMeal } from '@/domain/nutrition/portions';
import { scalePortion } from '@/domain/nutrition/portionUnits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { EntityData, Portion, RecordEdit } from '@/types/records';
import { toWallClockInstant } from '@/utils/dates';

import { createMixFood, createSampleFoodEdit, SAMPLE_FOODS } from './foods';
import { createDailySchedule, createFirstRevision } from './medications';
import { createSamplePortion, getDateDaysAgo } from './sampleRecords';

const WHOLE_MILK_ID = '01077';

export const EIGHT_TIMES = listTimesAroundClock('00:00', 3);

/** An invented mix: 60 g of powder and 100 g of milk, with water to 600 mL. */
export const BOTTLE_MIX = createMixFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f10', {
  name: 'Bottle mix',
  ingredients: [
    createSamplePortion(SAMPLE_FOODS.formulaPowder, 60),
    createSamplePortion(WHOLE_MILK_ID, 100),
  ],
  finishedMilliliters: '600',
});

export const BOTTLE_MIX_EDITS = [SAMPLE_FOODS.formulaPowder, BOTTLE_MIX].map(createSampleFoodEdit);

export function createBottle(milliliters: number): Portion {
  const serving = { label: 'mL', grams: 1, quantity: milliliters };
  return { ...createSamplePortion(BOTTLE_MIX, milliliters), serving };
}

export interface SampleFormulaPlan {
  planId: string;
  edit: RecordEdit;
  /** The feed at `date` and `time`, taken on time. `share` is the part of it that was taken. */
  createFeedEdit(date: LocalDate, time: LocalTime, share?: number): RecordEdit;
}

export function createSampleFormulaPlan(
  portion: Portion,
  times: LocalTime[],
  effectiveFrom: LocalDate = getDateDaysAgo(0),
): SampleFormulaPlan {
  const planId = randomUUID();
  const schedule = createDailySchedule(...times);
  return {
    planId,
    edit: {
      entity: 'formula_plan',
      data: { ...createFirstRevision(effectiveFrom), planId, portion, schedule },
    },
    createFeedEdit(date, time, share = 1) {
      const slot = { meal: getDefaultMeal(time), localDate: date, localTime: time };
      const log = createFoodLog(scalePortion(portion, share), slot, toWallClockInstant(date, time));
      return { entity: 'food_log', data: { ...log, feedOccurrence: { planId, date, time } } };
    },
  };
}

/** By default 96 tablets of 100 mg, counted at the start of today. */
export function createSupplyEdit(
  itemId: string,
  overrides: Partial<EntityData['supply']> = {},
): RecordEdit {
  return {
    entity: 'supply',
    data: {
      itemId,
      packageCount: 96,
      packageName: 'tablet',
      packageAmount: 100,
      unit: 'mg',
      countedOn: getDateDaysAgo(0),
      countedTime: '00:00',
      reorderDays: 10,
      ...overrides,
    },
  };
}
