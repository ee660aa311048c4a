import { createDailySchedule, createFirstRevision } from '@/dev/seed/medications';
import { createDoseData } from '@/domain/medications/doseRecords';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import { buildMedicationHistories } from '@/domain/medications/histories';
import { toWallClockDate } from '@/utils/dates';

export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';

let recordCount = 0;

export function createMetadata() {
  recordCount += 1;
  return { id: `id-${recordCount}`, profileId: 'mia', updatedAt: recordCount, enteredBy: 'dad' };
}

export const medication = {
  ...createMetadata(),
  name: 'Sapropterin',
  genericName: null,
  labelSetId: null,
  note: '',
};

export function getTime(date, time) {
  return toWallClockDate(date, time).getTime();
}

export function createPrescription(times, overrides = {}) {
  return {
    ...createMetadata(),
    medicationId: medication.id,
    ...createFirstRevision(MONDAY),
    dose: 200,
    unit: 'mg',
    schedule: createDailySchedule(...times),
    ...overrides,
  };
}

/** A 200 mg dose for the occurrence at `time`, or an unscheduled one when `time` is null. */
export function createDose(date, time, takenAt = getTime(date, time), overrides = {}) {
  const source = {
    medication,
    prescription: createPrescription([]),
    occurrence: time && { date, time },
  };
  return { ...createMetadata(), ...createDoseData(source, 'taken', takenAt), ...overrides };
}

export function createHistory(prescriptions, doses = [], name = medication.name) {
  return buildMedicationHistories([{ ...medication, name }], prescriptions, doses)[0];
}

export function getStates(history, date, now) {
  return Object.fromEntries(
    listDoseSlots(history, date, now).map((slot) => [slot.time, slot.state]),
  );
}
