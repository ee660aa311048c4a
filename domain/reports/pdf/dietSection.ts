import { isAminoAcid } from '@/constants/nutrients';
import type { TableCell, TableColumn } from '@/domain/documents/table';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';

import type { DietReport } from '../dietReport';
import { getDayNotes } from '../dayNotes';
import type { ReportText } from '../reportText';
import { NO_VALUE, type ReportPart } from './reportPart';

/** With more, the amino acids get a table of their own. */
const MAX_NUTRIENT_COUNT = 4;
const MAX_AMINO_ACID_COUNT = 3;

/** "280 / 300", marked when it is over the limit. */
export function createIntakeCell(
  { amount, target, band }: IntakePoint,
  nutrient: TargetNutrient,
  { nutrients }: ReportText,
): TableCell {
  if (amount === null) return { text: NO_VALUE, emphasis: 'muted' };
  const value = nutrients.formatValue(nutrient, amount);
  const text = target ? `${value} / ${nutrients.formatValue(nutrient, target.dailyLimit)}` : value;
  return band === 'over' ? { text: `▲ ${text}`, emphasis: 'alert' } : text;
}

function hasUncountedAmount({ uncountedAmount }: IntakePoint): boolean {
  return uncountedAmount.value > 0 || uncountedAmount.hasUnknown;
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
  const createColumn = (name: string, nutrient: TargetNutrient, width: number): TableColumn => ({
    label: `${name} (${nutrients.getUnit(nutrient)})`,
    width,
    isNumeric: true,
  });
  const notes = getDayNotes(diet.days, trends, today, text);
  const uncountedLabel = t('diet.uncounted', {
    nutrient: text.getNutrientInSentence(primary.nutrient),
  });

  return {
    title: t('diet.title'),
    note: t('diet.note'),
    table: {
      columns: [
        { label: t('columns.date'), width: 16 },
        ...trends.map((trend) => createColumn(text.getIntakeName(trend), trend.nutrient, 16)),
        ...(showsUncounted ? [createColumn(uncountedLabel, primary.nutrient, 13)] : []),
        { label: t('columns.note'), width: 14 },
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
        { text: notes[index] ?? '', emphasis: 'muted' },
      ]),
    },
  };
}

function splitTrends(trends: readonly IntakeTrend[]): (readonly IntakeTrend[])[] {
  if (trends.length <= MAX_NUTRIENT_COUNT) return [trends];
  const aminoAcids = trends.filter((trend) => isAminoAcid(trend.nutrient));
  return [
    aminoAcids.slice(0, MAX_AMINO_ACID_COUNT),
    aminoAcids.slice(MAX_AMINO_ACID_COUNT),
    trends.filter((trend) => !isAminoAcid(trend.nutrient)),
  ].filter((group) => group.length > 0);
}

export function listDietParts(diet: DietReport, today: LocalDate, text: ReportText): ReportPart[] {
  return splitTrends(diet.trends).map((trends) => createDailyPart(diet, trends, today, text));
}
