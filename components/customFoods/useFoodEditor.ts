import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useDiscardGuard } from '@/components/ui';
import type { CustomFoodData } from '@/domain/customFoods/labelForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { CustomFood, RecordEdit } from '@/types/records';
import { toSlotParams } from '@/components/foodSearch/foodRoutes';

export interface FoodEditor {
  /** The food being edited; undefined for a new one. */
  record: CustomFood | undefined;
  discardDialog: ReactElement;
  isBusy: boolean;
  /** Continues to Portion after a new food. Goes back after an edit, or if the route gave `newId`. */
  saveFood(data: CustomFoodData, otherEdits?: readonly RecordEdit[]): Promise<void>;
  deleteFood(food: CustomFood): Promise<void>;
}

export function useFoodEditor(record: CustomFood | undefined, isDirty: boolean): FoodEditor {
  const { t } = useTranslation(['customFoods', 'food']);
  const navigation = useNavigation();
  const slot = useMealSlotParams();
  const { saveRecords } = useRecordWriter();
  const deleteWithUndo = useDeleteWithUndo('custom_food', ({ name }) =>
    t('food:toast.deleted', { name }),
  );
  const toast = useToast();
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const { newId } = useLocalSearchParams<{ newId?: string }>();
  const recordId = useRecordId(record?.id ?? newId);
  const [isBusy, setIsBusy] = useState(false);

  /** Stays busy after a successful write, since the screen then closes. */
  async function awaitWrite(write: Promise<object | boolean | null>): Promise<boolean> {
    setIsBusy(true);
    const isStored = Boolean(await write);
    if (isStored) allowLeaving();
    else setIsBusy(false);
    return isStored;
  }

  async function saveFood(
    data: CustomFoodData,
    otherEdits: readonly RecordEdit[] = [],
  ): Promise<void> {
    const edit = { entity: 'custom_food', data, id: recordId, base: record } as const;
    if (!(await awaitWrite(saveRecords([edit, ...otherEdits])))) return;
    toast.showSuccess(t('saved', { name: data.name }));
    if (record || newId) return goBack();
    router.replace({
      pathname: '/food/portion',
      params: { foodId: recordId, ...toSlotParams(slot) },
    });
  }

  async function deleteFood(food: CustomFood): Promise<void> {
    if (!(await awaitWrite(deleteWithUndo(food)))) return;
    // The deleted food's Portion screen would have nothing to show.
    const previousParams = navigation.getState()?.routes.at(-2)?.params ?? {};
    if ('foodId' in previousParams && previousParams.foodId === food.id) router.dismiss(2);
    else goBack();
  }

  return { record, discardDialog, isBusy, saveFood, deleteFood };
}
