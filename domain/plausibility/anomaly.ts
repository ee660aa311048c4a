import type { LocalDate } from '@/types/dates';

/** A likely mistake in a value that is nevertheless possible. It is asked about, never refused. */
export interface Anomaly {
  /** A namespaced translation key, such as "plausibility:beforeBirth". */
  messageKey: string;
  /** The message's interpolation values. Numbers and dates are formatted for the phone's region. */
  values: Record<string, string | number | { date: LocalDate }>;
}

/** A rule's result. Null means that the value is plausible. */
export type AnomalyCheck = Anomaly | null;
