import type { TableRow } from '@/domain/documents/table';
import type { SickEpisode } from '@/domain/sickDays/episodes';
import type { SickPeriod } from '@/domain/sickDays/periods';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Disorder } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { getSpanDayCount } from '../reportForm';
import type { ReportText } from '../reportText';
import type { SickDayReport } from '../sickDayReport';
import type { ReportPart } from './reportPart';

/** "Dec 30, 2026 – Jan 1, 2027 (3 days)", or "Since Jan 9, 2027". */
export function formatEpisode({ startDate, endDate }: SickEpisode, text: ReportText): string {
  const { t, format } = text;
  if (endDate === null) return t('sickDays.since', { date: format.formatDate(startDate) });
  const span = { from: startDate, to: endDate };
  const dates = startDate === endDate ? format.formatDate(startDate) : text.formatSpan(span);
  return `${dates} (${t('dayCount', { count: getSpanDayCount(span) })})`;
}

function createStageRow(period: SickPeriod, text: ReportText): TableRow {
  const { t, format, nutrients } = text;
  const { stage, startDate, startTime, endDate, endTime } = period;
  const formatMoment = (date: LocalDate, time: LocalTime): string =>
    `${format.formatDate(date, 'short')}, ${format.formatTime(time)}`;
  const targets = stage.targets.map(({ nutrient, kind, dailyLimit }) => {
    const name = t(`nutrition:nutrients.${nutrient}`);
    return t(`trends:changes.${kind}`, {
      name,
      amount: nutrients.formatAmount(nutrient, dailyLimit),
    });
  });
  const feeds = stage.feeds.map(({ portion, times }) =>
    t('sickDays.feed', {
      name: portion.snapshot.name,
      amount: nutrients.formatPortion(portion),
      count: times.length,
    }),
  );
  return [
    formatMoment(startDate, startTime),
    endDate && endTime ? formatMoment(endDate, endTime) : t('sickDays.running'),
    { text: stage.name, emphasis: 'strong' },
    [...targets, ...feeds].join('; '),
  ];
}

export function listSickDayParts(
  { episodes, checkIns }: SickDayReport,
  disorder: Disorder,
  text: ReportText,
): ReportPart[] {
  const { t, format, wellbeing, sickDays } = text;
  const stageColumns = [
    { label: t('columns.from'), width: 16 },
    { label: t('columns.until'), width: 16 },
    { label: t('columns.stage'), width: 16 },
    { label: t('columns.prescription'), width: 52 },
  ];
  return [
    ...episodes.map((episode) => ({
      title: formatEpisode(episode, text),
      table: {
        columns: stageColumns,
        rows: episode.periods.map((period) => createStageRow(period, text)),
      },
    })),
    {
      title: t('sickDays.checkIns'),
      table: {
        columns: [
          { label: t('columns.date'), width: 17 },
          { label: t('columns.time'), width: 10 },
          { label: t('columns.findings'), width: 45 },
          { label: t('columns.note'), width: 28 },
        ],
        rows: checkIns.map((entry) => {
          const findings = joinDetails(sickDays.listFindings(entry));
          const isUrgent = wellbeing.listUrgentNames(entry, disorder).length > 0;
          return [
            format.formatDate(entry.localDate, 'weekdayMedium'),
            format.formatTime(entry.localTime),
            isUrgent ? { text: findings, emphasis: 'alert' } : findings,
            entry.note,
          ];
        }),
      },
    },
  ];
}
