import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import { Banner } from '@/components/ui';
import { listMissingValues } from '@/domain/nutrition/dayStatus';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

interface DayBannersProps {
  day: LoggedDay;
  isToday: boolean;
}

export function DayBanners({ day, isToday }: DayBannersProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition', 'food']);
  const { formatDifference } = useNutrientFormat();
  const incompleteLog = day.logs.find((log) => listMissingValues(log, day.targets).length > 0);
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

  return (
    <>
      {overSentences.length > 0 && (
        <Banner tone="danger" message={[...overSentences, t('over.keepLogging')].join(' ')} />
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
