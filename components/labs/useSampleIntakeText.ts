import { useTranslation } from 'react-i18next';

import { isAminoAcid } from '@/constants/nutrients';
import type { SampleIntake } from '@/domain/labs/sampleIntake';
import { isAveraged } from '@/domain/nutrition/intakeSummary';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { joinDetails } from '@/utils/text';

/** "271 mg Phe a day · limit 300 mg", with how many of the days are logged when not all are. */
export function useSampleIntakeText(intake: SampleIntake | null): string {
  const { t } = useTranslation(['labs', 'nutrition', 'common']);
  const { formatAmount } = useNutrientFormat();
  if (!intake) return t('common:loadingHistory');
  const { nutrient, points, summary } = intake;
  const { average, averageTarget, loggedDayCount, dayCount, incompleteDayCount } = summary;
  const { sickAverage, sickDayCount, formulaOnlyDayCount } = summary;
  if (loggedDayCount === 0) return t('intake.nothingLogged');

  const wellPoints = points.filter(isAveraged);
  const targetKind = wellPoints.flatMap((point) => point.target?.kind ?? []).at(-1);
  const loggedLimits = wellPoints.flatMap(({ target }) => target?.dailyLimit ?? []);
  // The mean of two limits is a number that the clinic never prescribed, so the text says so.
  const targetStyle = new Set(loggedLimits).size > 1 ? 'averageTarget' : 'target';
  const nameStyle = isAminoAcid(nutrient) ? 'nutrientsShort' : 'nutrientsInSentence';
  return joinDetails([
    average &&
      t('intake.average', {
        amount: formatAmount(nutrient, average),
        nutrient: t(`nutrition:${nameStyle}.${nutrient}`),
      }),
    targetKind &&
      averageTarget !== null &&
      t(`intake.${targetStyle}.${targetKind}`, { amount: formatAmount(nutrient, averageTarget) }),
    loggedDayCount < dayCount && t('intake.loggedDays', { loggedDayCount, dayCount }),
    sickAverage &&
      t('intake.sickAverage', { count: sickDayCount, amount: formatAmount(nutrient, sickAverage) }),
    formulaOnlyDayCount > 0 && t('intake.formulaOnly', { count: formulaOnlyDayCount }),
    incompleteDayCount > formulaOnlyDayCount &&
      t('intake.incompleteDays', { incompleteDayCount: incompleteDayCount - formulaOnlyDayCount }),
  ]);
}
