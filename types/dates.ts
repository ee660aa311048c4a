/** A calendar date as 'YYYY-MM-DD'. String order is date order. */
export type LocalDate = string;

/** A wall-clock time as 'HH:mm'. String order is time order. */
export type LocalTime = string;

/** A point in time as ISO 8601 in UTC. */
export type Instant = string;

/** Both dates are included. */
export interface DateSpan {
  from: LocalDate;
  to: LocalDate;
}
