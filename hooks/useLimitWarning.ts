import { useTranslation } from 'react-i18next';

import { useStores } from '@/context/StoresContext';
import { listPassedLimits } from '@/domain/nutrition/portionPreview';
import { getDayTargets } from '@/domain/nutrition/targetSchedule';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import type { EntityData } from '@/types/records';
import { toNonBreaking } from '@/utils/text';

import { useNutrientFormat } from './useNutrientFormat';
import { useActiveProfile } from './useProfiles';
import { useTargetSchedule } from './useTargetSchedule';

/** Returns a function that gives "phenylalanine by 5 mg, protein by 0.2 g". */
export function useExcessFormat(): (statuses: readonly TargetStatus[]) => string {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatDifference } = useNutrientFormat();
  return (statuses) =>
    statuses
      .map((status) =>
        t('preview.excess', {
          nutrient: t(`nutrition:nutrientsInSentence.${status.target.nutrient}`),
          amount: toNonBreaking(formatDifference(status)),
        }),
      )
      .join(', ');
}

/**
 * Returns a function to call before `newLogs`, all of one date on screen, are saved. It names the
 * limits that they pass, if any. `replacedLogId` is the entry that they replace.
 */
export function useLimitWarning(): (
  newLogs: readonly EntityData['food_log'][],
  replacedLogId?: string,
) => string | undefined {
  const { t } = useTranslation('food');
  const { data } = useStores();
  const profileId = useActiveProfile().id;
  const schedule = useTargetSchedule();
  const formatExcesses = useExcessFormat();

  return (newLogs, replacedLogId) => {
    if (!newLogs[0]) return undefined;
    const { localDate: date, eatenAt, loggedAt } = newLogs[0];
    const logs =
      data.getState().index.getEntityIndex(profileId, 'food_log')?.listRecordsOnDate(date) ?? [];
    const logsAfter = [...logs.filter(({ id }) => id !== replacedLogId), ...newLogs];
    const targets = getDayTargets(schedule, date, eatenAt ?? loggedAt);
    const limits = listPassedLimits(logs, logsAfter, targets);
    return limits.length > 0
      ? t('toast.overLimit', { excesses: formatExcesses(limits) })
      : undefined;
  };
}
