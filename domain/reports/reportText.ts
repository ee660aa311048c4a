import type { i18n as I18n, TFunction } from 'i18next';

import { joinFoodName } from '@/domain/documents/foodName';
import { createLabFormatter, type LabFormatter } from '@/domain/labs/labFormatter';
import {
  createMedicationFormatter,
  type MedicationFormatter,
} from '@/domain/medications/medicationFormatter';
import {
  createNutrientFormatter,
  type NutrientFormatter,
} from '@/domain/nutrition/nutrientFormatter';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import {
  createWellbeingFormatter,
  type WellbeingFormatter,
} from '@/domain/wellbeing/wellbeingFormatter';
import type { DateSpan } from '@/types/dates';
import type { Meal, Portion, TargetNutrient } from '@/types/records';
import { isSameYear } from '@/utils/dates';
import type { Formatter } from '@/utils/format';

const NAMESPACES = ['reports', 'common', 'nutrition', 'labs', 'medications', 'trends'] as const;

/** The wording of a report, which is that of the screens. */
export interface ReportText {
  t: TFunction<typeof NAMESPACES>;
  format: Formatter;
  /** Prints milligrams: the clinic may not know the family's exchange size. */
  nutrients: NutrientFormatter;
  labs: LabFormatter;
  medications: MedicationFormatter;
  wellbeing: WellbeingFormatter;
  /** Translated once, because every food row repeats them. */
  labels: { meals: Record<Meal, string>; uncounted: string; notLogged: string };
  formatSpan(span: DateSpan): string;
  /** For protein, the name says whether formula is included. */
  getIntakeName(trend: IntakeTrend): string;
  getNutrientInSentence(nutrient: TargetNutrient): string;
}

/** `mixed`: the prescription changed between counting formula as protein and not counting it. */
export function getProteinBasis({ points }: IntakeTrend): 'natural' | 'total' | 'mixed' {
  const totalDayCount = points.filter((point) => point.target?.includesFormula).length;
  if (totalDayCount === 0) return 'natural';
  return totalDayCount === points.length ? 'total' : 'mixed';
}

export function getFoodName({ snapshot }: Portion): string {
  return joinFoodName(snapshot.name, snapshot.description);
}

export function createReportText(format: Formatter, i18n: Pick<I18n, 'getFixedT'>): ReportText {
  const t = i18n.getFixedT(null, NAMESPACES);
  return {
    t,
    format,
    nutrients: createNutrientFormatter(format, i18n.getFixedT(null, 'nutrition')),
    labs: createLabFormatter(format, i18n.getFixedT(null, 'labs')),
    medications: createMedicationFormatter(format, i18n.getFixedT(null, 'medications')),
    wellbeing: createWellbeingFormatter(i18n.getFixedT(null, 'wellbeing')),
    labels: {
      meals: t('nutrition:meals', { returnObjects: true }),
      uncounted: t('notCounted'),
      notLogged: t('dayNotes.notLogged'),
    },
    formatSpan: ({ from, to }) =>
      t('span', {
        from: format.formatDate(from, isSameYear(from, to) ? 'short' : 'medium'),
        to: format.formatDate(to),
      }),
    getIntakeName: (trend) =>
      trend.nutrient === 'protein'
        ? t(`protein.${getProteinBasis(trend)}`)
        : t(`nutrition:nutrients.${trend.nutrient}`),
    getNutrientInSentence: (nutrient) => t(`nutrition:nutrientsInSentence.${nutrient}`),
  };
}
