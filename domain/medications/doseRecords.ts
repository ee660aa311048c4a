import type { Medication, Prescription } from '@/types/records';
import { toInstant, toLocalDate, toLocalTime, toWallClockDate } from '@/utils/dates';

import { isSlotOpen } from './doseSlots';
import type { DoseData, DoseSlot, Occurrence, Slot } from './types';

export interface DoseSource {
  medication: Medication;
  prescription: Prescription;
  /** Null for an as-needed or extra dose. */
  occurrence: Occurrence | null;
}

export function getDoseTimeFields(
  time: number,
): Pick<DoseData, 'takenAt' | 'localDate' | 'localTime'> {
  return { takenAt: toInstant(time), localDate: toLocalDate(time), localTime: toLocalTime(time) };
}

/** The name, amount and unit are copied, so that later edits leave the record unchanged. */
export function createDoseData(
  { medication, prescription, occurrence }: DoseSource,
  status: DoseData['status'],
  time: number,
): DoseData {
  return {
    medicationId: medication.id,
    medicationName: medication.name,
    status,
    amount: prescription.dose,
    unit: prescription.unit,
    scheduledOccurrence: occurrence && { date: occurrence.date, time: occurrence.time },
    ...getDoseTimeFields(time),
  };
}

/** A slot that has closed is back-filled at its scheduled time; any other is recorded at `now`. */
export function getRecordingTime(slot: Slot, now: number): number {
  const isBackFill = slot.state === 'missed' || (slot.date < toLocalDate(now) && !isSlotOpen(slot));
  return isBackFill ? toWallClockDate(slot.date, slot.time).getTime() : now;
}

/** `slot` as it is recorded when it was taken on time, with the amount of that time. */
export function toBackFill<S extends Slot>(slot: S): S {
  return { ...slot, state: 'missed', prescription: slot.scheduledPrescription };
}

export function createSlotDoseData(
  slot: DoseSlot,
  status: DoseData['status'],
  now: number,
): DoseData {
  return createDoseData({ ...slot, occurrence: slot }, status, getRecordingTime(slot, now));
}
