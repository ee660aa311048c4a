import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IngredientPicker } from '@/components/customFoods/IngredientPicker';
import { IngredientSheet } from '@/components/customFoods/IngredientSheet';
import { FormulaChoices } from '@/components/formula/FormulaChoices';
import { SubScreen } from '@/components/navigation';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { usePreferences } from '@/hooks/usePreferences';
import type { Food } from '@/types/food';
import type { Portion, RecordEdit } from '@/types/records';

interface FeedPickerProps {
  onPick(portion: Portion, foodEdits: RecordEdit[]): void;
  onClose(): void;
}

/** Takes the stage form's place while a formula, a mix or a drink and its amount are chosen. */
export function FeedPicker({ onPick, onClose }: FeedPickerProps): ReactElement {
  const { t } = useTranslation(['formula', 'sickDays']);
  const usesOunces = usePreferences().weightUnit === 'oz';
  const [food, setFood] = useState<Food | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  useHardwareBack(isSearching ? undefined : onClose);
  const submitLabel = t('form.useAmount');

  if (isSearching) {
    return (
      <IngredientPicker
        excludedFoodId={undefined}
        title={t('choices.search.title')}
        submitLabel={submitLabel}
        onAdd={onPick}
        onClose={() => setIsSearching(false)}
      />
    );
  }

  return (
    <SubScreen title={t('sickDays:form.addFeed')} onBack={onClose}>
      <FormulaChoices suggestedName="" onSelect={setFood} onSearch={() => setIsSearching(true)} />
      {food && (
        <IngredientSheet
          isNew
          ingredient={{
            ...getInitialAmount(food, usesOunces),
            foodId: food.id,
            snapshot: createSnapshot(food, true),
          }}
          submitLabel={submitLabel}
          onSubmit={onPick}
          onClose={() => setFood(null)}
        />
      )}
    </SubScreen>
  );
}
