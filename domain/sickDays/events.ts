import { z } from 'zod';

import { createInstantTransform } from '@/domain/wellbeing/entryForms';
import { type EntryTime, getDefaultEntryTime } from '@/domain/wellbeing/entryTime';
import type { LocalDate } from '@/types/dates';
import type { EntityData, SickDayEvent } from '@/types/records';

import { sortEvents, type StageSnapshot } from './periods';

type EventData = EntityData['sick_day_event'];

export function createStageSnapshot(stage: StageSnapshot): StageSnapshot {
  const { id, name, createdAt, targets, feeds, instructions } = stage;
  return { id, name, createdAt, targets, feeds, instructions };
}

/** The event follows all of `events`, even one from a phone whose clock is ahead. */
export function createEvent(
  change: Pick<EventData, 'kind' | 'stage'>,
  events: readonly SickDayEvent[],
  now: number,
): EventData {
  const lastEvent = sortEvents(events).at(-1);
  const time = Math.max(now, lastEvent ? Date.parse(lastEvent.at) + 1 : 0);
  return { ...change, ...getDefaultEntryTime(time) };
}

/** A stage never ends by itself, so each day asks until someone has answered or changed it. */
export function isConfirmedOn(events: readonly SickDayEvent[], today: LocalDate): boolean {
  return events.some(({ localDate }) => localDate >= today);
}

/** The starts and ends, oldest first. */
export function listStageChanges(events: readonly SickDayEvent[]): SickDayEvent[] {
  return sortEvents(events).filter(({ kind }) => kind === 'start' || kind === 'end');
}

/** A corrected time must keep the order: a start moved past its end would never end. */
export function createEventTimeSchema(
  event: SickDayEvent,
  events: readonly SickDayEvent[],
  getTime: () => number,
): z.ZodType<EntryTime, Omit<EntryTime, 'at'>> {
  const changes = listStageChanges(events);
  const previous = changes.findLast(({ id, at }) => id !== event.id && at < event.at);
  const next = changes.find(({ id, at }) => id !== event.id && at > event.at);
  return z
    .object({ localDate: z.string(), localTime: z.string() })
    .transform(createInstantTransform(event, getTime))
    .refine(({ at }) => !previous || at > previous.at, {
      path: ['localTime'],
      message: 'sickDays:errors.beforePrevious',
    })
    .refine(({ at }) => !next || at < next.at, {
      path: ['localTime'],
      message: 'sickDays:errors.afterNext',
    });
}
