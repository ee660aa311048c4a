import { getCountedNutrient } from '@/domain/nutrition/contribution';
import { createExchangeServing } from '@/domain/nutrition/exchangeWeight';
import type { DayStatus } from '@/domain/nutrition/dayStatus';
import { getUnitName } from '@/domain/nutrition/portionForm';
import {
  getMeasureSymbol,
  isSameUnit,
  listMeasureUnits,
  type PortionUnit,
} from '@/domain/nutrition/portionUnits';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import type { Portion, Serving } from '@/types/records';

/** The units that `portion` can be given in: its measures, exchanges, then `servings`. */
export function usePortionUnits(
  { foodId, snapshot }: Pick<Portion, 'foodId' | 'snapshot'>,
  servings: readonly PortionUnit[],
  { primaryNutrient, primaryStatus }: DayStatus,
): PortionUnit[] {
  const exchangeSize = useExchangeSize(primaryNutrient);
  // An entry from release 1.0 does not mark a recipe's weight as nominal.
  const measures = isRecipeFoodId(foodId) ? [] : listMeasureUnits(snapshot);
  const measureNames = measures.map(getUnitName);
  const exchange =
    exchangeSize && snapshot.isCounted && measures.length > 0
      ? createExchangeServing(
          snapshot,
          getCountedNutrient(primaryNutrient, primaryStatus?.target),
          exchangeSize,
        )
      : null;
  const otherUnits = servings.filter(
    (unit): unit is Serving =>
      unit !== null && (!measureNames.includes(getUnitName(unit)) || !!getMeasureSymbol(unit)),
  );
  return [...measures, ...(exchange ? [exchange] : []), ...otherUnits].filter(
    (unit, index, all) => all.findIndex((other) => isSameUnit(unit, other)) === index,
  );
}
