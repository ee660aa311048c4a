import type { IntakeDay } from '@/domain/nutrition/intakeSeries';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';

import { getProteinBasis, type ReportText } from './reportText';

/** For each of `days`, what a reader must know before trusting its totals in `trends`. */
export function getDayNotes(
  days: readonly IntakeDay[],
  trends: readonly IntakeTrend[],
  today: LocalDate,
  { t }: ReportText,
): string[] {
  const labels = t('dayNotes', { returnObjects: true });
  const mixedProtein = trends.find(
    (trend) => trend.nutrient === 'protein' && getProteinBasis(trend) === 'mixed',
  );

  return days.map(({ date, logs }, index) => {
    if (logs.length === 0) return labels.notLogged;
    return [
      date === today && labels.unfinished,
      logs.every((log) => log.snapshot.isFormula) && labels.formulaOnly,
      trends.some(({ points }) => points[index]?.amount?.hasUnknown) && labels.unknownValue,
      mixedProtein?.points[index]?.target?.includesFormula && labels.includesFormula,
    ]
      .filter(Boolean)
      .join(', ');
  });
}
