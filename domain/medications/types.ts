import type { LocalDate, LocalTime } from '@/types/dates';
import type { EntityData, MedDose, Medication, Prescription } from '@/types/records';

export type DoseData = EntityData['med_dose'];

/** The fields of a prescription that decide when doses are due. */
export type PrescriptionTiming = Pick<
  Prescription,
  'effectiveFrom' | 'effectiveTime' | 'isActive' | 'schedule'
>;

/** A date and time on the wall clock, without a time zone. */
export interface Occurrence {
  date: LocalDate;
  time: LocalTime;
}

/** A medication with all of its prescriptions, and its doses of the period being calculated. */
export interface MedicationHistory {
  medication: Medication;
  /** In order of taking effect. */
  prescriptions: readonly Prescription[];
  /** Oldest first. */
  doses: readonly MedDose[];
  /** Keyed by `getDoseDate`. */
  dosesByDate: ReadonlyMap<LocalDate, readonly MedDose[]>;
}

/** `missed` is an unrecorded dose that the app no longer prompts for. */
export type DoseState = 'upcoming' | 'due' | 'overdue' | 'missed' | 'taken' | 'skipped';

/** One scheduled dose, with the records that answer it. */
export interface DoseSlot extends Occurrence {
  medication: Medication;
  /** Supplies the amount while the dose is unrecorded. A record carries its own. */
  prescription: Prescription;
  state: DoseState;
  /** Oldest first. More than one is a possible double dose. */
  takenDoses: readonly MedDose[];
  skippedDose: MedDose | null;
}
