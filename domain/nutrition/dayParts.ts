import type { Instant, LocalDate } from '@/types/dates';

import type { ActiveTarget, InstantSpan } from './targets';

/** A span of time with targets of its own, such as a sick-day stage. */
export interface TargetPeriod extends InstantSpan {
  /** Periods with equal keys share one day's targets, so restarting a stage adds no allowance. */
  key: string;
  startDate: LocalDate;
  /** Null exactly when `endedAt` is. */
  endDate: LocalDate | null;
  /** A nutrient that is absent keeps its standing target. */
  targets: readonly ActiveTarget[];
}

/** The time of one day under one set of targets. */
export interface DayPart<Period extends TargetPeriod = TargetPeriod> {
  /** The latest period of the part. Null for the standing prescription. */
  period: Period | null;
  spans: InstantSpan[];
}

/** Sorts before every instant. */
const UNBOUNDED_START = '';

export function isInSpans(instant: Instant, spans: readonly InstantSpan[]): boolean {
  return spans.some(
    ({ startedAt, endedAt }) => startedAt <= instant && (endedAt === null || instant < endedAt),
  );
}

/**
 * Splits `date` at the ends of its `periods`, which are oldest first. The parts are in the order
 * in which they end. Midnight bounds none: an entry without a time has the instant of its logging.
 */
export function splitDay<Period extends TargetPeriod>(
  periods: readonly Period[],
  date: LocalDate,
): DayPart<Period>[] {
  const parts = new Map<string | null, DayPart<Period>>();
  let previousEnd: Instant | null = UNBOUNDED_START;

  function appendSpan(period: Period | null, endedAt: Instant | null): void {
    if (previousEnd === null || previousEnd === endedAt) return;
    const key = period && period.key;
    const spans = [...(parts.get(key)?.spans ?? []), { startedAt: previousEnd, endedAt }];
    parts.delete(key);
    parts.set(key, { period, spans });
    previousEnd = endedAt;
  }

  for (const period of periods) {
    if (period.startDate === date) appendSpan(null, period.startedAt);
    appendSpan(period, period.endDate === date ? period.endedAt : null);
  }
  appendSpan(null, null);
  return [...parts.values()];
}
