import type { ProfileRecords } from '@/domain/dataExport/profileData';
import type { ReportRecords } from '@/domain/reports/reportTypes';
import { listSickPeriods } from '@/domain/sickDays/periods';
import { ENTITY_NAMES } from '@/storage/entities';
import type { EntityName, Meal, RecordEdit } from '@/types/records';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';

import { SAMPLE_FOODS, type SampleFood } from './foods';
import { createLabResultEdit, PHENYLALANINE_LEVELS } from './labs';
import { createDailySchedule, createSampleMedication } from './medications';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from './sampleRecords';
import { createDeviceHistoryEdits, createMoodHistoryEdits } from './trends';
import { createSymptomHistoryEdits } from './wellbeing';

const { formulaPowder, pasta, crackers, soup } = SAMPLE_FOODS;
const MENU: [food: string | SampleFood, grams: number, meal: Meal][] = [
  [formulaPowder, 25, 'breakfast'],
  ['09040', 90, 'breakfast'],
  ['09016', 200, 'breakfast'],
  [formulaPowder, 25, 'lunch'],
  [soup, 180, 'lunch'],
  [crackers, 20, 'lunch'],
  [formulaPowder, 25, 'dinner'],
  [pasta, 120, 'dinner'],
  ['11508', 60, 'dinner'],
  ['01001', 25, 'dinner'],
  ['09003', 150, 'snack'],
  ['09316', 80, 'snack'],
];
/** Repeats for as many days as needed. */
const PORTION_FACTORS = [1, 1.1, 1.35, 1.25, 0.95, 1, 0.85, 1.05, 0.9, 1.1, 0.8, 1, 0.95];

/** Every 17th day is unlogged, and every 40th is a sick day with formula only. */
function createDayLogs(daysAgo: number): RecordEdit[] {
  if (daysAgo % 17 === 9) return [];
  const factor = PORTION_FACTORS[daysAgo % PORTION_FACTORS.length] ?? 1;
  return MENU.filter(([food]) => daysAgo % 40 !== 16 || food === formulaPowder).map(
    ([food, grams, meal]) => {
      const portionGrams = food === formulaPowder ? grams : Math.round(grams * factor);
      return createFoodLogEdit(food, portionGrams, meal, getDateDaysAgo(daysAgo));
    },
  );
}

function createWeeklyResults(daysAgo: number): RecordEdit[] {
  if (daysAgo % 7 !== 1) return [];
  const level = PHENYLALANINE_LEVELS[Math.floor(daysAgo / 7) % PHENYLALANINE_LEVELS.length] ?? 0;
  const tyrosine = { analyte: 'tyrosine', rangeLow: 30, rangeHigh: 120 };
  return [
    createLabResultEdit(level, daysAgo),
    createLabResultEdit(45 + (daysAgo % 25), daysAgo, tyrosine),
  ];
}

function createMedicationEdits(daysAgoList: readonly number[]): RecordEdit[] {
  const effectiveFrom = getDateDaysAgo(daysAgoList.length);
  const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom, dose: 300 });
  const tyrosine = createSampleMedication('Tyrosine', {
    effectiveFrom,
    dose: 500,
    schedule: createDailySchedule('08:00', '19:00'),
  });
  const doses = daysAgoList.flatMap((daysAgo) => {
    const date = getDateDaysAgo(daysAgo + 1);
    const status = daysAgo % 22 === 5 ? 'skipped' : 'taken';
    return [
      sapropterin.createDoseEdit(date, '08:00', { amount: daysAgo < 12 ? 400 : 300 }),
      tyrosine.createDoseEdit(date, '08:00', { status }),
      ...(daysAgo % 12 === 2 ? [] : [tyrosine.createDoseEdit(date, '19:00')]),
    ];
  });
  const increase = sapropterin.createChangeEdit({ effectiveFrom: getDateDaysAgo(12), dose: 400 });
  return [...sapropterin.edits, ...tyrosine.edits, increase, ...doses];
}

/** Invented PKU history for every section of a report: 12 foods and 3 doses a day, weekly labs. */
export function createClinicHistoryEdits(dayCount: number): RecordEdit[] {
  const daysAgoList = Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index);
  return [
    createTargetEdit('phe', 280, { effectiveFrom: getDateDaysAgo(12) }),
    createTargetEdit('formula_protein', 30),
    ...daysAgoList.flatMap(createDayLogs),
    ...daysAgoList.flatMap(createWeeklyResults),
    ...createMedicationEdits(daysAgoList),
    ...createMoodHistoryEdits(dayCount).reverse(),
    ...createSymptomHistoryEdits().reverse(),
    ...createDeviceHistoryEdits(dayCount),
  ];
}

/** The records that saving `edits` would create, for building a report without a store. */
export function toProfileRecords(edits: readonly RecordEdit[]): ProfileRecords {
  function listRecords(entity: EntityName): object[] {
    return edits
      .filter((edit) => edit.entity === entity)
      .map(({ data, id }, index) => {
        const metadata = { id: id ?? `${entity}-${index}`, profileId: '', enteredBy: null };
        return { ...data, ...metadata, updatedAt: index };
      });
  }

  return Object.fromEntries<unknown>(
    ENTITY_NAMES.map((entity) => [entity, listRecords(entity)]),
  ) as ProfileRecords;
}

export function toReportRecords(records: ProfileRecords): ReportRecords {
  return {
    ...records,
    targetSchedule: createTargetSchedule(records.target, listSickPeriods(records.sick_day_event)),
  };
}
