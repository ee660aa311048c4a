import type { LocalDate } from '@/types/dates';
import type { RecordMetadata } from '@/types/records';
import { toInstant } from '@/utils/dates';

import { START_OF_DAY, toOccurrence } from './occurrences';
import {
  findPrescriptionAt,
  getPrescriptionStatus,
  isFromZoneAhead,
  isPlanned,
} from './prescriptions';
import {
  type AmountPicker,
  getEnteredAt,
  listDifferentTerms,
  pickTerm,
  resolveRevisions,
} from './revisions';
import type { Resolved, RevisionData, Term } from './types';

type Stored<Data> = Data & RecordMetadata;
type Timeline<Data extends RevisionData> = readonly Resolved<Stored<Data>>[];

/** Adds a revision when `base` is absent, and deletes `base` when `data` is null. */
export type RevisionEdit<Data> =
  { data: Data; base?: Stored<Data> } | { data: null; base: Stored<Data> };

/** Everything that a revision says, without when it starts and how it came about. */
export type RevisionTerms<Data> = Omit<
  Data,
  'effectiveFrom' | 'effectiveTime' | 'changedTerms' | 'basisIds' | 'enteredAt'
>;

/** What differs between prescriptions and formula plans. */
export interface RevisionKind<Data extends RevisionData> {
  pickAmount: AmountPicker<Data>;
  pickTerms(data: Data): RevisionTerms<Data>;
}

export interface TimingInput {
  /** The first day of the course. */
  startDate: LocalDate;
  /** For a course that starts today: schedules the times that have already passed. */
  includesEarlierDoses: boolean;
  /** The day from which changed terms apply. Today or earlier means now. */
  changeDate: LocalDate;
}

/** What a form was opened with. */
export interface RevisionBasis<Data extends RevisionData> {
  prescriptions: Timeline<Data>;
  /** Supplied the form's values. Absent for a new course. */
  shown: Resolved<Stored<Data>> | undefined;
  /** True when the form edits `shown` itself, a planned change, in place of adding a change. */
  editsShown: boolean;
}

function getStartFields(
  date: LocalDate | null,
  now: number,
): Pick<RevisionData, 'effectiveFrom' | 'effectiveTime'> {
  const moment = toOccurrence(now);
  return date === null
    ? { effectiveFrom: moment.date, effectiveTime: moment.time }
    : { effectiveFrom: date, effectiveTime: START_OF_DAY };
}

function updateRevision<Data extends RevisionData>(
  base: Stored<Data>,
  changes: Partial<RevisionData>,
): RevisionEdit<Data> {
  return { base, data: { ...base, enteredAt: getEnteredAt(base), ...changes } };
}

/** A revision that sets `changedTerms` from `date`, or from now when `date` is null. */
function addRevision<Data extends RevisionData>(
  prescriptions: Timeline<Data>,
  terms: RevisionTerms<Data>,
  change: { changedTerms: Term[] | null; basis?: Resolved<Stored<Data>>; date: LocalDate | null },
  now: number,
): RevisionEdit<Data>[] {
  const { changedTerms, basis, date } = change;
  // The entry time orders revisions of one minute, so it must exceed a clock that runs ahead.
  const entryTimes = prescriptions.map((item) => Date.parse(getEnteredAt(item)) + 1);
  const data = {
    ...terms,
    ...getStartFields(date, now),
    changedTerms,
    basisIds: basis ? [...new Set(Object.values(basis.sourceIds))] : null,
    enteredAt: toInstant(Math.max(now, ...entryTimes)),
  } as Data;
  // A change from a time zone ahead would otherwise start later, and override this one.
  const overtakingEdits = prescriptions.flatMap(({ stored }) =>
    date === null && stored && isFromZoneAhead(stored, toOccurrence(now))
      ? [updateRevision<Data>(stored, getStartFields(null, now))]
      : [],
  );
  return [...overtakingEdits, { data }];
}

function getFirstDate(input: TimingInput, now: number): LocalDate | null {
  const startsNow = input.startDate === toOccurrence(now).date && !input.includesEarlierDoses;
  return startsNow ? null : input.startDate;
}

/** An every-N-days schedule that counted from the first day moves with it. */
function moveStart<Data extends RevisionData>(
  first: Stored<Data>,
  input: TimingInput,
  now: number,
): RevisionEdit<Data>[] {
  if (input.startDate === first.effectiveFrom) return [];
  const { schedule } = first;
  const isAnchored = schedule.kind === 'interval' && schedule.startDate === first.effectiveFrom;
  return [
    updateRevision(first, {
      ...getStartFields(getFirstDate(input, now), now),
      schedule: isAnchored ? { ...schedule, startDate: input.startDate } : schedule,
    }),
  ];
}

