import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openFoodSearch } from '@/components/foodSearch/foodRoutes';
import { Card, IconButton, IconCircle, ListRow, Sheet } from '@/components/ui';
import type { MealSlot } from '@/domain/nutrition/portions';
import { usePermissions } from '@/hooks/usePermissions';
import { useToday } from '@/hooks/useToday';
import type { Portion } from '@/types/records';

import { SaveMealSheet } from './SaveMealSheet';
import type { MealCopy } from './useMealCopies';

interface MealOptionsProps {
  slot: MealSlot;
  mealCopy: MealCopy;
  /** Eaten and planned. */
  portions: readonly Portion[];
}

/** An empty meal that the day before had shows the copy button in place of the options sheet. */
export function MealOptions({ slot, mealCopy, portions }: MealOptionsProps): ReactElement | null {
  const { t } = useTranslation(['today', 'nutrition', 'planning']);
  const { label: copyLabel, canCopy, copyMeal } = mealCopy;
  const { canWrite } = usePermissions();
  const isToday = slot.localDate === useToday();
  const [openSheet, setOpenSheet] = useState<'options' | 'save' | null>(null);
  const mealName = t(`nutrition:meals.${slot.meal}`);
  const closeSheet = (): void => setOpenSheet(null);

  if (portions.length === 0 && canCopy) {
    if (openSheet !== null) closeSheet();
    return <IconButton icon="copy-outline" iconSize={20} label={copyLabel} onPress={copyMeal} />;
  }

  const options = [
    {
      isOffered: portions.length > 0 && canWrite('saved_meal'),
      title: t('meal.save'),
      icon: 'bookmark-outline' as const,
      select: () => setOpenSheet('save'),
    },
    { isOffered: canCopy, title: copyLabel, icon: 'copy-outline' as const, select: copyMeal },
    {
      isOffered: isToday && canWrite('planned_entry'),
      title: t('planning:planMeal'),
      icon: 'time-outline' as const,
      select: () => openFoodSearch({ ...slot, isPlanned: true }),
    },
  ].filter((option) => option.isOffered);
  if (options.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t(portions.length > 0 ? 'meal.options' : 'meal.emptyOptions', { meal: mealName })}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <Sheet title={mealName} onClose={closeSheet}>
          <Card isFlush>
            {options.map(({ title, icon, select }, index) => (
              <ListRow
                key={title}
                title={title}
                leading={<IconCircle icon={icon} size={36} />}
                hasDivider={index > 0}
                onPress={() => {
                  closeSheet();
                  return select();
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
      {openSheet === 'save' && <SaveMealSheet portions={portions} onClose={closeSheet} />}
    </>
  );
}
