import { getGrowthUnit } from '@/domain/growth/growthUnits';
import type { DeviceTrend } from '@/domain/trends/deviceTrend';
import type { LocalDate } from '@/types/dates';
import { groupBy } from '@/utils/groupBy';
import { roundDecimal } from '@/utils/rounding';

import type { GrowthReport } from '../growthReport';
import type { LabReport } from '../labReport';
import type { MedicationReport } from '../medicationReport';
import type { WellbeingReport } from '../report';
import type { ReportText } from '../reportText';
import type { SickDayReport } from '../sickDayReport';
import type { DayColumn } from './dailyDietColumns';

/** A date's only value stays a number; several are listed in order. */
function createColumn(
  header: string,
  items: readonly { date: LocalDate; value: number | string }[],
  { format }: ReportText,
): DayColumn {
  const itemsByDate = groupBy(items, (item) => item.date);
  const formatValue = (value: number | string): string =>
    typeof value === 'number' ? format.formatInput(value) : value;
  return [
    header,
    (date) => {
      const values = itemsByDate.get(date)?.map((item) => item.value) ?? [];
      return values.length > 1 ? values.map(formatValue).join('; ') : (values[0] ?? null);
    },
  ];
}

export function listGrowthColumns({ series }: GrowthReport, text: ReportText): DayColumn[] {
  const { translateGrowth: t } = text;
  return series.map(({ kind, measurements }) =>
    createColumn(
      `${t(`kinds.${kind}`)} (${t(`units.${getGrowthUnit(kind, 'metric').symbol}`)})`,
      measurements.map(({ measuredOn, value }) => ({ date: measuredOn, value })),
      text,
    ),
  );
}

export function listLabColumns({ series, ratios }: LabReport, text: ReportText): DayColumn[] {
  const { t, labs, format } = text;
  return [
    ...series.map(({ analyte, unit, readings }) =>
      createColumn(
        `${t('trends:labs.title', { analyte: labs.formatAnalyte(analyte) })} (${unit})`,
        readings.map(({ date, value, comparator }) => ({
          date,
          value: comparator ? comparator + format.formatInput(value) : value,
        })),
        text,
      ),
    ),
    ...(ratios.length > 0 ? [createColumn(t('labs:ratio.title'), ratios, text)] : []),
  ];
}

export function listSickDayColumns({ episodes }: SickDayReport, { t }: ReportText): DayColumn[] {
  const periods = episodes.flatMap((episode) => episode.periods);
  const listStageNames = (date: LocalDate): string[] =>
    periods
      .filter(
        ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
      )
      .map((period) => period.stage.name);
  return [[t('daily.stage'), (date) => [...new Set(listStageNames(date))].join('; ')]];
}

export function listDoseColumns({ courses }: MedicationReport, { t }: ReportText): DayColumn[] {
  return courses.flatMap(({ history, days }): DayColumn[] => {
    const { name } = history.medication;
    return [
      [t('daily.dosesDue', { name }), (_date, index) => days[index]?.slots.length ?? null],
      [
        t('daily.dosesTaken', { name }),
        (date) =>
          history.dosesByDate.get(date)?.filter(({ status }) => status === 'taken').length ?? 0,
      ],
    ];
  });
}

export function listWellbeingColumns(
  { moodTrend, symptoms }: WellbeingReport,
  text: ReportText,
): DayColumn[] {
  const moods = moodTrend.chart.points.map(({ date, value }) => ({
    date,
    value: roundDecimal(value, 1),
  }));
  const symptomTexts = symptoms.map((entry) => ({
    date: entry.localDate,
    value: text.wellbeing.formatSymptoms(entry),
  }));
  return [
    createColumn(text.t('columns.mood'), moods, text),
    createColumn(text.t('columns.symptoms'), symptomTexts, text),
  ];
}

export function listActivityColumns(trends: readonly DeviceTrend[], text: ReportText): DayColumn[] {
  return trends.map(({ kind, chart }) =>
    createColumn(
      text.t(`devices.${kind}`),
      chart.points.map(({ date, value }) => ({ date, value: roundDecimal(value, 2) })),
      text,
    ),
  );
}
