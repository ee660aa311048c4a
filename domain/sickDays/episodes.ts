import type { LocalDate } from '@/types/dates';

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
