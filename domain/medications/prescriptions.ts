import type { LocalDate } from '@/types/dates';

import { START_OF_DAY } from './occurrences';
import type { Occurrence, PrescriptionTiming, Resolved, Revision } from './types';

export function getStart(prescription: PrescriptionTiming): Occurrence {
  return { date: prescription.effectiveFrom, time: prescription.effectiveTime };
}

export function hasStarted(prescription: PrescriptionTiming, { date, time }: Occurrence): boolean {
  const { effectiveFrom, effectiveTime } = prescription;
  return effectiveFrom < date || (effectiveFrom === date && effectiveTime <= time);
}

/** Searches from the end of the sorted list, since most moments are recent and a history is long. */
export function countStarted(
  prescriptions: readonly PrescriptionTiming[],
  moment: Occurrence,
): number {
  return prescriptions.findLastIndex((item) => hasStarted(item, moment)) + 1;
}

/** The prescription in force at `moment`, or null before the first. `prescriptions` is sorted. */
export function findPrescriptionAt<Timing extends PrescriptionTiming>(
  prescriptions: readonly Timing[],
  moment: Occurrence,
): Timing | null {
  return prescriptions[countStarted(prescriptions, moment) - 1] ?? null;
}

/**
 * A change takes effect when it is made, and only a planned one starts at midnight. So one timed
 * after `now` came from a time zone ahead of this phone's.
 */
export function isFromZoneAhead(prescription: PrescriptionTiming, now: Occurrence): boolean {
  return prescription.effectiveTime !== START_OF_DAY && !hasStarted(prescription, now);
}

/** Moves a stop from a time zone ahead back to `now`. */
export function applyRemoteStop<Timing extends PrescriptionTiming>(
  prescriptions: readonly Timing[],
  now: Occurrence,
): readonly Timing[] {
  const startedCount = countStarted(prescriptions, now);
  const stop = prescriptions.slice(startedCount).findLast((item) => isFromZoneAhead(item, now));
  if (!stop || stop.isActive) return prescriptions;
  return [
    ...prescriptions.slice(0, startedCount),
    { ...stop, effectiveFrom: now.date, effectiveTime: now.time },
    ...prescriptions.slice(prescriptions.indexOf(stop) + 1),
  ];
}

export function findCurrentPrescription<Timing extends PrescriptionTiming>(
  prescriptions: readonly Timing[],
  now: Occurrence,
): Timing | null {
  return findPrescriptionAt(applyRemoteStop(prescriptions, now), now);
}

export interface PrescriptionStatus<R extends Revision> {
  /** In force now, or at the start of a course that has not started. */
  current: Resolved<R>;
  /** The changes after `current`, in order, without the stop that follows an end date. */
  planned: Resolved<R>[];
  /** The last day of the course, if it has one that has not passed. */
  endDate: LocalDate | null;
  phase: 'notStarted' | 'active' | 'stopped' | 'ended';
  /** When the phase began; for `notStarted`, when it ends; for `ended`, the course's last day. */
  phaseDate: LocalDate;
}

/** Null while a course's first prescription has not synced. */
export function getPrescriptionStatus<R extends Revision>(
  resolved: readonly Resolved<R>[],
  now: Occurrence,
): PrescriptionStatus<R> | null {
  const prescriptions = applyRemoteStop(resolved, now);
  const [first] = prescriptions;
  if (first === undefined) return null;
  const isStarted = hasStarted(first, now);
  const current = findPrescriptionAt(prescriptions, isStarted ? now : getStart(first)) ?? first;
  const index = prescriptions.indexOf(current);
  const later = prescriptions.slice(index + 1);
  const endIndex = prescriptions.findIndex((item, at) => at > index && item.stored === null);
  const status = {
    current,
    planned: later.filter((item) => item.stored !== null),
    endDate: prescriptions[endIndex - 1]?.endDate ?? null,
  };

  let phaseIndex = index;
  while (prescriptions[phaseIndex - 1]?.isActive === current.isActive) phaseIndex -= 1;
  const { effectiveFrom, stored } = prescriptions[phaseIndex] ?? current;
  if (current.isActive) {
    return { ...status, phase: isStarted ? 'active' : 'notStarted', phaseDate: effectiveFrom };
  }
  const lastDate = prescriptions[phaseIndex - 1]?.endDate;
  return stored === null && lastDate
    ? { ...status, phase: 'ended', phaseDate: lastDate }
    : { ...status, phase: 'stopped', phaseDate: stored?.effectiveFrom ?? effectiveFrom };
}

export function isPlanned(prescription: PrescriptionTiming, now: Occurrence): boolean {
  return prescription.effectiveTime === START_OF_DAY && !hasStarted(prescription, now);
}

export type PrescriptionEvent = 'started' | 'changed' | 'stopped' | 'resumed';

export function getPrescriptionEvent(
  prescription: PrescriptionTiming,
  previous: PrescriptionTiming | undefined,
): PrescriptionEvent {
  if (previous === undefined) return prescription.isActive ? 'started' : 'stopped';
  if (prescription.isActive === previous.isActive) return 'changed';
  return prescription.isActive ? 'resumed' : 'stopped';
}
