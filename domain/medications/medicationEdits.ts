import type { EntityData, Prescription, RecordEdit, Schedule } from '@/types/records';

import type { MedicationInput } from './medicationForm';
import { compareOccurrences, START_OF_DAY, toOccurrence } from './occurrences';
import { getStart } from './prescriptions';
import type { MedicationHistory, PrescriptionTiming } from './types';

type PrescriptionData = EntityData['prescription'];
type TimingInput = Pick<MedicationInput, 'schedule' | 'effectiveFrom' | 'includesEarlierDoses'>;

/** A change never starts before `now`, so it cannot rewrite earlier doses or adherence. */
function createTiming(
  prescriptions: readonly Prescription[],
  { schedule, effectiveFrom, includesEarlierDoses }: TimingInput,
  now: number,
): PrescriptionTiming {
  const { date, time } = toOccurrence(now);
  const latest = prescriptions.at(-1);
  const startsNow = latest
    ? effectiveFrom <= date
    : effectiveFrom === date && !includesEarlierDoses;
  return {
    schedule,
    isActive: latest?.isActive ?? true,
    effectiveFrom: startsNow ? date : effectiveFrom,
    effectiveTime: startsNow ? time : START_OF_DAY,
  };
}

/** A new prescription replaces those that have not taken effect, and those that start with it. */
function isReplaced(prescription: Prescription, next: PrescriptionTiming, now: number): boolean {
  const start = getStart(prescription);
  return (
    compareOccurrences(start, toOccurrence(now)) > 0 ||
    compareOccurrences(start, getStart(next)) >= 0
  );
}

function createPrescriptionEdits(
  prescriptions: readonly Prescription[],
  data: PrescriptionData,
  now: number,
): RecordEdit[] {
  const replaced = prescriptions.filter((item) => isReplaced(item, data, now));
  return [
    ...replaced.map(({ id }): RecordEdit => ({ entity: 'prescription', data: null, id })),
    { entity: 'prescription', data },
  ];
}

function getScheduleKey(schedule: Schedule): string {
  if (schedule.kind === 'as_needed') return schedule.kind;
  const days =
    schedule.kind === 'weekly'
      ? [...schedule.weekdays].sort()
      : [schedule.intervalDays, schedule.startDate];
  return [schedule.kind, ...days, ...[...schedule.times].sort()].join();
}

function isUnchanged(latest: Prescription, data: PrescriptionData, now: number): boolean {
  const isPending = latest.effectiveFrom > toOccurrence(now).date;
  return (
    latest.dose === data.dose &&
    latest.unit === data.unit &&
    getScheduleKey(latest.schedule) === getScheduleKey(data.schedule) &&
    (!isPending || latest.effectiveFrom === data.effectiveFrom)
  );
}

/** The prescriptions, in order, as saving `input` would leave them. */
export function previewTimings(
  prescriptions: readonly Prescription[],
  input: TimingInput,
  now: number,
): PrescriptionTiming[] {
  const timing = createTiming(prescriptions, input, now);
  return [...prescriptions.filter((item) => !isReplaced(item, timing, now)), timing];
}

/**
 * `basis` is the prescription that the form opened with. Comparing with it means that editing a
 * note does not revert a change that another caregiver synced in the meantime.
 */
export function createSaveEdits(
  medicationId: string,
  prescriptions: readonly Prescription[],
  basis: Prescription | undefined,
  input: MedicationInput,
  now: number,
): RecordEdit[] {
  const { name, labelSetId, note, dose, unit } = input;
  const edit: RecordEdit = {
    entity: 'medication',
    id: medicationId,
    data: { name, labelSetId, note },
  };
  const data = { medicationId, dose, unit, ...createTiming(prescriptions, input, now) };
  if (basis && isUnchanged(basis, data, now)) return [edit];
  return [edit, ...createPrescriptionEdits(prescriptions, data, now)];
}

/** Stops or resumes the given prescription from `now`. */
export function createActivationEdits(
  prescriptions: readonly Prescription[],
  { medicationId, dose, unit, schedule }: Prescription,
  isActive: boolean,
  now: number,
): RecordEdit[] {
  const { date: effectiveFrom, time: effectiveTime } = toOccurrence(now);
  const data = { medicationId, dose, unit, schedule, isActive, effectiveFrom, effectiveTime };
  return createPrescriptionEdits(prescriptions, data, now);
}

/** Recorded doses stay: each carries its own name and amount. */
export function createDeletionEdits({
  medication,
  prescriptions,
}: MedicationHistory): RecordEdit[] {
  return [
    ...prescriptions.map(({ id }): RecordEdit => ({ entity: 'prescription', data: null, id })),
    { entity: 'medication', data: null, id: medication.id },
  ];
}
