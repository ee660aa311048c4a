import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewFoodKind } from '@/components/foodSearch/foodRoutes';
import { MissingRecordScreen } from '@/components/navigation';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { useEditedRecord } from '@/hooks/useEditedRecord';

import { LabelEditor } from './LabelEditor';
import { MixEditor } from './MixEditor';

/** `id` edits a food and `copyFrom` copies a library food. `name` and `isFormula=1` prefill. */
export function FoodEditorScreen({ newFoodKind }: { newFoodKind: NewFoodKind }): ReactElement {
  const { t } = useTranslation(['customFoods', 'food']);
  const {
    id,
    copyFrom,
    name = '',
    isFormula,
  } = useLocalSearchParams<{ id?: string; copyFrom?: string; name?: string; isFormula?: string }>();
  const record = useEditedRecord('custom_food', id);
  const [copiedFood] = useState(() => (copyFrom ? getLibraryFood(copyFrom) : undefined));

  if ((id && !record) || (copyFrom && !copiedFood)) {
    return (
      <MissingRecordScreen
        screenTitle={t('titles.edit')}
        icon="restaurant-outline"
        title={t('food:missing.food')}
        message={t('food:missing.message')}
      />
    );
  }

  const isMix = record ? record.ingredients.length > 0 : newFoodKind === 'mix';
  return isMix ? (
    <MixEditor initialName={name} record={record} />
  ) : (
    <LabelEditor
      initialName={name}
      isFormula={isFormula === '1'}
      record={record}
      copiedFood={copiedFood}
    />
  );
}
