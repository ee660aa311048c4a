import type { i18n } from 'i18next';

import type { Occurrence } from '@/domain/medications/types';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { EntityName, Profile, SyncedRecord } from '@/types/records';
import type { ReminderPayload } from '@/types/reminders';
import type { Formatter } from '@/utils/format';

export interface ReminderContext {
  profile: Pick<Profile, 'id' | 'displayName'>;
  /** The profile's records. A dated entity needs a `span`, within the last week or later. */
  readRecords<E extends EntityName>(entity: E, span?: DateSpan): readonly SyncedRecord<E>[];
  /** Epoch milliseconds. */
  now: number;
  /** The planning window, from today on. */
  dates: readonly LocalDate[];
  /** False when the user has switched off the reminders for doses, feeds and supplies. */
  includesMedications: boolean;
  format: Formatter;
  translations: Pick<i18n, 'getFixedT'>;
}

export interface ReminderEvent extends Occurrence, Pick<ReminderPayload, 'section'> {
  /** Distinguishes a profile's notifications of one time, such as "dose" or "supply/<id>". */
  topic: string;
  /** Events of one topic and time with equal keys have equal text, and can share a trigger. */
  contentKey: string;
  /** True while it waits for an answer, from shortly before its time. */
  isDue?: boolean;
  /** Called only for the events that get a notification. */
  createText(): { title: string; body: string };
}

/**
 * Lists one profile's events in the planning window. If they go on after it, the list includes the
 * first of those, so that the plan knows when it has to be renewed. Past events are ignored.
 */
export type ReminderSource = (context: ReminderContext) => ReminderEvent[];
