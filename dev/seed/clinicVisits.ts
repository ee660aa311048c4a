/** Two invented children as they come to a clinic visit. None of the numbers is a recommendation. */
import { createFoodLog } from '@/domain/nutrition/portions';
import { toPortionAmount } from '@/domain/nutrition/portionUnits';
import type { LocalTime } from '@/types/dates';
import type { Meal, Portion, RecordEdit } from '@/types/records';
import { toWallClockInstant } from '@/utils/dates';

import type { DemoProfile } from './demoProfiles';
import { createLabelFood, createMixFood, createSampleFoodEdit, type SampleFood } from './foods';
import { createGrowthHistoryEdits } from './growth';
import { createLabResultEdit } from './labs';
import { createDailySchedule, createFirstRevision, createSampleMedication } from './medications';
import {
  createSamplePortion,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
} from './sampleRecords';
import {
  createIllnessEdits,
  createSickDayEventEdit,
  createSickDayPlanEdits,
  createStageFeedEdit,
  HALF_PROTEIN_STAGE,
} from './sickDays';
import { createEntryTime } from './wellbeing';

const DAYS_AGO = Array.from({ length: 30 }, (_, index) => 30 - index);
const PLAN_ID = '5d0c3b9e-7a41-4f62-9c18-2e6b8a0d4f01';
const WATER_ID = '14411';
const BREAST_MILK_ID = '01107';
/** Repeats for as many days as needed. */
const PORTION_FACTORS = [1, 1.05, 0.9, 1.2, 0.95, 1, 0.85, 1.08, 0.92, 1, 0.8];

function createLogEdit(
  portion: Portion,
  meal: Meal,
  daysAgo: number,
  time: LocalTime,
  isFeed = false,
): RecordEdit {
  const date = getDateDaysAgo(daysAgo);
  const log = createFoodLog(portion, { meal, localDate: date }, toWallClockInstant(date, time));
  const feedOccurrence = isFeed ? { planId: PLAN_ID, date, time } : null;
  return { entity: 'food_log', data: { ...log, feedOccurrence } };
}

function createVolumePortion(food: SampleFood | string, milliliters: number): Portion {
  const portion = createSamplePortion(food, milliliters);
  const unit = { label: 'mL', grams: portion.snapshot.density ?? 1 };
  return { ...portion, ...toPortionAmount(milliliters, unit) };
}

/** A mix, its plan, and its feeds on `daysAgoList`, a few of which were missed. */
function createFormulaEdits(
  [powder, mix]: [SampleFood, SampleFood],
  milliliters: number,
  times: LocalTime[],
  daysAgoList: readonly number[],
): RecordEdit[] {
  const portion = createVolumePortion(mix, milliliters);
  const plan = { ...createFirstRevision(getDateDaysAgo(45)), planId: PLAN_ID, portion };
  return [
    createSampleFoodEdit(powder),
    createSampleFoodEdit(mix),
    { entity: 'formula_plan', data: { ...plan, schedule: createDailySchedule(...times) } },
    ...daysAgoList.flatMap((daysAgo) =>
      times
        .slice(daysAgo % 9 === 5 ? 1 : 0)
        .map((time) => createLogEdit(portion, 'snack', daysAgo, time, true)),
    ),
  ];
}

function createFormula(
  name: string,
  values: Record<string, string>,
  grams: number,
  milliliters: number,
): [SampleFood, SampleFood] {
  const powder = createLabelFood('5d0c3b9e-7a41-4f62-9c18-2e6b8a0d4f02', {
    name,
    basis: 'per100g',
    isFormula: true,
    ...values,
  });
  const mix = createMixFood('5d0c3b9e-7a41-4f62-9c18-2e6b8a0d4f03', {
    name: 'Day’s formula',
    ingredients: [
      createSamplePortion(powder, grams),
      createVolumePortion(WATER_ID, milliliters - grams / 2),
    ],
    finishedMilliliters: String(milliliters),
  });
  return [powder, mix];
}

function getPortionFactor(daysAgo: number): number {
  return PORTION_FACTORS[daysAgo % PORTION_FACTORS.length] ?? 1;
}

