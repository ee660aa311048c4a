import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Text } from '@/components/ui';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';

/** Names the nutrient that the `FoodResultRow`s below it show. */
export function ResultsHeader({ title, date }: { title: string; date?: LocalDate }): ReactElement {
  const { t } = useTranslation(['search', 'nutrition']);
  const today = useToday();
  const nutrient = t(`nutrition:nutrientsShort.${useLoggedDay(date ?? today).primaryNutrient}`);
  return (
    <SectionHeader
      placement="list"
      title={title}
      trailing={<Text variant="overline">{t('results.per100g', { nutrient })}</Text>}
    />
  );
}
