import { MEALS } from '@/constants/nutrients';
import type { Html } from '@/domain/documents/html';
import type { TableCell, TableRow } from '@/domain/documents/table';
import { createLabChart } from '@/domain/labs/labChart';
import { isConverted, type LabReading, type LabSeries } from '@/domain/labs/labSeries';
import type { SampleIntake } from '@/domain/labs/sampleIntake';
import type { LabStatus } from '@/domain/labs/labStatus';
import { getCountedTotal, isCountedToward } from '@/domain/nutrition/contribution';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { DateSpan } from '@/types/dates';
import type { Portion } from '@/types/records';

import type { BloodSample, LabReport } from '../labReport';
import { getFoodName, type ReportText } from '../reportText';
import { renderChart } from './chartSvg';
import { createIntakeCell } from './dietSection';
import { NO_VALUE, type ReportPart } from './reportPart';

export const STATUS_MARKS: Partial<Record<LabStatus, string>> = { above: '▲', below: '▼' };

/** The measurement, marked when it is outside its range. */
export function createResultCell(reading: LabReading, { labs }: ReportText): TableCell {
  const mark = STATUS_MARKS[reading.status];
  const text = labs.formatMeasurement(reading);
  return mark ? { text: `${mark} ${text}`, emphasis: 'alert' } : { text, emphasis: 'strong' };
}

export function renderLabChart(
  { readings }: LabSeries,
  span: DateSpan,
  height: number,
  { format, labs }: ReportText,
): Html {
  const labels = readings.map(labs.formatValue);
  const formatPoint = (index: number): string => labels[index] ?? '';
  return renderChart(createLabChart(readings, span), { height, format, formatPoint });
}

function createResultsPart(series: LabSeries, text: ReportText): ReportPart {
  const { t, format, labs } = text;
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
        { label: t('columns.collected'), width: 17 },
        { label: t('columns.result'), width: 17, isNumeric: true },
        { label: t('labs.range', { unit: series.unit }), width: 17, isNumeric: true },
        { label: t('columns.status'), width: 14 },
        { label: t('columns.note'), width: 35 },
      ],
      rows: series.readings.map((reading) => [
        format.formatDate(reading.date, 'weekdayMedium'),
        createResultCell(reading, text),
        labs.formatRange(reading) ?? NO_VALUE,
        statusLabels[reading.status],
        getNote(reading),
      ]),
    },
  };
}

function listMealRows({ nutrient, days, points }: SampleIntake, text: ReportText): TableRow[] {
  const { format, nutrients, labels } = text;
  function formatFood(portion: Portion, { target }: IntakePoint): string {
    const amount = isCountedToward(portion, nutrient, target)
      ? nutrients.formatAmount(nutrient, getCountedTotal([portion], nutrient, target))
      : labels.uncounted;
    // A recipe's grams are its raw weight, which is not what was eaten.
    const size = isRecipeFoodId(portion.foodId)
      ? nutrients.formatPortion(portion)
      : nutrients.formatGrams(portion.grams);
    return `${getFoodName(portion)} ${size} (${amount})`;
  }

  return points.flatMap((point, dayIndex): TableRow[] => {
    const date = format.formatDate(point.date, 'weekdayShort');
    const total = createIntakeCell(point, nutrient, text);
    const logs = days[dayIndex]?.logs ?? [];
    if (logs.length === 0)
      return [[date, '', { text: labels.notLogged, emphasis: 'muted' }, total]];
    return MEALS.filter((meal) => logs.some((log) => log.meal === meal)).map((meal, index) => [
      { text: index === 0 ? date : '', emphasis: 'strong' },
      { text: labels.meals[meal], emphasis: 'muted' },
      logs
        .filter((log) => log.meal === meal)
        .map((log) => formatFood(log, point))
        .join('; '),
      index === 0 ? total : '',
    ]);
  });
}

function listSampleParts(samples: readonly BloodSample[], text: ReportText): ReportPart[] {
  const { t, format, labs, nutrients } = text;
  const columnLabels = t('columns', { returnObjects: true });
  return samples.map(({ date, reading, intake }) => ({
    title: t('labs.sampleTitle', {
      date: format.formatDate(date),
      analyte: labs.formatAnalyte(reading.result.analyte),
      measurement: labs.formatMeasurement(reading),
    }),
    table: {
      columns: [
        { label: columnLabels.date, width: 11 },
        { label: columnLabels.meal, width: 9 },
        {
          label: t('labs.foods', { nutrient: text.getNutrientInSentence(intake.nutrient) }),
          width: 72,
        },
        {
          label: `${columnLabels.dayTotal} (${nutrients.getUnit(intake.nutrient)})`,
          width: 15,
          isNumeric: true,
        },
      ],
      rows: listMealRows(intake, text),
    },
  }));
}

export function listLabParts({ series, samples }: LabReport, text: ReportText): ReportPart[] {
  return [
    ...series.map((item) => createResultsPart(item, text)),
    ...listSampleParts(samples, text),
  ];
}
