import type { ReminderSource } from '../reminderSource';
import { listDoseEvents } from './doseSource';
import { listSampleEvents } from './sampleSource';
import { listSupplyEvents } from './supplySource';

/** A new kind of reminder is one function here. Planning, replanning and taps follow from it. */
export const REMINDER_SOURCES: readonly ReminderSource[] = [
  listDoseEvents,
  listSupplyEvents,
  listSampleEvents,
];
