import {
  DEVICE_DECIMAL_COUNTS,
  type DeviceKind,
  type DeviceTrend,
} from '@/domain/trends/deviceTrend';
import { getWeekStart } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { getMean } from '@/utils/math';

import type { ReportText } from '../reportText';
import { renderChart } from './chartSvg';
import { NO_VALUE, type ReportPart } from './reportPart';

const CHART_HEIGHT = 95;

export function formatDeviceValue(
  kind: DeviceKind,
  value: number | null,
  { format }: ReportText,
): string {
  return value === null ? NO_VALUE : format.formatNumber(value, DEVICE_DECIMAL_COUNTS[kind]);
}

function createWeeklyPart(trends: readonly DeviceTrend[], text: ReportText): ReportPart {
  const { t, format } = text;
  const series = trends.map(({ kind, chart }) => ({
    kind,
    weeks: groupBy(
      chart.points.filter((point) => !point.isPartial),
      // The first week starts with the report, so that no row is dated before it.
      ({ date }) => (getWeekStart(date) < chart.from ? chart.from : getWeekStart(date)),
    ),
  }));
  const weekStarts = [...new Set(series.flatMap(({ weeks }) => [...weeks.keys()]))].sort();

  return {
    title: t('activity.weekly'),
    table: {
      columns: [
        { label: t('columns.week'), width: 1 },
        ...trends.map(({ kind }) => ({ label: t(`devices.${kind}`), width: 1, isNumeric: true })),
      ],
      rows: weekStarts.map((weekStart) => [
        format.formatDate(weekStart, 'weekdayMedium'),
        ...series.map(({ kind, weeks }) => {
          const values = (weeks.get(weekStart) ?? []).map((point) => point.value);
          return formatDeviceValue(kind, getMean(values), text);
        }),
      ]),
    },
  };
}

export function listActivityParts(trends: readonly DeviceTrend[], text: ReportText): ReportPart[] {
  const { t, format } = text;
  return [
    ...trends.map(({ kind, chart }) => ({
      title: t(`devices.${kind}`),
      content: renderChart(chart, { height: CHART_HEIGHT, format }),
    })),
    createWeeklyPart(trends, text),
  ];
}
