import type { i18n as I18n, TFunction } from 'i18next';

import { joinFoodName } from '@/domain/documents/foodName';
import { createGrowthFormatter, type GrowthFormatter } from '@/domain/growth/growthFormatter';
import { createLabFormatter, type LabFormatter } from '@/domain/labs/labFormatter';
import {
  createMedicationFormatter,
  type MedicationFormatter,
} from '@/domain/medications/medicationFormatter';
import {
  createNutrientFormatter,
  type NutrientFormatter,
} from '@/domain/nutrition/nutrientFormatter';
import { createSickDayFormatter, type SickDayFormatter } from '@/domain/sickDays/sickDayFormatter';
import { formatChange } from '@/domain/trends/changeFormatter';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { PrescriptionChange } from '@/domain/trends/prescriptionChanges';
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
  sickDays: SickDayFormatter;
  /** Prints kilograms and centimeters, whatever the phone shows. */
  growth: GrowthFormatter;
  translateGrowth: TFunction<'growth'>;
  formatChange(change: PrescriptionChange): string;
  /** Translated once, because every food row repeats them. */
  labels: { meals: Record<Meal, string>; uncounted: string; notLogged: string; unknown: string };
  formatSpan(span: DateSpan): string;
  /** For protein, the name says whether formula is included. */
  getIntakeName(trend: IntakeTrend): string;
  getNutrientInSentence(nutrient: TargetNutrient): string;
}

export function getFoodName({ snapshot }: Portion): string {
  return joinFoodName(snapshot.name, snapshot.description);
}

export function createReportText(format: Formatter, i18n: Pick<I18n, 'getFixedT'>): ReportText {
  const t = i18n.getFixedT(null, NAMESPACES);
  const translateGrowth = i18n.getFixedT(null, 'growth');
  const nutrients = createNutrientFormatter(format, i18n.getFixedT(null, 'nutrition'));
  const medications = createMedicationFormatter(format, i18n.getFixedT(null, 'medications'));
  return {
    t,
    format,
    nutrients,
    medications,
    translateGrowth,
    labs: createLabFormatter(format, i18n.getFixedT(null, 'labs')),
    sickDays: createSickDayFormatter(format, i18n.getFixedT(null, 'sickDays')),
    growth: createGrowthFormatter(format, translateGrowth, 'metric'),
    formatChange: (change) =>
      formatChange(change, {
        t: i18n.getFixedT(null, ['trends', 'nutrition']),
        nutrients,
        medications,
      }),
    wellbeing: createWellbeingFormatter(i18n.getFixedT(null, 'wellbeing')),
    labels: {
      meals: t('nutrition:meals', { returnObjects: true }),
      uncounted: t('notCounted'),
      notLogged: t('dayNotes.notLogged'),
      unknown: t('nutrition:labels.unknown'),
    },
    formatSpan: ({ from, to }) =>
      t('span', {
        from: format.formatDate(from, isSameYear(from, to) ? 'short' : 'medium'),
        to: format.formatDate(to),
      }),
    getIntakeName: (trend) =>
      trend.nutrient === 'protein'
        ? t(trend.latestTarget?.includesFormula ? 'protein.total' : 'protein.natural')
        : t(`nutrition:nutrients.${trend.nutrient}`),
    getNutrientInSentence: (nutrient) => t(`nutrition:nutrientsInSentence.${nutrient}`),
  };
}
