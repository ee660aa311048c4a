import { useRecords } from '@/hooks/useRecords';
import type { CustomServing } from '@/types/records';

/** The servings that the active profile has added to a food. */
export function useCustomServings(foodId: string): CustomServing[] {
  return useRecords('custom_serving').filter((serving) => serving.foodId === foodId);
}
