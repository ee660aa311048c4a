import { useState } from 'react';

import { applyTypedValues, getTypedValues, type TypedValues } from '@/domain/nutrition/typedValues';
import type { AminoAcid, Composition, FoodSnapshot } from '@/types/records';

export interface SnapshotDraft {
  snapshot: FoodSnapshot;
  typedValues: TypedValues;
  hasChanges: boolean;
  setValue(aminoAcid: AminoAcid, milligramsPer100g: number): void;
  setIsCounted(isCounted: boolean): void;
}

/**
 * Changes are kept apart from `baseSnapshot`, which follows edits to a food not yet logged.
 * With `food`, the values typed into `baseSnapshot` earlier are listed too, and can be changed.
 */
export function useSnapshotDraft(baseSnapshot: FoodSnapshot, food?: Composition): SnapshotDraft {
  const [newValues, setNewValues] = useState<TypedValues>({});
  const [chosenIsCounted, setIsCounted] = useState<boolean | null>(null);
  const isCounted = chosenIsCounted ?? baseSnapshot.isCounted;

  return {
    snapshot: applyTypedValues({ ...baseSnapshot, isCounted }, newValues),
    typedValues: { ...(food && getTypedValues(baseSnapshot, food)), ...newValues },
    hasChanges: isCounted !== baseSnapshot.isCounted || Object.keys(newValues).length > 0,
    setValue: (aminoAcid, value) => setNewValues((values) => ({ ...values, [aminoAcid]: value })),
    setIsCounted,
  };
}
