import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import type { AminoAcid, Composition, EntityData } from '@/types/records';

export type TypedValueData = EntityData['typed_value'];

/** Milligrams per 100 g, typed for amino acids that a food lacks. */
export type TypedValues = Partial<Record<AminoAcid, number>>;

type TypedValueBasis = Pick<TypedValueData, 'protein' | 'isFormula' | 'containsAspartame'>;

export function getTypedValueBasis(food: Composition): TypedValueBasis {
  const { per100g, isFormula, containsAspartame } = food;
  return { protein: per100g.protein, isFormula, containsAspartame };
}

/** A correction voids a typed value: a cola's 0 mg is wrong once it is marked as having aspartame. */
function matchesBasis(food: Composition, basis: TypedValueBasis): boolean {
  return (
    food.per100g.protein === basis.protein &&
    food.isFormula === basis.isFormula &&
    food.containsAspartame === basis.containsAspartame
  );
}

export function applyTypedValues<Food extends Composition>(food: Food, values: TypedValues): Food {
  if (Object.keys(values).length === 0) return food;
  return {
    ...food,
    per100g: { ...food.per100g, ...values },
    provenance: {
      ...food.provenance,
      ...mapAminoAcids((key) => (key in values ? 'reported' : food.provenance[key])),
    },
  };
}

/** The values of `records` that still describe `food`. */
export function selectTypedValues(
  records: readonly TypedValueData[],
  food: Composition,
): TypedValues {
  const validRecords = records.filter((record) => matchesBasis(food, record));
  return Object.fromEntries(validRecords.map(({ nutrient, milligrams }) => [nutrient, milligrams]));
}

/** The values that `snapshot` has and `food` lacks. */
export function getTypedValues(snapshot: Composition, food: Composition): TypedValues {
  if (!matchesBasis(food, getTypedValueBasis(snapshot))) return {};
  const typedAminoAcids = AMINO_ACIDS.filter(
    (key) => food.per100g[key] === null && snapshot.provenance[key] === 'reported',
  );
  return Object.fromEntries(typedAminoAcids.map((key) => [key, snapshot.per100g[key]]));
}
