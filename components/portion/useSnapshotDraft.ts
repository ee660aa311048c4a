import { useState } from 'react';

import { AMINO_ACIDS } from '@/constants/nutrients';
import { setSnapshotValue } from '@/domain/nutrition/portions';
import type { AminoAcid, FoodSnapshot } from '@/types/records';

export interface SnapshotDraft {
  snapshot: FoodSnapshot;
  /** Milligrams per 100 g, typed for amino acids that the food lacks. */
  typedValues: Partial<Record<AminoAcid, number>>;
  hasChanges: boolean;
  setValue(aminoAcid: AminoAcid, milligramsPer100g: number): void;
  setIsCounted(isCounted: boolean): void;
}

/** Changes are kept apart from `baseSnapshot`, which follows edits to a food not yet logged. */
export function useSnapshotDraft(baseSnapshot: FoodSnapshot): SnapshotDraft {
  const [typedValues, setTypedValues] = useState<SnapshotDraft['typedValues']>({});
  const [chosenIsCounted, setIsCounted] = useState<boolean | null>(null);
  const isCounted = chosenIsCounted ?? baseSnapshot.isCounted;

  const snapshot = AMINO_ACIDS.reduce(
    (draft, aminoAcid) => {
      const typedValue = typedValues[aminoAcid];
      return typedValue === undefined ? draft : setSnapshotValue(draft, aminoAcid, typedValue);
    },
    { ...baseSnapshot, isCounted },
  );

  return {
    snapshot,
    typedValues,
    hasChanges: isCounted !== baseSnapshot.isCounted || Object.keys(typedValues).length > 0,
    setValue: (aminoAcid, value) => setTypedValues((values) => ({ ...values, [aminoAcid]: value })),
    setIsCounted,
  };
}
