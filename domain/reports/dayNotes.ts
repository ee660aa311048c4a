import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';

import type { DietReport } from './dietReport';
import type { ReportText } from './reportText';

/** For each of the diet's days, what a reader must know before trusting its totals in `trends`. */
export function getDayNotes(
  { days, sickPeriods, breastfeedsByDate }: DietReport,
  trends: readonly IntakeTrend[],
  today: LocalDate,
  { t, format }: ReportText,
): string[] {
  const labels = t('dayNotes', { returnObjects: true });
  const protein = trends.find((trend) => trend.nutrient === 'protein');

  /** The day's targets are those of the stage that is running when it ends. */
  function formatSickDay(date: LocalDate): string {
    const period = sickPeriods.filter(({ startDate }) => startDate <= date).at(-1);
    if (period?.endDate === date && period.endTime) {
      return t('sickDays.until', { time: format.formatTime(period.endTime) });
    }
    return period?.startDate === date && period.startTime !== '00:00'
      ? t('sickDays.from', { time: format.formatTime(period.startTime) })
      : labels.sick;
  }

  return days.map(({ date, logs, isSick, hasOnlyFormula }, index) => {
    const points = trends.map((trend) => trend.points[index]);
    const proteinPoint = protein?.points[index];
    const isOtherMeasure = proteinPoint?.amount !== proteinPoint?.comparableAmount;
    return [
      isSick && formatSickDay(date),
      logs.length === 0 &&
        (breastfeedsByDate.has(date) ? labels.breastfeedsOnly : labels.notLogged),
      logs.length > 0 && date === today && labels.unfinished,
      hasOnlyFormula && labels.formulaOnly,
      points.some((point) => point?.amount?.hasUnknown) && labels.unknownValue,
      date !== today && points.some((point) => point?.isBelowRange) && labels.belowRange,
      isOtherMeasure &&
        (proteinPoint?.target?.includesFormula ? labels.includesFormula : labels.excludesFormula),
    ]
      .filter(Boolean)
      .join(', ');
  });
}
