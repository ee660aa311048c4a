import { useState } from 'react';

import { AMINO_ACIDS } from '@/constants/nutrients';
import {
  applyTypedValues,
  getTypedValueBasis,
  getTypedValues,
  type TypedValues,
} from '@/domain/nutrition/typedValues';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePermissions } from '@/hooks/usePermissions';
import type { AminoAcid, FoodSnapshot, Portion, RecordEdit } from '@/types/records';

export interface SnapshotDraft {
  snapshot: FoodSnapshot;
  typedValues: TypedValues;
  hasChanges: boolean;
  /** What the changes say about the food itself. They are saved with the entry, or not at all. */
  foodEdits: RecordEdit[];
  setValue(aminoAcid: AminoAcid, milligramsPer100g: number): void;
  setIsCounted(isCounted: boolean): void;
}

/** Changes are kept apart from `baseSnapshot`, which follows edits to a food not yet logged. */
export function useSnapshotDraft({ foodId, snapshot: baseSnapshot }: Portion): SnapshotDraft {
  const lookup = useFoodLookup();
  const { canWrite } = usePermissions();
  const [newValues, setNewValues] = useState<TypedValues>({});
  const [chosenIsCounted, setIsCounted] = useState<boolean | null>(null);
  const isCounted = chosenIsCounted ?? baseSnapshot.isCounted;
  const isCountingChanged = isCounted !== baseSnapshot.isCounted;
  const baseFood = lookup.getBaseFood(foodId);

  const valueEdits = AMINO_ACIDS.flatMap((nutrient): RecordEdit[] => {
    const milligrams = newValues[nutrient];
    if (milligrams === undefined) return [];
    const data = { ...getTypedValueBasis(baseSnapshot), foodId, nutrient, milligrams };
    return [{ entity: 'typed_value', data }];
  });
  const countingEdits = isCountingChanged ? lookup.createCountingEdits(foodId, isCounted) : [];

  return {
    snapshot: applyTypedValues({ ...baseSnapshot, isCounted }, newValues),
    typedValues: { ...(baseFood && getTypedValues(baseSnapshot, baseFood)), ...newValues },
    hasChanges: isCountingChanged || valueEdits.length > 0,
    foodEdits: [...valueEdits, ...countingEdits].filter(({ entity }) => canWrite(entity)),
    setValue: (aminoAcid, value) => setNewValues((values) => ({ ...values, [aminoAcid]: value })),
    setIsCounted,
  };
}
