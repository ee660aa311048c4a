import type { LocalDate } from './dates';
import type { EntityData } from './records';

/** One day's total of sleep minutes or steps, or its mean resting heart rate. */
export type DailyAggregate = Omit<EntityData['device_sample'], 'source'>;

/** `connect` and `pullDaily` reject with `HealthAccessError` if the store cannot be read. */
export interface DeviceSource {
  /** Shows the system's permission prompt, unless the user has already answered it. */
  connect(): Promise<void>;
  /** Both dates are inclusive. A day without data has no aggregate, or one with the value 0. */
  pullDaily(from: LocalDate, to: LocalDate): Promise<DailyAggregate[]>;
  disconnect(): Promise<void>;
}

/** An app or device that writes to the health store. */
export interface Tracker {
  id: string;
  name: string;
}

export interface HealthStore {
  /** HealthKit reports a denied read as no data. */
  platform: 'healthKit' | 'healthConnect';
  /** Reads the tracker `trackerId` alone. Without it, reads the totals that the store has merged. */
  createSource(trackerId?: string): DeviceSource;
  /** The trackers with data from `from` to `to`, in any order and with repeats. Connect first. */
  listTrackers(from: LocalDate, to: LocalDate): Promise<Tracker[]>;
  openSettings(): Promise<void>;
}
