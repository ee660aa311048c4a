import { randomUUID } from 'node:crypto';

import { getDoseTimeFields } from '@/domain/medications/doseRecords';
import { WEEKDAYS } from '@/domain/medications/medicationFormatter';
import type { DoseData, RevisionData } from '@/domain/medications/types';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { EntityData, RecordEdit, Schedule } from '@/types/records';
import {
  addDays,
  listDates,
  MILLISECONDS_PER_MINUTE,
  toLocalDate,
  toWallClockDate,
} from '@/utils/dates';

type PrescriptionData = EntityData['prescription'];

const HISTORY_DAY_COUNT = 90;

export interface SampleMedication {
  id: string;
  /** The medication and its first prescription. */
  edits: RecordEdit[];
  createChangeEdit(overrides: Partial<PrescriptionData>): RecordEdit;
  /** A dose for the occurrence at `date` and `time`, taken two minutes after it. */
  createDoseEdit(date: LocalDate, time: LocalTime, overrides?: Partial<DoseData>): RecordEdit;
}

export function createDailySchedule(...times: LocalTime[]): Schedule {
  return { kind: 'weekly', weekdays: [...WEEKDAYS].sort(), times };
}

/** Every day at 08:00, entered on its first day. */
export function createFirstRevision(effectiveFrom: LocalDate = '2024-01-01'): RevisionData {
  return {
    effectiveFrom,
    effectiveTime: '00:00',
    isActive: true,
    schedule: createDailySchedule('08:00'),
    endDate: null,
    changedTerms: null,
    basisIds: null,
    enteredAt: toWallClockDate(effectiveFrom, '00:00').toISOString(),
  };
}

/** By default 400 mg every day at 08:00. */
export function createSampleMedication(
  name: string,
  terms: Partial<PrescriptionData> = {},
  details: Partial<EntityData['medication']> = {},
): SampleMedication {
  const id = randomUUID();
  const prescription: PrescriptionData = {
    ...createFirstRevision(terms.effectiveFrom),
    medicationId: id,
    dose: 400,
    unit: 'mg',
    ...terms,
  };
  return {
    id,
    edits: [
      {
        entity: 'medication',
        id,
        data: { name, genericName: null, labelSetId: null, note: '', ...details },
      },
      { entity: 'prescription', data: prescription },
    ],
    createChangeEdit: (overrides) => ({
      entity: 'prescription',
      data: { ...prescription, ...overrides },
    }),
    createDoseEdit: (date, time, overrides) => ({
      entity: 'med_dose',
      data: {
        medicationId: id,
        medicationName: name,
        status: 'taken',
        amount: prescription.dose,
        unit: prescription.unit,
        scheduledOccurrence: { date, time },
        ...getDoseTimeFields(toWallClockDate(date, time).getTime() + 2 * MILLISECONDS_PER_MINUTE),
        ...overrides,
      },
    }),
  };
}

/** Three daily medications with 90 days of doses before `today`, one as needed and one stopped. */
export function createMedicationHistoryEdits(
  today: LocalDate = toLocalDate(Date.now()),
): RecordEdit[] {
  const effectiveFrom = addDays(today, -HISTORY_DAY_COUNT);
  const increaseDate = addDays(today, -40);
  const sapropterin = createSampleMedication(
    'Sapropterin',
    { effectiveFrom, dose: 300 },
    { note: 'Dissolve in apple juice and give with breakfast.' },
  );
  const vitaminD = createSampleMedication('Vitamin D', {
    effectiveFrom,
    unit: 'IU',
    schedule: createDailySchedule('13:00'),
  });
  const tyrosine = createSampleMedication('Tyrosine', {
    effectiveFrom,
    dose: 500,
    schedule: createDailySchedule('19:00'),
  });
  const cetirizine = createSampleMedication('Cetirizine', {
    effectiveFrom,
    dose: 5,
    unit: 'mL',
    schedule: { kind: 'as_needed' },
  });
  const iron = createSampleMedication('Iron', { effectiveFrom, dose: 1, unit: 'mL' });
  const dates = listDates(effectiveFrom, addDays(today, -1));
  const ironDates = dates.slice(0, 14);

  return [
    ...[sapropterin, vitaminD, tyrosine, cetirizine, iron].flatMap(({ edits }) => edits),
    sapropterin.createChangeEdit({ effectiveFrom: increaseDate, dose: 400 }),
    iron.createChangeEdit({
      effectiveFrom: addDays(effectiveFrom, ironDates.length),
      isActive: false,
    }),
    ...ironDates.map((date) => iron.createDoseEdit(date, '08:00')),
    cetirizine.createDoseEdit(addDays(today, -3), '16:30', { scheduledOccurrence: null }),
    ...dates.flatMap((date, index) => [
      sapropterin.createDoseEdit(date, '08:00', { amount: date < increaseDate ? 300 : 400 }),
      ...(index % 12 === 2 ? [] : [vitaminD.createDoseEdit(date, '13:00')]),
      tyrosine.createDoseEdit(date, '19:00', { status: index % 22 === 0 ? 'skipped' : 'taken' }),
    ]),
  ];
}
