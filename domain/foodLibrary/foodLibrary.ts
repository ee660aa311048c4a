import type { Food } from '@/types/food';

import { decodeFood, type LibraryRow, ROW_COLUMNS } from './libraryRow';

/** The rows, sorted by ID. The first call evaluates the table, so launch code must not call this. */
export function loadLibraryRows(): readonly LibraryRow[] {
  return require('@/assets/foodLibrary/foods.json');
}

/** Returns the row index of the food with `foodId`, or -1. */
export function findLibraryIndex(foodId: string): number {
  const rows = loadLibraryRows();
  let lowIndex = 0;
  let highIndex = rows.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleId = rows[middleIndex]?.[ROW_COLUMNS.id] ?? '';
    if (middleId === foodId) return middleIndex;
    if (middleId < foodId) lowIndex = middleIndex + 1;
    else highIndex = middleIndex - 1;
  }
  return -1;
}

export function getLibraryFood(foodId: string): Food | undefined {
  const row = loadLibraryRows()[findLibraryIndex(foodId)];
  return row && decodeFood(row);
}
