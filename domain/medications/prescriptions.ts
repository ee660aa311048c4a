import type { LocalDate } from '@/types/dates';
import type { Prescription } from '@/types/records';
import { compareText } from '@/utils/text';

import { compareOccurrences, START_OF_DAY } from './occurrences';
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
      compareText(a.id, b.id),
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

/**
 * A stop takes effect when it is made, and only a planned change starts at midnight. So a stop
 * timed after `now` came from a time zone ahead of this phone's, and is moved back to `now`.
 */
export function applyRemoteStop(
  prescriptions: readonly Prescription[],
  now: Occurrence,
): readonly Prescription[] {
  const latest = prescriptions.at(-1);
  if (!latest || latest.isActive || latest.effectiveTime === START_OF_DAY) return prescriptions;
  if (compareOccurrences(getStart(latest), now) <= 0) return prescriptions;
  const earlier = prescriptions.filter((item) => compareOccurrences(getStart(item), now) <= 0);
  return [...earlier, { ...latest, effectiveFrom: now.date, effectiveTime: now.time }];
}

export function findCurrentPrescription(
  prescriptions: readonly Prescription[],
  now: Occurrence,
): Prescription | null {
  return findPrescriptionAt(applyRemoteStop(prescriptions, now), now);
}

export interface PrescriptionStatus {
  /** In force now, or the first one while the medication has not started. */
  current: Prescription;
  /** The next change after `current`. */
  upcoming: Prescription | null;
  phase: 'notStarted' | 'active' | 'stopped';
  /** When the phase began; for `notStarted`, when it ends. Editing the dose does not move it. */
  phaseDate: LocalDate;
}

/** Null while a medication's first prescription has not synced. `prescriptions` is sorted. */
export function getPrescriptionStatus(
  storedPrescriptions: readonly Prescription[],
  now: Occurrence,
): PrescriptionStatus | null {
  const prescriptions = applyRemoteStop(storedPrescriptions, now);
  const inForce = findPrescriptionAt(prescriptions, now);
  const current = inForce ?? prescriptions[0];
  if (current === undefined) return null;
  const index = prescriptions.indexOf(current);
  let phaseIndex = index;
  while (prescriptions[phaseIndex - 1]?.isActive === current.isActive) phaseIndex -= 1;
  const activePhase = inForce === null ? 'notStarted' : 'active';
  return {
    current,
    upcoming: prescriptions[index + 1] ?? null,
    phase: current.isActive ? activePhase : 'stopped',
    phaseDate: (prescriptions[phaseIndex] ?? current).effectiveFrom,
  };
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
