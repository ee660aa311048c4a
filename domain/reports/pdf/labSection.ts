import type { ChartData } from '@/domain/charts/chartTypes';
import type { Html } from '@/domain/documents/html';
import type { TableCell } from '@/domain/documents/table';
import { createLabChart } from '@/domain/labs/labChart';
import { isConverted, type LabReading, type LabSeries } from '@/domain/labs/labSeries';
import type { SampleData } from '@/domain/labs/sampleFields';
import type { LabStatus } from '@/domain/labs/labStatus';

import type { LabReport } from '../labReport';
import type { ReportText } from '../reportText';
import { renderChart } from './chartSvg';
import { NO_VALUE, type ReportPart } from './reportPart';
import { listSampleParts } from './sampleMeals';

export const STATUS_MARKS: Partial<Record<LabStatus, string>> = { above: '▲', below: '▼' };

/** The measurement, marked when it is outside its range. */
export function createResultCell(reading: LabReading, { labs }: ReportText): TableCell {
  const mark = STATUS_MARKS[reading.status];
  const text = labs.formatMeasurement(reading);
  return mark ? { text: `${mark} ${text}`, emphasis: 'alert' } : { text, emphasis: 'strong' };
}

export function renderLabChart(
  { readings }: LabSeries,
  marks: Pick<ChartData, 'from' | 'to' | 'sickSpans' | 'changeDates'>,
  height: number,
  { format, labs }: ReportText,
): Html {
  const labels = readings.map(labs.formatValue);
  const formatPoint = (index: number): string => labels[index] ?? '';
  return renderChart(
    { ...createLabChart(readings, marks), ...marks },
    { height, format, formatPoint },
  );
}

function formatCollection(
  { collectedAt, collectedTime }: SampleData,
  { format }: ReportText,
): string {
  const date = format.formatDate(collectedAt, 'weekdayMedium');
  return collectedTime ? `${date}, ${format.formatTime(collectedTime)}` : date;
}

function createResultsPart(series: LabSeries, text: ReportText): ReportPart {
  const { t, labs } = text;
  const statusLabels = t('labs:status', { returnObjects: true });
  function getNote(reading: LabReading): string {
    const { result } = reading;
    const source =
      isConverted(reading) && t('labs.enteredAs', { measurement: labs.formatMeasurement(result) });
    return [source, result.note].filter(Boolean).join(' ');
  }

  return {
    title: labs.formatAnalyte(series.analyte),
    table: {
      columns: [
        { label: t('columns.collected'), width: 25 },
        { label: t('columns.result'), width: 17, isNumeric: true },
        { label: t('labs.range', { unit: series.unit }), width: 17, isNumeric: true },
        { label: t('columns.status'), width: 14 },
        { label: t('columns.note'), width: 28 },
      ],
      rows: series.readings.map((reading) => [
        formatCollection(reading.result, text),
        createResultCell(reading, text),
        labs.formatRange(reading) ?? NO_VALUE,
        statusLabels[reading.status],
        getNote(reading),
      ]),
    },
  };
}

export function listLabParts(report: LabReport, text: ReportText): ReportPart[] {
  const { t, format } = text;
  const collectedColumn = { label: t('columns.collected'), width: 25 };
  return [
    ...report.series.map((item) => createResultsPart(item, text)),
    {
      title: t('labs:ratio.title'),
      table: {
        columns: [
          collectedColumn,
          { label: t('labs.molarRatio'), width: 17, isNumeric: true },
          { label: '', width: 59 },
        ],
        rows: report.ratios.map(({ date, value }) => [
          format.formatDate(date, 'weekdayMedium'),
          { text: format.formatNumber(value), emphasis: 'strong' },
          '',
        ]),
      },
    },
    {
      title: t('labs.pending'),
      table: {
        columns: [collectedColumn, { label: t('columns.note'), width: 76 }],
        rows: report.pendingSamples.map((sample) => [formatCollection(sample, text), sample.note]),
      },
    },
    ...listSampleParts(report.samples, text),
  ];
}
