import { listTimesAroundClock } from '@/domain/medications/scheduleForm';
import { createFoodLog } from '@/domain/nutrition/portions';
import { EMPTY_CHECK_IN } from '@/domain/sickDays/checkIns';
import type { StageSnapshot } from '@/domain/sickDays/periods';
import type { LocalTime } from '@/types/dates';
import type { EntityData, RecordEdit } from '@/types/records';

import { createLabelFood, createSampleFoodEdit } from './foods';
import { createSamplePortion, getDateDaysAgo } from './sampleRecords';
import { createEmergencyPlanEdit, createEntryTime, createSymptomEdit } from './wellbeing';

const SICK_DAY_MIX = createLabelFood('0b7a5c52-52c1-4c0b-8d0e-6d1c1a1f0b01', {
  name: 'Sick-day mix',
  basis: 'per100mL',
  protein: '3',
  kcal: '115',
  leu: '0',
  ile: '0',
  val: '0',
  isFormula: true,
});

const SICK_DAY_FEED = {
  id: '0b7a5c52-52c1-4c0b-8d0e-6d1c1a1f0c01',
  portion: {
    ...createSamplePortion(SICK_DAY_MIX, 150),
    serving: { label: 'mL', grams: 1, quantity: 150 },
  },
  times: listTimesAroundClock('02:00', 3),
};

function createStageTargets(leucine: number): StageSnapshot['targets'] {
  return [
    { nutrient: 'leu', dailyLimit: leucine, kind: 'limit', includesFormula: false },
    { nutrient: 'kcal', dailyLimit: 1400, kind: 'goal', includesFormula: false },
    { nutrient: 'fluid', dailyLimit: 1200, kind: 'goal', includesFormula: false },
  ];
}

/** An invented plan for a toddler with MSUD. */
export const HALF_PROTEIN_STAGE: StageSnapshot = {
  id: '0b7a5c52-52c1-4c0b-8d0e-6d1c1a1f0a01',
  name: 'Half protein',
  createdAt: '2026-01-05T10:00:00.000Z',
  targets: createStageTargets(250),
  feeds: [],
  instructions: 'Check urine ketones twice a day. Call if there is no improvement in 24 hours.',
};

export const NO_PROTEIN_STAGE: StageSnapshot = {
  id: '0b7a5c52-52c1-4c0b-8d0e-6d1c1a1f0a02',
  name: 'No protein',
  createdAt: '2026-01-05T10:05:00.000Z',
  targets: createStageTargets(0),
  feeds: [SICK_DAY_FEED],
  instructions: 'Give only the sick-day mix. Go to the hospital if two feeds come back up.',
};

export function createStageEdit({ id, ...data }: StageSnapshot): RecordEdit {
  return { entity: 'sick_day_stage', id, data };
}

/** `change` is the stage to start, or the kind of an event that has none. */
export function createSickDayEventEdit(
  change: StageSnapshot | 'confirm' | 'end',
  daysAgo: number,
  localTime: LocalTime,
): RecordEdit {
  const time = createEntryTime({ localDate: getDateDaysAgo(daysAgo), localTime });
  return {
    entity: 'sick_day_event',
    data:
      typeof change === 'string'
        ? { kind: change, stage: null, ...time }
        : { kind: 'start', stage: change, ...time },
  };
}

/** By default today at 07:45. */
export function createCheckInEdit(values: Partial<EntityData['check_in']>): RecordEdit {
  return { entity: 'check_in', data: { ...EMPTY_CHECK_IN, ...createEntryTime(values), ...values } };
}

/** The two stages, their mix and the clinic's details. */
export function createSickDayPlanEdits(): RecordEdit[] {
  return [
    createSampleFoodEdit(SICK_DAY_MIX),
    createStageEdit(HALF_PROTEIN_STAGE),
    createStageEdit(NO_PROTEIN_STAGE),
    createEmergencyPlanEdit({
      allergies: 'Penicillin',
      instructions:
        'Leo can become critically ill within hours when he vomits or fasts. See him at once, and call the on-call metabolic doctor before treating.\nDo not leave him without calories while he waits.',
    }),
  ];
}

/** The scheduled feed of `NO_PROTEIN_STAGE` at `time`, taken on time. */
export function createStageFeedEdit(daysAgo: number, time: LocalTime): RecordEdit {
  const { at, localDate: date } = createEntryTime({
    localDate: getDateDaysAgo(daysAgo),
    localTime: time,
  });
  const log = createFoodLog(SICK_DAY_FEED.portion, { meal: 'snack', localDate: date }, at);
  return {
    entity: 'food_log',
    data: { ...log, feedOccurrence: { planId: SICK_DAY_FEED.id, date, time } },
  };
}

/** An illness that began the day before `daysAgo`, as it stands at 13:00 on that day. */
export function createIllnessEdits(daysAgo: number): RecordEdit[] {
  const [firstDate, localDate] = [getDateDaysAgo(daysAgo + 1), getDateDaysAgo(daysAgo)];
  return [
    createSymptomEdit(['cold_or_flu'], { localDate: firstDate, localTime: '09:10' }),
    createSickDayEventEdit(HALF_PROTEIN_STAGE, daysAgo + 1, '09:30'),
    createCheckInEdit({
      localDate: firstDate,
      localTime: '19:00',
      temperature: { value: 37.9, unit: '°C' },
      alertness: 'alert',
    }),
    createSickDayEventEdit(NO_PROTEIN_STAGE, daysAgo, '06:40'),
    createStageFeedEdit(daysAgo, '08:00'),
    createCheckInEdit({ localDate, localTime: '10:20', vomitCount: 1 }),
    createStageFeedEdit(daysAgo, '11:00'),
    createCheckInEdit({
      localDate,
      localTime: '12:50',
      temperature: { value: 38.4, unit: '°C' },
      urineKetones: 'small',
    }),
  ];
}

export function createPastIllnessEdits(): RecordEdit[] {
  return [
    ...createSickDayPlanEdits(),
    ...createIllnessEdits(12),
    createSickDayEventEdit('end', 12, '13:30'),
  ];
}