function changeTerms<Data extends RevisionData>(
  kind: RevisionKind<Data>,
  { prescriptions, shown, editsShown }: RevisionBasis<Data> & { shown: object },
  terms: RevisionTerms<Data>,
  changeDate: LocalDate,
  now: number,
): RevisionEdit<Data>[] {
  const date = changeDate > toOccurrence(now).date ? changeDate : null;
  // A step after the last day is compared with the terms that end then, not with the derived stop.
  const storedRevisions = prescriptions.filter(({ stored }) => stored !== null);
  const inForce = date && findPrescriptionAt(storedRevisions, { date, time: START_OF_DAY });
  const basis = editsShown || !inForce ? shown : inForce;
  // The form omits an end date that has passed.
  const endDate = basis.endDate && basis.endDate < toOccurrence(now).date ? null : basis.endDate;
  const edited = { ...basis, ...terms, isActive: basis.isActive };
  const changedTerms = listDifferentTerms<Data>({ ...basis, endDate }, edited, kind.pickAmount);

  // One day has one planned change, so a second change for that day revises the first.
  const isRevised = editsShown || (basis.effectiveFrom === date && basis !== prescriptions[0]);
  if (isRevised && basis.stored && isPlanned(basis.stored, toOccurrence(now))) {
    const allTerms = [...new Set([...basis.terms, ...changedTerms])];
    const changes = { ...getStartFields(date, now), changedTerms: allTerms };
    // Writing an inherited value would replace another phone's change of that term.
    for (const term of changedTerms) {
      Object.assign(changes, pickTerm<Data>(edited, term, kind.pickAmount));
    }
    return [updateRevision(basis.stored, changes)];
  }
  if (changedTerms.length === 0) return [];
  return addRevision(prescriptions, terms, { changedTerms, basis, date }, now);
}

/**
 * The edits that save a form. They compare with `basis`, not with what has synced since the form
 * opened, so they hold only what the user changed. A change never starts before `now`.
 */
export function createRevisionEdits<Data extends RevisionData>(
  kind: RevisionKind<Data>,
  basis: RevisionBasis<Data>,
  terms: RevisionTerms<Data>,
  input: TimingInput,
  now: number,
): RevisionEdit<Data>[] {
  const { prescriptions, shown } = basis;
  const first = prescriptions[0]?.stored;
  if (!first || !shown) {
    return addRevision([], terms, { changedTerms: null, date: getFirstDate(input, now) }, now);
  }
  return [
    ...moveStart(first, input, now),
    ...changeTerms(kind, { ...basis, shown }, terms, input.changeDate, now),
  ];
}

/** Sets `changedTerms` to those of `source` from `date`, or from now when `date` is null. */
export function createTermEdits<Data extends RevisionData>(
  kind: RevisionKind<Data>,
  prescriptions: Timeline<Data>,
  change: { source: Data; changedTerms: Term[]; date: LocalDate | null },
  now: number,
): RevisionEdit<Data>[] {
  const { source, changedTerms, date } = change;
  const moment = date === null ? toOccurrence(now) : { date, time: START_OF_DAY };
  const known = prescriptions.filter(
    (item) => item === prescriptions[0] || !isPlanned(item.stored ?? item, moment),
  );
  const basis = known.at(-1);
  return addRevision(prescriptions, kind.pickTerms(source), { changedTerms, basis, date }, now);
}

/** Stops or resumes a course from now. A stop cancels the planned changes; resuming keeps them. */
export function createActivationEdits<Data extends RevisionData>(
  kind: RevisionKind<Data>,
  prescriptions: Timeline<Data>,
  isActive: boolean,
  now: number,
): RevisionEdit<Data>[] {
  const status = getPrescriptionStatus(prescriptions, toOccurrence(now));
  if (status === null) return [];
  const cancellations = status.planned.flatMap(({ stored }): RevisionEdit<Data>[] =>
    !isActive && stored && isPlanned(stored, toOccurrence(now))
      ? [{ data: null, base: stored }]
      : [],
  );
  const source = { ...status.current, isActive };
  return [
    ...cancellations,
    ...createTermEdits(
      kind,
      prescriptions,
      { source, changedTerms: ['isActive'], date: null },
      now,
    ),
  ];
}

/** The prescriptions as saving `edits` would leave them. */
export function previewRevisions<Data extends RevisionData>(
  kind: RevisionKind<Data>,
  prescriptions: Timeline<Data>,
  edits: readonly RevisionEdit<Data>[],
): Timeline<Data> {
  const untouched = prescriptions.flatMap(({ stored }) =>
    stored && !edits.some(({ base }) => base?.id === stored.id) ? [stored] : [],
  );
  const edited = edits.flatMap(({ data, base }) =>
    data ? [{ id: 'draft', updatedAt: 0, ...base, ...data } as Stored<Data>] : [],
  );
  return resolveRevisions([...untouched, ...edited], kind.pickAmount as AmountPicker<Stored<Data>>);
}
