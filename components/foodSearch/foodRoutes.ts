import { router } from 'expo-router';

import type { MealSlot } from '@/domain/nutrition/portions';
import type { CustomFood, FoodLog } from '@/types/records';

export type NewFoodKind = 'custom' | 'mix';

/** What `useMealSlotParams` reads back. */
export function toSlotParams({ meal, localDate, isPlanned }: MealSlot): Record<string, string> {
  return { meal, date: localDate, ...(isPlanned && { isPlanned: '1' }) };
}

// `navigate`, unlike `push`, opens one screen for a double tap.

export function openFoodSearch(slot: MealSlot): void {
  router.navigate({ pathname: '/food/search', params: toSlotParams(slot) });
}

export function openEntry(log: FoodLog): void {
  router.navigate({ pathname: '/food/portion', params: { logId: log.id } });
}

export function openPortion(foodId: string, slot: MealSlot): void {
  router.navigate({ pathname: '/food/portion', params: { foodId, ...toSlotParams(slot) } });
}

/** `name` prefills the form; the slot lets the form continue to Portion after saving. */
export function openNewFood(
  kind: NewFoodKind,
  name: string,
  slot: MealSlot,
  isFormula = false,
): void {
  router.navigate({
    pathname: `/food/${kind}`,
    params: { name: name.trim(), ...toSlotParams(slot), ...(isFormula && { isFormula: '1' }) },
  });
}

export function openFoodEditor({ id, ingredients }: CustomFood): void {
  router.navigate({
    pathname: ingredients.length > 0 ? '/food/mix' : '/food/custom',
    params: { id },
  });
}

/** Opens the form for a corrected copy of the library food `foodId`. */
export function openFoodCopy(foodId: string, slot: MealSlot): void {
  router.navigate({
    pathname: '/food/custom',
    params: { copyFrom: foodId, ...toSlotParams(slot) },
  });
}
