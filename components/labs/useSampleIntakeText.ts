import { useTranslation } from 'react-i18next';

import { isAminoAcid } from '@/constants/nutrients';
import type { SampleIntake } from '@/domain/labs/sampleIntake';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { joinDetails } from '@/utils/text';

/** "271 mg Phe a day · limit 300 mg", with how many of the days are logged when not all are. */
export function useSampleIntakeText({ nutrient, points, summary }: SampleIntake): string {
  const { t } = useTranslation(['labs', 'nutrition']);
  const { formatAmount } = useNutrientFormat();
  const { average, averageTarget, loggedDayCount, dayCount, incompleteDayCount } = summary;
  if (average === null) return t('intake.nothingLogged');

  const targetKind = points.flatMap((point) => point.target?.kind ?? []).at(-1);
  const loggedLimits = points.flatMap(({ amount, target }) => (amount && target?.dailyLimit) ?? []);
  // The mean of two limits is a number that the clinic never prescribed, so the text says so.
  const targetStyle = new Set(loggedLimits).size > 1 ? 'averageTarget' : 'target';
  const nameStyle = isAminoAcid(nutrient) ? 'nutrientsShort' : 'nutrientsInSentence';
  return joinDetails([
    t('intake.average', {
      amount: formatAmount(nutrient, average),
      nutrient: t(`nutrition:${nameStyle}.${nutrient}`),
    }),
    targetKind &&
      averageTarget !== null &&
      t(`intake.${targetStyle}.${targetKind}`, { amount: formatAmount(nutrient, averageTarget) }),
    loggedDayCount < dayCount && t('intake.loggedDays', { loggedDayCount, dayCount }),
    incompleteDayCount > 0 && t('intake.incompleteDays', { incompleteDayCount }),
  ]);
}
