import type { CardText } from '@/domain/emergencyCard/cardText';
import type { EntryTime } from '@/domain/wellbeing/entryTime';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';
import type { Disorder, FoodLog, SyncedRecord } from '@/types/records';
import { MILLISECONDS_PER_HOUR, toInstant, toLocalDate, toWallClockInstant } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText, joinDetails, toNonBreaking } from '@/utils/text';

import type { SickPeriod } from './periods';

export const HOSPITAL_HOUR_COUNT = 48;

type LogEntity =
  'food_log' | 'breastfeed' | 'skipped_feed' | 'med_dose' | 'symptom_entry' | 'check_in';

export type HospitalRecords = { [E in LogEntity]: readonly SyncedRecord<E>[] } & {
  periods: readonly SickPeriod[];
  disorder: Disorder;
};

export interface LogLine {
  at: Instant;
  localDate: LocalDate;
  /** Null for food without a recorded time. */
  localTime: LocalTime | null;
  text: string;
  /** `routine` lines are the first to give way when the page is full. */
  kind: 'routine' | 'finding' | 'urgent';
}

/** The hours from `fromHour` to `toHour` before `now`. An entry from a clock that is ahead is recent. */
export function isInHours(at: Instant, now: number, fromHour: number, toHour = 0): boolean {
  const getBound = (hour: number): Instant => toInstant(now - hour * MILLISECONDS_PER_HOUR);
  return at > getBound(fromHour) && (toHour === 0 || at <= getBound(toHour));
}

/** Food without a time, which was added on another day, is placed at noon. */
export function getEatenInstant({ eatenAt, loggedAt, localDate }: FoodLog): Instant {
  return (
    eatenAt ??
    (toLocalDate(loggedAt) === localDate ? loggedAt : toWallClockInstant(localDate, '12:00'))
  );
}

function createLine(
  time: Omit<LogLine, 'text' | 'kind'>,
  text: string,
  kind: LogLine['kind'] = 'routine',
): LogLine {
  return { at: time.at, localDate: time.localDate, localTime: time.localTime, text, kind };
}

/** Foods eaten in the same minute share a line. */
function listFoodLines(logs: readonly FoodLog[], { nutrients }: CardText): LogLine[] {
  const formatFood = (log: FoodLog): string =>
    `${log.snapshot.name} ${toNonBreaking(nutrients.formatPortion(log))}`;
  return [...groupBy(logs, (log) => `${log.localDate} ${log.localTime}`).values()].flatMap((meal) =>
    meal
      .slice(0, 1)
      .map((log) =>
        createLine({ ...log, at: getEatenInstant(log) }, meal.map(formatFood).join(', ')),
      ),
  );
}

function listStageLines(periods: readonly SickPeriod[], { t }: CardText): LogLine[] {
  return periods.flatMap((period, index) => {
    const { stage, endedAt, endDate, endTime } = period;
    const start: EntryTime = {
      at: period.startedAt,
      localDate: period.startDate,
      localTime: period.startTime,
    };
    const lines = [
      createLine(start, t('sickDays:hospital.stageStarted', { stage: stage.name }), 'finding'),
    ];
    if (!endedAt || !endDate || periods[index + 1]?.startedAt === endedAt) return lines;
    const end = { at: endedAt, localDate: endDate, localTime: endTime };
    return [...lines, createLine(end, t('sickDays:history.ended'), 'finding')];
  });
}

/** Everything recorded in the last 48 hours, newest first. */
export function listLogLines(records: HospitalRecords, now: number, text: CardText): LogLine[] {
  const { t, medications, wellbeing, sickDays } = text;
  const observations = [
    ...records.check_in.map((entry) => ({ entry, parts: sickDays.listFindings(entry) })),
    ...records.symptom_entry.map((entry) => ({
      entry,
      parts: [wellbeing.formatSymptoms(entry), wellbeing.formatSeverity(entry.severity)],
    })),
  ];
  return [
    ...listFoodLines(records.food_log, text),
    ...records.skipped_feed.map((skip) =>
      createLine(
        { ...skip, at: toWallClockInstant(skip.localDate, skip.localTime) },
        t('sickDays:hospital.skippedFeed'),
        'finding',
      ),
    ),
    ...records.breastfeed.map((feed) =>
      createLine(feed, t('sickDays:hospital.breastfeed', { minutes: feed.minutes })),
    ),
    ...records.med_dose.map((dose) =>
      createLine(
        { ...dose, at: dose.takenAt },
        t(`sickDays:hospital.doses.${dose.needsUpdate ? 'unknown' : dose.status}`, {
          name: dose.medicationName,
          amount: medications.formatDose(dose.amount, dose.unit),
        }),
        dose.status === 'taken' && !dose.needsUpdate ? 'routine' : 'finding',
      ),
    ),
    ...observations.map(({ entry, parts }) => {
      const isUrgent = wellbeing.listUrgentNames(entry, records.disorder).length > 0;
      return createLine(
        entry,
        joinDetails([...parts, entry.note]),
        isUrgent ? 'urgent' : 'finding',
      );
    }),
    ...listStageLines(records.periods, text),
  ]
    .filter(({ at }) => isInHours(at, now, HOSPITAL_HOUR_COUNT))
    .sort((left, right) => compareText(right.at, left.at));
}
