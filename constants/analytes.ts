import type { Disorder } from '@/types/records';

export interface AnalyteDefinition {
  /** The unit that clinics usually report; the form starts with it. */
  canonicalUnit: string;
  /** The other usual unit, where there is one. */
  alternativeUnit?: string;
  /** In g/mol. Without it, molar and mass concentrations are not converted into each other. */
  molarMass?: number;
  /** Lowercase names besides the code itself. */
  synonyms: readonly string[];
}

function defineAminoAcid(molarMass: number, ...synonyms: string[]): AnalyteDefinition {
  return { canonicalUnit: 'µmol/L', alternativeUnit: 'mg/dL', molarMass, synonyms };
}

const definitions = {
  phenylalanine: defineAminoAcid(165.19, 'phe', 'phenylalanin'),
  tyrosine: defineAminoAcid(181.19, 'tyr', 'tyrosin'),
  leucine: defineAminoAcid(131.18, 'leu', 'leucin'),
  isoleucine: defineAminoAcid(131.18, 'ile', 'isoleucin'),
  valine: defineAminoAcid(117.15, 'val', 'valin'),
  methionine: defineAminoAcid(149.21, 'met', 'methionin'),
  lysine: defineAminoAcid(146.19, 'lys', 'lysin'),
  glutamine: defineAminoAcid(146.15, 'gln'),
  arginine: defineAminoAcid(174.2, 'arg'),
  citrulline: defineAminoAcid(175.19, 'cit'),
  glycine: defineAminoAcid(75.07, 'gly'),
  // "Homocystine" and "free homocysteine" are different analytes, so they are not synonyms.
  homocysteine: {
    canonicalUnit: 'µmol/L',
    alternativeUnit: 'mg/L',
    molarMass: 135.18,
    synonyms: ['total homocysteine', 'homocysteine total', 'thcy', 'hcy'],
  },
  ammonia: {
    canonicalUnit: 'µmol/L',
    alternativeUnit: 'µg/dL',
    molarMass: 17.03,
    synonyms: ['nh3', 'nh4', 'ammonium'],
  },
  succinylacetone: { canonicalUnit: 'µmol/L', synonyms: ['suac'] },
  alpha_fetoprotein: { canonicalUnit: 'ng/mL', synonyms: ['afp'] },
  methylmalonic_acid: { canonicalUnit: 'µmol/L', synonyms: ['mma', 'methylmalonate'] },
  free_carnitine: { canonicalUnit: 'µmol/L', synonyms: ['carnitine free', 'c0'] },
  bicarbonate: { canonicalUnit: 'mmol/L', synonyms: ['hco3', 'bicarb'] },
  blood_ketones: { canonicalUnit: 'mmol/L', synonyms: ['bhb', 'beta hydroxybutyrate'] },
} satisfies Record<string, AnalyteDefinition>;

export type AnalyteCode = keyof typeof definitions;

export const ANALYTES: Record<AnalyteCode, AnalyteDefinition> = definitions;

export const ANALYTE_CODES = Object.keys(ANALYTES) as AnalyteCode[];

/**
 * In the canonical unit. A level outside these is more often a wrong unit or digit than real, so
 * the form asks about it. They are wide on purpose, and are never shown as a range.
 */
export const PLAUSIBLE_LEVELS: Record<AnalyteCode, readonly [min: number, max: number]> = {
  phenylalanine: [20, 3500],
  tyrosine: [15, 2000],
  leucine: [20, 5000],
  isoleucine: [10, 2000],
  valine: [20, 2500],
  methionine: [5, 2500],
  lysine: [20, 1500],
  glutamine: [150, 3500],
  arginine: [10, 1500],
  citrulline: [2, 5000],
  glycine: [50, 2500],
  homocysteine: [2, 600],
  ammonia: [5, 3000],
  succinylacetone: [0, 500],
  alpha_fetoprotein: [0, 2_000_000],
  methylmalonic_acid: [0, 20_000],
  free_carnitine: [1, 500],
  bicarbonate: [2, 60],
  blood_ketones: [0, 15],
};

/** The analytes that clinics monitor for each disorder, the principal one first. */
export const DISORDER_ANALYTES: Record<Disorder, readonly [AnalyteCode, ...AnalyteCode[]]> = {
  PKU: ['phenylalanine', 'tyrosine'],
  HCU: ['homocysteine', 'methionine'],
  MSUD: ['leucine', 'isoleucine', 'valine'],
  TYR: ['tyrosine', 'phenylalanine', 'succinylacetone', 'alpha_fetoprotein'],
  OA: ['ammonia', 'methylmalonic_acid', 'free_carnitine', 'blood_ketones', 'bicarbonate'],
  UCD: ['ammonia', 'glutamine', 'arginine', 'citrulline'],
  unknown: ['ammonia'],
};

export type GuidelineSource =
  | 'pkuUnitedStates'
  | 'pkuEurope'
  | 'pkuEuropePregnancy'
  | 'hcuInternational'
  | 'msudNutrition'
  | 'nitisinoneLabel'
  | 'ammoniaNewborn'
  | 'ammoniaAdult';

/** A published blood range in µmol/L. docs/labs-and-trends.md lists the sources. */
export interface GuidelineRange {
  source: GuidelineSource;
  disorder: Disorder;
  analyte: AnalyteCode;
  low: number | null;
  high: number;
  /** Inclusive. */
  fromAgeMonths?: number;
  /** Exclusive. */
  untilAgeMonths?: number;
}

export const GUIDELINE_UNIT = 'µmol/L';

const PKU_PHENYLALANINE = { disorder: 'PKU', analyte: 'phenylalanine', low: 120 } as const;
const MSUD_LEUCINE = { disorder: 'MSUD', analyte: 'leucine', low: 75 } as const;
const UCD_AMMONIA = { disorder: 'UCD', analyte: 'ammonia', low: null } as const;

export const GUIDELINE_RANGES: readonly GuidelineRange[] = [
  { ...PKU_PHENYLALANINE, source: 'pkuUnitedStates', high: 360 },
  { ...PKU_PHENYLALANINE, source: 'pkuEurope', high: 360, untilAgeMonths: 13 * 12 },
  { ...PKU_PHENYLALANINE, source: 'pkuEurope', high: 600, fromAgeMonths: 13 * 12 },
  { ...PKU_PHENYLALANINE, source: 'pkuEuropePregnancy', high: 360, fromAgeMonths: 13 * 12 },
  { disorder: 'HCU', analyte: 'homocysteine', source: 'hcuInternational', low: null, high: 100 },
  { ...MSUD_LEUCINE, source: 'msudNutrition', high: 200, untilAgeMonths: 5 * 12 },
  { ...MSUD_LEUCINE, source: 'msudNutrition', high: 300, fromAgeMonths: 5 * 12 },
  { disorder: 'TYR', analyte: 'tyrosine', source: 'nitisinoneLabel', low: null, high: 500 },
  { ...UCD_AMMONIA, source: 'ammoniaNewborn', high: 100, untilAgeMonths: 1 },
  { ...UCD_AMMONIA, source: 'ammoniaAdult', high: 35, fromAgeMonths: 18 * 12 },
];
