import { router } from 'expo-router';

import type { MealSlot } from '@/domain/nutrition/portions';
import type { CustomFood, FoodLog } from '@/types/records';

export type NewFoodKind = 'custom' | 'mix';

// `navigate`, unlike `push`, opens one screen for a double tap.

export function openEntry(log: FoodLog): void {
  router.navigate({ pathname: '/food/portion', params: { logId: log.id } });
}

export function openPortion(foodId: string, { meal, localDate }: MealSlot): void {
  router.navigate({ pathname: '/food/portion', params: { foodId, meal, date: localDate } });
}

/** `name` prefills the form; the slot lets the form continue to Portion after saving. */
export function openNewFood(kind: NewFoodKind, name: string, { meal, localDate }: MealSlot): void {
  router.navigate({
    pathname: `/food/${kind}`,
    params: { name: name.trim(), meal, date: localDate },
  });
}

export function openFoodEditor({ id, ingredients }: CustomFood): void {
  router.navigate({
    pathname: ingredients.length > 0 ? '/food/mix' : '/food/custom',
    params: { id },
  });
}

/** Opens the form for a corrected copy of the library food `foodId`. */
export function openFoodCopy(foodId: string, { meal, localDate }: MealSlot): void {
  router.navigate({
    pathname: '/food/custom',
    params: { copyFrom: foodId, meal, date: localDate },
  });
}