/** Two months old, on formula, expressed milk and a few breastfeeds, with two samples a week. */
export function createPkuInfant(): DemoProfile {
  const birthDate = getDateDaysAgo(63);
  const formula = createFormula(
    'Infant PKU formula',
    { protein: '13.5', kcal: '470', phe: '0' },
    54,
    360,
  );
  const levels = [265, 310, 402, 288, 196, 240, 172, 105];
  return {
    data: { ...SAMPLE_PROFILE, displayName: 'Theo', birthDate },
    edits: [
      createTargetEdit('phe', 150, { effectiveFrom: getDateDaysAgo(45), dailyMinimum: 120 }),
      createTargetEdit('phe', 170, { effectiveFrom: getDateDaysAgo(18), dailyMinimum: 135 }),
      createTargetEdit('formula_protein', 7, { effectiveFrom: getDateDaysAgo(45) }),
      ...createFormulaEdits(formula, 90, ['06:00', '11:00', '16:00', '21:00'], DAYS_AGO),
      ...DAYS_AGO.flatMap((daysAgo): RecordEdit[] => {
        const milliliters = Math.round((daysAgo > 18 ? 94 : 108) * getPortionFactor(daysAgo));
        const portion = createVolumePortion(BREAST_MILK_ID, milliliters);
        const time = createEntryTime({ localDate: getDateDaysAgo(daysAgo), localTime: '02:30' });
        return [
          { entity: 'breastfeed', data: { ...time, minutes: 10 + (daysAgo % 6), side: null } },
          createLogEdit(portion, 'breakfast', daysAgo, '08:30'),
          createLogEdit(portion, 'lunch', daysAgo, '13:30'),
          createLogEdit(portion, 'dinner', daysAgo, '18:30'),
        ];
      }),
      ...levels.flatMap((value, index) => {
        const [daysAgo, collectedTime] = [4 + Math.round(index * 3.5), '07:45'];
        const tyrosine = { analyte: 'tyrosine', rangeLow: 30, rangeHigh: 120, collectedTime };
        return [
          createLabResultEdit(value, daysAgo, { collectedTime }),
          createLabResultEdit(52 + ((index * 7) % 30), daysAgo, tyrosine),
        ];
      }),
      {
        entity: 'pending_sample',
        data: { collectedAt: getDateDaysAgo(1), collectedTime: '07:40', note: '' },
      },
      {
        entity: 'sample_schedule',
        data: { startDate: getDateDaysAgo(1), intervalDays: 7, time: '07:30' },
      },
      ...createGrowthHistoryEdits({ birthDate, sex: 'male' }, [2, 16, 30, 44, 56, 63]),
    ],
  };
}

const TODDLER_MENU: [foodId: string, grams: number, meal: Meal, time: LocalTime][] = [
  ['09040', 90, 'breakfast', '07:45'],
  ['11508', 110, 'lunch', '12:00'],
  ['11124', 50, 'lunch', '12:00'],
  ['09003', 100, 'snack', '15:00'],
  ['20045', 70, 'dinner', '17:45'],
  ['04582', 12, 'dinner', '17:45'],
];

/** Two and a half years old, with a three-day illness twelve days ago. */
export function createMsudToddler(): DemoProfile {
  const birthDate = getDateDaysAgo(915);
  const formula = createFormula(
    'MSUD formula',
    { protein: '25', kcal: '410', leu: '0', ile: '0', val: '0' },
    120,
    600,
  );
  const valine = createSampleMedication('Valine', { dose: 100, effectiveFrom: getDateDaysAgo(45) });
  const daysWithFood = DAYS_AGO.filter((daysAgo) => daysAgo !== 12 && daysAgo !== 22);
  const levels = [
    [3, 168],
    [8, 231],
    [12, 640],
    [17, 182],
    [24, 143],
  ] as const;
  return {
    data: { ...SAMPLE_PROFILE, displayName: 'Leo', birthDate, disorder: 'MSUD' },
    edits: [
      createTargetEdit('leu', 450),
      createTargetEdit('kcal', 900),
      createTargetEdit('formula_protein', 30),
      ...createFormulaEdits(formula, 200, ['07:00', '13:00', '19:00'], daysWithFood),
      ...daysWithFood.flatMap((daysAgo) => {
        const factor = daysAgo === 13 || daysAgo === 11 ? 0.55 : getPortionFactor(daysAgo);
        return TODDLER_MENU.map(([foodId, grams, meal, time]) =>
          createLogEdit(
            createSamplePortion(foodId, Math.round(grams * factor)),
            meal,
            daysAgo,
            time,
          ),
        );
      }),
      ...createSickDayPlanEdits(),
      ...createIllnessEdits(12),
      ...['14:00', '17:00', '20:00', '23:00'].map((time) => createStageFeedEdit(12, time)),
      createSickDayEventEdit(HALF_PROTEIN_STAGE, 11, '06:30'),
      createSickDayEventEdit('end', 11, '20:00'),
      ...valine.edits,
      ...DAYS_AGO.map((daysAgo) => valine.createDoseEdit(getDateDaysAgo(daysAgo), '08:00')),
      ...levels.flatMap(([daysAgo, value]) => [
        createLabResultEdit(value, daysAgo, { analyte: 'leucine', rangeLow: 75, rangeHigh: 200 }),
        createLabResultEdit(210 + daysAgo * 4, daysAgo, {
          analyte: 'valine',
          rangeLow: null,
          rangeHigh: null,
        }),
      ]),
      ...createGrowthHistoryEdits(
        { birthDate, sex: 'male' },
        [6, 95, 190, 370, 550, 730, 915],
        ['weight', 'length'],
      ),
    ],
  };
}
