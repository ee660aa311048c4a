import type { EntityData, Medication, Prescription } from '@/types/records';
import { toInstant, toLocalDate, toLocalTime } from '@/utils/dates';

import type { Occurrence } from './types';

type DoseData = EntityData['med_dose'];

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
