import { listSickEpisodes, type SickEpisode } from '@/domain/sickDays/episodes';
import { listSickPeriods } from '@/domain/sickDays/periods';
import { isInSpan } from '@/utils/dates';

import type { ReportOptions, ReportRecords } from './reportTypes';

export interface SickDayReport {
  /** Those that overlap the span, whole and oldest first. */
  episodes: SickEpisode[];
  checkIns: ReportRecords['check_in'];
}

/** Null without an episode or a check-in in the span. */
export function createSickDayReport(
  records: ReportRecords,
  { span }: ReportOptions,
): SickDayReport | null {
  const episodes = listSickEpisodes(listSickPeriods(records.sick_day_event)).filter(
    ({ startDate, endDate }) => startDate <= span.to && (endDate === null || endDate >= span.from),
  );
  const checkIns = records.check_in.filter((entry) => isInSpan(entry.localDate, span));
  return episodes.length + checkIns.length === 0 ? null : { episodes, checkIns };
}
