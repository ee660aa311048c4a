import { z } from 'zod';

import type { LocalDate } from '@/types/dates';
import type { RecordMetadata, Schedule } from '@/types/records';
import { addDays, listDates } from '@/utils/dates';
import type { DecimalSeparator } from '@/utils/parseNumber';

import { getPrescriptionStatus } from './prescriptions';
import {
  createRevisionEdits,
  previewRevisions,
  type RevisionBasis,
  type RevisionKind,
  type TimingInput,
} from './revisionEdits';
import { getDaySchedule } from './schedule';
import { createScheduleSchema, type ScheduleValues, toScheduleValues } from './scheduleForm';
import type { Occurrence, PrescriptionTiming, Resolved, RevisionData } from './types';

/** The `change` of a form that plans a further change. Any other value is a revision's ID. */
export const NEW_CHANGE = 'new';

/** The fields that the medication form and the formula plan form share. */
export interface TimingValues extends TimingInput {
  schedule: ScheduleValues;
  endDate: LocalDate | null;
}

export interface TimingOutput extends TimingInput {
  schedule: Schedule;
  endDate: LocalDate | null;
}

/** Without `change`, the form shows the terms in force. A further change starts from the last. */
export function getRevisionBasis<Data extends RevisionData>(
  prescriptions: readonly Resolved<Data & RecordMetadata>[],
  change: string | undefined,
  now: Occurrence,
): RevisionBasis<Data> {
  const status = getPrescriptionStatus(prescriptions, now);
  const edited = status?.planned.find(({ id }) => id === change);
  const last = change === NEW_CHANGE ? status?.planned.at(-1) : undefined;
  return {
    prescriptions,
    shown: edited ?? last ?? status?.current,
    editsShown: edited !== undefined,
  };
}

export function getTimingValues(
  { prescriptions, shown, editsShown }: RevisionBasis<RevisionData>,
  change: string | undefined,
  today: LocalDate,
): TimingValues {
  const shownDate = shown && shown.effectiveFrom > today ? shown.effectiveFrom : today;
  const plannedDate = editsShown ? shownDate : addDays(shownDate, 1);
  return {
    schedule: toScheduleValues(shown?.schedule),
    startDate: prescriptions[0]?.effectiveFrom ?? today,
    endDate: shown?.endDate && shown.endDate >= today ? shown.endDate : null,
    changeDate: editsShown || change === NEW_CHANGE ? plannedDate : today,
    includesEarlierDoses: false,
  };
}

/** Depends on `values`, because the schedule and the end date are relative to the first day. */
export function createTimingSchema(
  values: TimingValues,
  isNew: boolean,
  decimalSeparator: DecimalSeparator,
): z.ZodType<TimingOutput, TimingValues> {
  const { startDate, changeDate } = values;
  const firstDate = isNew || startDate > changeDate ? startDate : changeDate;
  return z.object({
    schedule: createScheduleSchema(decimalSeparator, firstDate),
    startDate: z.string(),
    changeDate: z.string(),
    includesEarlierDoses: z.boolean(),
    endDate: z
      .string()
      .nullable()
      .refine(
        (endDate) => endDate === null || endDate >= firstDate,
        `medications:errors.${firstDate === startDate ? 'endBeforeStart' : 'endBeforeChange'}`,
      ),
  });
}

/** The terms of `timing`. A form neither stops nor resumes a course. */
export function toTimingTerms(
  { shown }: RevisionBasis<RevisionData>,
  { schedule, endDate }: TimingOutput,
): Pick<RevisionData, 'schedule' | 'endDate' | 'isActive'> {
  return { schedule, endDate, isActive: shown?.isActive ?? true };
}

const TIMING_KIND: RevisionKind<RevisionData> = {
  pickAmount: () => ({}),
  pickTerms: (data) => data,
};

/** The prescriptions, in order, as saving `timing` would leave them. */
export function previewTimings(
  basis: RevisionBasis<RevisionData>,
  timing: TimingOutput,
  now: number,
): readonly PrescriptionTiming[] {
  const edits = createRevisionEdits(TIMING_KIND, basis, toTimingTerms(basis, timing), timing, now);
  return previewRevisions(TIMING_KIND, basis.prescriptions, edits);
}

export function listOccurrences(
  prescriptions: readonly PrescriptionTiming[],
  from: LocalDate,
  to: LocalDate,
): Occurrence[] {
  return listDates(from, to).flatMap(
    (date) => getDaySchedule(prescriptions, date)?.times.map((time) => ({ date, time })) ?? [],
  );
}
