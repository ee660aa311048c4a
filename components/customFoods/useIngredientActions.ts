import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CustomFoodData } from '@/domain/customFoods/labelForm';
import type { MixFormInput } from '@/domain/customFoods/mixForm';
import { useToast } from '@/hooks/useToast';
import type { Portion, RecordEdit } from '@/types/records';

export type MixForm = UseFormReturn<MixFormInput, unknown, CustomFoodData>;

export interface IngredientActions {
  /** The values typed for ingredients, to save with the mix. */
  foodEdits: readonly RecordEdit[];
  addIngredient(ingredient: Portion, foodEdits: RecordEdit[]): void;
  replaceIngredient(index: number, ingredient: Portion, foodEdits: RecordEdit[]): void;
  /** Offers Undo. */
  removeIngredient(index: number): void;
}

export function useIngredientActions(form: MixForm): IngredientActions {
  const { t } = useTranslation('customFoods');
  const toast = useToast();
  const [foodEdits, setFoodEdits] = useState<RecordEdit[]>([]);

  /** `mutate` receives a copy of the current list. */
  function editIngredients(mutate: (ingredients: Portion[]) => unknown): void {
    const ingredients = [...form.getValues('ingredients')];
    mutate(ingredients);
    form.setValue('ingredients', ingredients, { shouldDirty: true });
  }

  function removeIngredient(index: number): void {
    const removed = form.getValues('ingredients')[index];
    if (!removed) return;
    editIngredients((list) => list.splice(index, 1));
    toast.showInfo(t('ingredients.removed', { name: removed.snapshot.name }), {
      onUndo: () => editIngredients((list) => list.splice(index, 0, removed)),
    });
  }

  return {
    foodEdits,
    addIngredient(ingredient, newEdits) {
      editIngredients((list) => list.push(ingredient));
      setFoodEdits([...foodEdits, ...newEdits]);
    },
    replaceIngredient(index, ingredient, newEdits) {
      editIngredients((list) => list.splice(index, 1, ingredient));
      setFoodEdits([...foodEdits, ...newEdits]);
    },
    removeIngredient,
  };
}
