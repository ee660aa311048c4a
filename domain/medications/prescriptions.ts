import type { Prescription } from '@/types/records';

import { compareKeys, compareOccurrences } from './occurrences';
import type { Occurrence, PrescriptionTiming } from './types';

export function getStart(prescription: PrescriptionTiming): Occurrence {
  return { date: prescription.effectiveFrom, time: prescription.effectiveTime };
}

/** Ties end on the ID, so that every phone picks the same prescription. */
export function sortPrescriptions(prescriptions: readonly Prescription[]): Prescription[] {
  return [...prescriptions].sort(
    (a, b) =>
      compareOccurrences(getStart(a), getStart(b)) ||
      a.updatedAt - b.updatedAt ||
      compareKeys(a.id, b.id),
  );
}

/** The prescription in force at `moment`, or null before the first. `prescriptions` is sorted. */
export function findPrescriptionAt<Timing extends PrescriptionTiming>(
  prescriptions: readonly Timing[],
  moment: Occurrence,
): Timing | null {
  return (
    prescriptions.filter((item) => compareOccurrences(getStart(item), moment) <= 0).at(-1) ?? null
  );
}

export interface PrescriptionStatus {
  /** In force now, or the first one while the medication has not started. */
  current: Prescription;
  /** The next change after `current`. */
  upcoming: Prescription | null;
  phase: 'notStarted' | 'active' | 'stopped';
}

/** Null while a medication's first prescription has not synced. `prescriptions` is sorted. */
export function getPrescriptionStatus(
  prescriptions: readonly Prescription[],
  moment: Occurrence,
): PrescriptionStatus | null {
  const inForce = findPrescriptionAt(prescriptions, moment);
  const current = inForce ?? prescriptions[0];
  if (current === undefined) return null;
  const upcoming = prescriptions[prescriptions.indexOf(current) + 1] ?? null;
  if (!current.isActive) return { current, upcoming, phase: 'stopped' };
  return { current, upcoming, phase: inForce === null ? 'notStarted' : 'active' };
}

export type PrescriptionEvent = 'started' | 'changed' | 'stopped' | 'resumed';

export function getPrescriptionEvent(
  prescription: Prescription,
  previous: Prescription | undefined,
): PrescriptionEvent {
  if (previous === undefined) return prescription.isActive ? 'started' : 'stopped';
  if (prescription.isActive === previous.isActive) return 'changed';
  return prescription.isActive ? 'resumed' : 'stopped';
}
