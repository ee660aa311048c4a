import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Sheet } from '@/components/ui';
import type { DayStatus } from '@/domain/nutrition/dayStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { Meal, SavedMeal } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { QuickLogRow } from './QuickLogRow';

interface SavedMealSheetProps {
  savedMeal: SavedMeal;
  day: DayStatus;
  meal: Meal;
  onLog(): void;
  onDelete(): void;
  onClose(): void;
}

export function SavedMealSheet({
  savedMeal,
  day,
  meal,
  onLog,
  onDelete,
  onClose,
}: SavedMealSheetProps): ReactElement {
  const { t } = useTranslation(['search', 'nutrition', 'common']);
  const { displayName } = useActiveProfile();
  const { formatPortion } = useNutrientFormat();
  const footer = (
    <>
      <Button label={t('title', { meal: t(`nutrition:meals.${meal}`) })} onPress={onLog} />
      <Button variant="text" tone="danger" label={t('meals.deleteAction')} onPress={onDelete} />
    </>
  );

  return (
    <Sheet
      title={savedMeal.name}
      subtitle={t('common:forProfile', { name: displayName })}
      onClose={onClose}
      footer={footer}
    >
      <Card isFlush>
        {savedMeal.portions.map((portion, index) => (
          <QuickLogRow
            key={index}
            title={portion.snapshot.name}
            subtitle={joinDetails([portion.snapshot.description, formatPortion(portion)])}
            portions={[portion]}
            day={day}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </Sheet>
  );
}
