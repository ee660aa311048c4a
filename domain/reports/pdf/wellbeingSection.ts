import type { TableColumn } from '@/domain/documents/table';

import type { WellbeingReport } from '../report';
import type { ReportText } from '../reportText';
import { renderChart } from './chartSvg';
import type { ReportPart } from './reportPart';

const CHART_HEIGHT = 110;

export function listWellbeingParts(
  { moods, symptoms, moodTrend }: WellbeingReport,
  text: ReportText,
): ReportPart[] {
  const { t, format, wellbeing } = text;
  const timeColumns: TableColumn[] = [
    { label: t('columns.date'), width: 17 },
    { label: t('columns.time'), width: 10 },
  ];
  const moodChart: ReportPart = {
    title: t('wellbeing.moodChart'),
    note: t('wellbeing.moodScale', {
      lowest: wellbeing.formatMood(1),
      highest: wellbeing.formatMood(5),
    }),
    content: renderChart(moodTrend.chart, { height: CHART_HEIGHT, format }),
  };

  return [
    {
      title: t('columns.symptoms'),
      table: {
        columns: [
          ...timeColumns,
          { label: t('columns.symptoms'), width: 26 },
          { label: t('columns.severity'), width: 14 },
          { label: t('columns.note'), width: 34 },
        ],
        rows: symptoms.map((entry) => [
          format.formatDate(entry.localDate, 'weekdayMedium'),
          format.formatTime(entry.localTime),
          { text: wellbeing.formatSymptoms(entry), emphasis: 'strong' },
          `${entry.severity} · ${wellbeing.formatSeverity(entry.severity)}`,
          entry.note,
        ]),
      },
    },
    ...(moods.length > 0 ? [moodChart] : []),
    {
      title: t('wellbeing.moodNotes'),
      table: {
        columns: [
          ...timeColumns,
          { label: t('columns.mood'), width: 15 },
          { label: t('columns.note'), width: 58 },
        ],
        rows: moods
          .filter((entry) => entry.note !== '')
          .map((entry) => [
            format.formatDate(entry.localDate, 'weekdayMedium'),
            format.formatTime(entry.localTime),
            `${entry.score} · ${wellbeing.formatMood(entry.score)}`,
            entry.note,
          ]),
      },
    },
  ];
}
