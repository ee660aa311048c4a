import type { Course, OccurrenceSpan, Slot, SlotRecord } from '@/domain/medications/types';
import type { LocalTime } from '@/types/dates';
import type { FoodLog, FormulaPlan, Portion, SkippedFeed } from '@/types/records';

/** A food log or a skip that answers a scheduled feed. */
export type Feed = SlotRecord & ({ log: FoodLog; skip: null } | { log: null; skip: SkippedFeed });

/** A formula plan, or a feed of a sick-day stage, with its feeds of the period being calculated. */
export interface FeedCourse extends Course<FormulaPlan, Feed> {
  planId: string;
  /** False for a feed that an override supplies. */
  isStanding: boolean;
  /** All food logs of the period, those that answer no feed included. */
  logs: readonly FoodLog[];
}

export interface FeedSlot extends Slot<FormulaPlan, Feed> {
  planId: string;
}

/** Feeds that replace every standing plan for a while, such as those of a sick-day stage. */
export interface FeedOverride extends OccurrenceSpan {
  /** A feed's `id` is the `planId` of its logs. */
  feeds: readonly { id: string; portion: Portion; times: readonly LocalTime[] }[];
}
