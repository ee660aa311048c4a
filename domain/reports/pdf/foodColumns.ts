import type { TableColumn } from '@/domain/documents/table';
import { getContribution } from '@/domain/nutrition/contribution';
import type { Portion, TargetNutrient } from '@/types/records';

import type { DietReport } from '../dietReport';
import type { ReportText } from '../reportText';

/** The limited amino acid, protein and energy: the columns of every table of foods. */
export function listFoodNutrients({ primary }: DietReport): TargetNutrient[] {
  return [...new Set<TargetNutrient>([primary.nutrient, 'protein', 'kcal'])];
}

/** Here protein is all that a food holds, formula protein included. */
export function listFoodColumns(
  nutrients: readonly TargetNutrient[],
  text: ReportText,
): TableColumn[] {
  return nutrients.map((nutrient) => ({
    label: `${text.t(`nutrition:nutrientsShort.${nutrient}`)} (${text.nutrients.getUnit(nutrient)})`,
    width: 13,
    isNumeric: true,
  }));
}

export function listFoodCells(
  { snapshot, grams }: Portion,
  nutrients: readonly TargetNutrient[],
  text: ReportText,
): string[] {
  return nutrients.map((nutrient) => {
    const amount = getContribution(snapshot, grams, nutrient);
    return amount.hasUnknown ? text.labels.unknown : text.nutrients.formatValue(nutrient, amount);
  });
}
