import type { DateSpan, LocalDate } from '@/types/dates';
import { listDates } from '@/utils/dates';

import { mergeRevisions, type SickPeriod } from './periods';

/** One illness: stages that follow each other without a gap. */
export interface SickEpisode {
  startDate: LocalDate;
  /** Null while it is running. */
  endDate: LocalDate | null;
  /** Oldest first. */
  periods: SickPeriod[];
}

/** Oldest first. */
export function listSickEpisodes(periods: readonly SickPeriod[]): SickEpisode[] {
  const episodes: SickEpisode[] = [];
  for (const period of mergeRevisions(periods)) {
    const episode = episodes.at(-1);
    if (episode?.periods.at(-1)?.endedAt === period.startedAt) {
      episode.periods.push(period);
      episode.endDate = period.endDate;
    } else {
      episodes.push({ startDate: period.startDate, endDate: period.endDate, periods: [period] });
    }
  }
  return episodes;
}

/** The dates in `span` on which a stage applied for any time. */
export function listSickDates(periods: readonly SickPeriod[], span: DateSpan): LocalDate[] {
  return listDates(span.from, span.to).filter((date) =>
    periods.some(({ startDate, endDate }) => startDate <= date && (!endDate || date <= endDate)),
  );
}
