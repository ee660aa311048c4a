import type { TargetPeriod } from '@/domain/nutrition/dayParts';
import type { EntryTime } from '@/domain/wellbeing/entryTime';
import type { LocalTime } from '@/types/dates';
import type { EntityData, SickDayEvent } from '@/types/records';
import { toInstant } from '@/utils/dates';
import { isJsonEqual } from '@/utils/isJsonEqual';
import { compareText } from '@/utils/text';

export type StageData = EntityData['sick_day_stage'];
export type StageFeed = StageData['feeds'][number];
export type StageSnapshot = NonNullable<SickDayEvent['stage']>;

/** The time during which one stage applied. */
export interface SickPeriod extends TargetPeriod {
  stage: StageSnapshot;
  startTime: LocalTime;
  /** Null exactly when `endedAt` is. */
  endTime: LocalTime | null;
}

/** Oldest first, in the same order on every phone. */
export function sortEvents(events: readonly SickDayEvent[]): SickDayEvent[] {
  return [...events].sort(
    (left, right) => compareText(left.at, right.at) || compareText(left.id, right.id),
  );
}

function openPeriod(stage: StageSnapshot, { at, localDate, localTime }: EntryTime): SickPeriod {
  return {
    stage,
    key: stage.id,
    targets: stage.targets.map((target) => ({
      ...target,
      dailyMinimum: null,
      isInitial: false,
      effectiveFrom: localDate,
    })),
    startedAt: at,
    startDate: localDate,
    startTime: localTime,
    endedAt: null,
    endDate: null,
    endTime: null,
  };
}

function closePeriod(period: SickPeriod, { at, localDate, localTime }: EntryTime): SickPeriod {
  return { ...period, endedAt: at, endDate: localDate, endTime: localTime };
}

/** The midnight before `time`, in the time zone of the phone that recorded it. */
function getDayStart({ at, localDate, localTime }: EntryTime): EntryTime {
  const minuteStart = new Date(at).setUTCSeconds(0, 0);
  const sinceMidnightMs = Date.parse(`1970-01-01T${localTime}Z`);
  return { at: toInstant(minuteStart - sinceMidnightMs), localDate, localTime: '00:00' };
}

/** A corrected stage applies to the whole of that day, so its totals do not restart. */
function revisePeriod(period: SickPeriod, stage: StageSnapshot, time: EntryTime): SickPeriod[] {
  if (period.stage.id !== stage.id || isJsonEqual(period.stage, stage)) return [period];
  const { startedAt: at, startDate: localDate, startTime: localTime } = period;
  const dayStart = getDayStart(time);
  return at >= dayStart.at
    ? [openPeriod(stage, { at, localDate, localTime })]
    : [closePeriod(period, dayStart), openPeriod(stage, dayStart)];
}

/** Returns the periods that replace `running` after `event`. */
function applyEvent(running: SickPeriod | undefined, event: SickDayEvent): SickPeriod[] {
  const { kind, stage } = event;
  if (!running) return kind === 'start' && stage ? [openPeriod(stage, event)] : [];
  if (kind === 'end') return [closePeriod(running, event)];
  if (kind === 'revise' && stage) return revisePeriod(running, stage, event);
  if (kind === 'start' && stage && stage.id !== running.stage.id) {
    return [closePeriod(running, event), openPeriod(stage, event)];
  }
  return [running];
}

export function getRunningPeriod(periods: readonly SickPeriod[]): SickPeriod | undefined {
  const lastPeriod = periods.at(-1);
  return lastPeriod?.endedAt === null ? lastPeriod : undefined;
}

/**
 * Replays one profile's events in time order, so phones that hold the same events agree. The
 * latest start or end decides; a repeated one, and a confirmation after the end, change nothing.
 */
export function listSickPeriods(events: readonly SickDayEvent[]): SickPeriod[] {
  const periods: SickPeriod[] = [];
  for (const event of sortEvents(events)) {
    const running = getRunningPeriod(periods) && periods.pop();
    periods.push(...applyEvent(running, event));
  }
  return periods;
}

/** For display: a stage that was corrected on a later day reads as one period, from its start. */
export function mergeRevisions(periods: readonly SickPeriod[]): SickPeriod[] {
  const mergedPeriods: SickPeriod[] = [];
  for (const period of periods) {
    const previous = mergedPeriods.at(-1);
    const isRevision =
      previous?.endedAt === period.startedAt && previous.stage.id === period.stage.id;
    const { startedAt, startDate, startTime } = (isRevision && mergedPeriods.pop()) || period;
    mergedPeriods.push({ ...period, startedAt, startDate, startTime });
  }
  return mergedPeriods;
}
