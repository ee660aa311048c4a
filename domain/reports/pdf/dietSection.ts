import { listAminoAcids } from '@/constants/nutrients';
import type { TableCell, TableColumn } from '@/domain/documents/table';
import type { Amount } from '@/domain/nutrition/amounts';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { sumBy } from '@/utils/math';

import type { DietReport } from '../dietReport';
import { getDayNotes } from '../dayNotes';
import type { Report } from '../report';
import type { ReportText } from '../reportText';
import { listFormulaParts } from './formulaSection';
import { NO_VALUE, type ReportPart } from './reportPart';

/** With more numeric columns, the amino acids get a table of their own. */
const MAX_COLUMN_COUNT = 5;
const MAX_AMINO_ACID_COUNT = 3;

/** "280 / 300", "280 / 250–300", or "280 (30 / 0)" on a day that a stage splits; marked if over. */
export function createIntakeCell(
  { amount, target, band, partStatus }: IntakePoint,
  nutrient: TargetNutrient,
  { nutrients }: ReportText,
): TableCell {
  if (amount === null) return { text: NO_VALUE, emphasis: 'muted' };
  const value = nutrients.formatValue(nutrient, amount);
  function formatRatio(consumed: Amount, { dailyMinimum, dailyLimit }: ActiveTarget): string {
    const minimum = dailyMinimum ? `${nutrients.formatValue(nutrient, dailyMinimum)}–` : '';
    const limit = nutrients.formatValue(nutrient, dailyLimit);
    return `${nutrients.formatValue(nutrient, consumed)} / ${minimum}${limit}`;
  }
  const dayText = target ? formatRatio(amount, target) : value;
  const text = partStatus
    ? `${value} (${formatRatio(partStatus.consumed, partStatus.target)})`
    : dayText;
  return band === 'over' ? { text: `▲ ${text}`, emphasis: 'alert' } : text;
}

function hasUncountedAmount({ uncountedAmount }: IntakePoint): boolean {
  return uncountedAmount.value > 0 || uncountedAmount.hasUnknown;
}

/** "6 · 85 min". */
function formatBreastfeeds(diet: DietReport, date: LocalDate, { t }: ReportText): string {
  const feeds = diet.breastfeedsByDate.get(date);
  if (!feeds) return NO_VALUE;
  const minutes = sumBy(feeds, (feed) => feed.minutes);
  return `${feeds.length} · ${t('common:duration.minutes', { minutes })}`;
}

function createDailyPart(
  diet: DietReport,
  trends: readonly IntakeTrend[],
  today: LocalDate,
  text: ReportText,
): ReportPart {
  const { t, format, nutrients } = text;
  const { primary } = diet;
  const showsUncounted = trends.includes(primary) && primary.points.some(hasUncountedAmount);
  const showsBreastfeeds = trends.includes(primary) && diet.breastfeedsByDate.size > 0;
  const createColumn = (name: string, nutrient: TargetNutrient, width: number): TableColumn => ({
    label: `${name} (${nutrients.getUnit(nutrient)})`,
    width,
    isNumeric: true,
  });
  const notes = getDayNotes(diet, trends, today, text);
  const uncountedLabel = t('diet.uncounted', {
    nutrient: text.getNutrientInSentence(primary.nutrient),
  });

  return {
    title: t('diet.title'),
    note: t(primary.points.some((point) => point.isSick) ? 'diet.noteWithSickDays' : 'diet.note'),
    table: {
      columns: [
        { label: t('columns.date'), width: 19 },
        ...trends.map((trend) => createColumn(text.getIntakeName(trend), trend.nutrient, 16)),
        ...(showsUncounted ? [createColumn(uncountedLabel, primary.nutrient, 13)] : []),
        ...(showsBreastfeeds ? [{ label: t('diet.breastfeeds'), width: 13, isNumeric: true }] : []),
        { label: t('columns.note'), width: 20 },
      ],
      rows: primary.points.map((primaryPoint, index) => [
        format.formatDate(primaryPoint.date, 'weekdayMedium'),
        ...trends.flatMap(({ points, nutrient }) => {
          const point = points[index];
          return point ? [createIntakeCell(point, nutrient, text)] : [];
        }),
        ...(showsUncounted
          ? [
              hasUncountedAmount(primaryPoint)
                ? nutrients.formatValue(primary.nutrient, primaryPoint.uncountedAmount)
                : '',
            ]
          : []),
        ...(showsBreastfeeds ? [formatBreastfeeds(diet, primaryPoint.date, text)] : []),
        { text: notes[index] ?? '', emphasis: 'muted' },
      ]),
    },
  };
}

function splitTrends({ trends, primary, breastfeedsByDate }: DietReport): IntakeTrend[][] {
  const otherColumnCount =
    Number(primary.points.some(hasUncountedAmount)) + Number(breastfeedsByDate.size > 0);
  if (trends.length + otherColumnCount <= MAX_COLUMN_COUNT) return [trends];
  const aminoAcids = trends.filter((trend) => listAminoAcids(trend.nutrient).length > 0);
  return [
    ...Array.from({ length: Math.ceil(aminoAcids.length / MAX_AMINO_ACID_COUNT) }, (_, index) =>
      aminoAcids.slice(index * MAX_AMINO_ACID_COUNT, (index + 1) * MAX_AMINO_ACID_COUNT),
    ),
    trends.filter((trend) => !aminoAcids.includes(trend)),
  ].filter((group) => group.length > 0);
}

/** The medication section lists its own changes. */
function createChangePart(
  { changes }: Report,
  { t, format, formatChange }: ReportText,
): ReportPart {
  return {
    title: t('diet.changes'),
    table: {
      columns: [
        { label: t('columns.date'), width: 17 },
        { label: t('columns.change'), width: 83 },
      ],
      rows: changes
        .filter(({ kind }) => kind !== 'medication')
        .map((change) => [format.formatDate(change.date, 'weekdayMedium'), formatChange(change)]),
    },
  };
}

export function listDietParts(diet: DietReport, report: Report, text: ReportText): ReportPart[] {
  return [
    ...splitTrends(diet).map((trends) => createDailyPart(diet, trends, report.today, text)),
    createChangePart(report, text),
    ...listFormulaParts(diet, text),
  ];
}
