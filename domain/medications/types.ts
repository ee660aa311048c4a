import type { LocalDate, LocalTime } from '@/types/dates';
import type {
  EntityData,
  MedDose,
  Medication,
  Prescription,
  RecordMetadata,
} from '@/types/records';

export type DoseData = EntityData['med_dose'];

/** The fields of a prescription that decide when doses are due. */
export type PrescriptionTiming = Pick<
  Prescription,
  'effectiveFrom' | 'effectiveTime' | 'isActive' | 'schedule'
>;

/** A part of a prescription that a revision can change without the others. */
export type Term = NonNullable<Prescription['changedTerms']>[number];

/** What a prescription and a formula plan have in common: everything but the amount. */
export type RevisionData = PrescriptionTiming &
  Pick<Prescription, 'endDate' | 'changedTerms' | 'basisIds' | 'enteredAt'>;

export type Revision = RevisionData & RecordMetadata;

/** A revision whose unchanged terms are those of the revisions before it. */
export type Resolved<R extends Revision> = R & {
  /** Null for the stop that follows an end date, which is derived. */
  stored: R | null;
  /** The terms that this revision sets. */
  terms: readonly Term[];
  /** For each term, the ID of the revision that supplies it. */
  sourceIds: Readonly<Record<Term, string>>;
};

/** A date and time on the wall clock, without a time zone. */
export interface Occurrence {
  date: LocalDate;
  time: LocalTime;
}

/** From `start` until just before `end`. A null `end` has not come yet. */
export interface OccurrenceSpan {
  start: Occurrence;
  end: Occurrence | null;
}

/** A dose or a feed that was taken or skipped. */
export type SlotRecord = Pick<
  MedDose,
  | 'id'
  | 'enteredBy'
  | 'status'
  | 'takenAt'
  | 'localDate'
  | 'localTime'
  | 'scheduledOccurrence'
  | 'lastChange'
  | 'needsUpdate'
>;

/** Something taken on a schedule, with its records of the period being calculated. */
export interface Course<R extends Revision = Revision, D extends SlotRecord = SlotRecord> {
  /** In order of taking effect. */
  prescriptions: readonly Resolved<R>[];
  /** Oldest first. */
  doses: readonly D[];
  /** Keyed by `getDoseDate`. */
  dosesByDate: ReadonlyMap<LocalDate, readonly D[]>;
  /** The day that it was entered. Nobody could have recorded an earlier dose on time. */
  trackedFrom: LocalDate;
  /** Nothing is due within these. */
  pauses: readonly OccurrenceSpan[];
}

export interface MedicationHistory extends Course<Prescription, MedDose> {
  medication: Medication;
  /** The doses of other medications with the same ingredient. */
  relatedDoses: readonly MedDose[];
}

/**
 * `missed` is an unrecorded dose that the app no longer prompts for. `untracked` is one from before
 * `trackedFrom`, which counts toward nothing.
 */
export type DoseState =
  'upcoming' | 'due' | 'overdue' | 'missed' | 'untracked' | 'taken' | 'skipped';

/** One scheduled dose or feed, with the records that answer it. */
export interface Slot<
  R extends Revision = Revision,
  D extends SlotRecord = SlotRecord,
> extends Occurrence {
  /** In force when it was taken; while it is open, when it would be; otherwise at its time. */
  prescription: Resolved<R>;
  /** In force at its time. */
  scheduledPrescription: Resolved<R>;
  state: DoseState;
  /** Oldest first. More than one is a possible double dose. */
  takenDoses: readonly D[];
  skippedDose: D | null;
}

export interface DoseSlot extends Slot<Prescription, MedDose> {
  medication: Medication;
}
