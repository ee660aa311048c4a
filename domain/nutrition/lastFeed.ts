import type { EntityData } from '@/types/records';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

/** Null if nothing with a time was eaten by `now`. Water and other energy-free drinks are no feed. */
export function getMinutesSinceLastFeed(
  logs: readonly EntityData['food_log'][],
  breastfeeds: readonly EntityData['breastfeed'][],
  now: number,
): number | null {
  const instants = [
    ...logs.flatMap((log) => (log.snapshot.per100g.kcal === 0 ? [] : (log.eatenAt ?? []))),
    ...breastfeeds.map((breastfeed) => breastfeed.at),
  ];
  const toMinute = (time: number): number => Math.floor(time / MILLISECONDS_PER_MINUTE);
  const minuteCounts = instants
    .map((instant) => toMinute(now) - toMinute(Date.parse(instant)))
    .filter((minuteCount) => minuteCount >= 0);
  return minuteCounts.length === 0 ? null : Math.min(...minuteCounts);
}
