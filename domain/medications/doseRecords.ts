import type { Medication, Prescription } from '@/types/records';
import { toInstant, toLocalDate, toLocalTime, toWallClockDate } from '@/utils/dates';

import { isSlotOpen } from './doseSlots';
import type { DoseData, DoseSlot, Occurrence } from './types';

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

/** A missed dose is back-filled at its scheduled time; any other is recorded at `now`. */
export function createSlotDoseData(
  slot: DoseSlot,
  status: DoseData['status'],
  now: number,
): DoseData {
  const isBackFill = slot.state === 'missed' || (slot.date < toLocalDate(now) && !isSlotOpen(slot));
  const time = isBackFill ? toWallClockDate(slot.date, slot.time).getTime() : now;
  return createDoseData({ ...slot, occurrence: slot }, status, time);
}
