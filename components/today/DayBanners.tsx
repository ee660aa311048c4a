import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import { Banner } from '@/components/ui';
import { listMissingValues } from '@/domain/nutrition/dayStatus';
import { isDietLimit } from '@/domain/nutrition/targets';
import { listSplitDayLimits } from '@/domain/nutrition/targetSchedule';
import { getTargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';

import type { ShownDay } from './useShownDay';

export function DayBanners({ day }: { day: ShownDay }): ReactElement {
  const { t } = useTranslation(['today', 'nutrition', 'food', 'sickDays']);
  const { formatDifference } = useNutrientFormat();
  const { canWrite } = usePermissions();
  const { isToday } = day;
  const incompleteLog = day.logs.find((log) => listMissingValues(log, day.targets).length > 0);
  const lacksLimit = isToday && day.targets.length > 0 && !day.targets.some(isDietLimit);
  const targetsAction = { label: t('editTargets'), onPress: () => router.navigate('/targets') };
  const overSentences = day.statuses
    .filter((status) => status.band === 'over')
    .map((status) => {
      const { nutrient } = status.target;
      return t(
        `over.${isToday ? 'today' : 'pastDay'}.${nutrient === 'kcal' ? 'calories' : 'nutrient'}`,
        {
          nutrient: t(`nutrition:nutrients.${nutrient}`),
          amount: formatDifference(status),
        },
      );
    });
  const wholeDaySentences = listSplitDayLimits(useTargetSchedule(), day.date)
    .map((limit) => getTargetStatus(day.logs, limit))
    .filter((status) => status.band === 'over')
    .map((status) =>
      t('sickDays:wholeDay.over', {
        nutrient: t(`nutrition:nutrients.${status.target.nutrient}`),
        amount: formatDifference(status),
      }),
    );

  return (
    <>
      {lacksLimit && (
        <Banner
          tone="warning"
          message={t('noLimit')}
          action={canWrite('target') ? targetsAction : undefined}
        />
      )}
      {overSentences.length > 0 && (
        <Banner tone="danger" message={[...overSentences, t('over.keepLogging')].join(' ')} />
      )}
      {wholeDaySentences.length > 0 && (
        <Banner
          tone="warning"
          message={[...wholeDaySentences, t('sickDays:wholeDay.explanation')].join(' ')}
        />
      )}
      {incompleteLog && (
        <Banner
          tone="warning"
          icon="help-circle"
          message={t('missingValue', { name: incompleteLog.snapshot.name })}
          action={{ label: t('food:missingValue.action'), onPress: () => openEntry(incompleteLog) }}
        />
      )}
    </>
  );
}
