import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewFoodKind } from '@/components/foodSearch/foodSearchRoutes';
import { goBack, SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { useRecord } from '@/hooks/useRecords';

import { LabelEditor } from './LabelEditor';
import { MixEditor } from './MixEditor';

/** `id` edits a custom food, `copyFrom` copies a library food, and `name` prefills a new food. */
export function FoodEditorScreen({ newFoodKind }: { newFoodKind: NewFoodKind }): ReactElement {
  const { t } = useTranslation(['customFoods', 'food']);
  const {
    id,
    copyFrom,
    name = '',
  } = useLocalSearchParams<{ id?: string; copyFrom?: string; name?: string }>();
  // Read once: the form survives a deletion by another caregiver, and saving restores the food.
  const [record] = useState(useRecord('custom_food', id));
  const [copiedFood] = useState(() => (copyFrom ? getLibraryFood(copyFrom) : undefined));

  if ((id && !record) || (copyFrom && !copiedFood)) {
    return (
      <SubScreen title={t('titles.edit')}>
        <EmptyState
          icon="restaurant-outline"
          tone="neutral"
          title={t('food:missing.food')}
          message={t('food:missing.message')}
          action={{ label: t('goBack'), variant: 'tinted', onPress: goBack }}
        />
      </SubScreen>
    );
  }

  const isMix = record ? record.ingredients.length > 0 : newFoodKind === 'mix';
  return isMix ? (
    <MixEditor initialName={name} record={record} />
  ) : (
    <LabelEditor initialName={name} record={record} copiedFood={copiedFood} />
  );
}
