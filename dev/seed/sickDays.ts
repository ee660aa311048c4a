import { EMPTY_CHECK_IN } from '@/domain/sickDays/checkIns';
import type { StageSnapshot } from '@/domain/sickDays/periods';
import type { LocalTime } from '@/types/dates';
import type { EntityData, RecordEdit } from '@/types/records';

import { getDateDaysAgo } from './sampleRecords';
import { createEntryTime } from './wellbeing';

function createStageTargets(leucine: number): StageSnapshot['targets'] {
  return [
    { nutrient: 'leu', dailyLimit: leucine, kind: 'limit', includesFormula: false },
    { nutrient: 'kcal', dailyLimit: 1400, kind: 'goal', includesFormula: false },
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
  feeds: [],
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
