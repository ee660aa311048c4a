import { mapAminoAcids } from '@/constants/nutrients';
import type { Food } from '@/types/food';
import type { Provenance } from '@/types/records';

/** The order of amino acids in a row. */
const ROW_AMINO_ACIDS = ['ile', 'leu', 'lys', 'met', 'phe', 'val', 'thr', 'trp', 'tyr'] as const;

/** One line of assets/foodLibrary/foods.json. Values are per 100 g. */
export type LibraryRow = [
  id: string,
  usdaName: string,
  name: string,
  description: string,
  brand: string | null,
  group: string | null,
  isRetired: boolean,
  kcal: number | null,
  protein: number,
  aminoAcidMilligrams: (number | null)[],
  /** The initial of each provenance: the amino acids, then protein. */
  provenanceCodes: string,
  containsAspartame: boolean,
  servings: [label: string, grams: number][],
  /** Grams per mL. Only a liquid has it. */
  density?: number,
];

export const ROW_COLUMNS = { id: 0, group: 5, protein: 8 } as const;

function decodeProvenance(code: string | undefined): Provenance {
  if (code === 'r') return 'reported';
  return code === 'e' ? 'estimated' : 'unknown';
}

export function encodeFood(food: Food): LibraryRow {
  return [
    food.id,
    food.usdaName ?? food.name,
    food.name,
    food.description,
    food.brand,
    food.group,
    food.isRetired,
    food.per100g.kcal,
    food.per100g.protein,
    ROW_AMINO_ACIDS.map((aminoAcid) => food.per100g[aminoAcid]),
    [...ROW_AMINO_ACIDS, 'protein' as const].map((key) => food.provenance[key][0]).join(''),
    food.containsAspartame,
    food.servings.map(({ label, grams }) => [label, grams]),
    ...((food.density === null ? [] : [food.density]) satisfies [number?]),
  ];
}

export function decodeFood(row: LibraryRow): Food {
  const [id, usdaName, name, description, brand, group, isRetired, ...nutrition] = row;
  const [kcal, protein, milligrams, provenanceCodes, containsAspartame, servings, density] =
    nutrition;
  return {
    id,
    name,
    description,
    brand,
    group,
    source: 'library',
    servings: servings.map(([label, grams]) => ({ label, grams })),
    usdaName,
    isRetired,
    per100g: {
      kcal,
      protein,
      ...mapAminoAcids((key) => milligrams[ROW_AMINO_ACIDS.indexOf(key)] ?? null),
    },
    provenance: {
      protein: decodeProvenance(provenanceCodes[ROW_AMINO_ACIDS.length]),
      ...mapAminoAcids((key) => decodeProvenance(provenanceCodes[ROW_AMINO_ACIDS.indexOf(key)])),
    },
    formulaProtein: 0,
    isFormula: false,
    containsAspartame,
    density: density ?? null,
    isWeightNominal: false,
  };
}
