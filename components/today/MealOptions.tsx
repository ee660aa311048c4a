import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, IconCircle, ListRow, Sheet } from '@/components/ui';
import type { MealSlot } from '@/domain/nutrition/portions';
import type { FoodLog } from '@/types/records';

import { SaveMealSheet } from './SaveMealSheet';
import { useMealCopy } from './useMealCopy';

interface MealOptionsProps {
  slot: MealSlot;
  logs: readonly FoodLog[];
}

/** An empty meal can only be copied, so it shows that button in place of the options sheet. */
export function MealOptions({ slot, logs }: MealOptionsProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { label: copyLabel, copyMeal } = useMealCopy(slot);
  const [openSheet, setOpenSheet] = useState<'options' | 'save' | null>(null);
  const mealName = t(`nutrition:meals.${slot.meal}`);
  const closeSheet = (): void => setOpenSheet(null);

  if (logs.length === 0) {
    if (openSheet !== null) closeSheet();
    return <IconButton icon="copy-outline" iconSize={20} label={copyLabel} onPress={copyMeal} />;
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t('meal.options', { meal: mealName })}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <Sheet title={mealName} onClose={closeSheet}>
          <Card isFlush>
            <ListRow
              title={t('meal.save')}
              leading={<IconCircle icon="bookmark-outline" size={36} />}
              onPress={() => setOpenSheet('save')}
            />
            <ListRow
              title={copyLabel}
              leading={<IconCircle icon="copy-outline" size={36} />}
              hasDivider
              onPress={() => {
                closeSheet();
                return copyMeal();
              }}
            />
          </Card>
        </Sheet>
      )}
      {openSheet === 'save' && <SaveMealSheet logs={logs} onClose={closeSheet} />}
    </>
  );
}
